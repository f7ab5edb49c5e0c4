import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { sameLocation, type Location, type LocationFilter } from '@/core/records/location';
import type { CountRepository } from '@/repositories/countRepository';
import type { LocationChoice } from '@/ui/components/LocationFilterChip';

import { useQuery } from './useQuery';

const readLocations = (repository: CountRepository): Promise<Location[]> => repository.locations();

/** A filter on a location whose last record has gone is no filter. */
export function useLocationFilter(): LocationChoice {
  const [chosen, choose] = useState<LocationFilter>('all');
  const { value: locations, failure, reload } = useQuery(readLocations);
  const isGone = chosen !== 'all' && locations?.some((l) => sameLocation(l, chosen.only)) === false;
  if (isGone) choose('all');

  // The list lies over the whole app, so it must go when its screen does.
  const [isOpen, onOpen] = useState(false);
  useFocusEffect(useCallback(() => () => onOpen(false), []));

  return {
    filter: chosen,
    isOpen,
    onOpen,
    locations: locations ?? [],
    failed: failure !== null,
    onRetry: reload,
    onChoose: choose,
  };
}
