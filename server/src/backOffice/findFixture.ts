import { inArray } from "drizzle-orm";
import { z } from "zod";
import { fixtures } from "../catalogue/catalogueTables.js";
import type { QueryRunner } from "../database/Database.js";
import { getFixtureId } from "../importers/index.js";

export type FixtureRow = typeof fixtures.$inferSelect;

/** Finds a fixture, listed or not, by its ID or by its brand and model name, such as "Martin MAC Aura". */
export async function findFixture(runner: QueryRunner, reference: string): Promise<FixtureRow> {
  const candidateIds = z.uuid().safeParse(reference).success ? [reference] : listCandidateIds(reference);
  const [fixture, ...others] = await runner.select().from(fixtures).where(inArray(fixtures.id, candidateIds));
  if (!fixture) {
    throw new Error(
      `No fixture matches "${reference}". Give its ID, or its brand followed by its whole name.`,
    );
  }
  if (others.length > 0) {
    const choices = [fixture, ...others].map(({ id, brandName, name }) => `${id} (${brandName}: ${name})`);
    throw new Error(`"${reference}" matches several fixtures. Give one ID: ${choices.join(", ")}`);
  }
  return fixture;
}

/** The brand can end after any word. */
function listCandidateIds(fullName: string): string[] {
  const words = fullName.trim().split(/\s+/);
  return words.map((_word, index) =>
    getFixtureId({ brand: words.slice(0, index + 1).join(" "), name: words.slice(index + 1).join(" ") }),
  );
}
