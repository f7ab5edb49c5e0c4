import type { StorageError } from '@/core/storage/storageError';

/** `rows` is the number of records in the file, without its header. */
export type ExportOutcome =
  /** The share sheet was opened. It does not say whether the file was sent. */
  | { status: 'shared'; fileName: string; rows: number }
  /** The system renames a file whose name is taken. The name is null if the folder hides it. */
  | { status: 'saved'; fileName: string | null; rows: number }
  /** No folder was chosen. */
  | { status: 'cancelled' }
  | { status: 'not-saved' | 'not-shared'; error: StorageError };
