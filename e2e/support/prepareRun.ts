import { prepareDatabase, runServerScript } from "../../dev/stack/apiServer";
import { createTemporaryDatabase, dropDatabase } from "../../dev/stack/database";
import { buildPreviewBundle } from "../../dev/stack/previewServer";

/** Builds the server and the preview, and seeds the database that every worker copies. */
export default async function prepareRun() {
  await Promise.all([runServerScript("build"), buildPreviewBundle()]);
  const templateUrl = await createTemporaryDatabase();
  await prepareDatabase({ DATABASE_URL: templateUrl });
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
