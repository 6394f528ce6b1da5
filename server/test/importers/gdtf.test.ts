import { zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import { MAX_DEFINITION_BYTES } from "../../src/importers/index.js";
import {
  createFile,
  createGdtfChannel,
  createGdtfDescription,
  getCause,
  listChannelField,
  listRanges,
  parseFixture,
} from "./files.js";

const parseRecord = (options: Parameters<typeof createGdtfDescription>[0]) =>
  parseFixture(createGdtfDescription(options)).record;

const listFunctions = (channels: string[], geometries?: string) =>
  listChannelField(parseRecord({ channels, ...(geometries && { geometries }) }), "function");

const parseFunctions = (attribute: string, offset: string, functions: string, sections = "") =>
  parseRecord({ channels: [createGdtfChannel(attribute, offset, { functions })], sections });

function createReference(name: string, geometry: string, ...breaks: [number, number][]) {
  const elements = breaks.map(([number, offset]) => `<Break DMXBreak="${number}" DMXOffset="${offset}"/>`);
  return `<GeometryReference Name="${name}" Geometry="${geometry}">${elements.join("")}</GeometryReference>`;
}

describe("GDTF layout", () => {
  it.each(["", "None"])("gives no slot to a virtual channel with the offset %j", (offset) => {
    expect(
      listFunctions([createGdtfChannel("Dimmer", offset), createGdtfChannel("ColorAdd_R", "1")]),
    ).toEqual(["Red"]);
  });

  it("counts the unused slots below the highest offset", () => {
    expect(listFunctions([createGdtfChannel("Gobo1", "3")])).toEqual([
      "No function",
      "No function",
      "Gobo 1",
    ]);
  });

  it("reads offsets most significant first", () => {
    const record = parseRecord({ channels: [createGdtfChannel("Pan", "2,1,3")] });
    expect(listChannelField(record, "resolution")).toEqual(["16bit_fine", "16bit_coarse", "16bit_fine"]);
  });

  it("lays the breaks end to end in numerical order", () => {
    const channels = [createGdtfChannel("Zoom", "1", { dmxBreak: "2" }), createGdtfChannel("Dimmer", "2")];
    expect(listFunctions(channels)).toEqual(["No function", "Dimmer", "Zoom"]);
  });

  it("repeats a referenced geometry's channels for each reference", () => {
    const geometries = `<Geometry Name="Body">${createReference("P1", "Pixel", [1, 1])}${createReference("P2", "Pixel", [1, 3])}</Geometry>
      <Geometry Name="Pixel"><Beam Name="Lens"/></Geometry>`;
    const channels = [
      createGdtfChannel("ColorAdd_R", "1", { geometry: "Pixel" }),
      createGdtfChannel("Dimmer", "2", { geometry: "Lens" }),
    ];
    expect(listFunctions(channels, geometries)).toEqual(["P1 Red", "P1 Dimmer", "P2 Red", "P2 Dimmer"]);
  });

  it("uses the last Break for an overwritten break", () => {
    const geometries = `<Geometry Name="Body">${createReference("P1", "Pixel", [1, 5], [2, 2])}</Geometry><Geometry Name="Pixel"/>`;
    const channels = [
      createGdtfChannel("Dimmer", "1"),
      createGdtfChannel("Zoom", "1", { geometry: "Pixel", dmxBreak: "Overwrite" }),
    ];
    expect(listFunctions(channels, geometries)).toEqual(["Dimmer", "No function", "Zoom"]);
  });

  it("adds the offsets of nested references", () => {
    const geometries = `<Geometry Name="Body">${createReference("Row", "Strip", [1, 2])}</Geometry>
      <Geometry Name="Strip">${createReference("P1", "Pixel", [1, 2])}</Geometry><Geometry Name="Pixel"/>`;
    expect(listFunctions([createGdtfChannel("Dimmer", "1", { geometry: "Pixel" })], geometries)).toHaveLength(
      3,
    );
  });

  it("ignores references outside the mode's geometry tree", () => {
    const geometries = `<Geometry Name="Body">${createReference("P1", "Pixel", [1, 1])}</Geometry>
      <Geometry Name="Other">${createReference("P9", "Pixel", [1, 9])}</Geometry><Geometry Name="Pixel"/>`;
    expect(listFunctions([createGdtfChannel("Dimmer", "1", { geometry: "Pixel" })], geometries)).toEqual([
      "Dimmer",
    ]);
  });

  it("warns when two channels claim one slot", () => {
    const channels = [createGdtfChannel("Dimmer", "1"), createGdtfChannel("Zoom", "1")];
    expect(parseFixture(createGdtfDescription({ channels })).warnings).toEqual([
      expect.stringContaining("assigns 1 of its slots twice"),
    ]);
  });

  it.each(["0", "1.5", "first"])("refuses the offset %j", (offset) => {
    expect(getCause(createGdtfDescription({ channels: [createGdtfChannel("Dimmer", offset)] }))).toContain(
      "invalid Offset",
    );
  });

  it("refuses an offset of a billion without allocating its slots", () => {
    const channels = [createGdtfChannel("Dimmer", "1000000000")];
    expect(getCause(createGdtfDescription({ channels }))).toContain("limit of 100,000");
  });

  it("refuses a reference cycle", () => {
    const geometries = `<Geometry Name="Body">${createReference("Loop", "Body")}</Geometry>`;
    expect(getCause(createGdtfDescription({ geometries }))).toBe('geometry "Body" refers to itself');
  });

  it("refuses references that multiply exponentially", () => {
    const levels = Array.from({ length: 40 }, (_, level) => {
      const reference = createReference("Child", `Level ${level + 1}`);
      return `<Geometry Name="${level === 0 ? "Body" : `Level ${level}`}">${reference}${reference}</Geometry>`;
    });
    const geometries = `${levels.join("")}<Geometry Name="Level 40"/>`;
    expect(getCause(createGdtfDescription({ geometries }))).toContain("limit of 100,000");
  });
});

describe("GDTF values", () => {
  it.each([
    ["32768/2", [128, 0]],
    ["255/1", [255, 255]],
    ["255/1s", [255, 0]],
  ])("splits the default %s into the bytes %j", (value, expected) => {
    const record = parseFunctions("Pan", "1,2", `<ChannelFunction Name="Pan" Default="${value}"/>`);
    expect(listChannelField(record, "defaultValue")).toEqual(expected);
  });

  it("ends each range where the next set or function starts", () => {
    const functions = `<ChannelFunction Name="Shutter" DMXFrom="0/1"><ChannelSet Name="Closed" DMXFrom="0/1"/><ChannelSet Name="Open" DMXFrom="32/1"/></ChannelFunction>
      <ChannelFunction Name="Strobe" DMXFrom="64/1"><ChannelSet Name="" DMXFrom="100/1"/></ChannelFunction>`;
    expect(listRanges(parseFunctions("Shutter1", "1", functions))).toEqual([
      "0-31 Closed",
      "32-63 Open",
      "64-255 Strobe",
    ]);
  });

  it("converts a colour wheel slot to sRGB", () => {
    const wheels = `<Wheels><Wheel Name="Colours"><Slot Name="Red" Color="0.64,0.33,21.3"/></Wheel></Wheels>`;
    const functions = `<ChannelFunction Attribute="Color1" Wheel="Colours"><ChannelSet Name="Red" DMXFrom="0/1" WheelSlotIndex="1"/></ChannelFunction>`;
    expect(listRanges(parseFunctions("Color1", "1", functions, wheels))).toEqual(["0-255 Red #ff0000"]);
  });

  it("does not state ranges for functions that another channel selects", () => {
    const functions = ["Index", "Spin"].map(
      (name) => `<ChannelFunction Name="${name}" DMXFrom="0/1" ModeMaster="Body_Gobo1"/>`,
    );
    expect(listRanges(parseFunctions("Gobo1Pos", "1", functions.join("")))).toEqual([
      "0-255 Depends on another channel: Index, Spin",
    ]);
  });
});

describe("GDTF specifications", () => {
  it("takes the power from the consumer wiring object", () => {
    const geometries = `<Geometry Name="Body"><WiringObject ComponentType="Consumer" ElectricalPayLoad="660"/></Geometry>`;
    expect(parseRecord({ geometries }).powerW).toBe(660);
  });

  it("takes the power and weight from the properties", () => {
    const sections = `<PhysicalDescriptions><Properties><Weight Value="18"/><PowerConsumption Value="500"/></Properties></PhysicalDescriptions>`;
    expect(parseRecord({ sections })).toMatchObject({ powerW: 500, weightKg: 18 });
  });

  it("treats a beam's default values as unknown", () => {
    const geometries = `<Beam Name="Body" PowerConsumption="1000" BeamAngle="25" LampType="Discharge"/>`;
    expect(parseRecord({ geometries })).toMatchObject({
      powerW: null,
      beamAngleMinDeg: null,
      lightSource: null,
    });
  });

  it("removes the manufacturer from the start of the name", () => {
    expect(parseRecord({ name: "EXAMPLE Wash 1" }).name).toBe("Wash 1");
  });
});

describe("GDTF archives", () => {
  const description = createGdtfDescription();
  const createArchive = (entries: Record<string, Uint8Array>) => createFile("wash.gdtf", zipSync(entries));

  it("gives the same record as the bare description", () => {
    expect(parseFixture(createArchive({ "description.xml": description.bytes })).record).toEqual(
      parseFixture(description).record,
    );
  });

  it("returns the thumbnail that the description names", () => {
    const bytes = Buffer.from("picture bytes");
    const archive = createArchive({
      "other.png": Buffer.from("other"),
      "picture.png": bytes,
      "description.xml": description.bytes,
    });
    expect(parseFixture(archive).thumbnail).toEqual({ fileName: "picture.png", bytes });
  });

  it("refuses an archive without a description", () => {
    expect(getCause(createArchive({ "notes.txt": Buffer.from("notes") }))).toContain("description.xml");
  });

  it("refuses a truncated archive", () => {
    const { path, bytes } = createArchive({ "description.xml": description.bytes });
    expect(getCause({ path, bytes: bytes.subarray(0, 100) })).toContain("truncated zip archive");
  });

  it("refuses an entry that inflates past the limit although its header states one byte", () => {
    const { path, bytes } = createArchive({ "description.xml": new Uint8Array(MAX_DEFINITION_BYTES + 1) });
    const uncompressedSizeOffset = 22;
    new DataView(bytes.buffer).setUint32(uncompressedSizeOffset, 1, true);
    expect(getCause({ path, bytes })).toBe(
      "description.xml in the archive is larger than the limit of 20 MB",
    );
  });
});
