import { HttpStatus } from "@nestjs/common";
import { z } from "zod";
import { ApiError } from "../http/ApiError.js";

/** The first page's cursor, and the sort key of the last fixture sent. */
export interface PagePosition {
  readonly cursor: Date;
  readonly lastUpdatedAt: Date;
  readonly lastFixtureId: string;
}

const SEPARATOR = "_";
const epochMillisecondsSchema = z
  .string()
  .regex(/^\d{1,14}$/)
  .transform((digits) => new Date(Number(digits)));
const tokenPartsSchema = z.tuple([epochMillisecondsSchema, epochMillisecondsSchema, z.uuid()]);

export function encodePageToken({ cursor, lastUpdatedAt, lastFixtureId }: PagePosition): string {
  return [cursor.getTime(), lastUpdatedAt.getTime(), lastFixtureId].join(SEPARATOR);
}

export function decodePageToken(pageToken: string): PagePosition {
  const { data } = tokenPartsSchema.safeParse(pageToken.split(SEPARATOR));
  if (!data) {
    throw new ApiError(
      HttpStatus.BAD_REQUEST,
      "invalid_page_token",
      "pageToken is not a nextPageToken value.",
    );
  }
  const [cursor, lastUpdatedAt, lastFixtureId] = data;
  return { cursor, lastUpdatedAt, lastFixtureId };
}
