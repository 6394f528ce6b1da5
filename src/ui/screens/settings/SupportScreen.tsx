import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { SUPPORT_TICKET_KIND } from "../../../app/account/supportTickets";
import { type SupportTicket, supportTicketSchema } from "../../../domain/account/supportTicket";
import { AppText } from "../../components/AppText";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { Notice } from "../../components/feedback/Notice";
import { QueueStatus } from "../../components/feedback/QueueStatus";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { useToast } from "../../components/feedback/ToastProvider";
import { FormTextField } from "../../components/forms/FormTextField";
import { actionBarStyles } from "../../components/layout/ActionBar";
import { Page } from "../../components/layout/Page";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useAction } from "../../hooks/useAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { useUser } from "../../hooks/useUser";
import type { StackScreenProps } from "../../navigation/routes";

const TITLE = "Priority support";

export function SupportScreen({ navigation, route }: StackScreenProps<"Support">): ReactElement {
  const { supportTickets, sync, writeQueue } = useServices();
  const user = useUser();
  const isOnline = useObservable(sync.isOnline);
  useObservable(writeQueue.state);
  const pendingTickets = supportTickets.listWrites().filter(({ refusalCode }) => refusalCode === null);
  const showToast = useToast();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(supportTicketSchema),
    defaultValues: { subject: route.params?.subject ?? "", message: route.params?.message ?? "" },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty && user !== null);

  const sendTicket = useAction(async (ticket: SupportTicket) => {
    await supportTickets.enqueue(ticket);
    showToast({
      message: isOnline
        ? "Your request is on its way. We'll reply by e-mail."
        : "Saved. It will be sent when you're online.",
    });
    allowLeaving();
    navigation.goBack();
  });

  if (!user) {
    return (
      <Page title={TITLE}>
        <StatusMessage
          icon="lifebuoy"
          title={isOnline ? "Sign in to contact support" : "Sign in needed when online"}
          message="We reply to the e-mail address of your account."
        >
          <RaisedButton
            label="Sign in"
            variant="accent"
            onPress={() => navigation.navigate("SignIn", { returnsToCaller: true })}
          />
        </StatusMessage>
      </Page>
    );
  }

  return (
    <Page
      title={TITLE}
      footer={
        <RaisedButton
          label="Send"
          icon="send"
          variant="accent"
          isBusy={formState.isSubmitting}
          onPress={handleSubmit(sendTicket.run)}
          style={actionBarStyles.button}
        />
      }
    >
      <ScrollContent>
        <AppText tone="textSecondary">
          Found a wrong channel, missing a fixture or stuck on something? We&apos;ll reply to{" "}
          <AppText variant="strong">{user.email}</AppText>.
        </AppText>
        {!isOnline && (
          <Notice
            kind="info"
            icon="cloud-off-outline"
            message="You're offline. Your request will be sent when the connection returns."
          />
        )}
        <QueueStatus kind={SUPPORT_TICKET_KIND} isPendingHidden />
        {pendingTickets.map(({ id, payload }) => (
          <SummaryRow
            key={id}
            icon="clock-outline"
            tone="accent"
            label={payload.subject}
            value="Queued"
            valueTone="accent"
          />
        ))}
        <FormTextField
          control={control}
          name="subject"
          label="Subject"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("message")}
        />
        <FormTextField
          control={control}
          name="message"
          label="Message"
          hint="For a fixture, give its brand, name and mode."
          multiline
          numberOfLines={8}
        />
      </ScrollContent>
    </Page>
  );
}
