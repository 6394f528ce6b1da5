import { afterAll, expect, onTestFinished, test } from "vitest";
import { type MailMessage, MailQueue } from "../../src/mail/MailQueue.js";
import { SmtpListener, waitForEmptyMailQueue, waitForMailFailure } from "../support/SmtpListener.js";
import { startServer, useTestServer } from "../support/testServer.js";
import { createEmailAddress } from "../support/users.js";

const smtp = await SmtpListener.start();
afterAll(() => smtp.stop());
const server = await useTestServer({ SMTP_URL: smtp.url });
const mailQueue = server.application.get(MailQueue);

function createMessage(overrides: Partial<MailMessage> = {}) {
  return { to: createEmailAddress(), subject: "Load-in", text: "Dock 2, München, $1", ...overrides };
}

function enqueueMessages(messages: MailMessage[]) {
  return server.database.transaction(async (transaction) => {
    for (const message of messages) await mailQueue.enqueue(transaction, message);
  });
}

test("a committed message is delivered over SMTP", async () => {
  const message = createMessage({ replyTo: "owner@example.com" });
  await enqueueMessages([message]);
  expect(await smtp.waitForMessage(message.to)).toEqual({ ...message, text: `${message.text}\n` });
});

test("a message of a rolled-back transaction is never sent", async () => {
  const message = createMessage();
  const rolledBack = server.database.transaction(async (transaction) => {
    await mailQueue.enqueue(transaction, message);
    transaction.rollback();
  });
  await expect(rolledBack).rejects.toThrow("Rollback");
  await waitForEmptyMailQueue(server);
  expect(smtp.listMessages(message.to)).toEqual([]);
});

test("a message queued during an SMTP outage is sent once when SMTP returns", async () => {
  const message = createMessage();
  await smtp.stop();
  await enqueueMessages([message]);
  await waitForMailFailure(server);
  await smtp.resume();
  await waitForEmptyMailQueue(server);
  expect(smtp.listMessages(message.to)).toHaveLength(1);
});

test("two servers on one database send each message once", async () => {
  const secondServer = await startServer(server.environment);
  onTestFinished(() => secondServer.close());
  const to = createEmailAddress();
  const subjects = Array.from({ length: 60 }, (_, index) => `Message ${index}`);
  await enqueueMessages(subjects.map((subject) => createMessage({ to, subject })));
  await waitForEmptyMailQueue(server);
  expect(
    smtp
      .listMessages(to)
      .map(({ subject }) => subject)
      .sort(),
  ).toEqual(subjects.sort());
});

test("a line break in a subject adds no recipient", async () => {
  const message = createMessage({ subject: "Load-in\r\nBcc: other@example.com" });
  await enqueueMessages([message]);
  expect(await smtp.waitForMessage(message.to)).toMatchObject({ subject: "Load-in Bcc: other@example.com" });
});
