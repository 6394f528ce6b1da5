import { useMemo, useState } from "react";
import {
  createInitialChoices,
  type FixtureChoice,
  type ImportChoices,
  type PlannedRow,
  groupImportRows,
  selectIncludedRows,
} from "../../../domain/stockImport/importPlan";
import type { PreviewLocation, StockPreview } from "../../../domain/stockImport/stockPreview";

export interface ImportPlan {
  readonly preview: StockPreview;
  readonly choices: ImportChoices;
  readonly plannedRows: readonly PlannedRow[];
  readonly skippedKeys: ReadonlySet<string>;
  readonly includedRows: readonly PlannedRow[];
  readonly isEdited: boolean;
  readonly setFixture: (index: number, choice: FixtureChoice) => void;
  readonly setLocation: (index: number, location: PreviewLocation) => void;
  readonly toggleRow: (key: string) => void;
}

function replaceAt<Value>(values: readonly Value[], index: number, value: Value): Value[] {
  return values.map((other, otherIndex) => (otherIndex === index ? value : other));
}

/** Holds the user's decisions about a preview, and the rows that follow from them. */
export function useImportPlan(preview: StockPreview): ImportPlan {
  const [initialChoices] = useState(() => createInitialChoices(preview));
  const [choices, setChoices] = useState(initialChoices);
  const [skippedKeys, setSkippedKeys] = useState<ReadonlySet<string>>(new Set());
  const plannedRows = useMemo(() => groupImportRows(preview.rows, choices), [preview, choices]);
  const includedRows = useMemo(
    () => selectIncludedRows(plannedRows, skippedKeys),
    [plannedRows, skippedKeys],
  );
  return {
    preview,
    choices,
    plannedRows,
    skippedKeys,
    includedRows,
    isEdited: choices !== initialChoices || skippedKeys.size > 0,
    setFixture: (index, choice) =>
      setChoices((current) => ({ ...current, fixtures: replaceAt(current.fixtures, index, choice) })),
    setLocation: (index, location) =>
      setChoices((current) => ({ ...current, locations: replaceAt(current.locations, index, location) })),
    toggleRow: (key) =>
      setSkippedKeys((current) => {
        const keys = new Set(current);
        if (!keys.delete(key)) keys.add(key);
        return keys;
      }),
  };
}
