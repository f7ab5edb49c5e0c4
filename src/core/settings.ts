import { DELIMITERS, type Delimiter } from './csv';
import { checkLocation, type Location } from './location';

export interface Settings {
  lastLocation: Location;
  vibrateOnScan: boolean;
  zoomedIn: boolean;
  csvDelimiter: Delimiter;
  protectForSpreadsheets: boolean;
}

export const SETTING_NAMES: (keyof Settings)[] = [
  'lastLocation',
  'vibrateOnScan',
  'zoomedIn',
  'csvDelimiter',
  'protectForSpreadsheets',
];

/** Settings are stored as plain text. A missing or unreadable one takes its default. */
export function readSettings(stored: Partial<Record<keyof Settings, string | null>>): Settings {
  const location = checkLocation(stored.lastLocation ?? '');
  return {
    lastLocation: location.ok ? location.value : null,
    vibrateOnScan: stored.vibrateOnScan !== 'false',
    zoomedIn: stored.zoomedIn === 'true',
    csvDelimiter: DELIMITERS.find((delimiter) => delimiter === stored.csvDelimiter) ?? ',',
    protectForSpreadsheets: stored.protectForSpreadsheets !== 'false',
  };
}
