import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { attempt, type StorageError } from '@/core/storage/storageError';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { CountRepository } from '@/repositories/countRepository';

type Read<T> = (repository: CountRepository) => Promise<T>;

export interface Query<T> {
  /** Undefined until the first answer. An older answer stays while a newer one is on its way. */
  value: T | undefined;
  /** Whether this question has yet to be answered. `value` may then belong to the one before. */
  loading: boolean;
  failure: StorageError | null;
  reload(): void;
}

interface Answer<T> extends Pick<Query<T>, 'value' | 'failure'> {
  to?: Read<T>;
}

/**
 * Reads while the screen is in front, and again after each write. Screens behind the Scanner
 * read nothing, so they cost a save nothing. `read` must keep its identity between renders.
 */
export function useQuery<T>(read: Read<T>): Query<T> {
  const { repository } = useStocktake();
  const [answer, setAnswer] = useState<Answer<T>>({ value: undefined, failure: null });
  const latest = useRef(0);

  const reload = useCallback(async () => {
    const asked = ++latest.current;
    const result = await attempt(() => read(repository));
    if (asked !== latest.current) return;
    setAnswer((earlier) =>
      result.ok
        ? { to: read, value: result.value, failure: null }
        : {
            to: read,
            value: earlier.to === read ? earlier.value : undefined,
            failure: result.error,
          },
    );
  }, [repository, read]);

  useFocusEffect(
    useCallback(() => {
      void reload();
      return repository.revision.subscribe(reload);
    }, [repository, reload]),
  );

  return { value: answer.value, failure: answer.failure, loading: answer.to !== read, reload };
}
