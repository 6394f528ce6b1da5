import { z } from "zod";

/** Lower case, as PostgreSQL returns a UUID, so that IDs compare equal as strings. */
export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });

export const errorResponseSchema = z
  .object({
    code: z.string().describe("Stable snake_case identifier of the cause."),
    message: z.string().describe("Technical description for logs and developers."),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: "ErrorResponse" });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** The body of a success that has nothing to return. Every success is JSON, unlike a captive portal's reply. */
export const okResponseSchema = z.object({ ok: z.literal(true) }).meta({ id: "OkResponse" });
export type OkResponse = z.infer<typeof okResponseSchema>;
export const OK_RESPONSE: OkResponse = { ok: true };
