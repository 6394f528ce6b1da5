import { FlashList } from "@shopify/flash-list";
import { format } from "date-fns/format";
import { type ReactElement, useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { InventoryHistoryFeed } from "../../../app/inventory/InventoryHistoryFeed";
import type { HistoryEntry } from "../../../domain/inventory/history";
import { CompanyGuard } from "../../components/company/CompanyGuard";
import { TextButton } from "../../components/controls/TextButton";
import { describeError } from "../../components/feedback/describeError";
import { FailureMessage } from "../../components/feedback/FailureMessage";
import { Notice } from "../../components/feedback/Notice";
import { LoadingMessage, StatusMessage } from "../../components/feedback/StatusMessage";
import { Page } from "../../components/layout/Page";
import { layoutStyles } from "../../components/layout/ScrollContent";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import type { StackScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme/theme";
import { HistoryRow } from "./HistoryRow";

export function InventoryHistoryScreen({ route }: StackScreenProps<"InventoryHistory">): ReactElement {
  const { companyId, fixtureId, locationId } = route.params;
  const { companies } = useServices();
  const feed = useMemo(
    () => new InventoryHistoryFeed(companies, companyId, { fixtureId, locationId }),
    [companies, companyId, fixtureId, locationId],
  );
  return (
    <CompanyGuard companyId={companyId} title="History">
      {(company) => (
        <Page
          title={fixtureId === undefined ? "History" : "History of this row"}
          subtitle={fixtureId === undefined ? company.name : undefined}
        >
          <HistoryList feed={feed} />
        </Page>
      )}
    </CompanyGuard>
  );
}

/** Puts each day's heading before its entries. */
function insertDayHeadings(entries: readonly HistoryEntry[]): (HistoryEntry | string)[] {
  const days = entries.map(({ receivedAt }) => format(receivedAt, "EEEE d MMMM yyyy"));
  return entries.flatMap((entry, index) =>
    days[index] === days[index - 1] ? [entry] : [days[index] ?? "", entry],
  );
}

function HistoryList({ feed }: { readonly feed: InventoryHistoryFeed }): ReactElement {
  const { sync } = useServices();
  const isOnline = useObservable(sync.isOnline);
  const { entries, status, error } = useObservable(feed.state);
  const items = useMemo(() => insertDayHeadings(entries), [entries]);
  const loadNextPage = (): void => void feed.loadNextPage();

  // Also retries when the connection returns.
  useEffect(() => {
    if (isOnline) void feed.loadNextPage();
  }, [feed, isOnline]);

  if (entries.length === 0) {
    if (status === "complete") {
      return (
        <StatusMessage
          icon="history"
          title="No changes yet"
          message="Counts, moves and imports appear here once they are uploaded."
        />
      );
    }
    if (!isOnline) {
      return (
        <StatusMessage
          icon="cloud-off-outline"
          title="Available when online"
          message="The history appears here as soon as you are connected."
        />
      );
    }
    if (status !== "failed") return <LoadingMessage label="Loading the history…" />;
    return (
      <FailureMessage
        title="Couldn't load the history"
        message={describeError(error)}
        onRetry={loadNextPage}
      />
    );
  }
  return (
    <FlashList
      data={items}
      tabIndex={0}
      getItemType={(item) => typeof item}
      onEndReached={loadNextPage}
      renderItem={({ item }) => (
        <View style={[layoutStyles.readableColumn, styles.item, typeof item === "string" && styles.heading]}>
          {typeof item === "string" ? <SectionHeading title={item} /> : <HistoryRow entry={item} />}
        </View>
      )}
      ListFooterComponent={
        <View style={[layoutStyles.readableColumn, styles.footer]}>
          {status === "loading" && <LoadingMessage label="Loading earlier changes…" />}
          {status === "failed" && (
            <Notice kind="error" title="Couldn't load earlier changes" message={describeError(error)}>
              <TextButton label="Try again" onPress={loadNextPage} />
            </Notice>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.md },
  heading: { paddingTop: spacing.md },
  footer: { padding: spacing.md },
});
