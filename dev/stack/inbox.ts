import getPort from "get-port";
import type { RunningService } from "./apiServer";

const HOST = "127.0.0.1";

export interface Inbox extends RunningService {
  readonly smtpUrl: string;
}

/** Starts a local SMTP server with a web inbox. The preferred ports are used when they are free. */
export async function startInbox(preferredPorts: { smtp?: number; web?: number } = {}): Promise<Inbox> {
  const { MailDev } = await import("maildev");
  const smtp = await getPort({ host: HOST, port: preferredPorts.smtp });
  const web = await getPort({ host: HOST, port: preferredPorts.web });
  const inbox = new MailDev({ smtp, web, ip: HOST, webIp: HOST, silent: true });
  await inbox.start();
  return { url: `http://${HOST}:${web}`, smtpUrl: `smtp://${HOST}:${smtp}`, stop: () => inbox.stop() };
}

export interface InboxMessage {
  readonly id: string;
  readonly to: readonly { readonly address: string }[];
  readonly subject: string;
  readonly text: string;
}

export async function listInboxMessages(inboxUrl: string, email: string): Promise<InboxMessage[]> {
  const messages = (await (await fetch(`${inboxUrl}/api/email`)).json()) as InboxMessage[];
  return messages.filter(({ to }) => to.some(({ address }) => address === email));
}
