import type { AddressInfo } from "node:net";
import { sql } from "drizzle-orm";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { expect, vi } from "vitest";
import type { TestServer } from "./testServer.js";

const WAIT_OPTIONS = { timeout: 30_000, interval: 20 };

export interface ReceivedMessage {
  /** The envelope's recipients, comma-separated. */
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly replyTo: string | undefined;
}

/** A real SMTP server on a loopback port that keeps the messages it receives. */
export class SmtpListener {
  readonly messages: ReceivedMessage[] = [];
  private port = 0;
  private server?: SMTPServer;

  static async start() {
    const listener = new SmtpListener();
    await listener.resume();
    return listener;
  }

  get url() {
    return `smtp://127.0.0.1:${this.port}`;
  }

  /** Listens, on the previous port after `stop`. */
  async resume() {
    const server = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      onData: (stream, { envelope }, acknowledge) => {
        simpleParser(stream).then(({ subject = "", text = "", replyTo }) => {
          const to = envelope.rcptTo.map(({ address }) => address).join(",");
          this.messages.push({ to, subject, text, replyTo: replyTo?.value[0]?.address });
          acknowledge();
        }, acknowledge);
      },
    });
    await new Promise<void>((resolve) => server.listen(this.port, "127.0.0.1", resolve));
    this.port = (server.server.address() as AddressInfo).port;
    this.server = server;
  }

  async stop() {
    await new Promise<void>((resolve) => this.server?.close(resolve));
  }

  listMessages(to: string) {
    return this.messages.filter((message) => message.to === to);
  }

  /** Waits for the message to `to` that has the given zero-based index. */
  waitForMessage(to: string, index = 0) {
    return vi.waitUntil(() => this.listMessages(to).at(index), WAIT_OPTIONS);
  }
}

async function countMailJobs(server: TestServer, condition = sql`true`) {
  const { rows } = await server.database.execute(sql`select id from pgboss.job where ${condition}`);
  return rows.length;
}

/** Waits until every queued message is sent, after which no further message can arrive. */
export async function waitForEmptyMailQueue(server: TestServer) {
  await expect.poll(() => countMailJobs(server), WAIT_OPTIONS).toBe(0);
}

/** Waits until a delivery attempt has failed and its retry is scheduled. */
export async function waitForMailFailure(server: TestServer) {
  await expect.poll(() => countMailJobs(server, sql`state = 'retry'`), WAIT_OPTIONS).toBeGreaterThan(0);
}
