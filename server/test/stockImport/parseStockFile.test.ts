import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import { parseQuantity } from "../../src/stockImport/parsing/parseQuantity.js";
import { parseStockFile } from "../../src/stockImport/parsing/parseStockFile.js";
import { StockFileError } from "../../src/stockImport/parsing/StockFileError.js";
import { createCsv, createWorkbook } from "./stockFiles.js";

const HEADER = ["Location", "Brand", "Fixture", "Quantity", "Notes"];
const RECORDS = [
  ["München", "Martin", "MAC Aura", 12, "€40 – per day"],
  ["Van", "Robe", "Pointe", 0, ""],
];
const EXPECTED_ROWS = [
  {
    locationName: "München",
    brandName: "Martin",
    fixtureName: "MAC Aura",
    quantity: 12,
    notes: "€40 – per day",
  },
  { locationName: "Van", brandName: "Robe", fixtureName: "Pointe", quantity: 0, notes: "" },
];

function formatText({ header = HEADER, delimiter = ",", newline = "\r\n" } = {}) {
  return [header, ...RECORDS].map((cells) => cells.join(delimiter) + newline).join("");
}

function editSheetXml(workbook: Buffer, edit: (xml: string) => string) {
  const entries = unzipSync(workbook);
  const path = "xl/worksheets/sheet1.xml";
  return Buffer.from(zipSync({ ...entries, [path]: strToU8(edit(strFromU8(entries[path]!))) }));
}

const workbook = await createWorkbook({ Stock: [HEADER, ...RECORDS] });

describe("files as spreadsheets save them", () => {
  test.each<[string, Buffer | string]>([
    ["commas", formatText()],
    ["semicolons", formatText({ delimiter: ";" })],
    ["tabs", formatText({ delimiter: "\t" })],
    ["a sep= line", `sep=;\r\n${formatText({ delimiter: ";" })}`],
    ["LF line ends", formatText({ newline: "\n" })],
    ["CR line ends", formatText({ newline: "\r" })],
    ["a UTF-8 byte order mark", `\uFEFF${formatText()}`],
    ["UTF-16 LE", iconv.encode(formatText({ delimiter: "\t" }), "utf-16le", { addBOM: true })],
    ["UTF-16 BE", iconv.encode(formatText(), "utf-16be", { addBOM: true })],
    ["Windows-1252", iconv.encode(formatText({ delimiter: ";" }), "windows-1252")],
    [
      "a title with commas above semicolons",
      `Stock, March, all sites\r\n\r\n${formatText({ delimiter: ";" })}`,
    ],
    ["empty rows", formatText({ newline: "\r\n,,,,\r\n\r\n" })],
    ["an upper-case header", formatText({ header: HEADER.map((title) => title.toUpperCase()) })],
    [
      "header synonyms",
      formatText({ header: ["Warehouse", "Manufacturer", " Model ", "Qty. (pcs)", "Comments"] }),
    ],
    [
      "titles of several words",
      formatText({ header: ["Stored at", "Make", "Model name", "Qty in stock", "Remarks"] }),
    ],
    ["a repeated header", `${formatText()}${HEADER.join(",")}`],
    ["XLSX", workbook],
  ])("a file with %s gives the clean file's rows", async (_form, content) => {
    expect(await parseStockFile(Buffer.from(content))).toMatchObject({ rows: EXPECTED_ROWS, problems: [] });
  });

  test("the first sheet with a header is read, and later stock sheets are named", async () => {
    const bytes = await createWorkbook({
      Cover: [["Stock take"]],
      March: [HEADER, ...RECORDS],
      April: [HEADER],
    });

    expect(await parseStockFile(bytes)).toMatchObject({
      sheetName: "March",
      ignoredSheetNames: ["April"],
      rows: EXPECTED_ROWS,
    });
  });

  test("the apostrophe that guards exported text is removed, and other apostrophes stay", async () => {
    const { rows } = await parseStockFile(
      createCsv("Location,Fixture,Quantity,Notes", "'-1 Basement,Pointe,1,'90s stock"),
    );

    expect(rows).toMatchObject([{ locationName: "-1 Basement", notes: "'90s stock" }]);
  });
});

