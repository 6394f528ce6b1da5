import { useState, type ReactElement, type Ref } from "react";
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";
import { colours, fonts, radii, sizes, spacing, textStyles } from "../../theme/theme";
import { AppText } from "../AppText";
import { FieldError } from "./FieldError";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  readonly label: string;
  readonly error?: string;
  readonly hint?: string;
  /** Shown inside the field after the text, such as "kg". */
  readonly suffix?: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<TextInput>;
}

/** A numeric or decimal `inputMode` also selects the monospaced font. */
export function TextField({ label, error, hint, suffix, style, ...input }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isFigure = input.inputMode === "numeric" || input.inputMode === "decimal";
  return (
    <View style={[styles.field, style]}>
      <AppText variant="captionStrong" tone="textSecondary">
        {label}
      </AppText>
      <View
        style={[
          inputStyles.frame,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          selectTextOnFocus={isFigure}
          // iOS's number pads have no return key, and get a Done button only with this hint.
          enterKeyHint={isFigure ? "done" : undefined}
          {...INPUT_APPEARANCE}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[inputStyles.input, isFigure && styles.figure, input.multiline && styles.multiline]}
        />
        {suffix !== undefined && (
          <AppText tone="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" tone="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export const INPUT_APPEARANCE = {
  keyboardAppearance: "dark",
  placeholderTextColor: colours.textSecondary,
  cursorColor: colours.accent,
  selectionColor: colours.inputBorder,
  maxFontSizeMultiplier: 2,
} as const;

export const inputStyles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.accent },
  invalid: { borderColor: colours.error },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    color: colours.text,
  },
});

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  figure: { fontFamily: fonts.monoBold },
  multiline: { minHeight: 2.5 * sizes.touchTarget, paddingVertical: spacing.md, verticalAlign: "top" },
  suffix: { paddingRight: spacing.md },
});
