import { readFile, stat } from "node:fs/promises";
import { parse } from "node:path";
import { and, eq, or } from "drizzle-orm";
import { getErrorMessage } from "../getErrorMessage.js";
import { MAX_NAME_LENGTH } from "../importers/limits.js";
import { assertMediaSize, type PreparedMedia, prepareMedia } from "../media/prepareMedia.js";
import { createAttachment } from "../publishing/createAttachment.js";
import { saveAttachments } from "../publishing/inputs.js";
import type { FixtureOutcome } from "../publishing/publishBrand.js";
import { attachments } from "../publishing/publishingTables.js";
import type { BackOffice } from "./BackOffice.js";
import { editFixture } from "./editFixtures.js";
import { findFixture } from "./findFixture.js";

export interface AttachOptions {
  /** Defaults to the file's name without its extension. */
  readonly title?: string;
}

/** Adds a photo or manual to a fixture. Attaching the same content again only updates its title. */
export async function attachMedia(
  { database, mediaStore }: BackOffice,
  reference: string,
  path: string,
  options: AttachOptions = {},
): Promise<FixtureOutcome> {
  const title = (options.title ?? parse(path).name).trim();
  if (title === "" || title.length > MAX_NAME_LENGTH) {
    throw new Error(`The title must have 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  const fixture = await findFixture(database, reference);
  const media = await readMediaFile(path);
  await mediaStore.saveMedia(media);
  const attachment = createAttachment({ fixtureId: fixture.id, origin: "editor", title }, media);
  return editFixture(database, fixture, (transaction) => saveAttachments(transaction, [attachment]));
}

/** Removes a fixture's photo or manual. The file stays in the store, as other fixtures can share it. */
export async function detachMedia(
  { database }: BackOffice,
  reference: string,
  titleOrFileKey: string,
): Promise<FixtureOutcome> {
  const fixture = await findFixture(database, reference);
  return editFixture(database, fixture, async (transaction) => {
    const isSelected = or(eq(attachments.title, titleOrFileKey), eq(attachments.fileKey, titleOrFileKey));
    const removedRows = await transaction
      .delete(attachments)
      .where(and(eq(attachments.fixtureId, fixture.id), isSelected))
      .returning({ fileKey: attachments.fileKey });
    if (removedRows.length === 0) {
      throw new Error(`${fixture.name} has no file with the title or file key "${titleOrFileKey}".`);
    }
    if (removedRows.length > 1) {
      const fileKeys = removedRows.map(({ fileKey }) => fileKey).join(", ");
      throw new Error(`Several files have the title "${titleOrFileKey}". Give one file key: ${fileKeys}`);
    }
  });
}

async function readMediaFile(path: string): Promise<PreparedMedia> {
  try {
    assertMediaSize((await stat(path)).size);
    return await prepareMedia(await readFile(path));
  } catch (error) {
    throw new Error(`${path}: ${getErrorMessage(error)}`, { cause: error });
  }
}
