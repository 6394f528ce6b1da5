import { useCallback } from "react";
import type { DmxMode } from "../../domain/catalogue/fixture";
import { formatFootprints } from "../../domain/catalogue/labels";
import { useDialogs } from "./useDialogs";

interface ModeChoice {
  readonly title: string;
  readonly modes: readonly DmxMode[];
  /** When given, even as null, the modes are radio buttons. */
  readonly selectedModeId?: string | null;
}

/** Returns the function that asks for one of `modes`. It resolves to null when the user cancels. */
export function useModeChoice(): (choice: ModeChoice) => Promise<DmxMode | null> {
  const { chooseOption } = useDialogs();
  return useCallback(
    async ({ title, modes, selectedModeId }) => {
      const modeId = await chooseOption({
        title,
        options: modes.map(({ id, name, footprint }) => ({
          value: id,
          label: name,
          detail: formatFootprints([footprint]),
        })),
        selectedValue: selectedModeId,
      });
      return modes.find(({ id }) => id === modeId) ?? null;
    },
    [chooseOption],
  );
}
