import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { displayNameFieldSchema, type User } from "../../../domain/account/user";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/controls/IconButton";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { Card } from "../../components/layout/Card";
import { useDialogs } from "../../hooks/useDialogs";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { colours, radii, sizes, spacing } from "../../theme/theme";
import { SettingsSection } from "./SettingsSection";

export function AccountSection(): ReactElement {
  const { user, expiredEmail } = useObservable(useServices().session);
  return (
    <SettingsSection title="Account">
      {user ? <ProfileCard user={user} /> : <SignedOutCard expiredEmail={expiredEmail} />}
    </SettingsSection>
  );
}

function ProfileCard({ user }: { readonly user: User }): ReactElement {
  const { session } = useServices();
  const { promptValue } = useDialogs();
  const editDisplayName = (): Promise<unknown> =>
    promptValue({
      title: "Display name",
      field: {
        label: "Your name",
        hint: "Your company sees it in the member list and the inventory history.",
        autoComplete: "name",
        autoCapitalize: "words",
      },
      initialText: user.displayName,
      schema: displayNameFieldSchema,
      confirmLabel: "Save",
      onSubmit: (displayName) => session.setDisplayName(displayName),
    });

  return (
    <Card style={styles.profile}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="heading" tone="background" allowFontScaling={false}>
          {[...user.displayName][0]?.toUpperCase()}
        </AppText>
      </View>
      <View style={styles.names}>
        <AppText variant="heading">{user.displayName}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {user.email}
        </AppText>
      </View>
      <IconButton icon="pencil-outline" label="Edit display name" onPress={editDisplayName} />
    </Card>
  );
}

function SignedOutCard({ expiredEmail }: { readonly expiredEmail: string | null }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <AppText variant="strong">Not signed in</AppText>
      <AppText variant="caption" tone="textSecondary">
        {expiredEmail === null
          ? "Your favourites and plans are only on this device. Sign in to keep them on all your devices and to share a company inventory."
          : `Sign in as ${expiredEmail} to get back your plans, favourites and unsent changes.`}
      </AppText>
      <RaisedButton
        label="Sign in"
        variant="accent"
        onPress={() => navigation.navigate("SignIn")}
        style={styles.signIn}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingRight: spacing.xs },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colours.accent,
  },
  names: { flex: 1 },
  signIn: { marginTop: spacing.xs },
});
