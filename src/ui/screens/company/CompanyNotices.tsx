import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COMPANY_ERROR_MESSAGES } from "../../../app/company/companyErrors";
import type { Invite, RemovalNotice } from "../../../domain/company/company";
import { formatCount } from "../../../domain/format/numbers";
import { AppText } from "../../components/AppText";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { TextButton } from "../../components/controls/TextButton";
import { Notice } from "../../components/feedback/Notice";
import { Icon } from "../../components/Icon";
import { actionBarStyles } from "../../components/layout/ActionBar";
import { Card } from "../../components/layout/Card";
import { useAction } from "../../hooks/useAction";
import { useDialogs } from "../../hooks/useDialogs";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { colours, spacing } from "../../theme/theme";

/** The invitations that the user has received, and the companies that they have lost. */
export function CompanyNotices(): ReactElement {
  const { invitations, removalNotices } = useObservable(useServices().companies.state);
  return (
    <>
      {removalNotices.map((notice) => (
        <RemovalMessage key={notice.companyId} notice={notice} />
      ))}
      {invitations.map((invite) => (
        <InvitationCard key={invite.id} invite={invite} />
      ))}
    </>
  );
}

function RemovalMessage({ notice }: { readonly notice: RemovalNotice }): ReactElement {
  const { companyId, companyName, discardedChangeCount } = notice;
  const { companies } = useServices();
  const dismiss = useAction(() => companies.dismissRemovalNotice(companyId));
  const discarded =
    discardedChangeCount > 0 ? `, with ${formatCount(discardedChangeCount, "unsent change")}` : "";
  return (
    <Notice
      kind="warning"
      icon="account-lock-outline"
      title={`You are no longer a member of ${companyName}`}
      message={`Its inventory has been removed from this device${discarded}.`}
    >
      <TextButton label="Dismiss" onPress={dismiss.run} />
    </Notice>
  );
}

function InvitationCard({
  invite: { id, companyName, invitedByName },
}: {
  readonly invite: Invite;
}): ReactElement {
  const { invites } = useServices();
  const { confirmAction } = useDialogs();
  const accept = useAction(() => invites.accept(id), COMPANY_ERROR_MESSAGES);
  const decline = useAction(async () => {
    const message = `You'll need a new invite to join ${companyName}.`;
    if (
      await confirmAction({
        title: "Decline this invite?",
        message,
        confirmLabel: "Decline",
        isDestructive: true,
      })
    )
      await invites.decline(id);
  }, COMPANY_ERROR_MESSAGES);
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Icon name="email-open-outline" tone="accent" />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">{`Join ${companyName}`}</AppText>
          <AppText variant="caption" tone="textSecondary">
            {`${invitedByName ?? "An owner"} invited you to share its inventory.`}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <RaisedButton
          label="Decline"
          variant="neutral"
          onPress={decline.run}
          style={actionBarStyles.button}
        />
        <RaisedButton
          label="Accept"
          variant="accent"
          isBusy={accept.isRunning}
          onPress={accept.run}
          style={actionBarStyles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderWidth: 1, borderColor: colours.accent },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  buttons: { flexDirection: "row", gap: spacing.sm },
});
