export type StorageErrorKind = "write_failed" | "newer_version";

export class StorageError extends Error {
  override readonly name = "StorageError";

  constructor(
    readonly kind: StorageErrorKind,
    key: string,
    cause?: unknown,
  ) {
    super(`Cannot write key "${key}": ${kind}`, { cause });
  }
}
