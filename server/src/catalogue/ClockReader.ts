import { setImmediate } from "node:timers/promises";
import { Injectable } from "@nestjs/common";
import { Database } from "../database/Database.js";
import { readClock } from "./catalogueQueries.js";

/** Reads the catalogue clock, which every cached response is checked against. */
@Injectable()
export class ClockReader {
  private scheduledRead: Promise<Date> | null = null;

  constructor(private readonly database: Database) {}

  /** Callers in one event loop turn share a query. It starts after they all call, so none gets a stale value. */
  readClock(): Promise<Date> {
    this.scheduledRead ??= setImmediate().then(() => {
      this.scheduledRead = null;
      return readClock(this.database);
    });
    return this.scheduledRead;
  }
}
