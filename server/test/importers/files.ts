import {
  type FixtureFile,
  type ParsedFixture,
  parseFixtureFile,
  type SourceRecord,
} from "../../src/importers/index.js";

export function createFile(path: string, content: string | Uint8Array): FixtureFile {
  return { path, bytes: typeof content === "string" ? Buffer.from(content) : content };
}

export function parseFixture(file: FixtureFile): ParsedFixture {
  const parsed = parseFixtureFile(file);
  if (parsed.kind !== "fixture") throw new Error(`Expected a fixture, received ${JSON.stringify(parsed)}`);
  return parsed;
}

export function getCause(file: FixtureFile): string {
  const parsed = parseFixtureFile(file);
  if (parsed.kind !== "error") throw new Error(`Expected an error, received a ${parsed.kind}`);
  return parsed.cause;
}

/** Returns one field of every channel in the record's first mode. */
export function listChannelField(record: SourceRecord, field: "function" | "resolution" | "defaultValue") {
  return record.modes[0]?.channels.map((channel) => channel[field]);
}

/** Returns the first channel's value ranges as "from-to label colours". */
export function listRanges({ modes, valueRangeSets }: SourceRecord) {
  const ranges = valueRangeSets[modes[0]?.channels[0]?.valueRangeSetIndex ?? -1] ?? [];
  return ranges.map(({ from, to, label, colours }) => [`${from}-${to}`, label, ...colours].join(" "));
}

export function createQlcMode(channelNames: string[], { name = "Standard", physical = "" } = {}) {
  const channels = channelNames.map((channel, index) => `<Channel Number="${index}">${channel}</Channel>`);
  return `<Mode Name="${name}">${physical}${channels.join("\n")}</Mode>`;
}

export function createQlcFile({
  path = "Example-Wash-1.qxf",
  brand = "Example",
  name = "Wash 1",
  channels = `<Channel Name="Dimmer" Preset="IntensityDimmer"/>`,
  modes = createQlcMode(["Dimmer"]),
  physical = "",
} = {}) {
  return createFile(
    path,
    `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE FixtureDefinition>
<FixtureDefinition xmlns="http://www.qlcplus.org/FixtureDefinition">
 <Manufacturer>${brand}</Manufacturer>
 <Model>${name}</Model>
 <Type>Moving Head</Type>
 ${channels}
 ${modes}
 ${physical}
</FixtureDefinition>`,
  );
}

export function createOflFile(properties: object = {}, path = "fixtures/example/wash-1.json") {
  const fixture = {
    name: "Wash 1",
    categories: ["Moving Head"],
    availableChannels: { Dimmer: { capability: { type: "Intensity" } } },
    modes: [{ name: "Standard", channels: ["Dimmer"] }],
    ...properties,
  };
  return createFile(path, JSON.stringify(fixture, null, 2));
}

export function createGdtfChannel(
  attribute: string,
  offset: string,
  { geometry = "Body", dmxBreak = "1", functions = "" } = {},
) {
  return `<DMXChannel Geometry="${geometry}" DMXBreak="${dmxBreak}" Offset="${offset}">
  <LogicalChannel Attribute="${attribute}">${functions}</LogicalChannel>
</DMXChannel>`;
}

export function createGdtfDescription({
  name = "Wash 1",
  channels = [createGdtfChannel("Dimmer", "1")],
  geometries = `<Geometry Name="Body"/>`,
  sections = "",
} = {}) {
  return createFile(
    "description.xml",
    `<?xml version="1.0" encoding="UTF-8"?>
<GDTF DataVersion="1.2">
<FixtureType Manufacturer="Example" Name="${name}" Thumbnail="picture">
${sections}
<Geometries>${geometries}</Geometries>
<DMXModes><DMXMode Name="Standard" Geometry="Body"><DMXChannels>${channels.join("\n")}</DMXChannels></DMXMode></DMXModes>
</FixtureType>
</GDTF>`,
  );
}
