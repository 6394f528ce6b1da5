import { HttpStatus } from "@nestjs/common";
import { ApiError } from "../../http/ApiError.js";

type StockFileErrorCode =
  | "ambiguous_column"
  | "header_not_found"
  | "malformed_quotes"
  | "no_rows"
  | "too_many_rows"
  | "unreadable_file"
  | "workbook_too_large";

/** The whole file is unusable. A fault in one row is a `RowProblem` instead. */
export class StockFileError extends ApiError {
  constructor(code: StockFileErrorCode, message: string, details?: Record<string, string | number>) {
    super(HttpStatus.BAD_REQUEST, code, message, details);
  }
}
