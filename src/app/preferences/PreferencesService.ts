import { z } from "zod";
import { UNIT_SYSTEMS, type UnitSystem } from "../../domain/format/units";
import type { Observable } from "../../domain/state/ObservableState";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { StoredDocument } from "../../storage/StoredDocument";

const preferencesSchema = z.object({ unitSystem: z.enum(UNIT_SYSTEMS) }).readonly();
export type Preferences = z.infer<typeof preferencesSchema>;

/** Settings of this device, independent of any account. */
export class PreferencesService {
  readonly state: Observable<Preferences>;
  private readonly document: StoredDocument<Preferences>;

  constructor(documents: DocumentStorage) {
    this.document = new StoredDocument<Preferences>(documents, {
      key: "preferences",
      schemaVersion: 1,
      schema: preferencesSchema,
      initialValue: { unitSystem: "metric" },
      userDataLabel: "settings",
    });
    this.state = this.document;
  }

  load(): Promise<void> {
    return this.document.load();
  }

  setUnitSystem(unitSystem: UnitSystem): Promise<void> {
    return this.document.update((preferences) => ({ ...preferences, unitSystem }));
  }
}
