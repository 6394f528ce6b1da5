import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import type { Plan } from "../../../domain/dmx/plan";
import { formatMode, formatUnitNumber } from "../../../domain/dmx/planLabels";
import { isUnitTicked } from "../../../domain/live/unitTicks";
import { DoubleTapGuard } from "../../components/controls/DoubleTapGuard";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { Dialog } from "../../components/dialogs/Dialog";
import { Notice } from "../../components/feedback/Notice";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { ActionBar, actionBarStyles } from "../../components/layout/ActionBar";
import { SplitView } from "../../components/layout/SplitView";
import { useDialogs } from "../../hooks/useDialogs";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useServices } from "../../hooks/useServices";
import { OpenPlannerButton } from "./OpenPlannerButton";
import { PlanUnitList } from "./PlanUnitList";
import { UnitDisplay } from "./UnitDisplay";
import { usePlanWalkthrough } from "./usePlanWalkthrough";
import { WalkthroughHeader } from "./WalkthroughHeader";

const BUTTON_SIZE = 64;

interface PlanWalkthroughProps {
  readonly plan: Plan;
  readonly onClose: () => void;
}

/** Steps through `plan` one unit at a time. The screen stays awake while this is in view. */
export function PlanWalkthrough({ plan, onClose }: PlanWalkthroughProps): ReactElement {
  const { wakeLock } = useServices().device;
  const { showDialog } = useDialogs();
  const isWide = useIsWideLayout();
  const { units, ticks, tickedCount, index, selectIndex, toggleTick, clearTicks } = usePlanWalkthrough(plan);
  const unit = units[index];
  const hasUnits = unit !== undefined;
  useFocusEffect(useCallback(() => (hasUnits ? wakeLock.acquire() : undefined), [wakeLock, hasUnits]));

  async function chooseUnit(): Promise<void> {
    const chosenIndex = await showDialog<number>((close) => (
      <Dialog title="All units" isFullHeight onDismiss={() => close(null)}>
        <PlanUnitList units={units} ticks={ticks} selectedIndex={index} onSelect={close} />
      </Dialog>
    ));
    if (chosenIndex !== null) selectIndex(chosenIndex);
  }

  const header = (
    <WalkthroughHeader
      planName={plan.name}
      tickedCount={tickedCount}
      unitCount={units.length}
      onClose={onClose}
      onClearTicks={clearTicks}
      onShowUnits={isWide || !hasUnits ? undefined : chooseUnit}
    />
  );
  if (!hasUnits) {
    return (
      <>
        {header}
        <StatusMessage
          icon="playlist-plus"
          title="This plan has no fixtures"
          message="Add some in the Planner, then address them here."
        >
          <OpenPlannerButton />
        </StatusMessage>
      </>
    );
  }

  const isTicked = isUnitTicked(ticks, unit);
  const renderStepButton = (direction: 1 | -1): ReactElement => (
    <RaisedButton
      isIconOnly
      variant="neutral"
      icon={direction === 1 ? "chevron-right" : "chevron-left"}
      label={direction === 1 ? "Next unit" : "Previous unit"}
      isDisabled={units[index + direction] === undefined}
      onPress={() => selectIndex(index + direction)}
      height={BUTTON_SIZE}
      style={styles.stepButton}
    />
  );
  const currentUnit = (
    <>
      <UnitDisplay
        overline={[formatUnitNumber(unit), unit.row.position].filter(Boolean).join(" · ")}
        title={unit.row.fixtureName}
        description={formatMode(unit.row)}
        address={unit}
      >
        {unit.warnings.length > 0 && (
          <Notice
            kind="error"
            title={unit.warnings.join(" · ")}
            message="Check this unit in the Planner before you set it."
          />
        )}
        {isTicked && (
          <Notice
            kind="success"
            message={tickedCount === units.length ? "Every unit is set." : "This unit is set."}
          />
        )}
      </UnitDisplay>
      <ActionBar>
        {renderStepButton(-1)}
        <View style={actionBarStyles.button}>
          <RaisedButton
            label={isTicked ? "Remove tick" : "Mark as set"}
            icon={isTicked ? "undo" : "check-bold"}
            variant={isTicked ? "neutral" : "accent"}
            onPress={() => toggleTick(unit)}
            height={BUTTON_SIZE}
          />
          <DoubleTapGuard key={tickedCount} />
        </View>
        {renderStepButton(1)}
      </ActionBar>
    </>
  );
  const list = (
    <>
      {header}
      {isWide ? (
        <PlanUnitList units={units} ticks={ticks} selectedIndex={index} onSelect={selectIndex} />
      ) : (
        currentUnit
      )}
    </>
  );
  return <SplitView list={list} detail={currentUnit} />;
}

const styles = StyleSheet.create({ stepButton: { width: BUTTON_SIZE } });
