import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { type Company, type Member, ROLE_LABELS } from "../../../domain/company/company";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { summaryRowStyles } from "../../components/controls/SummaryRow";
import { Icon } from "../../components/Icon";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { buttonColours, iconSizes, radii } from "../../theme/theme";
import { useMemberActions } from "./useMemberActions";

export function MemberList({ company }: { readonly company: Company }): ReactElement {
  const userId = useObservable(useServices().companies.state, (state) => state.userId);
  const { openMemberMenu } = useMemberActions();
  return (
    <>
      <SectionHeading title="Members" />
      {company.members.map((member) => (
        <MemberRow
          key={member.userId}
          member={member}
          isSelf={member.userId === userId}
          onPress={
            company.role === "owner" && member.userId !== userId
              ? () => openMemberMenu(company, member)
              : undefined
          }
        />
      ))}
    </>
  );
}

function getInitials(name: string): string {
  const words = name.split(/[\s._-]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => [...word][0]?.toUpperCase())
    .join("");
}

interface MemberRowProps {
  readonly member: Member;
  readonly isSelf: boolean;
  readonly onPress?: () => void;
}

function MemberRow({ member: { displayName, email, role }, isSelf, onPress }: MemberRowProps): ReactElement {
  const name = isSelf ? `${displayName} (you)` : displayName;
  const content = (
    <>
      <View aria-hidden style={[styles.avatar, role === "owner" && styles.ownerAvatar]}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
          {getInitials(displayName)}
        </AppText>
      </View>
      <View style={styles.names}>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" tone="textSecondary" numberOfLines={1}>
          {email}
        </AppText>
      </View>
      <Badge label={ROLE_LABELS[role]} tone={role === "owner" ? "accent" : "textSecondary"} />
    </>
  );
  if (!onPress) return <View style={summaryRowStyles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${email}, ${ROLE_LABELS[role]}`}
      onPress={() => onPress()}
      style={({ pressed }) => [summaryRowStyles.row, pressed && summaryRowStyles.pressed]}
    >
      {content}
      <Icon name="dots-vertical" size="md" tone="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: iconSizes.xl,
    height: iconSizes.xl,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: buttonColours.primary.fill,
  },
  ownerAvatar: { backgroundColor: buttonColours.utility.fill },
  names: { flex: 1 },
});
