import { useCallback, useState } from 'react';

import type { StoredRecord } from '@/core/records/record';
import { useQuery } from '@/hooks/data/useQuery';

interface OpenRecord {
  /** Undefined while loading, and null if there is no such record. */
  record: StoredRecord | null | undefined;
  failed: boolean;
  onRetry(): void;
}

/** A record as it was when it was opened, so that its own save or delete does not change the screen. */
export function useRecord(id: string): OpenRecord {
  const { value, failure, reload } = useQuery(
    useCallback((repository) => repository.get(id), [id]),
  );
  const [opened, setOpened] = useState<StoredRecord>();
  if (value && opened?.id !== value.id) setOpened(value);
  return { record: opened ?? value, failed: failure !== null, onRetry: reload };
}
