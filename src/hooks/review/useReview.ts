import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { checkSearch, SEARCH_DELAY_MS } from '@/core/records/search';
import { useLocationFilter } from '@/hooks/data/useLocationFilter';
import { useQuery } from '@/hooks/data/useQuery';
import { useTextField } from '@/hooks/input/useTextField';
import { useStocktake } from '@/providers/StocktakeProvider';
import { createPager } from '@/services/pager';
import type { ReviewProps } from '@/ui/screens/Review';
import { useWatchable } from '@/ui/useWatchable';

export function useReview(): Omit<ReviewProps, 'onOpen' | 'onStart'> {
  const { repository, session, lastEdit } = useStocktake();
  const location = useLocationFilter();
  // Enter leaves the text selected, so that the next scan is typed over it.
  const [enters, setEnters] = useState(0);
  const search = useTextField({
    selectsOnFocus: true,
    selectsAfter: enters,
    onEnter: () => setEnters((n) => n + 1),
  });
  const checked = checkSearch(search.text);
  const wanted = checked.ok ? checked.value : null;
  const [query, setQuery] = useState('');
  const [round, setRound] = useState(0);

  useEffect(() => {
    if (wanted === null) return;
    const timer = setTimeout(() => setQuery(wanted), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  // After a round of counting, the list starts again from the newest rows.
  useEffect(
    () =>
      session.layers.subscribe(() => session.layers.get().length === 0 && setRound((n) => n + 1)),
    [session],
  );
  useFocusEffect(useCallback(() => () => lastEdit.set(null), [lastEdit]));

  const pager = useMemo(
    () => createPager(repository, { query, location: location.filter, round }),
    [repository, query, location.filter, round],
  );
  const { value, loading, failure, reload } = useQuery(pager.read);

  return {
    search: search.binding,
    searchProblem: checked.ok ? null : checked.problem,
    location,
    listing: value,
    loading,
    failed: failure !== null && !loading,
    saved: useWatchable(lastEdit, (edit) => (edit?.saved ? edit : null)),
    onRetry: reload,
    onEndReached() {
      if (value && pager.extend(value)) reload();
    },
  };
}
