import AwesomeButton from "@rcaferati/react-native-awesome-button";
import { useState, type ReactElement } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { buttonColours, colours, radii, sizes, spacing, type ButtonVariant } from "../../theme/theme";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";

const MAX_FONT_SCALE = 1.5;

interface RaisedButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  /** Shows only `icon`; `label` remains the accessible name. */
  readonly isIconOnly?: boolean;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly height?: number;
  /** The button fills the width that this style or its parent gives it. */
  readonly style?: StyleProp<ViewStyle>;
}

export function RaisedButton(props: RaisedButtonProps): ReactElement {
  const { label, onPress, variant = "primary", icon, isIconOnly, isDisabled, isBusy, height, style } = props;
  const { fontScale } = useWindowDimensions();
  // The library's `stretch` leaves the face with no width, so it applies only until the width is measured.
  const [width, setWidth] = useState<number | null>(null);
  const { fill, edge, label: tone } = buttonColours[variant];
  // Before the width is measured, Yoga lays the edge out off centre.
  const depthColour = width === null ? colours.transparent : edge;
  return (
    <View
      style={[style, isDisabled && styles.disabled]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <AwesomeButton
        stretch={width === null}
        width={width}
        accessibilityLabel={label}
        disabled={isDisabled || isBusy}
        onPress={() => onPress()}
        height={height ?? sizes.buttonHeight * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE)}
        animateSize={false}
        buttonStyle={{
          backgroundColor: fill,
          depthColor: depthColour,
          disabledBackgroundColor: fill,
          disabledDepthColor: depthColour,
          borderRadius: radii.button,
          raiseAmount: sizes.buttonEdge,
          paddingHorizontal: spacing.sm,
          contentGap: spacing.sm,
          ...HIDDEN_LAYERS,
        }}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colours[tone]} />}
        {!isBusy && icon && <Icon name={icon} size={isIconOnly ? "lg" : "md"} tone={tone} />}
        {!isIconOnly && (
          <AppText
            variant="strong"
            tone={tone}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </AwesomeButton>
    </View>
  );
}

// The library positions these layers with StyleSheet.absoluteFillObject, which React Native 0.86 lacks.
const HIDDEN_LAYERS = {
  shadowColor: colours.transparent,
  disabledShadowColor: colours.transparent,
  backgroundActive: colours.transparent,
  pressedOverlayColor: colours.transparent,
};

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: "center", lineHeight: 18 },
});
