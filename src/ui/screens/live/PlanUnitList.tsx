import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { formatMode, formatUnitNumber } from "../../../domain/dmx/planLabels";
import type { PlanUnit } from "../../../domain/dmx/planUnits";
import { getUnitKey, isUnitTicked, type UnitTicks } from "../../../domain/live/unitTicks";
import { UnitRow } from "./UnitRow";

interface PlanUnitListProps {
  readonly units: readonly PlanUnit[];
  readonly ticks: UnitTicks;
  readonly selectedIndex: number;
  readonly onSelect: (index: number) => void;
}

/** Every unit of a plan. The list follows `selectedIndex` when it moves out of view. */
export function PlanUnitList({ units, ticks, selectedIndex, onSelect }: PlanUnitListProps): ReactElement {
  const listRef = useRef<FlashListRef<PlanUnit>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);

  useEffect(() => {
    const list = listRef.current;
    if (!isLaidOut || list === null) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (selectedIndex <= startIndex || selectedIndex >= endIndex) {
      void list.scrollToIndex({ index: selectedIndex, viewPosition: 0.3 });
    }
  }, [isLaidOut, selectedIndex]);

  return (
    <FlashList
      ref={listRef}
      data={units}
      keyExtractor={getUnitKey}
      onLoad={() => setIsLaidOut(true)}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <UnitRow
          title={item.row.fixtureName}
          description={`${formatUnitNumber(item)} · ${item.row.position || formatMode(item.row)}`}
          address={item}
          isTicked={isUnitTicked(ticks, item)}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      )}
    />
  );
}
