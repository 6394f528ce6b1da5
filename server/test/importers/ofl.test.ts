import { describe, expect, it } from "vitest";
import { createOflFile, getCause, listChannelField, listRanges, parseFixture } from "./files.js";

const parseRecord = (properties: object) => parseFixture(createOflFile(properties)).record;

const createModes = (...channels: unknown[]) => [{ name: "Standard", channels }];

const parsePan = (channel: object, ...keys: string[]) =>
  parseRecord({
    availableChannels: { Pan: { fineChannelAliases: ["Pan fine"], ...channel } },
    modes: createModes("Pan", ...keys),
  });

const createMatrixFile = (matrix: object, block: object = {}) =>
  createOflFile({
    matrix,
    templateChannels: { "R $pixelKey": {}, "G $pixelKey": {} },
    modes: createModes({
      insert: "matrixChannels",
      repeatFor: "eachPixelXYZ",
      channelOrder: "perPixel",
      templateChannels: ["R $pixelKey"],
      ...block,
    }),
  });

const listMatrixChannels = (matrix: object, block?: object) =>
  listChannelField(parseFixture(createMatrixFile(matrix, block)).record, "function");

describe("OFL fixtures", () => {
  it("takes the brand from the directory", () => {
    expect(parseFixture(createOflFile({}, "C:\\fixtures\\stage-right\\wash.json")).record.brand).toBe(
      "Stage Right",
    );
  });

  it.each(["wash.json", "/downloads/fixtures.zip/wash.json"])(
    "refuses %s, which has no brand directory",
    (path) => {
      expect(getCause(createOflFile({}, path))).toContain("directory named after its brand");
    },
  );

  it("reads dimensions as width, height and depth", () => {
    expect(parseRecord({ physical: { dimensions: [300, 400, 200] } })).toMatchObject({
      widthMm: 300,
      heightMm: 400,
      depthMm: 200,
    });
  });

  it("lists the power connectors with their direction", () => {
    const physical = { powerConnectors: { powerCON: "input and output", "IEC C13": "output only" } };
    expect(parseRecord({ physical }).powerConnector).toBe("powerCON in/out, IEC C13 out");
  });

  it("keeps only the manual links that are http(s) URLs", () => {
    const links = { manual: ["javascript:alert(1)", "https://example.com/wash.pdf"] };
    expect(parseRecord({ links }).manuals).toEqual([
      { title: "Manual", url: "https://example.com/wash.pdf" },
    ]);
  });
});

describe("OFL channels", () => {
  it("counts an unused slot", () => {
    expect(listChannelField(parseRecord({ modes: createModes(null, "Dimmer") }), "function")).toEqual([
      "No function",
      "Dimmer",
    ]);
  });

  it("prefers a channel's name to its key", () => {
    expect(listChannelField(parsePan({ name: "Base pan" }), "function")).toEqual(["Base pan"]);
  });

  it("marks both further bytes of a 24-bit channel as fine", () => {
    const record = parsePan({ fineChannelAliases: ["Pan 2", "Pan 3"] }, "Pan 2", "Pan 3");
    expect(listChannelField(record, "resolution")).toEqual(["16bit_coarse", "16bit_fine", "16bit_fine"]);
  });

  it("keeps a channel 8-bit in a mode without its fine byte", () => {
    expect(listChannelField(parsePan({}), "resolution")).toEqual(["8bit"]);
  });

  it.each([
    [{ defaultValue: 32768 }, [128, 0]],
    [{ defaultValue: "50%" }, [127, 255]],
    [{ defaultValue: "100%" }, [255, 255]],
    [{ defaultValue: 127, dmxValueResolution: "8bit" }, [127, 127]],
    [{}, [null, null]],
  ])("splits the default of %j into the bytes %j", (channel, expected) => {
    expect(listChannelField(parsePan(channel, "Pan fine"), "defaultValue")).toEqual(expected);
  });

  it("scales 16-bit ranges to the coarse values that select them", () => {
    const capabilities = [
      { dmxRange: [0, 300], type: "NoFunction" },
      { dmxRange: [301, 400], type: "Maintenance" },
      { dmxRange: [401, 65535], type: "Prism" },
    ];
    expect(listRanges(parsePan({ capabilities }))).toEqual(["0-1 No function", "2-255 Prism"]);
  });

  it("refuses a mode that names an undefined channel", () => {
    expect(getCause(createOflFile({ modes: createModes("constructor") }))).toContain(
      'undefined channel "constructor"',
    );
  });
});

describe("OFL switching channels", () => {
  const parseSwitching = (...keys: string[]) =>
    parseRecord({
      availableChannels: {
        Gobo: {
          defaultValue: 200,
          capabilities: [
            {
              dmxRange: [0, 127],
              type: "Generic",
              switchChannels: { Motion: "Index", "Motion fine": "Index fine" },
            },
            {
              dmxRange: [128, 255],
              type: "Generic",
              switchChannels: { Motion: "Spin", "Motion fine": null },
            },
          ],
        },
        Index: { fineChannelAliases: ["Index fine"], defaultValue: 0 },
        Spin: { defaultValue: 64 },
      },
      modes: createModes(...keys),
    });

  it("names the trigger and the targets", () => {
    expect(listRanges(parseSwitching("Motion", "Gobo"))).toEqual(["0-255 Depends on Gobo: Index, Spin"]);
  });

  it("takes the default of the target that the trigger's default selects", () => {
    expect(listChannelField(parseSwitching("Motion", "Gobo"), "defaultValue")).toEqual([64, 200]);
  });

  it("is fine when every target is a fine byte", () => {
    expect(listChannelField(parseSwitching("Motion", "Motion fine"), "resolution")).toEqual([
      "16bit_coarse",
      "16bit_fine",
    ]);
  });
});

