import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { spacing } from "../../theme/theme";
import { IconButton } from "../controls/IconButton";
import { Icon } from "../Icon";
import { INPUT_APPEARANCE, inputStyles } from "./TextField";

/** The server's limit on search text. */
const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  readonly label: string;
  readonly value: string;
  readonly onChange: (value: string) => void;
  readonly autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[inputStyles.frame, styles.frame, isFocused && inputStyles.focused]}>
      <Icon name="magnify" tone="textSecondary" />
      <TextInput
        {...INPUT_APPEARANCE}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={[inputStyles.input, styles.input]}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          tone="textSecondary"
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: spacing.md },
  input: { paddingHorizontal: spacing.sm },
});
