import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { zipSync } from "fflate";
import sharp from "sharp";
import { onTestFinished } from "vitest";
import { createGdtfDescription, createOflFile, createQlcFile, createQlcMode } from "../importers/files.js";

interface DefinitionFields {
  readonly brand?: string;
  readonly footprint?: number;
  readonly powerW?: number;
  readonly weightKg?: number;
}

function listChannelNames(footprint: number) {
  return Array.from({ length: footprint }, (_, index) => `Dimmer ${index + 1}`);
}

export function createQlcText(name: string, fields: DefinitionFields = {}) {
  const { brand = "Test Brand", footprint = 2, powerW = 0, weightKg = 0 } = fields;
  const channelNames = listChannelNames(footprint);
  const { bytes } = createQlcFile({
    brand,
    name,
    channels: channelNames.map((channel) => `<Channel Name="${channel}" Preset="IntensityDimmer"/>`).join(""),
    modes: createQlcMode(channelNames),
    physical: `<Physical><Dimensions Weight="${weightKg}"/><Technical PowerConsumption="${powerW}"/></Physical>`,
  });
  return Buffer.from(bytes).toString();
}

/** The brand is the name of the file's directory. */
export function createOflText(name: string, { footprint = 3, powerW }: DefinitionFields = {}) {
  const channels = listChannelNames(footprint);
  const { bytes } = createOflFile({
    name,
    physical: { power: powerW },
    availableChannels: Object.fromEntries(
      channels.map((channel) => [channel, { capability: { type: "Intensity" } }]),
    ),
    modes: [{ name: "Standard", channels }],
  });
  return Buffer.from(bytes).toString();
}

export function createGdtfArchive(name: string, thumbnail: Uint8Array) {
  return zipSync({ "description.xml": createGdtfDescription({ name }).bytes, "picture.png": thumbnail });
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
