import { useMemo } from "react";
import type { DmxMode, FixtureDetail, FixtureSummary } from "../../domain/catalogue/fixture";
import {
  FixturePickerDialog,
  type FixturePickerOptions,
  type ResolvePick,
} from "../components/catalogue/FixturePickerDialog";
import { useDialogs } from "./useDialogs";
import { useModeChoice } from "./useModeChoice";
import { useServices } from "./useServices";

export interface FixtureModePick {
  readonly fixture: FixtureDetail;
  readonly mode: DmxMode;
}

/** Each promise resolves to null when the user dismisses the picker. */
export interface FixturePicker {
  readonly pickFixture: (options?: FixturePickerOptions) => Promise<FixtureDetail | null>;
  /** Asks for the mode too, unless the fixture has only one. */
  readonly pickFixtureMode: (options?: FixturePickerOptions) => Promise<FixtureModePick | null>;
  /** Needs no details, so an online-only fixture can be picked without a connection. */
  readonly pickFixtureSummary: (options?: FixturePickerOptions) => Promise<FixtureSummary | null>;
}

export function useFixturePicker(): FixturePicker {
  const { catalogue } = useServices();
  const { showDialog } = useDialogs();
  const chooseMode = useModeChoice();

  return useMemo<FixturePicker>(() => {
    function showPicker<T>(
      options: FixturePickerOptions | undefined,
      resolvePick: ResolvePick<T>,
    ): Promise<T | null> {
      return showDialog<T>((close) => (
        <FixturePickerDialog {...options} resolvePick={resolvePick} onClose={close} />
      ));
    }

    async function pickMode({ name, modes }: FixtureDetail): Promise<DmxMode | null> {
      if (modes.length === 1) return modes[0]!;
      return chooseMode({ title: `Choose a mode for ${name}`, modes });
    }

    return {
      pickFixture: (options) => showPicker(options, ({ id }, signal) => catalogue.loadFixture(id, signal)),
      pickFixtureSummary: (options) => showPicker(options, async (summary) => summary),
      pickFixtureMode: (options) =>
        showPicker(options, async ({ id }, signal) => {
          const fixture = await catalogue.loadFixture(id, signal);
          const mode = signal.aborted ? null : await pickMode(fixture);
          return mode && { fixture, mode };
        }),
    };
  }, [catalogue, showDialog, chooseMode]);
}
