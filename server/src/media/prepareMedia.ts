import { fileTypeFromBuffer } from "file-type";
import sharp from "sharp";
import type { Media } from "../catalogue/catalogueSchemas.js";
import { formatMegabytes, MAX_MEDIA_FILE_BYTES } from "../config/limits.js";
import { computeFileKey } from "./fileKeys.js";

const THUMBNAIL_SIZE_PX = 256;
/** A whole PDF has its end-of-file marker within this many bytes of its end. */
const PDF_TRAILER_BYTES = 4096;
const FORMAT_NAMES = { photo: "JPEG, PNG or WebP", manual: "PDF", any: "JPEG, PNG, WebP or PDF" };

export interface MediaFile {
  readonly fileKey: string;
  readonly content: Buffer;
}

export interface PreparedMedia {
  readonly kind: Media["kind"];
  readonly file: MediaFile;
  readonly thumbnail: MediaFile | null;
}

export function assertMediaSize(byteCount: number): void {
  if (byteCount > MAX_MEDIA_FILE_BYTES) {
    throw new Error(`the file is larger than the limit of ${formatMegabytes(MAX_MEDIA_FILE_BYTES)}`);
  }
}

/** Identifies a photo or manual by its content, checks that it is whole, and makes a photo's thumbnail. */
export async function prepareMedia(content: Buffer, expectedKind?: Media["kind"]): Promise<PreparedMedia> {
  assertMediaSize(content.length);
  const extension = (await fileTypeFromBuffer(content))?.ext;
  if (extension === "pdf" && expectedKind !== "photo") {
    if (!content.subarray(-PDF_TRAILER_BYTES).includes("%%EOF")) throw new Error("the PDF is truncated");
    return {
      kind: "manual",
      file: { fileKey: computeFileKey(content, extension), content },
      thumbnail: null,
    };
  }
  if ((extension === "jpg" || extension === "png" || extension === "webp") && expectedKind !== "manual") {
    const file = { fileKey: computeFileKey(content, extension), content };
    return { kind: "photo", file, thumbnail: await createThumbnail(content) };
  }
  throw new Error(
    `the content's type is ${extension ?? "unknown"}; expected ${FORMAT_NAMES[expectedKind ?? "any"]}`,
  );
}

async function createThumbnail(photo: Buffer): Promise<MediaFile> {
  try {
    const content = await sharp(photo, { autoOrient: true })
      .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: "inside", withoutEnlargement: true })
      .webp()
      .toBuffer();
    return { fileKey: computeFileKey(content, "webp"), content };
  } catch (error) {
    throw new Error(`the image cannot be decoded (${(error as Error).message.split("\n")[0]})`, {
      cause: error,
    });
  }
}
