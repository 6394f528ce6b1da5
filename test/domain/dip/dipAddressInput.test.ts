import { getAddressNote, parseDipAddress, stepAddress } from "../../../src/domain/dip/dipAddressInput";
import { setLayoutOption } from "../../../src/domain/dip/dipLayout";
import { NINE, TEN } from "../../support/dipLayouts";

describe("parseDipAddress", () => {
  it("accepts an address with leading zeros, as printed on a patch sheet", () => {
    expect(parseDipAddress("037", NINE)).toEqual({ isValid: true, address: 37, onSwitches: [1, 3, 6] });
  });

  it("rejects 600 on nine switches and names the maximum", () => {
    expect(parseDipAddress("600", NINE)).toEqual({ isValid: false, message: expect.stringContaining("511") });
  });

  it("rejects 512 on nine switches and says that it needs ten", () => {
    expect(parseDipAddress("512", NINE).message).toContain("512 needs ten switches");
  });

  it("does not suggest ten switches for an address that ten cannot select", () => {
    expect(parseDipAddress("2000", NINE).message).toBe("The maximum on nine switches is 511.");
  });

  it("rejects 1024 on ten switches", () => {
    expect(parseDipAddress("1024", TEN).message).toBe("The maximum on ten switches is 1023.");
  });

  it("names the function switch when it causes the limit", () => {
    const layout = setLayoutOption(TEN, "hasFunctionSwitch", true);
    expect(parseDipAddress("512", layout).message).toContain("function switch");
  });

  it("calls address 0 invalid", () => {
    expect(parseDipAddress("0", NINE).message).toContain("invalid");
  });

  it.each(["", " ", "1.5", "1,5", "-3", "abc", "1e2"])("rejects the text %p", (text) => {
    expect(parseDipAddress(text, NINE).message).toBe("Enter a whole number from 1 to 511.");
  });
});

describe("getAddressNote", () => {
  it("notes for 600 that a universe ends at 512", () => {
    expect(getAddressNote(600, 1)).toBe("A DMX universe ends at 512.");
  });

  it.each([
    [512, 1],
    [493, 20],
  ])("has no note for address %i with footprint %i", (address, footprint) => {
    expect(getAddressNote(address, footprint)).toBeNull();
  });

  it("notes that 20 channels at 494 end past 512", () => {
    expect(getAddressNote(494, 20)).toBe(
      "20 channels would end past 512. Start that unit at 1 in the next universe.",
    );
  });
});

describe("stepAddress", () => {
  it.each([
    [37, 16, 53],
    [37, -16, 21],
    [495, 16, 511],
    [497, 16, null],
    [16, -16, null],
    [null, 16, 1],
    [null, -16, null],
  ])("steps %p by %p to %p on nine switches", (address, step, expected) => {
    expect(stepAddress(address, step, NINE)).toBe(expected);
  });
});
