import { z } from "zod";
import { ImportError } from "./ImportError.js";

const MAX_REPORTED_ISSUES = 3;

/** Returns the parsed value, or throws an ImportError that names the first invalid fields. */
export function validateInput<Output>(schema: z.ZodType<Output>, value: unknown, subject: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => (path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message));
  throw new ImportError(`invalid ${subject}: ${issues.join("; ")}`);
}
