import { type ReactElement, useCallback } from "react";
import { FirstSyncStatus } from "../../components/company/FirstSyncStatus";
import { SignInPrompt } from "../../components/company/SignInPrompt";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { usePolling } from "../../hooks/useCompany";
import { useObservable } from "../../hooks/useObservable";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useServices } from "../../hooks/useServices";
import { useUser } from "../../hooks/useUser";
import { CompanyNotices } from "./CompanyNotices";
import { CompanyOverview } from "./CompanyOverview";
import { useCompanyActions } from "./useCompanyActions";

/** How soon an invitation or a new member appears while the tab is open. */
const POLL_INTERVAL_MS = 15_000;

export function CompanyScreen(): ReactElement {
  const { companies, inventory, sync } = useServices();
  const { userId, selectedCompany, isDownloaded, hasRefreshFailed } = useObservable(companies.state);
  const isOnline = useObservable(sync.isOnline);
  const refresh = useCallback(() => companies.refresh().then(() => inventory.pull()), [companies, inventory]);
  usePolling(refresh, POLL_INTERVAL_MS);

  if (userId === null) return <SignInPrompt />;
  if (selectedCompany) return <CompanyOverview company={selectedCompany} />;
  if (isDownloaded) return <NoCompany />;
  return (
    <FirstSyncStatus subject="your companies" hasFailed={hasRefreshFailed || !isOnline} onRetry={refresh} />
  );
}

function NoCompany(): ReactElement {
  const email = useUser()?.email;
  const isInvited = useObservable(useServices().companies.state, ({ invitations }) => invitations.length > 0);
  const { createCompany } = useCompanyActions();
  const refreshControl = usePullToRefresh();
  return (
    <ScrollContent refreshControl={refreshControl}>
      <CompanyNotices />
      <StatusMessage
        icon="account-group-outline"
        title="You're not in a company yet"
        message={
          isInvited
            ? "Accept an invite above, or create a company of your own."
            : `Create one to share an inventory with your crew, or ask an owner to invite ${email}.`
        }
      >
        <RaisedButton
          label="Create company"
          icon="plus"
          variant={isInvited ? "primary" : "accent"}
          onPress={createCompany}
        />
      </StatusMessage>
    </ScrollContent>
  );
}
