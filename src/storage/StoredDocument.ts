import { Mutex } from "async-mutex";
import { ObservableState, type Observable } from "../domain/state/ObservableState";
import type { DocumentFormat } from "./documentCodec";
import type { DocumentStorage } from "./DocumentStorage";

export interface DocumentDefinition<T> extends DocumentFormat<T> {
  readonly key: string;
  readonly initialValue: T;
}

/** One observable value. Updates run one at a time, and observers see one only after it is stored. */
export class StoredDocument<T> implements Observable<T> {
  readonly getSnapshot: Observable<T>["getSnapshot"];
  readonly subscribe: Observable<T>["subscribe"];
  private readonly state: ObservableState<T>;
  private readonly mutex = new Mutex();
  private isLoaded = false;

  constructor(
    private readonly storage: DocumentStorage,
    private readonly definition: DocumentDefinition<T>,
  ) {
    this.state = new ObservableState(definition.initialValue);
    this.getSnapshot = this.state.getSnapshot;
    this.subscribe = this.state.subscribe;
  }

  /** Reads the document on the first call. Until then the snapshot is `initialValue`. */
  async load(): Promise<void> {
    await this.mutex.runExclusive(async () => {
      if (this.isLoaded) return;
      const [value] = await this.storage.readDocuments(this.definition, [this.definition.key]);
      this.isLoaded = true;
      if (value !== undefined) this.state.setSnapshot(value);
    });
  }

  /** Rejects with StorageError, leaving the value unchanged, when the write fails. */
  async update(getNextValue: (current: T) => T): Promise<void> {
    await this.load();
    await this.mutex.runExclusive(async () => {
      const nextValue = getNextValue(this.getSnapshot());
      if (nextValue === this.getSnapshot()) return;
      await this.storage.writeDocuments(this.definition, [[this.definition.key, nextValue]]);
      this.state.setSnapshot(nextValue);
    });
  }
}
