import { useMemo, useState } from "react";
import type { DmxAddress } from "../../../domain/dmx/address";
import { universeTextSchema } from "../../../domain/dmx/addressForms";
import {
  calculateLive,
  INITIAL_LIVE_INPUT,
  type LiveCalculation,
  type LiveField,
  type LiveInput,
  setLiveStart,
  stepLiveField,
} from "../../../domain/live/liveCalculation";
import { useDialogs } from "../../hooks/useDialogs";
import { useFixturePicker } from "../../hooks/useFixturePicker";
import { useServices } from "../../hooks/useServices";

interface PickedMode {
  readonly fixtureName: string;
  readonly modeName: string;
  readonly footprint: number;
}

export interface LiveCalculatorState extends LiveCalculation {
  readonly input: LiveInput;
  /** Null when none was picked, or when the footprint no longer matches it. */
  readonly pickedMode: PickedMode | null;
  readonly setField: (field: LiveField, text: string) => void;
  readonly stepField: (field: LiveField, direction: 1 | -1) => void;
  readonly setStart: (start: DmxAddress) => void;
  readonly pickMode: () => Promise<void>;
  readonly editUniverse: () => Promise<void>;
}

export function useLiveCalculator(): LiveCalculatorState {
  const { haptics } = useServices().device;
  const { promptValue } = useDialogs();
  const { pickFixtureMode } = useFixturePicker();
  const [input, setInput] = useState(INITIAL_LIVE_INPUT);
  const [pickedMode, setPickedMode] = useState<PickedMode | null>(null);
  const calculation = useMemo(() => calculateLive(input), [input]);

  function setField(field: LiveField, text: string): void {
    setInput((current) => ({ ...current, [field]: text }));
  }

  function stepField(field: LiveField, direction: 1 | -1): void {
    haptics.play("selection");
    setInput((current) => stepLiveField(current, field, direction) ?? current);
  }

  async function pickMode(): Promise<void> {
    const choice = await pickFixtureMode();
    if (choice === null) return;
    const { fixture, mode } = choice;
    setPickedMode({ fixtureName: fixture.name, modeName: mode.name, footprint: mode.footprint });
    setField("footprint", String(mode.footprint));
  }

  async function editUniverse(): Promise<void> {
    const universe = await promptValue({
      title: "Starting universe",
      field: { label: "Universe", inputMode: "numeric" },
      initialText: String(input.universe),
      schema: universeTextSchema,
      confirmLabel: "Set",
    });
    if (universe !== null) setInput((current) => ({ ...current, universe }));
  }

  return {
    ...calculation,
    input,
    pickedMode: pickedMode?.footprint === Number(input.footprint) ? pickedMode : null,
    setField,
    stepField,
    setStart: (start) => setInput((current) => setLiveStart(current, start)),
    pickMode,
    editUniverse,
  };
}
