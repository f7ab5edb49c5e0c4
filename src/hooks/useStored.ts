import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useStocktake } from '@/providers/StocktakeProvider';
import type { CountRepository } from '@/repositories/countRepository';

export interface Stored<T> {
  /** Undefined until the first answer. An older answer stays while a newer one is on its way. */
  value: T | undefined;
  failed: boolean;
  retry(): void;
}

/**
 * Reads while the screen is in front, and again after each write. Screens behind the Scanner
 * read nothing, so they cost a save nothing. `read` must keep its identity between renders.
 */
export function useStored<T>(read: (repository: CountRepository) => Promise<T>): Stored<T> {
  const { repository } = useStocktake();
  const [answer, setAnswer] = useState<{ value?: T; failed: boolean }>({ failed: false });
  const latest = useRef(0);

  const refresh = useCallback(async () => {
    const turn = ++latest.current;
    const next = await read(repository).then(
      (value) => ({ value, failed: false }),
      () => ({ failed: true }),
    );
    if (turn === latest.current) setAnswer(next);
  }, [repository, read]);

  useFocusEffect(
    useCallback(() => {
      void refresh();
      return repository.revision.subscribe(refresh);
    }, [repository, refresh]),
  );

  return { value: answer.value, failed: answer.failed, retry: refresh };
}
