import { countsIn, type RecentCount } from '@/core/records/journal';
import { locationKey, sameLocation, type Location } from '@/core/records/location';
import type { KnownPlaces } from '@/core/records/shelf';
import { attempt } from '@/core/storage/storageError';

import type { Loop } from './loop';
import type { ProgressTracker } from './progress';

/** The current location, and the names that a scanned code may stand for. */
export interface Places {
  current(): Location;
  /** Reads the names in use, and the current location's tally. */
  restart(): Promise<void>;
  /** Kept at hand, so that no scan of ordinary stock waits for storage. */
  known(): KnownPlaces;
  makeCurrent(location: Location): void;
  /** Goes on counting where a count has moved to, if it was the last one made in the current location. */
  follow(moved: RecentCount, to: Location): Promise<void>;
}

export function createPlaces({ repository, settings }: Loop, progress: ProgressTracker): Places {
  const known = new Set<string>();
  const current = (): Location => settings.get().lastLocation;

  /** A place is spelled as on its records. */
  async function readTally(): Promise<Location> {
    const place = await repository.place(current());
    progress.notePlace(place);
    if (place.name !== current() && sameLocation(place.name, current())) {
      void settings.change({ lastLocation: place.name });
    }
    return place.name;
  }

  function makeCurrent(location: Location): void {
    known.add(locationKey(location));
    void settings.change({ lastLocation: location });
    // Storing the choice is a convenience. A full disk is reported when a count is saved.
    void attempt(async () => {
      const name = await readTally();
      if (name !== null) await repository.rememberLocation(name);
    });
  }

  return {
    current,
    makeCurrent,
    async restart() {
      known.clear();
      void attempt(readTally);
      const names = await attempt(() =>
        Promise.all([repository.locations(), repository.recentLocations()]),
      );
      if (names.ok) names.value.flat().forEach((name) => known.add(locationKey(name)));
    },
    known: () => ({ current: current(), keys: known }),
    async follow({ id, shown }, to) {
      if (!sameLocation(shown.location, current()) || sameLocation(to, current())) return;
      const counts = await attempt(repository.recentCounts);
      const wasLast =
        counts.ok && countsIn(current(), counts.value).every((other) => other.id < id);
      if (wasLast) makeCurrent(to);
    },
  };
}
