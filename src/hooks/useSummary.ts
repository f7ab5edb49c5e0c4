import { useCallback } from 'react';

import type { LocationFilter } from '@/core/location';
import type { Summary } from '@/core/record';

import { useStored, type Stored } from './useStored';

export function useSummary(location: LocationFilter = 'all'): Stored<Summary> {
  return useStored(useCallback((repository) => repository.summary(location), [location]));
}
