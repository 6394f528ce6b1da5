import { setLayoutOption, setSwitchCount, STANDARD_DIP_LAYOUT } from "../../src/domain/dip/dipLayout";

export const NINE = STANDARD_DIP_LAYOUT;
export const TEN = setSwitchCount(NINE, 10);
export const FUNCTION_SWITCH = setLayoutOption(NINE, "hasFunctionSwitch", true);
