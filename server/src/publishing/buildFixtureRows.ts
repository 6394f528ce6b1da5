import { createHash } from "node:crypto";
import type { Channel, Fixture, Media } from "../catalogue/catalogueSchemas.js";
import type { fixtureContents } from "../catalogue/catalogueTables.js";
import type { MergedFixture, MergedMode } from "../importers/index.js";
import type { FixtureInputs } from "./inputs.js";
import type { Attachment } from "./publishingTables.js";

export interface FixtureRows {
  readonly fixture: Omit<Fixture, "updatedAt">;
  readonly contents: typeof fixtureContents.$inferSelect;
}

const REMOVED_CONTENTS = { modes: [], channels: [], valueRangeSets: [], media: [] };

/** Flattens a merged fixture into the rows that are published for it. */
export function buildFixtureRows(
  merged: MergedFixture,
  inputs: FixtureInputs,
  brandName: string,
): FixtureRows {
  const { brand, modes, valueRangeSets, manuals: _manuals, ...specifications } = merged;
  const fixtureId = merged.id;
  const contents = inputs.isUnpublished
    ? REMOVED_CONTENTS
    : {
        modes: modes.map(({ id, name, footprint, sortOrder }) => ({
          id,
          fixtureId,
          name,
          footprint,
          sortOrder,
        })),
        channels: modes.flatMap(listChannels),
        valueRangeSets: valueRangeSets.map(({ id, ranges }) => ({ id, fixtureId, ranges })),
        media: listMedia(merged, inputs.attachments),
      };
  const fixture = {
    ...specifications,
    brandId: brand.id,
    brandName,
    thumbnailKey: contents.media.find((media) => media.kind === "photo")?.thumbnailKey ?? null,
    deleted: inputs.isUnpublished,
  };
  const contentHash = createHash("sha256")
    .update(JSON.stringify([fixture, contents]))
    .digest("hex");
  return { fixture, contents: { fixtureId, contentHash, ...contents } };
}

function listChannels(mode: MergedMode): Channel[] {
  return mode.channels.map((channel) => ({
    id: getChannelId(mode.id, channel.number),
    modeId: mode.id,
    ...channel,
  }));
}

/** Replaces the last digits of the mode's ID with the number. Unrelated UUIDs would double the download size. */
function getChannelId(modeId: string, channelNumber: number): string {
  const suffix = channelNumber.toString(16).padStart(3, "0");
  return modeId.slice(0, -suffix.length) + suffix;
}

/** Lists an editor's files, then the GDTF thumbnail, then the manuals that the sources link to. */
function listMedia(merged: MergedFixture, attachments: readonly Attachment[]): Media[] {
  const files = [
    ...attachments.filter((attachment) => attachment.origin === "editor"),
    ...attachments.filter((attachment) => attachment.origin === "gdtf"),
  ];
  const linkedManuals = merged.manuals.map(({ id, title, url }): Media => {
    const mirror = attachments.find((attachment) => attachment.sourceUrl === url);
    return { id, fixtureId: merged.id, kind: "manual", title, ...getFileFields(mirror), sourceUrl: url };
  });
  return [
    ...files.map((file) => {
      const { id, fixtureId, kind, title } = file;
      return { id, fixtureId, kind, title, ...getFileFields(file), sourceUrl: null };
    }),
    ...linkedManuals,
  ];
}

function getFileFields(
  attachment: Attachment | undefined,
): Pick<Media, "fileKey" | "bytes" | "thumbnailKey" | "thumbnailBytes"> {
  const { fileKey = null, bytes = null, thumbnailKey = null, thumbnailBytes = null } = attachment ?? {};
  return { fileKey, bytes, thumbnailKey, thumbnailBytes };
}
