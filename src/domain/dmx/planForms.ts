import { z } from "zod";
import { convertWeight, convertWeightToKg, type UnitSystem } from "../format/units";
import { allowBlankText, createDecimalTextSchema, createIntegerTextSchema } from "../forms/numberText";
import { createTextSchema } from "../forms/text";
import { UNIVERSE_SIZE } from "./address";
import { addressTextSchema, footprintTextSchema, universeTextSchema } from "./addressForms";
import {
  type FixtureSnapshot,
  fixtureSnapshotSchema,
  MAX_BREAKER_AMPS,
  MAX_FIXTURE_NUMBER,
  MAX_GAP_CHANNELS,
  MAX_PLAN_NAME_LENGTH,
  MAX_POSITION_LENGTH,
  MAX_ROW_QUANTITY,
  MAX_SNAPSHOT_TEXT_LENGTH,
  MAX_VOLTAGE,
  type PlanRow,
} from "./plan";
import { fitsInUniverse } from "./unitLayout";

const MAX_CUSTOM_POWER_W = 100_000;
const MAX_CUSTOM_WEIGHT = 10_000;

const gapTextSchema = allowBlankText(createIntegerTextSchema(0, MAX_GAP_CHANNELS)).transform(
  (gap) => gap ?? 0,
);

export const planNameSchema = createTextSchema(MAX_PLAN_NAME_LENGTH).min(1, "Enter a name.");

export const autoAddressFormSchema = z.object({
  startUniverse: universeTextSchema,
  gapChannels: gapTextSchema,
});

export const POWER_OPTION_SCHEMAS = {
  voltage: createIntegerTextSchema(1, MAX_VOLTAGE),
  breakerAmps: createIntegerTextSchema(1, MAX_BREAKER_AMPS),
  loadLimitPercent: createIntegerTextSchema(1, 100),
} as const;

/** The fields that determine a row's addresses, each valid by itself. The first unit may still end past 512. */
export const rowLayoutFormSchema = z.object({
  fixture: fixtureSnapshotSchema,
  quantity: createIntegerTextSchema(1, MAX_ROW_QUANTITY),
  universe: universeTextSchema,
  startAddress: addressTextSchema,
  gapChannels: gapTextSchema,
  isSameAddress: z.boolean(),
});

export const rowFormSchema = rowLayoutFormSchema
  .extend({
    position: createTextSchema(MAX_POSITION_LENGTH),
    firstFixtureNumber: allowBlankText(createIntegerTextSchema(1, MAX_FIXTURE_NUMBER)),
    isLocked: z.boolean(),
  })
  .refine(({ startAddress, fixture }) => fitsInUniverse(startAddress, fixture.footprint), {
    path: ["startAddress"],
    message: `The first unit would end past ${UNIVERSE_SIZE}.`,
  })
  .transform(({ fixture, ...fields }) => ({ ...fixture, ...fields }));

export type RowFormValues = z.input<typeof rowFormSchema>;
export type RowFormOutput = z.output<typeof rowFormSchema>;

export function toRowFormValues(row: PlanRow): RowFormValues {
  return {
    // Parsing strips the fields that are not part of the snapshot.
    fixture: fixtureSnapshotSchema.parse(row),
    quantity: String(row.quantity),
    universe: String(row.universe),
    startAddress: String(row.startAddress),
    gapChannels: String(row.gapChannels),
    isSameAddress: row.isSameAddress,
    position: row.position,
    firstFixtureNumber: String(row.firstFixtureNumber ?? ""),
    isLocked: row.isLocked,
  };
}

export interface CustomFixtureFormValues {
  readonly name: string;
  readonly footprint: string;
  readonly powerW: string;
  /** In the unit of the user's unit system. */
  readonly weight: string;
}

export function createCustomFixtureFormSchema(
  unitSystem: UnitSystem,
): z.ZodType<FixtureSnapshot, CustomFixtureFormValues> {
  return z
    .object({
      name: createTextSchema(MAX_SNAPSHOT_TEXT_LENGTH).min(1, "Enter a name."),
      footprint: footprintTextSchema,
      powerW: allowBlankText(createDecimalTextSchema(MAX_CUSTOM_POWER_W)),
      weight: allowBlankText(createDecimalTextSchema(MAX_CUSTOM_WEIGHT)),
    })
    .transform(({ name, footprint, powerW, weight }) => ({
      fixtureId: null,
      modeId: null,
      fixtureName: name,
      brandName: "",
      modeName: "",
      footprint,
      powerW,
      weightKg: weight === null ? null : convertWeightToKg(weight, unitSystem),
    }));
}

export function toCustomFixtureFormValues(
  snapshot: FixtureSnapshot | undefined,
  unitSystem: UnitSystem,
): CustomFixtureFormValues {
  if (!snapshot) return { name: "", footprint: "", powerW: "", weight: "" };
  const formatDecimal = (value: number): string => String(Number(value.toFixed(2)));
  return {
    name: snapshot.fixtureName,
    footprint: String(snapshot.footprint),
    powerW: snapshot.powerW === null ? "" : formatDecimal(snapshot.powerW),
    weight: snapshot.weightKg === null ? "" : formatDecimal(convertWeight(snapshot.weightKg, unitSystem)),
  };
}
