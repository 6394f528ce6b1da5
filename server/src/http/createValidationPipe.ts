import { HttpStatus, StandardSchemaValidationPipe } from "@nestjs/common";
import { ApiError } from "./ApiError.js";

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Validates every parameter that has a `schema`, and refuses with `validation_failed`. */
export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (schemaIssues) => {
      const issues = schemaIssues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(({ path = [], message }) => ({
        path: path.map((segment) => String(typeof segment === "object" ? segment.key : segment)).join("."),
        message,
      }));
      const summary = issues.map(({ path, message }) => (path ? `${path}: ${message}` : message)).join("; ");
      return new ApiError(HttpStatus.BAD_REQUEST, "validation_failed", summary, { issues });
    },
  });
}
