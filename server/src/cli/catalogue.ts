import { Command } from "commander";
import type { BackOffice } from "../backOffice/BackOffice.js";
import { publishRecord, rebuildCatalogue, unpublishFixture } from "../backOffice/editFixtures.js";
import { attachMedia, type AttachOptions, detachMedia } from "../backOffice/editMedia.js";
import { importFiles } from "../backOffice/importFiles.js";
import { mirrorManuals, PUBLIC_HOST_POLICY } from "../backOffice/mirrorManuals.js";
import { readRecordFile } from "../backOffice/readRecordFile.js";
import { exportCatalogue, seedCatalogue, SHIPPED_SEED_PATH } from "../backOffice/seedFiles.js";
import { ServerConfig } from "../config/ServerConfig.js";
import { Database } from "../database/Database.js";
import { MediaStore } from "../media/MediaStore.js";
import {
  formatCounts,
  printImportReport,
  printMirrorReport,
  printOutcome,
  printProgress,
} from "./reports.js";
import { runCommand } from "./runCommand.js";

const FIXTURE_DESCRIPTION = 'an ID, or brand and name such as "Martin MAC Aura"';

function createProgram(backOffice: BackOffice): Command {
  const program = new Command("catalogue")
    .description("Edits the catalogue in DATABASE_URL and MEDIA_DIRECTORY.")
    .showHelpAfterError();

  program
    .command("seed")
    .description("load the shipped seed, or an export, into an empty catalogue")
    .argument("[file]", "a file that export wrote")
    .action(async (path: string = SHIPPED_SEED_PATH) => {
      const fixtureCount = await seedCatalogue(backOffice, path);
      console.log(
        fixtureCount === null
          ? "The catalogue is not empty, so nothing was seeded."
          : `Seeded ${fixtureCount} fixtures.`,
      );
    });

  program
    .command("import")
    .description("add or update fixtures from QLC+, Open Fixture Library and GDTF files")
    .argument("<paths...>", "files, directories or zip archives")
    .option("--dry-run", "report the result without changing anything")
    .action(async (paths: string[], options: { dryRun?: boolean }) => {
      printImportReport(await importFiles(backOffice, paths, options));
      if (options.dryRun) console.log("This was a dry run: nothing was changed.");
    });

  program
    .command("export")
    .description("write the records of every listed fixture as a seed file")
    .argument("<file>", "the .ndjson.gz file to write")
    .action(async (path: string) => {
      console.log(`Exported ${await exportCatalogue(backOffice, path)} fixtures to ${path}.`);
    });

  program
    .command("publish")
    .description("state facts about a fixture that outrank every import, or add a fixture")
    .argument("<record.json>", 'a JSON object with "brand", "name" and the fields to set')
    .action(async (path: string) =>
      printOutcome(await publishRecord(backOffice, await readRecordFile(path))),
    );

  program
    .command("unpublish")
    .description("remove a fixture until it is published again")
    .argument("<fixture>", FIXTURE_DESCRIPTION)
    .action(async (reference: string) => printOutcome(await unpublishFixture(backOffice, reference)));

  program
    .command("attach-media")
    .description("add a photo (JPEG, PNG, WebP) or a manual (PDF) to a fixture")
    .argument("<fixture>", FIXTURE_DESCRIPTION)
    .argument("<file>")
    .option("--title <title>", "the title that users see (default: the file's name)")
    .action(async (reference: string, path: string, options: AttachOptions) =>
      printOutcome(await attachMedia(backOffice, reference, path, options)),
    );

  program
    .command("detach-media")
    .description("remove a photo or manual from a fixture")
    .argument("<fixture>", FIXTURE_DESCRIPTION)
    .argument("<media>", "its title or file key")
    .action(async (reference: string, media: string) =>
      printOutcome(await detachMedia(backOffice, reference, media)),
    );

  program
    .command("mirror-manuals")
    .description("download the manuals that are known only by URL into the media store")
    .action(async () => printMirrorReport(await mirrorManuals(backOffice, PUBLIC_HOST_POLICY)));

  program
    .command("rebuild")
    .description("merge the stored records again, after an upgrade")
    .action(async () => console.log(formatCounts(await rebuildCatalogue(backOffice))));

  return program;
}

await runCommand(async () => {
  const config = new ServerConfig(process.env);
  const database = new Database(config.databaseUrl);
  const mediaStore = new MediaStore(config.mediaDirectory);
  await createProgram({ database, mediaStore, reportProgress: printProgress }).parseAsync();
  await database.pool.end();
});
