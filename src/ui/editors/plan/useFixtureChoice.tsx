import { createFixtureSnapshot } from "../../../domain/dmx/fixtureSnapshot";
import type { FixtureSnapshot } from "../../../domain/dmx/plan";
import { useDialogs } from "../../hooks/useDialogs";
import { useFixturePicker } from "../../hooks/useFixturePicker";
import { CustomFixtureDialog } from "./CustomFixtureDialog";

interface FixtureChoice {
  /** Asks for a catalogue or custom fixture, to replace `current` if given. Resolves to null when cancelled. */
  readonly chooseFixture: (current?: FixtureSnapshot) => Promise<FixtureSnapshot | null>;
}

export function useFixtureChoice(): FixtureChoice {
  const { chooseOption, showDialog } = useDialogs();
  const { pickFixtureMode } = useFixturePicker();

  async function chooseFixture(current?: FixtureSnapshot): Promise<FixtureSnapshot | null> {
    const source = await chooseOption<"catalogue" | "custom">({
      title: current ? "Change fixture" : "Add fixtures",
      options: [
        {
          value: "catalogue",
          icon: "magnify",
          label: "From the catalogue",
          description: "Search by name or brand",
        },
        {
          value: "custom",
          icon: "pencil-outline",
          label: "Custom fixture",
          description: "Enter the name and footprint yourself",
        },
      ],
    });
    if (source === null) return null;
    if (source === "custom") {
      return showDialog<FixtureSnapshot>((close) => (
        <CustomFixtureDialog initialFixture={current} onClose={close} />
      ));
    }
    const choice = await pickFixtureMode();
    return choice && createFixtureSnapshot(choice.fixture, choice.mode);
  }

  return { chooseFixture };
}
