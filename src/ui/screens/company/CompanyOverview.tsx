import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Company } from "../../../domain/company/company";
import { createInviteEmailSchema } from "../../../domain/company/companyForms";
import { ConflictNotice } from "../../components/company/ConflictNotice";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { QueueStatus } from "../../components/feedback/QueueStatus";
import { useToast } from "../../components/feedback/ToastProvider";
import { ActionBar, actionBarStyles } from "../../components/layout/ActionBar";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { SplitView } from "../../components/layout/SplitView";
import { useDialogs } from "../../hooks/useDialogs";
import { useIsWideLayout } from "../../hooks/useLayout";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/theme";
import { CompanyCard } from "./CompanyCard";
import { CompanyNotices } from "./CompanyNotices";
import { MemberList } from "./MemberList";
import { SentInvites } from "./SentInvites";
import { StockByLocation } from "./StockByLocation";
import { useCompanyActions } from "./useCompanyActions";

interface CompanyProps {
  readonly company: Company;
}

export function CompanyOverview({ company }: CompanyProps): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const refreshControl = usePullToRefresh();
  const params = { companyId: company.id };
  const details = (
    <>
      <StockByLocation companyId={company.id} />
      <MemberList company={company} />
      <SentInvites company={company} />
    </>
  );
  return (
    <>
      <SplitView
        list={
          <ScrollContent refreshControl={refreshControl} contentContainerStyle={styles.content}>
            <CompanyNotices />
            <CompanyCard company={company} />
            <QueueStatus />
            <ConflictNotice />
            <SummaryRow
              icon="spotlight-beam"
              label="Our fixtures"
              description="The catalogue, filtered to what you own"
              onPress={() => navigation.navigate("CompanyFixtures", params)}
            />
            <SummaryRow
              icon="map-marker-multiple-outline"
              label="Locations"
              onPress={() => navigation.navigate("Locations", params)}
            />
            {!isWide && details}
            <CompanyManagement company={company} />
          </ScrollContent>
        }
        detail={<ScrollContent contentContainerStyle={styles.content}>{details}</ScrollContent>}
      />
      <ActionBar>
        {company.role === "owner" && <InviteButton company={company} />}
        <RaisedButton
          label="Inventory"
          icon="warehouse"
          variant="accent"
          onPress={() => navigation.navigate("Inventory", params)}
          style={actionBarStyles.button}
        />
      </ActionBar>
    </>
  );
}

function InviteButton({ company }: CompanyProps): ReactElement {
  const { invites, device, sync } = useServices();
  const { promptValue } = useDialogs();
  const showToast = useToast();

  async function inviteMember(): Promise<void> {
    const queuedEmails = invites.listQueuedInvites(company.id).map(({ email }) => email);
    const invitedEmail = await promptValue({
      title: `Invite to ${company.name}`,
      field: {
        label: "E-mail address",
        hint: "They sign in to Rigbook with this address and accept within seven days.",
        inputMode: "email",
        autoCapitalize: "none",
        autoCorrect: false,
      },
      schema: createInviteEmailSchema(company, queuedEmails, device.getTime()),
      confirmLabel: "Send invite",
      onSubmit: (email) => invites.invite(company.id, email),
    });
    if (invitedEmail === null) return;
    const isOnline = sync.isOnline.getSnapshot();
    showToast({
      message: isOnline ? `Inviting ${invitedEmail}` : "The invite will be sent when you reconnect.",
    });
  }

  return (
    <RaisedButton label="Invite" icon="account-plus" onPress={inviteMember} style={actionBarStyles.button} />
  );
}

function CompanyManagement({ company }: CompanyProps): ReactElement {
  const { renameCompany, leaveCompany, deleteCompany } = useCompanyActions();
  const isOwner = company.role === "owner";
  return (
    <>
      <SectionHeading title="Manage" />
      {isOwner && (
        <SummaryRow icon="pencil-outline" label="Rename company" onPress={() => renameCompany(company)} />
      )}
      <SummaryRow
        icon="logout"
        tone="error"
        label="Leave company"
        trailing={false}
        onPress={() => leaveCompany(company)}
      />
      {isOwner && (
        <SummaryRow
          icon="trash-can-outline"
          tone="error"
          label="Delete company"
          trailing={false}
          onPress={() => deleteCompany(company)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
