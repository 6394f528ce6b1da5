interface PendingValue<Value> {
  readonly operationId: string;
  readonly value: Value;
}

/** For each key, the values that pending writes give it, oldest first. */
export class PendingValues<Value> {
  private readonly valuesByKey = new Map<string, readonly PendingValue<Value>[]>();

  getLatest(key: string): Value | undefined {
    const values = this.valuesByKey.get(key);
    return values?.[values.length - 1]?.value;
  }

  add(key: string, operationId: string, value: Value): void {
    this.valuesByKey.set(key, [...(this.valuesByKey.get(key) ?? []), { operationId, value }]);
  }

  remove(key: string, operationId: string): void {
    const values = this.valuesByKey.get(key)?.filter((value) => value.operationId !== operationId) ?? [];
    if (values.length > 0) this.valuesByKey.set(key, values);
    else this.valuesByKey.delete(key);
  }
}
