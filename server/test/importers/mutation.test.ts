import fc from "fast-check";
import { zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import { type FixtureFile, mergeRecords, parseFixtureFile } from "../../src/importers/index.js";
import {
  createFile,
  createGdtfChannel,
  createGdtfDescription,
  createOflFile,
  createQlcFile,
  createQlcMode,
} from "./files.js";

const PROPERTY_OPTIONS = { seed: 512, numRuns: 1000 };

const qlcFile = createQlcFile({
  channels: `<Channel Name="Pan" Preset="PositionPan" Default="128"/>
    <Channel Name="Pan fine"><Group Byte="1">Pan</Group><Capability Min="0" Max="9" Res1="#ff0000">Red</Capability></Channel>`,
  modes: createQlcMode(["Pan", "Pan fine"]),
  physical: `<Physical><Dimensions Weight="5" Width="300" Height="300" Depth="300"/><Technical PowerConsumption="200"/></Physical>`,
});

const oflFile = createOflFile({
  physical: { dimensions: [300, 300, 300], weight: 5, power: 200 },
  links: { manual: ["https://example.com/wash.pdf"] },
  matrix: { pixelCount: [2, 2, 1], pixelGroups: { Master: "all" } },
  wheels: { Wheel: { slots: [{ type: "Open" }, { type: "Color", colors: ["#ff0000"] }] } },
  availableChannels: {
    Wheel: {
      defaultValue: "50%",
      capabilities: [
        { dmxRange: [0, 255], type: "WheelSlot", slotNumber: 2, switchChannels: { Level: "Red Master" } },
      ],
    },
  },
  templateChannels: { "Red $pixelKey": { fineChannelAliases: ["Red $pixelKey fine"], defaultValue: 9 } },
  modes: [
    {
      name: "Pixel",
      channels: [
        "Wheel",
        "Level",
        {
          insert: "matrixChannels",
          repeatFor: "eachPixelXYZ",
          channelOrder: "perPixel",
          templateChannels: ["Red $pixelKey"],
        },
      ],
    },
  ],
});

const gdtfFile = createGdtfDescription({
  geometries: `<Geometry Name="Body"><GeometryReference Name="P1" Geometry="Pixel"><Break DMXBreak="1" DMXOffset="3"/></GeometryReference></Geometry>
    <Beam Name="Pixel" BeamAngle="10"/>`,
  sections: `<Wheels><Wheel Name="Colours"><Slot Color="0.64,0.33,21"/></Wheel></Wheels>`,
  channels: [
    createGdtfChannel("Color1", "1,2", {
      functions: `<ChannelFunction Attribute="Color1" Wheel="Colours" Default="9/1"><ChannelSet Name="Red" DMXFrom="5/1" WheelSlotIndex="1"/></ChannelFunction>`,
    }),
    createGdtfChannel("Dimmer", "1", { geometry: "Pixel", dmxBreak: "Overwrite" }),
  ],
});

const archiveFile = createFile(
  "wash.gdtf",
  zipSync({ "description.xml": gdtfFile.bytes }, { mtime: "2020-01-01" }),
);

/** Quoted strings and bare numbers: replacing one keeps the syntax valid, so the mutation reaches the readers. */
const VALUE_PATTERN = /"[^"]*"|\b\d+\b/g;

const BOUNDARY_VALUES = ["0", "-1", "0.5", "1e308", "99999", "4294967296", "null", "[]", "{}"].flatMap(
  (value) => [value, `"${value}"`],
);
const BOUNDARY_NAMES = ['""', '"__proto__"', '"constructor"', '"Body"', '"Level"', '"$pixelKey"', '"None"'];

/** The outcome is an error with a named cause, or a record that merges into a fixture. */
function expectControlledOutcome(file: FixtureFile) {
  const parsed = parseFixtureFile(file);
  const cause = parsed.kind === "error" ? parsed.cause : "";
  expect(cause).not.toContain("unexpected failure");
  const mergeResult = parsed.kind === "fixture" ? mergeRecords([parsed.record]) : undefined;
  expect(mergeResult).not.toBeNull();
}

describe.each([qlcFile, oflFile, gdtfFile, archiveFile])("$path", (file) => {
  it("is valid before mutation", () => {
    expect(parseFixtureFile(file).kind).toBe("fixture");
  });

  it("gives a record or a named cause after bytes are replaced", () => {
    const splice = fc.record({
      start: fc.nat(file.bytes.length),
      deleteCount: fc.nat(20),
      inserted: fc.uint8Array({ maxLength: 8, max: 127 }),
    });
    const property = fc.property(splice, ({ start, deleteCount, inserted }) => {
      const bytes = Buffer.concat([
        file.bytes.subarray(0, start),
        inserted,
        file.bytes.subarray(start + deleteCount),
      ]);
      expectControlledOutcome({ path: file.path, bytes });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe.each([qlcFile, oflFile, gdtfFile])("$path", ({ path, bytes }) => {
  it("gives a record or a named cause after values are replaced", () => {
    const text = Buffer.from(bytes).toString();
    const offsets = [...text.matchAll(VALUE_PATTERN)].map(({ index }) => index);
    const replacement = fc.tuple(
      fc.constantFrom(...offsets),
      fc.constantFrom(...BOUNDARY_VALUES, ...BOUNDARY_NAMES),
    );
    const property = fc.property(fc.array(replacement, { minLength: 1, maxLength: 3 }), (replacements) => {
      const valuesByOffset = new Map(replacements);
      const mutated = text.replace(
        VALUE_PATTERN,
        (value, offset: number) => valuesByOffset.get(offset) ?? value,
      );
      expectControlledOutcome(createFile(path, mutated));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
