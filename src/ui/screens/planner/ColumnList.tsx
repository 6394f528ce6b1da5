import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { layoutStyles } from "../../components/layout/ScrollContent";
import { spacing } from "../../theme/theme";

interface ColumnListProps<Item> extends Pick<FlashListProps<Item>, "data" | "keyExtractor"> {
  readonly renderItem: (item: Item, index: number) => ReactElement;
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
  /** More than one column fills the whole width. */
  readonly columnCount?: number;
  readonly ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list of cards in a column of readable width. */
export function ColumnList<Item>({
  renderItem,
  header,
  footer,
  columnCount = 1,
  ...list
}: ColumnListProps<Item>): ReactElement {
  const isGrid = columnCount > 1;
  const renderCell = (content: ReactNode): ReactElement => (
    <View style={isGrid ? styles.gridCell : [layoutStyles.readableColumn, styles.cell]}>{content}</View>
  );
  return (
    <FlashList
      {...list}
      // A list without controls must still scroll from a keyboard.
      tabIndex={0}
      maintainVisibleContentPosition={{ disabled: true }}
      numColumns={columnCount}
      contentContainerStyle={isGrid ? styles.gridContent : styles.content}
      renderItem={({ item, index }) => renderCell(renderItem(item, index))}
      ListHeaderComponent={header ? renderCell(header) : null}
      ListFooterComponent={footer ? renderCell(footer) : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md },
  gridContent: { padding: spacing.sm },
  gridCell: { padding: spacing.xs },
  cell: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
