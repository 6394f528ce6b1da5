import { z } from "zod";
import { MAX_PLAN_ROW_COUNT } from "../config/limits.js";
import { createPageShape, revisionQuerySchema, revisionSchema } from "./revisionSchemas.js";

export const MAX_PLAN_NAME_LENGTH = 80;
const UNIVERSE_SIZE = 512;

const catalogueTextSchema = z.string().max(200);
const channelSchema = z.int().min(1).max(UNIVERSE_SIZE);
const gapChannelsSchema = z
  .int()
  .min(0)
  .max(UNIVERSE_SIZE - 1);

const planRowSchema = z
  .object({
    id: z.string().min(1),
    fixtureId: z.string().nullable().describe("Null for a custom fixture."),
    modeId: z.string().nullable(),
    fixtureName: catalogueTextSchema.min(1),
    brandName: catalogueTextSchema,
    modeName: catalogueTextSchema,
    footprint: channelSchema,
    powerW: z.number().positive().nullable(),
    weightKg: z.number().positive().nullable(),
    quantity: z.int().min(1).max(999),
    universe: z.int().min(1),
    startAddress: channelSchema,
    gapChannels: gapChannelsSchema,
    position: z.string().max(40),
    firstFixtureNumber: z.int().min(1).max(99_999).nullable(),
    isLocked: z.boolean(),
    isSameAddress: z.boolean(),
  })
  .meta({ id: "PlanRow" });

export const planSchema = z
  .object({
    id: z.uuid(),
    name: z.string().min(1).max(MAX_PLAN_NAME_LENGTH),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    rows: z.array(planRowSchema).max(MAX_PLAN_ROW_COUNT, `A plan has at most ${MAX_PLAN_ROW_COUNT} rows`),
    autoAddressOptions: z.object({ startUniverse: z.int().min(1), gapChannels: gapChannelsSchema }),
    powerOptions: z.object({
      voltage: z.int().min(1).max(480),
      breakerAmps: z.int().min(1).max(400),
      loadLimitPercent: z.int().min(1).max(100),
    }),
  })
  .meta({ id: "Plan" });
export type Plan = z.infer<typeof planSchema>;

export const planRecordSchema = z
  .object({
    id: z.uuid(),
    revision: revisionSchema,
    plan: planSchema.nullable().describe("Null when the plan is deleted."),
    isConflictCopy: z.boolean().describe("The server created this plan to keep an overwritten version."),
  })
  .meta({ id: "PlanRecord" });
export type PlanRecord = z.infer<typeof planRecordSchema>;

export const planPageSchema = z.object(createPageShape(planRecordSchema)).meta({ id: "PlanPage" });

export const savePlanSchema = z
  .object({
    operationId: z.uuid().describe("A replay changes nothing and returns the first result."),
    baseRevision: revisionSchema.describe("The revision that the device last saw; 0 for a new plan."),
    plan: planSchema,
  })
  .meta({ id: "SavePlanRequest" });
export type SavePlan = z.infer<typeof savePlanSchema>;

export const deletePlanQuerySchema = z.object({ baseRevision: revisionQuerySchema });
export type DeletePlanQuery = z.infer<typeof deletePlanQuerySchema>;
