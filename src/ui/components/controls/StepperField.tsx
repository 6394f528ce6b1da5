import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";
import { displayFigureStyle, largeFigureStyle } from "../../theme/dipTheme";
import { spacing, textStyles } from "../../theme/theme";
import { AppText } from "../AppText";
import { FieldError } from "../forms/FieldError";
import { INPUT_APPEARANCE, inputStyles } from "../forms/TextField";
import { StepButton } from "./StepButton";

const BUTTON_SIZES = { row: { width: 64, height: 60 }, display: { width: 72, height: 92 } } as const;
/** Above this font scale a label no longer fits beside the buttons. */
const MAX_INLINE_FONT_SCALE = 1.2;
const MAX_DISPLAY_DIGIT_COUNT = 3;

interface StepperFieldProps {
  readonly label: string;
  readonly hint?: string;
  /** `row` has its label at the left. `display` is one large figure under its label. */
  readonly variant: keyof typeof BUTTON_SIZES;
  readonly text: string;
  readonly error: string | undefined;
  readonly onChangeText: (text: string) => void;
  readonly onFocus?: () => void;
  readonly canStep: (direction: 1 | -1) => boolean;
  readonly onStep: (direction: 1 | -1) => void;
}

/** A number that is typed, or stepped with buttons large enough for gloves. */
export function StepperField(props: StepperFieldProps): ReactElement {
  const { label, hint, variant, text, error, onChangeText, onFocus, canStep, onStep } = props;
  const [isFocused, setIsFocused] = useState(false);
  const isDisplay = variant === "display";
  const isLabelInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE && !isDisplay;

  const renderButton = (direction: 1 | -1): ReactElement => (
    <StepButton
      direction={direction}
      label={`${direction === 1 ? "Increase" : "Decrease"} ${label}`}
      isDisabled={!canStep(direction)}
      onPress={() => onStep(direction)}
      iconSize="lg"
      faceStyle={BUTTON_SIZES[variant]}
    />
  );

  return (
    <View style={[styles.field, isDisplay && styles.centred]}>
      {!isLabelInline && (
        <AppText variant="overline" tone="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.controls, isDisplay && styles.displayControls]}>
        {isLabelInline && (
          <View style={styles.fill}>
            <AppText variant="strong" maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
            <AppText variant="caption" tone="textSecondary">
              {hint}
            </AppText>
          </View>
        )}
        {renderButton(-1)}
        <View
          style={[
            inputStyles.frame,
            isLabelInline ? styles.rowFrame : styles.fill,
            isFocused && inputStyles.focused,
            error !== undefined && inputStyles.invalid,
          ]}
        >
          <TextInput
            {...INPUT_APPEARANCE}
            aria-label={label}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            maxFontSizeMultiplier={isDisplay ? 1 : MAX_INLINE_FONT_SCALE}
            value={text}
            onChangeText={onChangeText}
            onFocus={() => {
              setIsFocused(true);
              onFocus?.();
            }}
            onBlur={() => setIsFocused(false)}
            style={[
              inputStyles.input,
              styles.input,
              isDisplay ? styles.displayInput : styles.rowInput,
              isDisplay && text.length > MAX_DISPLAY_DIGIT_COUNT && styles.longInput,
            ]}
          />
        </View>
        {renderButton(1)}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  centred: { alignItems: "center" },
  controls: { alignSelf: "stretch", flexDirection: "row", alignItems: "center", gap: spacing.sm },
  displayControls: { gap: spacing.md },
  fill: { flex: 1 },
  rowFrame: { width: 76 },
  input: { paddingHorizontal: 0, textAlign: "center", fontFamily: textStyles.figureTitle.fontFamily },
  rowInput: { minHeight: BUTTON_SIZES.row.height - 2, fontSize: textStyles.figureTitle.fontSize },
  displayInput: { minHeight: 104, fontSize: displayFigureStyle.fontSize },
  longInput: { fontSize: largeFigureStyle.fontSize },
});
