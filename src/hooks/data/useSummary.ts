import { useCallback } from 'react';

import type { LocationFilter } from '@/core/records/location';
import type { Summary } from '@/core/records/totals';

import { useQuery, type Query } from './useQuery';

export function useSummary(location: LocationFilter = 'all'): Query<Summary> {
  return useQuery(useCallback((repository) => repository.summary(location), [location]));
}
