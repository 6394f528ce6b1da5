import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { colours, textStyles, type TextVariant, type Tone } from "../theme/theme";

const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly tone?: Tone;
}

export function AppText({ variant = "body", tone = "text", style, ...props }: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[textStyles[variant], { color: colours[tone] }, style]}
    />
  );
}
