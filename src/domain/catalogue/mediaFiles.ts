import type { FixtureDetail, Media } from "./fixture";

/** A file in the server's media store. Keys are content hashes, so fixtures and brands can share one. */
export interface MediaFile {
  readonly fileKey: string;
  readonly byteCount: number | null;
  /** A thumbnail counts as a photo. */
  readonly kind: Media["kind"];
}

/** Lists the distinct photos, thumbnails and stored manuals of `fixtures`. */
export function listMediaFiles(fixtures: readonly FixtureDetail[]): MediaFile[] {
  const filesByKey = new Map<string, MediaFile>();
  for (const { kind, fileKey, bytes, thumbnailKey, thumbnailBytes } of fixtures.flatMap(
    ({ media }) => media,
  )) {
    if (thumbnailKey)
      filesByKey.set(thumbnailKey, { fileKey: thumbnailKey, byteCount: thumbnailBytes, kind });
    if (fileKey) filesByKey.set(fileKey, { fileKey, byteCount: bytes, kind });
  }
  return [...filesByKey.values()];
}
