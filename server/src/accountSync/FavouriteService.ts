import { Injectable } from "@nestjs/common";
import { and, eq, gt, sql } from "drizzle-orm";
import { Database } from "../database/Database.js";
import { favourites } from "./accountSyncTables.js";
import type { ChangeFavourites, Favourite, FavouriteRecord } from "./favouriteSchemas.js";
import { RevisionLog } from "./RevisionLog.js";
import type { Page, PageQuery, WriteResult } from "./revisionSchemas.js";

const FAVOURITE_PAGE_SIZE = 500;

@Injectable()
export class FavouriteService {
  constructor(
    private readonly database: Database,
    private readonly revisionLog: RevisionLog,
  ) {}

  listChanges(userId: string, query: PageQuery): Promise<Page<FavouriteRecord>> {
    const { fixtureId, revision, favourite } = favourites;
    return this.revisionLog.readPage({ ...query, userId, pageSize: FAVOURITE_PAGE_SIZE }, (limit) =>
      this.database
        .select({ fixtureId, revision, favourite })
        .from(favourites)
        .where(and(eq(favourites.userId, userId), gt(revision, query.since)))
        .orderBy(revision)
        .limit(limit),
    );
  }

  async listFavourites(userId: string): Promise<Favourite[]> {
    const rows = await this.database
      .select()
      .from(favourites)
      .where(eq(favourites.userId, userId))
      .orderBy(favourites.revision);
    return rows.flatMap(({ favourite }) => favourite ?? []);
  }

  /** The change that arrives last wins. A fixture that a batch both adds and removes is added. */
  changeFavourites(
    userId: string,
    { operationId, added, removedFixtureIds }: ChangeFavourites,
  ): Promise<WriteResult> {
    const favouritesByFixtureId = new Map<string, Favourite | null>();
    for (const fixtureId of removedFixtureIds) favouritesByFixtureId.set(fixtureId.toLowerCase(), null);
    for (const favourite of added) favouritesByFixtureId.set(favourite.fixtureId.toLowerCase(), favourite);

    return this.revisionLog.runOperation(userId, operationId, async (transaction, allocateRevision) => {
      const rows = [...favouritesByFixtureId].map(([fixtureId, favourite]) => ({
        userId,
        fixtureId,
        favourite,
        revision: allocateRevision(),
      }));
      const lastRow = rows.at(-1);
      if (!lastRow) return allocateRevision();
      await transaction
        .insert(favourites)
        .values(rows)
        .onConflictDoUpdate({
          target: [favourites.userId, favourites.fixtureId],
          set: { favourite: sql`excluded.favourite`, revision: sql`excluded.revision` },
        });
      return lastRow.revision;
    });
  }
}
