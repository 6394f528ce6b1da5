import {
  commitDipEntry,
  createDipEntry,
  readDipEntry,
  toggleEntrySwitch,
  typeAddress,
} from "../../../src/domain/dip/dipEntry";
import { FUNCTION_SWITCH, NINE, TEN } from "../../support/dipLayouts";

function typeTexts(entry, texts, layout = NINE) {
  return texts.reduce((current, text) => typeAddress(current, text, layout), entry);
}

describe("a DIP entry", () => {
  it("restores the earlier switches when 600 is typed digit by digit over 37", () => {
    const reading = readDipEntry(typeTexts(createDipEntry(37), ["6", "60", "600"]), NINE);
    expect(reading).toMatchObject({ text: "600", onSwitches: [1, 3, 6], isRejected: true });
  });

  it("restores the earlier switches when the field is emptied digit by digit", () => {
    const entry = typeTexts(commitDipEntry(createDipEntry(37), NINE), ["3", ""]);
    expect(readDipEntry(entry, NINE).onSwitches).toEqual([1, 3, 6]);
  });

  it("accepts rejected text once the layout allows it", () => {
    expect(readDipEntry(createDipEntry(600), TEN)).toMatchObject({
      onSwitches: [4, 5, 7, 10],
      error: undefined,
    });
  });

  it("keeps a typed address when the layout changes", () => {
    expect(readDipEntry(createDipEntry(37), { ...NINE, countsFromZero: true })).toMatchObject({
      address: 37,
      onSwitches: [3, 6],
    });
  });

  it("keeps the switches that were set when the layout changes", () => {
    const entry = toggleEntrySwitch(createDipEntry(44), 10, TEN);
    expect(readDipEntry(entry, FUNCTION_SWITCH)).toMatchObject({ text: "44", onSwitches: [3, 4, 6, 10] });
  });

  it("leaves the function switch on when another address is typed", () => {
    const entry = typeAddress(
      toggleEntrySwitch(createDipEntry(44), 10, FUNCTION_SWITCH),
      "1",
      FUNCTION_SWITCH,
    );
    expect(readDipEntry(entry, FUNCTION_SWITCH).onSwitches).toEqual([1, 10]);
  });

  it("reads all switches off as invalid", () => {
    expect(readDipEntry(toggleEntrySwitch(createDipEntry(1), 1, NINE), NINE)).toMatchObject({
      address: null,
      error: expect.stringContaining("invalid"),
    });
  });
});