describe("OFL matrices", () => {
  it.each([
    ["perPixel", ["R 1", "G 1", "R 2", "G 2"]],
    ["perChannel", ["R 1", "R 2", "G 1", "G 2"]],
  ])("orders template channels %s", (channelOrder, expected) => {
    const block = { channelOrder, templateChannels: ["R $pixelKey", "G $pixelKey"] };
    expect(listMatrixChannels({ pixelCount: [2, 1, 1] }, block)).toEqual(expected);
  });

  it.each([
    ["eachPixelXYZ", ["R (1, 1)", "R (2, 1)", "R (1, 2)", "R (2, 2)"]],
    ["eachPixelYXZ", ["R (1, 1)", "R (1, 2)", "R (2, 1)", "R (2, 2)"]],
    ["eachPixelGroup", ["R Outer", "R Inner"]],
    [
      ["(2, 2)", "Inner"],
      ["R (2, 2)", "R Inner"],
    ],
  ])("repeats for %j", (repeatFor, expected) => {
    const matrix = { pixelCount: [2, 2, 1], pixelGroups: { Outer: "all", Inner: "all" } };
    expect(listMatrixChannels(matrix, { repeatFor })).toEqual(expected);
  });

  it("sorts named pixels numerically and skips holes", () => {
    expect(listMatrixChannels({ pixelKeys: [[["A10", null, "A2"]]] }, { repeatFor: "eachPixelABC" })).toEqual(
      ["R A2", "R A10"],
    );
  });

  it("lets an available channel override one pixel's template channel", () => {
    const record = parseRecord({
      matrix: { pixelCount: [2, 1, 1] },
      templateChannels: { "R $pixelKey": { defaultValue: 1 } },
      availableChannels: { "R 2": { defaultValue: 9 } },
      modes: createModes("R 1", "R 2"),
    });
    expect(listChannelField(record, "defaultValue")).toEqual([1, 9]);
  });

  it("refuses a matrix of a billion pixels, naming the limit", () => {
    expect(getCause(createMatrixFile({ pixelCount: [1000, 1000, 1000] }))).toContain("limit of 100,000");
  });

  it("refuses a fixture whose only mode exceeds a universe", () => {
    expect(getCause(createMatrixFile({ pixelCount: [513, 1, 1] }))).toBe("no DMX mode has 1 to 512 channels");
  });
});

describe("OFL capability labels", () => {
  const slots = [
    { type: "Open" },
    { type: "Color", name: "Red", colors: ["#ff0000"] },
    { type: "Gobo", resource: "gobos/glass-dots" },
    { type: "Gobo" },
  ];

  it.each([
    [{ type: "NoFunction" }, "No function"],
    [{ type: "ShutterStrobe", shutterEffect: "Open" }, "Shutter open"],
    [
      {
        type: "ShutterStrobe",
        shutterEffect: "Strobe",
        speedStart: "1Hz",
        speedEnd: "25Hz",
        randomTiming: true,
      },
      "Strobe, 1 to 25 Hz, random",
    ],
    [{ type: "Maintenance", comment: "Lamp on", hold: "5s" }, "Lamp on, hold 5 s"],
    [{ type: "Pan", angleStart: "0deg", angleEnd: "540deg" }, "Pan, 0° to 540°"],
    [{ type: "ColorPreset", comment: "Amber", colors: ["#ffbf00"] }, "Amber #ffbf00"],
    [{ type: "Effect", effectPreset: "ColorFade", comment: "7 colours" }, "Colour fade (7 colours)"],
    [{ type: "WheelSlot", slotNumber: 2 }, "Red #ff0000"],
    [{ type: "WheelSlot", slotNumber: 1.5 }, "Open / Red #ff0000"],
    [{ type: "WheelSlot", slotNumber: 3 }, "Gobo 1: Glass dots"],
    [{ type: "WheelSlot", slotNumberStart: 4, slotNumberEnd: 5 }, "Gobo 2 to Open"],
    [
      { type: "WheelShake", slotNumber: 4, shakeSpeedStart: "slow", shakeSpeedEnd: "fast" },
      "Gobo 2 shake, slow to fast",
    ],
    [
      { type: "WheelRotation", speedStart: "slow CW", speedEnd: "fast CW" },
      "Wheel rotation, slow to fast CW",
    ],
  ])("labels %j as %s", (capability, label) => {
    const record = parseRecord({
      wheels: { Wheel: { slots } },
      availableChannels: { Wheel: { capabilities: [{ dmxRange: [0, 9], ...capability }] } },
      modes: createModes("Wheel"),
    });
    expect(listRanges(record)).toEqual([`0-9 ${label}`]);
  });

  it("gives a plain dimmer no value ranges", () => {
    expect(parseRecord({}).valueRangeSets).toEqual([]);
  });
});
