import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { spacing } from "../../theme/theme";
import { Chip } from "./Chip";

interface ChoiceChipsProps<T> {
  /** The group's accessible name. */
  readonly label: string;
  readonly options: readonly { readonly value: T; readonly label: string }[];
  readonly value: T | null;
  readonly onChange: (value: T) => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** One of two to four choices. For more, use `chooseOption`. */
export function ChoiceChips<T extends string | number | boolean>(props: ChoiceChipsProps<T>): ReactElement {
  const { label, options, value, onChange, style } = props;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
