import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod";
import { emailFieldSchema } from "../../../domain/account/user";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/controls/IconButton";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { TextButton } from "../../components/controls/TextButton";
import { Notice } from "../../components/feedback/Notice";
import { FormTextField } from "../../components/forms/FormTextField";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { Wordmark } from "../../components/Wordmark";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import type { StackScreenProps } from "../../navigation/routes";
import { sizes, spacing } from "../../theme/theme";
import { describeSignInError } from "./describeSignInError";
import { SignInArtwork } from "./SignInArtwork";

const formSchema = z.object({ email: emailFieldSchema });

export function SignInScreen({ navigation, route }: StackScreenProps<"SignIn">): ReactElement {
  const { session, sync } = useServices();
  const { expiredEmail, hasAnsweredSignIn } = useObservable(session);
  const isOnline = useObservable(sync.isOnline);
  const { top, bottom } = useSafeAreaInsets();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: expiredEmail ?? "" },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    try {
      await session.requestCode(email);
      if (navigation.isFocused()) navigation.navigate("SignInCode", { ...route.params, email });
    } catch (error) {
      setError("email", { message: describeSignInError(error) });
    }
  });

  function continueWithoutAccount(): void {
    if (hasAnsweredSignIn && navigation.canGoBack()) navigation.goBack();
    else navigation.popTo("Tabs");
    void session.continueWithoutAccount();
  }

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      {hasAnsweredSignIn && navigation.canGoBack() && (
        <View style={styles.header}>
          <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
        </View>
      )}
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <SignInArtwork />
          <Wordmark />
          <AppText tone="textSecondary" style={styles.centred}>
            Fixture specs, channel maps and DMX tools that work with no signal.
          </AppText>
        </View>
        {expiredEmail !== null && (
          <Notice
            kind="warning"
            title="You've been signed out"
            message={`Sign in as ${expiredEmail} to get back your plans, favourites and unsent changes.`}
          />
        )}
        {!isOnline && (
          <Notice
            kind="info"
            icon="cloud-off-outline"
            title="You're offline"
            message="Signing in needs a connection. Carry on without an account and sign in later."
          />
        )}
        <FormTextField
          control={control}
          name="email"
          label="E-mail address"
          hint="New or returning, we'll e-mail you a code."
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => void sendCode()}
        />
        <RaisedButton label="Sign in" variant="accent" isBusy={formState.isSubmitting} onPress={sendCode} />
        <TextButton label="Continue without account" onPress={continueWithoutAccount} />
        <AppText variant="caption" tone="textSecondary" style={styles.centred}>
          An account keeps your favourites and plans on all your devices, and lets you share a company
          inventory.
        </AppText>
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: "row", padding: spacing.xs },
  content: { maxWidth: sizes.listPaneWidth + 2 * spacing.lg, justifyContent: "center", padding: spacing.lg },
  introduction: { alignItems: "center", gap: spacing.sm, marginBottom: spacing.lg },
  centred: { textAlign: "center" },
});
