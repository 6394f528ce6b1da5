import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from "../../../domain/account/user";
import { AppText } from "../../components/AppText";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { TextButton } from "../../components/controls/TextButton";
import { useToast } from "../../components/feedback/ToastProvider";
import { FieldError } from "../../components/forms/FieldError";
import { INPUT_APPEARANCE, inputStyles } from "../../components/forms/TextField";
import { Icon } from "../../components/Icon";
import { Page } from "../../components/layout/Page";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useServices } from "../../hooks/useServices";
import type { StackScreenProps } from "../../navigation/routes";
import { colours, fonts, fontSizes, radii, sizes, spacing } from "../../theme/theme";
import { describeSignInError } from "./describeSignInError";

export const RESEND_DELAY_SECONDS = 30;
const FIELD_LABEL = "Six-digit code";

export function SignInCodeScreen({ navigation, route }: StackScreenProps<"SignInCode">): ReactElement {
  const { email, returnsToCaller } = route.params;
  const { session, device } = useServices();
  const showToast = useToast();
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  const [secondsUntilResend, setSecondsUntilResend] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    if (secondsUntilResend === 0) return;
    const timer = setTimeout(() => setSecondsUntilResend(secondsUntilResend - 1), 1000);
    return () => clearTimeout(timer);
  }, [secondsUntilResend]);

  async function verifyCode(enteredCode: string): Promise<void> {
    if (isVerifying) return;
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) return setErrorMessage("Enter all six digits.");
    setIsVerifying(true);
    try {
      await session.signIn(email, enteredCode);
      showToast({ message: `Signed in as ${email}` });
      // Both sign-in screens close first, because a form beneath them can decline to be left.
      navigation.pop(2);
      if (!returnsToCaller) navigation.popTo("Tabs", { screen: "Fixtures" });
    } catch (error) {
      device.haptics.play("error");
      setErrorMessage(describeSignInError(error));
      setIsVerifying(false);
    }
  }

  function changeCode(text: string): void {
    const nextCode = extractSignInCode(text);
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void verifyCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    setSecondsUntilResend(RESEND_DELAY_SECONDS);
    try {
      await session.requestCode(email);
      setCode("");
      setErrorMessage(undefined);
      showToast({ message: "We sent a new code. The old one no longer works." });
    } catch (error) {
      setSecondsUntilResend(0);
      setErrorMessage(describeSignInError(error));
    }
  }

  return (
    <Page title="Check your e-mail">
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.iconDisc}>
          <Icon name="email-fast-outline" size="xl" tone="accent" />
        </View>
        <AppText tone="textSecondary" style={styles.centred}>
          {"We sent a code, valid for ten minutes, to\n"}
          <AppText variant="strong">{email}</AppText>
        </AppText>
        <View style={styles.field}>
          <AppText variant="captionStrong" tone="textSecondary">
            {FIELD_LABEL}
          </AppText>
          <View
            style={[
              inputStyles.frame,
              errorMessage === undefined ? inputStyles.focused : inputStyles.invalid,
            ]}
          >
            {/* No maxLength: it would cut pasted text before the code is extracted. */}
            <TextInput
              {...INPUT_APPEARANCE}
              aria-label={FIELD_LABEL}
              autoFocus
              placeholder={"·".repeat(SIGN_IN_CODE_LENGTH)}
              autoComplete="one-time-code"
              inputMode="numeric"
              value={code}
              onChangeText={changeCode}
              onSubmitEditing={() => void verifyCode(code)}
              style={[inputStyles.input, styles.code]}
            />
          </View>
          <FieldError message={errorMessage} />
        </View>
        <RaisedButton
          label="Continue"
          variant="accent"
          isBusy={isVerifying}
          onPress={() => verifyCode(code)}
        />
        <TextButton
          label={secondsUntilResend > 0 ? `Send a new code in ${secondsUntilResend} s` : "Send a new code"}
          isDisabled={secondsUntilResend > 0}
          onPress={resendCode}
        />
        <AppText variant="caption" tone="textSecondary" style={styles.centred}>
          Nothing yet? Look in your spam folder, or go back and check the address.
        </AppText>
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: sizes.listPaneWidth + 2 * spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
  iconDisc: {
    alignSelf: "center",
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colours.surface,
  },
  centred: { textAlign: "center" },
  field: { gap: spacing.xs, marginTop: spacing.sm },
  code: {
    minHeight: sizes.touchTarget + spacing.lg,
    fontFamily: fonts.monoBold,
    fontSize: fontSizes.xl,
    letterSpacing: spacing.md,
    textAlign: "center",
  },
});
