import { type ReactElement, useMemo } from "react";
import { groupBy } from "../../../domain/groupBy";
import { locationNameSchema } from "../../../domain/inventory/inventoryForms";
import { type ImportChoices, listNewLocationNames } from "../../../domain/stockImport/importPlan";
import type { PreviewLocation } from "../../../domain/stockImport/stockPreview";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { useLocationDialogs } from "../../editors/useLocationDialogs";
import { useDialogs } from "../../hooks/useDialogs";
import { useServices } from "../../hooks/useServices";
import { formatRowNumbers } from "./formatRowNumbers";
import { ReviewList, type ReviewSectionProps } from "./ReviewList";

const NEW_LOCATION = "new";

/** Unlike `useLocationDialogs().chooseLocation`, this creates nothing: the import does, once it is confirmed. */
function useDestinationDialog(
  choices: ImportChoices,
): (nameInFile: string) => Promise<PreviewLocation | null> {
  const { inventory } = useServices();
  const { chooseOption, promptValue } = useDialogs();
  const { listLocationOptions } = useLocationDialogs();

  return async (nameInFile) => {
    const options = [
      ...listLocationOptions(),
      ...listNewLocationNames(choices).map((name) => ({
        value: `${NEW_LOCATION}:${name}`,
        label: name,
        icon: "map-marker-plus-outline" as const,
      })),
    ];
    const value = await chooseOption({
      title: nameInFile === "" ? "Where are these fixtures?" : `Where is “${nameInFile}”?`,
      options: [...options, { value: NEW_LOCATION, label: "New location", icon: "plus" }],
    });
    const name =
      value === NEW_LOCATION
        ? await promptValue({
            title: "New location",
            field: { label: "Location name" },
            initialText: nameInFile,
            schema: locationNameSchema,
            confirmLabel: "Use name",
          })
        : options.find((option) => option.value === value)?.label;
    if (!name) return null;
    const existing = inventory.state.getSnapshot().view.findLocationByName(name);
    return { name: existing?.name ?? name, locationId: existing?.id ?? null };
  };
}

export function LocationSection({ plan, header }: ReviewSectionProps): ReactElement {
  const { preview, choices, setLocation } = plan;
  const chooseDestination = useDestinationDialog(choices);
  const items = useMemo(() => {
    const rowsByIndex = groupBy(preview.rows, (row) => row.locationIndex);
    const all = preview.locations.map((inFile, index) => ({
      inFile,
      index,
      rows: rowsByIndex.get(index) ?? [],
    }));
    return [
      ...all.filter(({ inFile }) => inFile.name === ""),
      ...all.filter(({ inFile }) => inFile.name !== ""),
    ];
  }, [preview]);

  function renderLocation({ inFile, index, rows }: (typeof items)[number]): ReactElement {
    const { name, locationId } = choices.locations[index] ?? inFile;
    const origin = inFile.name === "" ? "No location in the file" : `“${inFile.name}” in the file`;
    const description =
      name === inFile.name && name !== "" ? formatRowNumbers(rows) : `${origin} · ${formatRowNumbers(rows)}`;
    async function changeDestination(): Promise<void> {
      const destination = await chooseDestination(inFile.name);
      if (destination) setLocation(index, destination);
    }
    if (name === "") {
      return (
        <SummaryRow
          icon="map-marker-question-outline"
          tone="accent"
          label="Choose a location"
          description={description}
          onPress={changeDestination}
        />
      );
    }
    const isNew = locationId === null;
    return (
      <SummaryRow
        icon={isNew ? "map-marker-plus-outline" : "map-marker-check-outline"}
        tone={isNew ? "link" : "success"}
        label={name}
        description={description}
        value={isNew ? "New" : "Existing"}
        onPress={changeDestination}
      />
    );
  }

  return (
    <ReviewList
      header={header}
      hint="New locations are added by the import. Tap one to put its stock elsewhere."
      items={items}
      renderItem={renderLocation}
    />
  );
}
