import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type { FixtureDetail } from "../../../domain/catalogue/fixture";
import { createFixtureSnapshot } from "../../../domain/dmx/fixtureSnapshot";
import type { FixtureSnapshot } from "../../../domain/dmx/plan";
import { describeCatalogueChange, formatMode } from "../../../domain/dmx/planLabels";
import { formatWatts, formatWeight } from "../../../domain/format/units";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { TextButton } from "../../components/controls/TextButton";
import { Notice } from "../../components/feedback/Notice";
import { useToast } from "../../components/feedback/ToastProvider";
import { useModeChoice } from "../../hooks/useModeChoice";
import { useServices } from "../../hooks/useServices";
import { useUnitSystem } from "../../hooks/useUnitSystem";
import { findCatalogueChange, useCatalogueRecords } from "../../screens/planner/useCatalogueRecords";
import type { RowForm } from "./RowAddressPreview";
import { useFixtureChoice } from "./useFixtureChoice";

/** The row's fixture and mode, and any difference between them and the catalogue. */
export function RowFixtureField({ form }: { readonly form: RowForm }): ReactElement {
  const { catalogue } = useServices();
  const unitSystem = useUnitSystem();
  const showToast = useToast();
  const chooseMode = useModeChoice();
  const { chooseFixture } = useFixtureChoice();
  const snapshot = useWatch({ control: form.control, name: "fixture" });
  const change = findCatalogueChange(snapshot, useCatalogueRecords([snapshot]));
  const { fixtureId } = snapshot;

  function setFixture(fixture: FixtureSnapshot | null): void {
    if (!fixture) return;
    form.setValue("fixture", fixture, { shouldDirty: true });
    // The footprint decides whether the start address is valid.
    void form.trigger("startAddress");
  }

  async function replaceMode(fixture: FixtureDetail | null): Promise<void> {
    if (!fixture) {
      showToast({
        message: "This fixture's modes are available when online, or once its brand is downloaded.",
        isError: true,
      });
      return;
    }
    const mode = await chooseMode({
      title: "DMX mode",
      modes: fixture.modes,
      selectedModeId: snapshot.modeId,
    });
    setFixture(mode && createFixtureSnapshot(fixture, mode));
  }

  const changeMode =
    fixtureId === null || change?.kind === "fixtureRemoved"
      ? undefined
      : async () => replaceMode(await catalogue.loadFixture(fixtureId).catch(() => null));
  const facts = [
    snapshot.brandName,
    snapshot.powerW !== null && formatWatts(snapshot.powerW),
    snapshot.weightKg !== null && formatWeight(snapshot.weightKg, unitSystem),
  ];

  return (
    <>
      <SummaryRow
        icon="spotlight-beam"
        label={snapshot.fixtureName}
        description={facts.filter(Boolean).join(" · ") || undefined}
        value="Change"
        valueTone="link"
        onPress={async () => setFixture(await chooseFixture(snapshot))}
      />
      <SummaryRow label="Mode" value={formatMode(snapshot)} valueTone="text" onPress={changeMode} />
      {change && (
        <Notice
          kind="warning"
          title={describeCatalogueChange(snapshot, change, unitSystem)}
          message="This row keeps its details and addresses until you change them."
        >
          {change.kind === "factsChanged" ? (
            <TextButton label="Update from the catalogue" onPress={() => setFixture(change.current)} />
          ) : (
            changeMode && <TextButton label="Choose a mode" onPress={changeMode} />
          )}
        </Notice>
      )}
    </>
  );
}
