import { screen } from "@testing-library/react-native";
import { COMPANY_ID, launchCompany } from "../../../support/company";
import { renderApp } from "../../../support/renderApp";
import { createJsonResponse, stallRequest } from "../../../support/responses";
import { buildPreview } from "../../../support/stockPreviewBuilders";

const FILE_BYTES = new Uint8Array([0xff, 0xfe, 0x41, 0x00]);
const SUMMARY = { addedRowCount: 1, changedRowCount: 0, unchangedRowCount: 0, addedLocationCount: 0 };

/** Opens the screen and picks a file. `answerImport` answers both import routes. */
async function chooseFile(
  answerImport: (request: Request) => Promise<Response>,
  byteCount = FILE_BYTES.length,
) {
  const { services, device, server } = await launchCompany();
  device.handleRequest = (request) =>
    request.url.includes("/import") ? answerImport(request) : server.handleRequest(request);
  device.fileToPick = { name: "stock.csv", byteCount, readBytes: async () => FILE_BYTES };
  const { user } = await renderApp({
    services,
    route: { name: "StockImport", params: { companyId: COMPANY_ID } },
  });
  await user.press(await screen.findByRole("button", { name: "Choose a file" }));
  return user;
}

test("the file's bytes are uploaded as they are", async () => {
  let uploadedBytes: number[] = [];
  await chooseFile(async (request) => {
    uploadedBytes = [...new Uint8Array(await request.arrayBuffer())];
    return createJsonResponse(buildPreview());
  });

  await screen.findByText("1 of 3 rows ready");

  expect(uploadedBytes).toEqual([...FILE_BYTES]);
});

test("a file past 5 MB is refused without an upload, naming the limit", async () => {
  const answerImport = jest.fn();
  await chooseFile(answerImport, 5 * 1024 * 1024 + 1);

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(answerImport).not.toHaveBeenCalled();
});

test("a refused file is explained with the row at fault", async () => {
  await chooseFile(async () =>
    createJsonResponse({ code: "malformed_quotes", message: "", details: { rowNumber: 7 } }, 400),
  );

  expect(await screen.findByText(/^Row 7 has a quotation mark/)).toBeOnTheScreen();
});

test("a slow upload can be cancelled", async () => {
  const user = await chooseFile(stallRequest);

  await user.press(await screen.findByRole("button", { name: "Cancel" }));

  expect(await screen.findByRole("button", { name: "Choose a file" })).toBeOnTheScreen();
});

test("a retry after a lost response repeats the same operation", async () => {
  const bodies: unknown[] = [];
  const preview = buildPreview();
  const user = await chooseFile(async (request) => {
    if (request.url.endsWith("/preview"))
      return createJsonResponse({ ...preview, rows: preview.rows.slice(0, 1) });
    if (bodies.push(await request.json()) === 1) throw new Error("Connection lost");
    return createJsonResponse(SUMMARY);
  });
  await user.press(await screen.findByRole("button", { name: "Import 1 row" }));
  await screen.findByText(/Can't reach Rigbook/);

  await user.press(screen.getByRole("button", { name: "Import 1 row" }));
  await screen.findByText("Stock imported");

  expect(bodies[1]).toEqual(bodies[0]);
});

test("rows without a location can join a location that the file adds", async () => {
  const locations = [
    { name: "Dock", locationId: null },
    { name: "", locationId: null },
  ];
  const user = await chooseFile(async () => createJsonResponse({ ...buildPreview(), locations }));
  await user.press(await screen.findByRole("tab", { name: /^Locations/ }));
  await user.press(await screen.findByRole("button", { name: /^Choose a location/ }));

  await user.press(await screen.findByRole("button", { name: "Dock" }));

  expect(await screen.findByRole("tab", { name: "Locations, 1 new" })).toBeOnTheScreen();
});

test("leaving after a decision asks first", async () => {
  const user = await chooseFile(async () => createJsonResponse(buildPreview()));
  await user.press(await screen.findByRole("button", { name: "Skip Spott" }));

  await user.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});
