import { Injectable } from "@nestjs/common";
import PgBoss from "pg-boss";
import type { Transaction } from "../database/Database.js";
import { adaptTransaction, MAIL_QUEUE_NAME } from "./jobQueue.js";

export interface MailMessage {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly replyTo?: string;
}

/** The delay starts at one second and doubles with each retry, up to 9 to 18 hours. */
const DELIVERY_OPTIONS = {
  /** Retried for at least four days. */
  durable: { priority: 0, retryLimit: 25 },
  /** Sent first, and retried for about ten minutes, after which a sign-in code is useless. */
  urgent: { priority: 1, retryLimit: 9 },
} as const satisfies Record<string, PgBoss.SendOptions>;

/** A message whose process died while sending it returns to the queue after this time. */
const JOB_TIMEOUT_SECONDS = 120;

@Injectable()
export class MailQueue {
  constructor(private readonly boss: PgBoss) {}

  /** Queues a plain-text message. It is sent only if `transaction` commits. */
  async enqueue(
    transaction: Transaction,
    message: MailMessage,
    delivery: keyof typeof DELIVERY_OPTIONS = "durable",
  ): Promise<void> {
    const jobId = await this.boss.send(MAIL_QUEUE_NAME, message, {
      ...DELIVERY_OPTIONS[delivery],
      retryDelay: 1,
      retryBackoff: true,
      expireInSeconds: JOB_TIMEOUT_SECONDS,
      db: adaptTransaction(transaction),
    });
    if (jobId === null) throw new Error(`Queue "${MAIL_QUEUE_NAME}" does not exist. Run "npm run migrate".`);
  }
}
