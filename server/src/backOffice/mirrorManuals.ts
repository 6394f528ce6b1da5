import { eq } from "drizzle-orm";
import { fixtureContents, fixtures } from "../catalogue/catalogueTables.js";
import { getErrorMessage } from "../getErrorMessage.js";
import type { Database } from "../database/Database.js";
import { prepareMedia } from "../media/prepareMedia.js";
import { createAttachment } from "../publishing/createAttachment.js";
import { saveAttachments } from "../publishing/inputs.js";
import { publishChanges } from "../publishing/publishChanges.js";
import type { BackOffice } from "./BackOffice.js";
import { downloadFile, type DownloadPolicy, isPublicAddress } from "./downloadFile.js";

export const PUBLIC_HOST_POLICY: DownloadPolicy = { isAllowedAddress: isPublicAddress, timeoutMs: 120_000 };

export interface MirrorReport {
  readonly mirroredCount: number;
  readonly failures: readonly { readonly url: string; readonly cause: string }[];
}

interface ManualLink {
  readonly fixtureId: string;
  readonly brandId: string;
  readonly title: string;
}

/** Copies the manuals that are known only by URL. Each is published at once, so a later run resumes. */
export async function mirrorManuals(backOffice: BackOffice, policy: DownloadPolicy): Promise<MirrorReport> {
  const { database, mediaStore, reportProgress } = backOffice;
  const linksByUrl = await findManualLinks(database);
  const failures: { url: string; cause: string }[] = [];
  let mirroredCount = 0;
  for (const [url, links] of linksByUrl) {
    const media = await downloadFile(url, policy)
      .then((content) => prepareMedia(content, "manual"))
      .catch((error: unknown) => {
        failures.push({ url, cause: getErrorMessage(error) });
      });
    if (media) {
      await mediaStore.saveMedia(media);
      const rows = links.map(({ fixtureId, title }) =>
        createAttachment({ fixtureId, origin: "mirror", title, sourceUrl: url }, media),
      );
      await publishChanges(database, async (transaction) => {
        await saveAttachments(transaction, rows);
        return links.map(({ brandId }) => brandId);
      });
      mirroredCount += 1;
    }
    reportProgress("Downloading manuals", mirroredCount + failures.length, linksByUrl.size);
  }
  return { mirroredCount, failures };
}

async function findManualLinks(database: Database): Promise<Map<string, ManualLink[]>> {
  const rows = await database
    .select({ brandId: fixtures.brandId, media: fixtureContents.media })
    .from(fixtures)
    .innerJoin(fixtureContents, eq(fixtureContents.fixtureId, fixtures.id));
  const linksByUrl = new Map<string, ManualLink[]>();
  for (const { brandId, media } of rows) {
    for (const { fixtureId, title, fileKey, sourceUrl } of media) {
      if (fileKey !== null || sourceUrl === null) continue;
      linksByUrl.set(sourceUrl, [...(linksByUrl.get(sourceUrl) ?? []), { fixtureId, brandId, title }]);
    }
  }
  return linksByUrl;
}
