import { useNavigation } from "@react-navigation/native";
import type { ComparedFixture } from "../../../app/compare/CompareService";
import type { Comparison, ComparisonColumn } from "../../../domain/compare/comparison";
import {
  formatComparisonCsv,
  getComparisonTitle,
  renderComparisonHtml,
} from "../../../domain/compare/comparisonExport";
import type { Option } from "../../components/dialogs/OptionDialog";
import { useToast } from "../../components/feedback/ToastProvider";
import { useAction } from "../../hooks/useAction";
import { useAddFixtureToSet } from "../../hooks/useAddToCompare";
import { useDialogs } from "../../hooks/useDialogs";
import { useFileExport } from "../../hooks/useFileExport";
import { useFixturePicker } from "../../hooks/useFixturePicker";
import { useModeChoice } from "../../hooks/useModeChoice";
import { useServices } from "../../hooks/useServices";

type ColumnAction = "open" | "moveToFront" | "replace" | "remove";

const COLUMN_OPTIONS: readonly Option<ColumnAction>[] = [
  { value: "open", label: "Open fixture", icon: "open-in-app" },
  {
    value: "moveToFront",
    label: "Move to first column",
    description: "The others are checked as its replacement",
    icon: "arrow-collapse-left",
  },
  { value: "replace", label: "Replace with another fixture", icon: "swap-horizontal" },
  { value: "remove", label: "Remove from Compare", icon: "close", isDestructive: true },
];

export interface CompareActions {
  readonly addFixture: () => Promise<boolean>;
  readonly removeFixture: (fixture: ComparedFixture) => Promise<boolean>;
  readonly openColumnMenu: (fixture: ComparedFixture, isFirstColumn: boolean) => Promise<boolean>;
  readonly chooseMode: (column: ComparisonColumn) => Promise<boolean>;
  readonly exportComparison: (comparison: Comparison) => Promise<void>;
  readonly isExporting: boolean;
}

export function useCompareActions(): CompareActions {
  const { compare } = useServices();
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const askForMode = useModeChoice();
  const { pickFixtureSummary } = useFixturePicker();
  const { exportFile, isExporting } = useFileExport();
  const addFixtureToSet = useAddFixtureToSet();
  const showToast = useToast();
  const restoreSet = useAction(compare.restoreSet.bind(compare));

  /** Resolves to null when the user cancels or picks a fixture that is already compared. */
  async function pickNewFixture(title: string): Promise<ComparedFixture | null> {
    const fixture = await pickFixtureSummary({ title });
    if (fixture === null || !compare.hasFixture(fixture.id)) return fixture;
    showToast({ message: `${fixture.name} is already in Compare` });
    return null;
  }

  const addFixture = useAction(async () => {
    const fixture = await pickNewFixture("Add to Compare");
    if (fixture) await addFixtureToSet(fixture);
  });

  const removeFixture = useAction(async ({ id, name }: ComparedFixture) => {
    const previousSet = compare.state.getSnapshot();
    await compare.removeFixture(id);
    showToast({
      message: `${name} removed`,
      action: { label: "Undo", onPress: () => restoreSet.run(previousSet) },
    });
  });

  const openColumnMenu = useAction(async (fixture: ComparedFixture, isFirstColumn: boolean) => {
    const action = await chooseOption({
      title: `${fixture.brandName} ${fixture.name}`,
      options: COLUMN_OPTIONS.filter(({ value }) => !(isFirstColumn && value === "moveToFront")),
    });
    if (action === "open") navigation.navigate("FixtureDetail", { fixtureId: fixture.id });
    if (action === "moveToFront") await compare.moveFixtureToFront(fixture.id);
    if (action === "remove") await removeFixture.run(fixture);
    if (action === "replace") {
      const replacement = await pickNewFixture(`Replace ${fixture.name}`);
      if (replacement) await compare.replaceFixture(fixture.id, replacement);
    }
  });

  const chooseMode = useAction(async ({ fixture, mode }: ComparisonColumn) => {
    const chosenMode = await askForMode({
      title: `${fixture.name} mode`,
      modes: fixture.modes,
      selectedModeId: mode.id,
    });
    if (chosenMode) await compare.selectMode(fixture.id, chosenMode.id);
  });

  async function exportComparison(comparison: Comparison): Promise<void> {
    const format = await chooseOption({
      title: "Export comparison",
      message: comparison.isDifferencesOnly ? "Only the rows that differ are included." : undefined,
      options: [
        { value: "pdf", label: "PDF", description: "To print or send", icon: "file-pdf-box" },
        { value: "csv", label: "CSV", description: "For a spreadsheet", icon: "file-delimited-outline" },
      ],
    });
    const baseName = getComparisonTitle(comparison);
    if (format === "pdf")
      await exportFile(() => ({ format, baseName, html: renderComparisonHtml(comparison) }));
    if (format === "csv")
      await exportFile(() => ({ format, baseName, text: formatComparisonCsv(comparison) }));
  }

  return {
    addFixture: addFixture.run,
    removeFixture: removeFixture.run,
    openColumnMenu: openColumnMenu.run,
    chooseMode: chooseMode.run,
    exportComparison,
    isExporting,
  };
}
