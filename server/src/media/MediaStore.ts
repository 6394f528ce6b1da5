import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { getRelativePath } from "./fileKeys.js";
import type { MediaFile, PreparedMedia } from "./prepareMedia.js";
import { replaceFile } from "./replaceFile.js";

/** Writes files under MEDIA_DIRECTORY. Save a file before publishing the row that names it. */
export class MediaStore {
  constructor(private readonly directory: string) {}

  async saveMedia({ file, thumbnail }: PreparedMedia): Promise<void> {
    await this.saveFile(file);
    if (thumbnail) await this.saveFile(thumbnail);
  }

  private async saveFile({ fileKey, content }: MediaFile): Promise<void> {
    const path = join(this.directory, getRelativePath(fileKey));
    await mkdir(dirname(path), { recursive: true });
    await replaceFile(path, (temporaryPath) => writeFile(temporaryPath, content, { flush: true }));
  }
}
