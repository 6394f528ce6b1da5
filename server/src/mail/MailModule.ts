import { Module } from "@nestjs/common";
import PgBoss from "pg-boss";
import { Database } from "../database/Database.js";
import { createJobQueue } from "./jobQueue.js";
import { MailQueue } from "./MailQueue.js";
import { MailWorker } from "./MailWorker.js";

@Module({
  providers: [
    { provide: PgBoss, inject: [Database], useFactory: ({ pool }: Database) => createJobQueue(pool) },
    MailQueue,
    MailWorker,
  ],
  exports: [MailQueue],
})
export class MailModule {}
