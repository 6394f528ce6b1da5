import { z } from "zod";

import { MAX_UNIVERSE, UNIVERSE_SIZE } from "./address";

export const MAX_PLAN_ROWS = 1000;
export const MAX_PLAN_UNITS = 50_000;
export const MAX_PLAN_NAME_LENGTH = 80;
export const MAX_POSITION_LENGTH = 40;
export const MAX_SNAPSHOT_TEXT_LENGTH = 200;
export const MAX_ROW_QUANTITY = 999;
export const MAX_FIXTURE_NUMBER = 99_999;
export const MAX_GAP_CHANNELS = UNIVERSE_SIZE - 1;
export const MAX_VOLTAGE = 480;
export const MAX_BREAKER_AMPS = 400;

/**
 * A copy of the catalogue facts that a row needs, so that a plan opens and exports without the
 * catalogue. A custom fixture has a null `fixtureId` and `modeId`, and an empty `brandName` and `modeName`.
 */
export const fixtureSnapshotSchema = z.object({
  fixtureId: z.string().nullable(),
  modeId: z.string().nullable(),
  fixtureName: z.string().min(1).max(MAX_SNAPSHOT_TEXT_LENGTH),
  brandName: z.string().max(MAX_SNAPSHOT_TEXT_LENGTH),
  modeName: z.string().max(MAX_SNAPSHOT_TEXT_LENGTH),
  footprint: z.int().min(1).max(UNIVERSE_SIZE),
  powerW: z.number().positive().nullable(),
  weightKg: z.number().positive().nullable(),
});

export const planRowSchema = fixtureSnapshotSchema.extend({
  id: z.string().min(1),
  quantity: z.int().min(1).max(MAX_ROW_QUANTITY),
  /** With `startAddress`, the address of the first unit. */
  universe: z.int().min(1),
  startAddress: z.int().min(1).max(UNIVERSE_SIZE),
  /** Unused channels after each unit. */
  gapChannels: z.int().min(0).max(MAX_GAP_CHANNELS),
  /** Empty when the row has no position. */
  position: z.string().max(MAX_POSITION_LENGTH),
  firstFixtureNumber: z.int().min(1).max(MAX_FIXTURE_NUMBER).nullable(),
  /** Auto-address does not move a locked row. */
  isLocked: z.boolean(),
  /** All units of the row share the first unit's address. */
  isSameAddress: z.boolean(),
});

export const autoAddressOptionsSchema = z.object({
  startUniverse: z.int().min(1).max(MAX_UNIVERSE),
  gapChannels: z.int().min(0).max(MAX_GAP_CHANNELS),
});

export const powerOptionsSchema = z.object({
  voltage: z.int().min(1).max(MAX_VOLTAGE),
  breakerAmps: z.int().min(1).max(MAX_BREAKER_AMPS),
  loadLimitPercent: z.int().min(1).max(100),
});

/** The order of `rows` is their sort order. */
export const planSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(MAX_PLAN_NAME_LENGTH),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  rows: z.array(planRowSchema).max(MAX_PLAN_ROWS).readonly(),
  autoAddressOptions: autoAddressOptionsSchema,
  powerOptions: powerOptionsSchema,
});

export type FixtureSnapshot = Readonly<z.infer<typeof fixtureSnapshotSchema>>;
export type PlanRow = Readonly<z.infer<typeof planRowSchema>>;
export type AutoAddressOptions = Readonly<z.infer<typeof autoAddressOptionsSchema>>;
export type PowerOptions = Readonly<z.infer<typeof powerOptionsSchema>>;
export type Plan = Readonly<z.infer<typeof planSchema>>;

export const DEFAULT_AUTO_ADDRESS_OPTIONS: AutoAddressOptions = { startUniverse: 1, gapChannels: 0 };
export const DEFAULT_POWER_OPTIONS: PowerOptions = { voltage: 230, breakerAmps: 16, loadLimitPercent: 80 };
