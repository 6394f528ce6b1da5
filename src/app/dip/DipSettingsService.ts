import { z } from "zod";
import {
  type DipLayoutOption,
  dipLayoutSchema,
  setLayoutOption,
  setSwitchCount,
  STANDARD_DIP_LAYOUT,
  type SwitchCount,
} from "../../domain/dip/dipLayout";
import { UNIVERSE_SIZE } from "../../domain/dmx/address";
import type { Observable } from "../../domain/state/ObservableState";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { StoredDocument } from "../../storage/StoredDocument";

const dipSettingsSchema = z
  .object({
    layout: dipLayoutSchema,
    /** The number of channels that + and − add to the address. */
    stepSize: z.int().min(1).max(UNIVERSE_SIZE),
  })
  .readonly();
export type DipSettings = z.infer<typeof dipSettingsSchema>;

/** The remembered switch layout, which every DIP drawing in the app and its exports uses. */
export class DipSettingsService {
  readonly state: Observable<DipSettings>;
  private readonly document: StoredDocument<DipSettings>;

  constructor(documents: DocumentStorage) {
    this.document = new StoredDocument<DipSettings>(documents, {
      key: "dipSettings",
      schemaVersion: 1,
      schema: dipSettingsSchema,
      initialValue: { layout: STANDARD_DIP_LAYOUT, stepSize: 1 },
      userDataLabel: "switch layout",
    });
    this.state = this.document;
  }

  load(): Promise<void> {
    return this.document.load();
  }

  setSwitchCount(switchCount: SwitchCount): Promise<void> {
    return this.document.update((settings) => ({
      ...settings,
      layout: setSwitchCount(settings.layout, switchCount),
    }));
  }

  setLayoutOption(option: DipLayoutOption, isEnabled: boolean): Promise<void> {
    return this.document.update((settings) => ({
      ...settings,
      layout: setLayoutOption(settings.layout, option, isEnabled),
    }));
  }

  /** Disables every layout option and keeps the switch count. */
  resetLayout(): Promise<void> {
    return this.document.update((settings) => ({
      ...settings,
      layout: setSwitchCount(STANDARD_DIP_LAYOUT, settings.layout.switchCount),
    }));
  }

  setStepSize(stepSize: number): Promise<void> {
    return this.document.update((settings) => ({ ...settings, stepSize }));
  }
}
