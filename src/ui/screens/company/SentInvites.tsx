import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { ReactElement } from "react";
import { COMPANY_ERROR_MESSAGES } from "../../../app/company/companyErrors";
import type { QueuedInvite } from "../../../app/company/InviteService";
import { type Company, type Invite, isExpired } from "../../../domain/company/company";
import { PendingBadge } from "../../components/company/PendingBadge";
import { SummaryRow } from "../../components/controls/SummaryRow";
import type { Option } from "../../components/dialogs/OptionDialog";
import { Icon } from "../../components/Icon";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { useAction } from "../../hooks/useAction";
import { useDialogs } from "../../hooks/useDialogs";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";

type InviteOption = Option<() => Promise<void>>;

const REVOKE_OPTION = { label: "Revoke invite", icon: "email-remove-outline", isDestructive: true } as const;

/** An owner's invites that have no answer yet, including those waiting for a connection. */
export function SentInvites({ company }: { readonly company: Company }): ReactElement | null {
  const { invites, writeQueue, device } = useServices();
  const { chooseOption } = useDialogs();
  useObservable(writeQueue.state);
  const menu = useAction(async (title: string, options: readonly InviteOption[]) => {
    const runAction = await chooseOption({ title, options });
    await runAction?.();
  }, COMPANY_ERROR_MESSAGES);

  const time = device.getTime();
  const queued = invites.listQueuedInvites(company.id);
  const sent = company.invites.filter((invite) => !queued.some(({ email }) => email === invite.email));
  if (sent.length + queued.length === 0) return null;

  function renderSentInvite(invite: Invite): ReactElement {
    const { id, email, expiresAt } = invite;
    const hasExpired = isExpired(invite, time);
    const resend: InviteOption = {
      value: () => invites.invite(company.id, email),
      label: "Send again",
      icon: "email-fast-outline",
    };
    const revoke: InviteOption = { ...REVOKE_OPTION, value: () => invites.revoke(company.id, id) };
    return (
      <SummaryRow
        key={id}
        icon={hasExpired ? "email-alert-outline" : "email-outline"}
        tone={hasExpired ? "textSecondary" : "link"}
        label={email}
        description={hasExpired ? "Expired" : `Expires in ${formatDistanceStrict(expiresAt, time)}`}
        trailing={<Icon name="dots-vertical" size="md" tone="textSecondary" />}
        onPress={() => menu.run(email, hasExpired ? [resend, revoke] : [revoke])}
      />
    );
  }

  function renderQueuedInvite({ writeId, email }: QueuedInvite): ReactElement {
    return (
      <SummaryRow
        key={writeId}
        icon="email-sync-outline"
        label={email}
        description="Waiting to send"
        trailing={<PendingBadge />}
        onPress={() => menu.run(email, [{ ...REVOKE_OPTION, value: () => writeQueue.discard(writeId) }])}
      />
    );
  }

  return (
    <>
      <SectionHeading title="Pending invites" />
      {sent.map(renderSentInvite)}
      {queued.map(renderQueuedInvite)}
    </>
  );
}
