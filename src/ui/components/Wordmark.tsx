import type { ReactElement } from "react";
import { AppText } from "./AppText";

export function Wordmark(): ReactElement {
  return (
    <AppText role="heading" variant="title" allowFontScaling={false}>
      Rig
      <AppText variant="title" tone="accent" allowFontScaling={false}>
        book
      </AppText>
    </AppText>
  );
}
