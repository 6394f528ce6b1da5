import { z } from "zod";
import { COMPANY_ERROR_MESSAGES } from "../../../app/company/companyErrors";
import { StockFileTooLargeError } from "../../../app/inventory/StockImportService";
import { formatNumber } from "../../../domain/format/numbers";
import { MAX_QUANTITY } from "../../../domain/inventory/inventory";
import { MAX_FILE_MEGABYTES, MAX_FILE_ROW_COUNT } from "../../../domain/stockImport/stockPreview";
import { ApiError } from "../../../protocol/ApiError";
import { describeError } from "../../components/feedback/describeError";

const SPLIT_ADVICE = "Split it and import the parts one by one.";
const detailsSchema = z
  .object({ rowNumber: z.int(), title: z.string(), locationName: z.string() })
  .partial()
  .catch({});

export function describeImportError(error: unknown): string {
  if (error instanceof StockFileTooLargeError)
    return `The file is larger than ${MAX_FILE_MEGABYTES} MB. ${SPLIT_ADVICE}`;
  const { rowNumber, title, locationName } = detailsSchema.parse(
    error instanceof ApiError && error.response?.details,
  );
  return describeError(error, {
    ...COMPANY_ERROR_MESSAGES,
    header_not_found:
      "The fixture or quantity column wasn't found. Title them “Fixture” and “Quantity” in the file, then choose it again.",
    ambiguous_column: `Row ${rowNumber} has more than one column titled “${title}”. Rename or remove the others.`,
    no_rows: "The file has column titles but no stock below them.",
    malformed_quotes: `Row ${rowNumber} has a quotation mark that is not closed. Correct it, or save the file as XLSX.`,
    too_many_rows: `The file has more than ${formatNumber(MAX_FILE_ROW_COUNT)} rows. ${SPLIT_ADVICE}`,
    unreadable_file: "The file is damaged, has a password or is in an older format. Save it as XLSX or CSV.",
    workbook_too_large: "The workbook holds too much besides the stock list. Save that sheet alone as CSV.",
    payload_too_large: `The list is too large to send at once. ${SPLIT_ADVICE}`,
    quantity_limit: `One fixture adds up to more than ${formatNumber(MAX_QUANTITY)} at ${locationName}. Skip its rows.`,
  });
}
