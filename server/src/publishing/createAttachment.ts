import { v5 as createUuid } from "uuid";
import type { PreparedMedia } from "../media/prepareMedia.js";
import type { NewAttachment } from "./publishingTables.js";

type AttachmentDescription = Pick<NewAttachment, "fixtureId" | "origin" | "title" | "sourceUrl">;

/** The ID is derived, so that saving the same file, thumbnail or mirrored URL again replaces its row. */
export function createAttachment(description: AttachmentDescription, media: PreparedMedia): NewAttachment {
  const { fixtureId, origin, sourceUrl } = description;
  const { kind, file, thumbnail } = media;
  const key = { editor: file.fileKey, gdtf: "thumbnail", mirror: sourceUrl }[origin];
  return {
    ...description,
    id: createUuid(`attachment:${origin}:${key}`, fixtureId),
    kind,
    fileKey: file.fileKey,
    bytes: file.content.length,
    thumbnailKey: thumbnail?.fileKey ?? null,
    thumbnailBytes: thumbnail?.content.length ?? null,
  };
}
