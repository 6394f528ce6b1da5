import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { type SupportTicket, supportTicketSchema } from "../../../domain/account/supportTicket";
import { AppText } from "../../components/AppText";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { Notice } from "../../components/feedback/Notice";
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
  const { supportTickets, sync } = useServices();
  const user = useUser();
  const isOnline = useObservable(sync.isOnline);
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
