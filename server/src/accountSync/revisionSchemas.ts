import { z } from "zod";

export const revisionSchema = z.int32().min(0);
export const revisionQuerySchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

export const pageQuerySchema = z.object({
  since: revisionQuerySchema.default(0).describe("The previous response's `cursor`."),
  checkpoint: z.uuid().optional().describe("The previous response's `checkpoint`."),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const writeResultSchema = z.object({ revision: revisionSchema }).meta({ id: "AccountWriteResult" });
export type WriteResult = z.infer<typeof writeResultSchema>;

export interface Page<Item> {
  readonly records: Item[];
  readonly cursor: number;
  readonly checkpoint: string | null;
  readonly hasMore: boolean;
}

export function createPageShape(recordSchema: z.ZodType): Record<keyof Page<unknown>, z.ZodType> {
  return {
    records: z.array(recordSchema),
    cursor: revisionSchema,
    checkpoint: z
      .uuid()
      .nullable()
      .describe("The account's latest write. A restored database that lacks it refuses the next read."),
    hasMore: z.boolean(),
  };
}
