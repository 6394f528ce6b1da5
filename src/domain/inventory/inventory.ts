import { z } from "zod";
import { BODY_SHAPES, type FixtureSummary } from "../catalogue/fixture";

export const MAX_QUANTITY = 9999;
export const MAX_NOTES_LENGTH = 500;
export const MAX_LOCATION_NAME_LENGTH = 60;

/** The catalogue facts that a row keeps, so that it reads correctly without the catalogue. */
export const inventoryFixtureSchema = z.object({
  id: z.string(),
  name: z.string(),
  brandName: z.string(),
  bodyShape: z.enum(BODY_SHAPES),
  footprints: z.array(z.int()).readonly(),
  /** False once the fixture has left the catalogue. */
  listed: z.boolean(),
});

export const serverRowSchema = z.object({
  fixture: inventoryFixtureSchema,
  locationId: z.string(),
  quantity: z.int(),
  notes: z.string(),
  deleted: z.boolean(),
  operationId: z.string(),
  updatedAt: z.string(),
  /** Null for a deleted account. */
  updatedByName: z.string().nullable(),
});

export const serverLocationSchema = z.object({
  id: z.string(),
  name: z.string(),
  deleted: z.boolean(),
  /** Set when another device had already created a location of this name. */
  mergedIntoId: z.string().nullable(),
});

export type InventoryFixture = Readonly<z.infer<typeof inventoryFixtureSchema>>;
export type ServerRow = Readonly<z.infer<typeof serverRowSchema>>;
export type ServerLocation = Readonly<z.infer<typeof serverLocationSchema>>;

export interface ServerChanges {
  readonly rows: readonly ServerRow[];
  readonly locations: readonly ServerLocation[];
}

export interface StockLocation {
  readonly id: string;
  readonly name: string;
  readonly pendingSync: boolean;
}

/** A row as the user sees it: the server's, or the result of this device's latest pending edit. */
export interface InventoryRow {
  readonly key: string;
  readonly fixture: InventoryFixture;
  readonly locationId: string;
  readonly quantity: number;
  readonly notes: string;
  /** The write that produced this value. */
  readonly operationId: string;
  readonly pendingSync: boolean;
  /** Null while `pendingSync`. */
  readonly lastUpdate: Pick<ServerRow, "updatedAt" | "updatedByName"> | null;
}

/** A company has one row for each pair of location and fixture. */
export function getRowKey(locationId: string, fixtureId: string): string {
  return `${locationId}/${fixtureId}`;
}

export function toInventoryFixture(summary: FixtureSummary): InventoryFixture {
  const { id, name, brandName, bodyShape, footprints } = summary;
  return { id, name, brandName, bodyShape, footprints, listed: true };
}

export function sumQuantities(rows: readonly Pick<InventoryRow, "quantity">[]): number {
  return rows.reduce((unitCount, { quantity }) => unitCount + quantity, 0);
}
