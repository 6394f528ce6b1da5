import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type DmxAddress, formatAddress, formatChannel } from "../../../domain/dmx/address";
import { AppText } from "../../components/AppText";
import { AddressSwitches } from "../../components/dip/AddressSwitches";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { displayFigureStyle } from "../../theme/dipTheme";
import { spacing } from "../../theme/theme";

interface UnitDisplayProps {
  readonly overline: string;
  readonly title: string;
  readonly description?: string;
  readonly address: DmxAddress;
  /** Badges and notices, between the address and its switches. */
  readonly children?: ReactNode;
}

/** One unit's address, readable at arm's length, above its DIP switches. */
export function UnitDisplay({
  overline,
  title,
  description,
  address,
  children,
}: UnitDisplayProps): ReactElement {
  return (
    <ScrollContent>
      <View aria-live="polite" style={styles.heading}>
        <AppText variant="overline" tone="textSecondary" style={styles.centred}>
          {overline}
        </AppText>
        <AppText role="heading" variant="title" style={styles.centred}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText tone="textSecondary" style={styles.centred}>
            {description}
          </AppText>
        )}
        <AppText
          role="heading"
          aria-label={`Address ${formatAddress(address)}`}
          tone="textSecondary"
          maxFontSizeMultiplier={1.1}
          style={displayFigureStyle}
        >
          {`${address.universe}/`}
          <AppText maxFontSizeMultiplier={1.1} style={displayFigureStyle}>
            {formatChannel(address.address)}
          </AppText>
        </AppText>
      </View>
      {children}
      <AddressSwitches address={address.address} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: spacing.xs / 2, paddingTop: spacing.xs },
  centred: { textAlign: "center" },
});
