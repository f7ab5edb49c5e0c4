export const STORAGE_FAULTS = [
  /** The file fails a check, or gave a row that was not the one asked for. */
  'damaged',
  /** A later release wrote the file. */
  'newer',
  /** Another browser tab holds the file. */
  'in-use',
  /** A browser gives no storage to a page on plain HTTP. */
  'insecure',
  'full',
  'read-only',
  'locked',
  'io',
  'unknown',
] as const;

export type StorageFault = (typeof STORAGE_FAULTS)[number];

export class StorageError extends Error {
  constructor(
    readonly fault: StorageFault,
    cause?: unknown,
  ) {
    super(fault, { cause });
  }
}

/** A damaged file can make a sound statement seem wrong. The database checks before it believes that. */
const SIGNS: [StorageFault, RegExp][] = [
  ['damaged', /not a database|malformed|corrupt|file format|too big/i],
  ['damaged', /constraint failed|no such (table|column|index)|has no column|already exists/i],
  ['full', /is full|no space|ENOSPC|quota/i],
  ['read-only', /readonly|read-only/i],
  ['locked', /is locked/i],
  ['io', /I\/O|unable to open|could not open/i],
];

/** Only the kind of fault is ever shown or stored: an error's own text could hold a barcode. */
export function asStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const text = String(error);
  return new StorageError(SIGNS.find(([, sign]) => sign.test(text))?.[0] ?? 'unknown', error);
}

export type Attempt<T> = { ok: true; value: T } | { ok: false; error: StorageError };

/** How a piece of storage work ended, with the cause if it failed. */
export async function attempt<T>(work: () => T | Promise<T>): Promise<Attempt<T>> {
  try {
    return { ok: true, value: await work() };
  } catch (error) {
    return { ok: false, error: asStorageError(error) };
  }
}
