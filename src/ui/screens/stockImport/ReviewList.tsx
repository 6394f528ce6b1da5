import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { layoutStyles } from "../../components/layout/ScrollContent";
import { spacing } from "../../theme/theme";
import type { ImportPlan } from "./useImportPlan";

export interface ReviewSectionProps {
  readonly plan: ImportPlan;
  /** Scrolls away with the list. */
  readonly header?: ReactNode;
}

interface ReviewListProps<Item> extends Pick<ReviewSectionProps, "header"> {
  readonly hint: string;
  readonly items: readonly Item[];
  readonly renderItem: (item: Item) => ReactElement;
}

/** The virtualised list of one review section. */
export function ReviewList<Item>({ header, hint, items, renderItem }: ReviewListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      tabIndex={0}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={[layoutStyles.readableColumn, styles.header]}>
          {header}
          <AppText variant="caption" tone="textSecondary">
            {hint}
          </AppText>
        </View>
      }
      renderItem={({ item }) => (
        <View style={[layoutStyles.readableColumn, styles.item]}>{renderItem(item)}</View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: spacing.md },
  item: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
