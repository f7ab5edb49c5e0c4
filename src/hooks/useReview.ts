import { useEffect, useMemo, useState } from 'react';

import { checkSearch, SEARCH_DELAY_MS } from '@/core/search';
import { useStocktake } from '@/providers/StocktakeProvider';
import { createPager } from '@/services/pager';
import type { ReviewProps } from '@/ui/screens/Review';

import { useLocationFilter } from './useLocationFilter';
import { useStored } from './useStored';

export function useReview(): Omit<ReviewProps, 'onOpen' | 'onStart'> {
  const { repository } = useStocktake();
  const location = useLocationFilter();
  const [search, setSearch] = useState('');
  const [query, setQuery] = useState('');

  const checked = checkSearch(search);
  const wanted = checked.ok ? checked.value : query;
  useEffect(() => {
    const timer = setTimeout(() => setQuery(wanted), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  const pager = useMemo(
    () => createPager(repository, query, location.filter),
    [repository, query, location.filter],
  );
  const { value, failed, retry } = useStored(pager.read);

  return {
    search,
    onSearch: setSearch,
    searchProblem: checked.ok ? null : checked.problem,
    location,
    listing: value,
    failed,
    onRetry: retry,
    onEndReached() {
      if (value && pager.extend(value)) retry();
    },
  };
}
