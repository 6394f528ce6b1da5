import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { layoutStyles } from "../../components/layout/ScrollContent";
import { spacing } from "../../theme/theme";

interface ColumnListProps<Item> extends Pick<FlashListProps<Item>, "data" | "keyExtractor"> {
  readonly renderItem: (item: Item, index: number) => ReactElement;
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
  readonly ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list of cards in a column of readable width. */
export function ColumnList<Item>({
  renderItem,
  header,
  footer,
  ...list
}: ColumnListProps<Item>): ReactElement {
  const renderCell = (content: ReactNode): ReactElement => (
    <View style={[layoutStyles.readableColumn, styles.cell]}>{content}</View>
  );
  return (
    <FlashList
      {...list}
      // A list without controls must still scroll from a keyboard.
      tabIndex={0}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => renderCell(renderItem(item, index))}
      ListHeaderComponent={header ? renderCell(header) : null}
      ListFooterComponent={footer ? renderCell(footer) : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md },
  cell: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
