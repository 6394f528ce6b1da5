import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { DmxAddress } from "../../../domain/dmx/address";
import { getUnitRange } from "../../../domain/dmx/planUnits";
import { AppText } from "../../components/AppText";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { FormScrollView, layoutStyles } from "../../components/layout/ScrollContent";
import { SplitView } from "../../components/layout/SplitView";
import { useIsWideLayout } from "../../hooks/useLayout";
import { spacing } from "../../theme/theme";
import { LiveFields } from "./LiveFields";
import { NextFreeCard } from "./NextFreeCard";
import { UnitDisplay } from "./UnitDisplay";
import { UnitRow } from "./UnitRow";
import type { LiveCalculatorState } from "./useLiveCalculator";

/** The index of a unit, or the address after the last one. */
type Selection = number | "nextFree";

interface LiveCalculatorProps {
  readonly header: ReactNode;
  readonly calculator: LiveCalculatorState;
}

function describeChannels(unit: DmxAddress, footprint: number): string {
  const { start, end } = getUnitRange(unit, footprint);
  return start === end ? `Channel ${start}` : `Channels ${start}–${end}`;
}

export function LiveCalculator({ header, calculator }: LiveCalculatorProps): ReactElement {
  const { result, pickedMode } = calculator;
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const [requestedSelection, setSelection] = useState<Selection>(0);
  const units = result?.units ?? [];
  const selection =
    requestedSelection === "nextFree" ? "nextFree" : Math.min(requestedSelection, units.length - 1);

  function openAddress(target: Selection, address: DmxAddress): void {
    if (isWide) return setSelection(target);
    const unitName = target === "nextFree" ? "Next free address" : `Unit ${target + 1}`;
    navigation.navigate("DipSwitch", { ...address, footprint: result?.footprint, unitName });
  }

  function renderSwitches(): ReactElement {
    if (result === null) {
      return (
        <StatusMessage
          icon="dip-switch"
          title="No address yet"
          message="Correct the marked field to see the switches."
        />
      );
    }
    const address = selection === "nextFree" ? result.nextFree : (units[selection] ?? result.nextFree);
    return (
      <UnitDisplay
        overline={pickedMode ? `${pickedMode.fixtureName} · ${pickedMode.modeName}` : "DIP switches"}
        title={selection === "nextFree" ? "Next free address" : `Unit ${selection + 1} of ${units.length}`}
        address={address}
      />
    );
  }

  const listHeader = (
    <>
      {header}
      <View style={styles.form}>
        <LiveFields calculator={calculator} />
        {result === null ? (
          <AppText tone="textSecondary" style={styles.placeholder}>
            Addresses appear once every field is valid.
          </AppText>
        ) : (
          <NextFreeCard
            result={result}
            isSelected={isWide && selection === "nextFree"}
            onPress={() => openAddress("nextFree", result.nextFree)}
            onContinue={() => calculator.setStart(result.nextFree)}
          />
        )}
      </View>
    </>
  );

  const list = (
    <View style={[styles.list, layoutStyles.readableColumn]}>
      <FlashList
        data={units}
        renderScrollComponent={FormScrollView}
        extraData={selection}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }) => (
          <UnitRow
            title={`Unit ${index + 1}`}
            description={describeChannels(item, result?.footprint ?? 1)}
            address={item}
            isSelected={isWide && selection === index}
            onPress={() => openAddress(index, item)}
          />
        )}
      />
    </View>
  );
  return <SplitView list={list} detail={renderSwitches()} />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  form: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  placeholder: { padding: spacing.xl, textAlign: "center" },
});
