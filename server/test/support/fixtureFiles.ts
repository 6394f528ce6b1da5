import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import sharp from "sharp";
import { onTestFinished } from "vitest";

interface DefinitionFields {
  readonly brand?: string;
  readonly footprint?: number;
  readonly powerW?: number;
  readonly weightKg?: number;
  readonly manualUrl?: string;
}

function listChannelNames(footprint: number) {
  return Array.from({ length: footprint }, (_, index) => `Dimmer ${index + 1}`);
}

export function createQlcText(name: string, fields: DefinitionFields = {}) {
  const { brand = "Test Brand", footprint = 2, powerW = 0, weightKg = 0 } = fields;
  const channelNames = listChannelNames(footprint);
  return `<?xml version="1.0" encoding="UTF-8"?>
<FixtureDefinition xmlns="http://www.qlcplus.org/FixtureDefinition">
  <Manufacturer>${brand}</Manufacturer>
  <Model>${name}</Model>
  <Type>Dimmer</Type>
  ${channelNames.map((channel) => `<Channel Name="${channel}" Preset="IntensityDimmer"/>`).join("\n")}
  <Mode Name="Standard">
    ${channelNames.map((channel, index) => `<Channel Number="${index}">${channel}</Channel>`).join("\n")}
  </Mode>
  <Physical><Dimensions Weight="${weightKg}"/><Technical PowerConsumption="${powerW}"/></Physical>
</FixtureDefinition>`;
}

/** The brand is the name of the file's directory. */
export function createOflText(name: string, { footprint = 3, powerW, manualUrl }: DefinitionFields = {}) {
  const channelNames = listChannelNames(footprint);
  return JSON.stringify({
    name,
    categories: ["Dimmer"],
    links: manualUrl ? { manual: [manualUrl] } : undefined,
    physical: { power: powerW },
    availableChannels: Object.fromEntries(
      channelNames.map((channel) => [channel, { capability: { type: "Intensity" } }]),
    ),
    modes: [{ name: "Standard", channels: channelNames }],
  });
}

export function createPhoto(colour = "red") {
  return sharp({ create: { width: 800, height: 600, channels: 3, background: colour } })
    .png()
    .toBuffer();
}

/** Has a PDF's header and end marker, which is all that the server reads. */
export function createManual(text = "Test manual") {
  return Buffer.from(`%PDF-1.4\n% ${text}\ntrailer\n<<>>\n%%EOF\n`);
}

/** Writes files into a new directory, which is removed after the test. */
export async function writeTestFiles(contentsByPath: Record<string, string | Uint8Array>) {
  const directory = await mkdtemp(join(tmpdir(), "rigbook-files-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [path, content] of Object.entries(contentsByPath)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), content);
  }
  return directory;
}

export async function writeTestFile(name: string, content: string | Uint8Array) {
  return join(await writeTestFiles({ [name]: content }), name);
}
