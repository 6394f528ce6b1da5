import { setTimeout as sleep } from "node:timers/promises";
import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from "@nestjs/common";
import { createTransport, type Transporter } from "nodemailer";
import PgBoss from "pg-boss";
import { ServerConfig } from "../config/ServerConfig.js";
import { MAIL_QUEUE_NAME } from "./jobQueue.js";
import type { MailMessage } from "./MailQueue.js";

const POLL_INTERVAL_MS = 250;
const BATCH_SIZE = 10;
const SMTP_TIMEOUT_MS = 15_000;

/**
 * Delivers queued mail over SMTP. Fetching locks a job, so that only one process sends it.
 *
 * pg-boss's `work()` is not used: it retries a whole batch when one message fails, and a database
 * error while it completes a job is an unhandled rejection.
 */
@Injectable()
export class MailWorker implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(MailWorker.name);
  private readonly transporter: Transporter;
  private isStopping = false;
  private polling?: Promise<void>;

  constructor(
    private readonly boss: PgBoss,
    config: ServerConfig,
  ) {
    this.transporter = createTransport(
      {
        url: config.smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.mailFrom },
    );
  }

  async onApplicationBootstrap(): Promise<void> {
    this.boss.on("error", (error) => this.logger.error(error));
    await this.boss.start();
    this.polling = this.pollQueue();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isStopping = true;
    await this.polling;
    await this.boss.stop({ graceful: false });
  }

  private async pollQueue(): Promise<void> {
    while (!this.isStopping) {
      // `fetch` resolves to no jobs while the database is unavailable.
      const jobs = await this.boss.fetch<MailMessage>(MAIL_QUEUE_NAME, {
        batchSize: BATCH_SIZE,
        priority: true,
      });
      await Promise.all(jobs.map((job) => this.deliverJob(job).catch((error) => this.logger.error(error))));
      if (jobs.length === 0) await sleep(POLL_INTERVAL_MS);
    }
  }

  private async deliverJob({ id, data: message }: PgBoss.Job<MailMessage>): Promise<void> {
    try {
      await this.transporter.sendMail(message);
    } catch (error) {
      await this.boss.fail(MAIL_QUEUE_NAME, id);
      throw error;
    }
    // A completed job would keep the message, with its sign-in code, in the database.
    await this.boss.deleteJob(MAIL_QUEUE_NAME, id);
  }
}
