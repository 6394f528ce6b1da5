import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { colours, iconSizes, type Tone } from "../theme/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: keyof typeof iconSizes;
  readonly tone?: Tone;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = "lg", tone = "text" }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={iconSizes[size]} color={colours[tone]} />;
}
