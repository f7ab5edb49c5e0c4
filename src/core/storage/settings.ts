import { DELIMITERS, type Delimiter } from '@/core/export/csv';
import { checkLocation, type Location } from '@/core/records/location';
import { isInstant } from '@/core/storage/wellFormed';

import type { Loss, Witness } from './loss';
import { STORAGE_FAULTS, type StorageFault } from './storageError';

const ZOOM_STEPS = [0, 1, 2] as const;
export type ZoomStep = (typeof ZOOM_STEPS)[number];

export interface Settings {
  lastLocation: Location;
  vibrateOnScan: boolean;
  zoom: ZoomStep;
  csvDelimiter: Delimiter;
  protectForSpreadsheets: boolean;
  lastFault: StorageFault | null;
  lastFaultAt: string | null;
  witness: Witness | null;
  /** Damage has been found, and the file in use has not passed a check since. */
  mayBeDamaged: boolean;
  /** What has gone missing, until the Counter dismisses the note. */
  loss: Loss | null;
}

type Stored = Partial<Record<string, string | null>>;

/** Releases before 1.2.0 stored the step as two switches. */
function zoomOfEarlierRelease({ zoomedIn, zoomedFar }: Stored): ZoomStep {
  if (zoomedIn !== 'true') return 0;
  return zoomedFar === 'true' ? 2 : 1;
}

function readNote<Note extends Loss>(json: string | null | undefined): Note | null {
  try {
    const note: Note = JSON.parse(json ?? '');
    return note.places.every(({ name }) => checkLocation(name ?? '').ok) ? note : null;
  } catch {
    return null;
  }
}

/** Settings are stored as plain text. A missing or unreadable one takes its default. */
export function readSettings(stored: Stored): Settings {
  const location = checkLocation(stored.lastLocation ?? '');
  return {
    lastLocation: location.ok ? location.value : null,
    vibrateOnScan: stored.vibrateOnScan !== 'false',
    zoom: ZOOM_STEPS.find((step) => `${step}` === stored.zoom) ?? zoomOfEarlierRelease(stored),
    csvDelimiter: DELIMITERS.find((delimiter) => delimiter === stored.csvDelimiter) ?? ',',
    protectForSpreadsheets: stored.protectForSpreadsheets !== 'false',
    lastFault: STORAGE_FAULTS.find((fault) => fault === stored.lastFault) ?? null,
    lastFaultAt: (isInstant(stored.lastFaultAt) && stored.lastFaultAt) || null,
    witness: readNote<Witness>(stored.witness),
    mayBeDamaged: stored.mayBeDamaged === 'true',
    loss: readNote<Loss>(stored.loss),
  };
}

export const SETTING_NAMES = [...Object.keys(readSettings({})), 'zoomedIn', 'zoomedFar'];

export const nextZoom = (step: ZoomStep): ZoomStep => ZOOM_STEPS[step + 1] ?? 0;
