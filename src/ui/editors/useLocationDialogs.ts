import { formatCount } from "../../domain/format/numbers";
import type { StockLocation } from "../../domain/inventory/inventory";
import { locationNameSchema } from "../../domain/inventory/inventoryForms";
import type { Option } from "../components/dialogs/OptionDialog";
import { useDialogs } from "../hooks/useDialogs";
import { useServices } from "../hooks/useServices";

const NEW_LOCATION = "new";
const NAME_FIELD = { label: "Location name", placeholder: "Warehouse, Van 2, Main stage…" };

interface LocationChoice {
  readonly title: string;
  readonly message?: string;
  readonly excludedLocationId?: string;
}

/** A promise that resolves to null means that the user cancelled. */
interface LocationDialogs {
  /** Resolves to the new location's ID. */
  readonly createLocation: () => Promise<string | null>;
  readonly renameLocation: (location: StockLocation) => Promise<unknown>;
  /** Resolves to the ID of an existing location, or of one that the user adds. */
  readonly chooseLocation: (choice: LocationChoice) => Promise<string | null>;
  /** Every location with its number of units. */
  readonly listLocationOptions: () => Option<string>[];
}

export function useLocationDialogs(): LocationDialogs {
  const { inventory, inventoryEdits } = useServices();
  const { chooseOption, promptValue } = useDialogs();

  function listLocationOptions(): Option<string>[] {
    const { view } = inventory.state.getSnapshot();
    return view.getLocations().map(({ id, name }) => ({
      value: id,
      label: name,
      detail: formatCount(view.getLocationTotals(id).unitCount, "unit"),
      icon: "map-marker-outline",
    }));
  }

  async function createLocation(): Promise<string | null> {
    let locationId: string | null = null;
    await promptValue({
      title: "New location",
      field: NAME_FIELD,
      schema: locationNameSchema,
      confirmLabel: "Add",
      onSubmit: async (name) => (locationId = await inventoryEdits.createLocation(name)),
    });
    return locationId;
  }

  function renameLocation({ id, name }: StockLocation): Promise<unknown> {
    return promptValue({
      title: "Rename location",
      field: NAME_FIELD,
      initialText: name,
      schema: locationNameSchema,
      confirmLabel: "Rename",
      onSubmit: (newName) => inventoryEdits.renameLocation(id, newName),
    });
  }

  async function chooseLocation({ excludedLocationId, ...choice }: LocationChoice): Promise<string | null> {
    const options = listLocationOptions().filter(({ value }) => value !== excludedLocationId);
    const locationId = await chooseOption({
      ...choice,
      options: [...options, { value: NEW_LOCATION, label: "New location", icon: "plus" }],
    });
    return locationId === NEW_LOCATION ? createLocation() : locationId;
  }

  return { createLocation, renameLocation, chooseLocation, listLocationOptions };
}
