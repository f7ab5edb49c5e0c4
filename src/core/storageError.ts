export type StorageFault =
  /** The file fails SQLite's checks. */
  | 'damaged'
  /** A later release wrote the file. */
  | 'newer'
  /** Another browser tab holds the file. */
  | 'in-use'
  /** A browser gives no storage to a page on plain HTTP. */
  | 'insecure'
  /** The records are gone, but not every trace of them. */
  | 'traces-remain'
  | 'unavailable';

export class StorageError extends Error {
  constructor(
    readonly fault: StorageFault,
    cause?: unknown,
  ) {
    super(fault, { cause });
  }
}

export function faultOf(error: unknown): StorageFault {
  return error instanceof StorageError ? error.fault : 'unavailable';
}