describe("bad rows", () => {
  test.each([
    ["Van,Robe,,4,", "fixture_missing"],
    ["Van,Robe,Pointe,,", "quantity_missing"],
    ["Van,Robe,Pointe,many,", "quantity_not_whole_number"],
    ["Van,Robe,Pointe,10000,", "quantity_out_of_range"],
    [`${"x".repeat(61)},Robe,Pointe,4,`, "location_too_long"],
    [`Van,Robe,Pointe,4,${"x".repeat(501)}`, "notes_too_long"],
    ["Van,Robe,Pointe,1,200,cased", "too_many_cells"],
  ])("row %# is reported with its number and cause, and the others are read", async (line, code) => {
    const file = await parseStockFile(Buffer.from(formatText() + line));

    expect(file).toMatchObject({ rows: EXPECTED_ROWS, problems: [{ rowNumber: 4, code }] });
  });

  test("row numbers count titles and empty rows, and a multi-line cell once", async () => {
    const bytes = createCsv("Stock", "", "Fixture,Quantity,Notes", 'Pointe,1,"two\r\nlines"', "Pointe,x,");

    expect((await parseStockFile(bytes)).problems).toMatchObject([{ rowNumber: 5 }]);
  });

  test("a quantity that Excel turned into a date is reported at its sheet row", async () => {
    const bytes = await createWorkbook({
      Stock: [[], ["Fixture", "Quantity"], [], ["Pointe", new Date("2025-02-01")]],
    });

    expect((await parseStockFile(bytes)).problems).toEqual([
      { rowNumber: 4, code: "quantity_not_whole_number", value: "2025-02-01" },
    ]);
  });

  test.each([
    [" 12 ", 12],
    ["12.0", 12],
    ["12,00", 12],
    ["12 pcs", 12],
    ["x12", 12],
    ["1,200", 1_200],
    ["1.200", 1_200],
    ["1\u00A0200", 1_200],
    ["2,000.00", 2_000],
    ["9999", 9_999],
    ["2.000", "quantity_ambiguous"],
    ["1.5", "quantity_not_whole_number"],
    [1.125, "quantity_not_whole_number"],
    ["1e3", "quantity_not_whole_number"],
    ["-1", "quantity_out_of_range"],
  ])("the quantity %j reads as %s", (cell, expected) => {
    expect(parseQuantity(cell)).toBe(expected);
  });
});

describe("unusable files", () => {
  const createRows = (rowCount: number) => Buffer.from(`Fixture,Quantity\n${"Pointe,1\n".repeat(rowCount)}`);
  const distantCell = '<row r="20000"><c r="XFD20000"><v>1</v></c></row></sheetData>';

  test.each([
    ["an empty file", Buffer.alloc(0), "header_not_found"],
    ["a file without a quantity column", createCsv("Fixture,Price", "Pointe,4"), "header_not_found"],
    ["a header alone", createCsv("Fixture,Quantity"), "no_rows"],
    ["two quantity columns", createCsv("Fixture,Qty,Qty", "Pointe,4,5"), "ambiguous_column"],
    ["an unclosed quote", createCsv("Fixture,Qty", '"Pointe,4', "Aura,5"), "malformed_quotes"],
    ["20,001 rows", createRows(20_001), "too_many_rows"],
    ["a truncated workbook", workbook.subarray(0, 500), "unreadable_file"],
    ["an XLS workbook", Buffer.from("d0cf11e0a1b11ae1", "hex"), "unreadable_file"],
    [
      "a workbook past 32 MB unpacked",
      editSheetXml(workbook, (xml) => xml + " ".repeat(33 * 1024 * 1024)),
      "workbook_too_large",
    ],
    [
      "a workbook with a stray cell in the last column",
      editSheetXml(workbook, (xml) => xml.replace("</sheetData>", distantCell)),
      "workbook_too_large",
    ],
  ])("%s is refused with its cause", async (_file, bytes, code) => {
    await expect(parseStockFile(bytes)).rejects.toMatchObject({ code });
  });

  test("20,000 rows are read", async () => {
    expect((await parseStockFile(createRows(20_000))).rows).toHaveLength(20_000);
  });
});

describe("mutated files give valid rows or a named error", () => {
  const mutationsArbitrary = fc.array(
    fc.record({
      position: fc.noBias(fc.nat(100_000)),
      removedCount: fc.nat(12),
      inserted: fc.oneof(
        fc.string({ unit: "binary-ascii", maxLength: 4 }),
        fc.constantFrom('"', ",", "\n", "99999999", "<", "\xFF"),
      ),
    }),
    { minLength: 1, maxLength: 4 },
  );

  function mutateText(
    text: string,
    mutations: { position: number; removedCount: number; inserted: string }[],
  ) {
    return mutations.reduce((result, { position, removedCount, inserted }) => {
      const offset = position % (result.length + 1);
      return result.slice(0, offset) + inserted + result.slice(offset + removedCount);
    }, text);
  }

  const mutateBytes = (bytes: Buffer, mutations: Parameters<typeof mutateText>[1]) =>
    Buffer.from(mutateText(bytes.toString("latin1"), mutations), "latin1");

  test.each<[string, (mutations: Parameters<typeof mutateText>[1]) => Buffer]>([
    ["CSV bytes", (mutations) => mutateBytes(Buffer.from(formatText()), mutations)],
    [
      "UTF-16 bytes",
      (mutations) => mutateBytes(iconv.encode(formatText(), "utf-16le", { addBOM: true }), mutations),
    ],
    ["XLSX bytes", (mutations) => mutateBytes(workbook, mutations)],
    ["sheet XML", (mutations) => editSheetXml(workbook, (xml) => mutateText(xml, mutations))],
  ])("for mutated %s", async (_part, mutateFile) => {
    const property = fc.asyncProperty(mutationsArbitrary, (mutations) =>
      parseStockFile(mutateFile(mutations)).then(
        ({ rows }) =>
          rows.every(({ quantity }) => Number.isInteger(quantity) && quantity >= 0 && quantity <= 9_999),
        (error) => error instanceof StockFileError,
      ),
    );

    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
