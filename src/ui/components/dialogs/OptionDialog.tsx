import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme";
import { AppText } from "../AppText";
import { SummaryRow } from "../controls/SummaryRow";
import { StatusMessage } from "../feedback/StatusMessage";
import { SearchField } from "../forms/SearchField";
import { Icon, type IconName } from "../Icon";
import { Dialog } from "./Dialog";

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

export interface Option<T> {
  readonly value: T;
  readonly label: string;
  readonly description?: string;
  /** Shown at the right, such as a count. */
  readonly detail?: string;
  /** Other names that the search field finds this option by. */
  readonly keywords?: readonly string[];
  readonly icon?: IconName;
  readonly isDestructive?: boolean;
}

export interface OptionChoice<T> {
  readonly title: string;
  readonly message?: string;
  readonly options: readonly Option<T>[];
  /** When given, even as null, the options are radio buttons; otherwise they are a menu of actions. */
  readonly selectedValue?: T | null;
}

interface OptionDialogProps<T> extends OptionChoice<T> {
  readonly onClose: (value: T | null) => void;
}

export function OptionDialog<T>(props: OptionDialogProps<T>): ReactElement {
  const { title, message, options, selectedValue, onClose } = props;
  const [searchText, setSearchText] = useState("");

  function renderOption({ value, label, description, detail, icon, isDestructive }: Option<T>): ReactElement {
    const isChecked = value === selectedValue;
    return (
      <SummaryRow
        label={label}
        description={description}
        value={detail}
        icon={icon}
        tone={isDestructive ? "error" : "link"}
        toggle={selectedValue === undefined ? undefined : { role: "radio", isChecked }}
        trailing={isChecked && <Icon name="check" tone="accent" />}
        onPress={() => onClose(value)}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Dialog title={title} onDismiss={() => onClose(null)}>
        {message !== undefined && <AppText>{message}</AppText>}
        {options.map((option, index) => (
          <View key={index}>{renderOption(option)}</View>
        ))}
      </Dialog>
    );
  }

  const searchTerm = searchText.trim().toLowerCase();
  const matches = options.filter(({ label, detail = "", keywords = [] }) =>
    [label, detail, ...keywords].join(" ").toLowerCase().includes(searchTerm),
  );
  return (
    <Dialog title={title} onDismiss={() => onClose(null)} isFullHeight>
      <View style={styles.item}>
        {message !== undefined && <AppText>{message}</AppText>}
        <SearchField label="Search this list" value={searchText} onChange={setSearchText} />
      </View>
      {matches.length === 0 ? (
        <StatusMessage
          icon="magnify-close"
          title="Nothing matches"
          message="Check the spelling or try fewer letters."
        />
      ) : (
        <FlashList
          data={matches}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <View style={styles.item}>{renderOption(item)}</View>}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
