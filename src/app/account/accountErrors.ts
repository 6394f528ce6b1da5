import { z } from "zod";
import { ApiError } from "../../protocol/ApiError";

const detailsSchema = z.object({
  remainingAttemptCount: z.int().optional(),
  retryAfterSeconds: z.number().optional(),
  companies: z.array(z.object({ name: z.string() })).optional(),
});

/** Returns the details of `code_incorrect`, `too_many_requests` and `sole_owner`; empty for other errors. */
export function getAccountErrorDetails(error: unknown): z.infer<typeof detailsSchema> {
  return (error instanceof ApiError && detailsSchema.safeParse(error.response?.details).data) || {};
}
