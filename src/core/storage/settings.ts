import { DELIMITERS, type Delimiter } from '@/core/export/csv';
import { checkLocation, type Location } from '@/core/records/location';
import { isInstant } from '@/core/storage/wellFormed';

import { STORAGE_FAULTS, type StorageFault } from './storageError';

export type ZoomStep = 0 | 1 | 2;

export interface Settings {
  lastLocation: Location;
  vibrateOnScan: boolean;
  /** The first step of zoom, or with `zoomedFar` the second. */
  zoomedIn: boolean;
  zoomedFar: boolean;
  csvDelimiter: Delimiter;
  protectForSpreadsheets: boolean;
  lastFault: StorageFault | null;
  lastFaultAt: string | null;
}

/** Settings are stored as plain text. A missing or unreadable one takes its default. */
export function readSettings(stored: Partial<Record<keyof Settings, string | null>>): Settings {
  const location = checkLocation(stored.lastLocation ?? '');
  return {
    lastLocation: location.ok ? location.value : null,
    vibrateOnScan: stored.vibrateOnScan !== 'false',
    zoomedIn: stored.zoomedIn === 'true',
    zoomedFar: stored.zoomedFar === 'true',
    csvDelimiter: DELIMITERS.find((delimiter) => delimiter === stored.csvDelimiter) ?? ',',
    protectForSpreadsheets: stored.protectForSpreadsheets !== 'false',
    lastFault: STORAGE_FAULTS.find((fault) => fault === stored.lastFault) ?? null,
    lastFaultAt: (isInstant(stored.lastFaultAt) && stored.lastFaultAt) || null,
  };
}

export const SETTING_NAMES = Object.keys(readSettings({}));

export function zoomStep({ zoomedIn, zoomedFar }: Settings): ZoomStep {
  return zoomedIn ? (zoomedFar ? 2 : 1) : 0;
}

export function nextZoom(settings: Settings): Partial<Settings> {
  const step = zoomStep(settings);
  return { zoomedIn: step < 2, zoomedFar: step === 1 };
}
