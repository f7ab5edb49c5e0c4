import { DateTime } from 'luxon';

import { MAX_BARCODE_LENGTH } from '@/core/barcode';
import type { Trouble } from '@/core/entry';
import { MAX_LOCATION_LENGTH, type Location, type LocationFilter } from '@/core/location';
import { MAX_QUANTITY } from '@/core/quantity';
import { CLEAR_WORD, type CountRecord } from '@/core/record';
import { MAX_SEARCH_LENGTH } from '@/core/search';
import type { StorageFault } from '@/core/storageError';

const number = new Intl.NumberFormat('en-US').format;
const records = (n: number): string => `${number(n)} ${n === 1 ? 'record' : 'records'}`;
const place = (location: Location): string => location ?? 'No location';
const quoted = (text: string): string => `“${text.length > 20 ? `${text.slice(0, 20)}…` : text}”`;

/** The code point names a character that cannot be seen, or that looks like a plain one. */
function characterName(character: string): string {
  const code = (character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0');
  return `“${character}” (U+${code})`;
}

const WHOLE_NUMBER = 'Enter a whole number';
const SAVE_FAILED = 'Save failed — storage full?';
const ONLY_COPY = 'An export is the only copy, so share your counts before you change phones.';

function explain(trouble: Trouble): string {
  switch (trouble.kind) {
    case 'barcode-empty':
      return 'The barcode is empty. Type the code printed on the label.';
    case 'barcode-too-long':
      return `That code is too long. A barcode has at most ${MAX_BARCODE_LENGTH} characters.`;
    case 'barcode-character':
      return `${characterName(trouble.character)} cannot be typed in a barcode. Use A–Z, 0–9 and plain symbols.`;
    case 'barcode-unfinished':
      return `${quoted(trouble.typed)} did not end with Enter. Scan it again.`;
    case 'keyboard-layout':
      return 'Digits arrived as symbols: the scanner and the phone use different keyboard layouts. Set both to the same one.';
    case 'location-too-long':
      return `That name is too long. A location has at most ${MAX_LOCATION_LENGTH} characters.`;
    case 'search-too-long':
      return `That search is too long. Use at most ${MAX_SEARCH_LENGTH} characters.`;
    case 'quantity-blank':
      return WHOLE_NUMBER;
    case 'quantity-not-whole':
      return `${WHOLE_NUMBER}, not ${quoted(trouble.typed)}`;
    case 'quantity-too-large':
      return `${WHOLE_NUMBER} up to ${number(MAX_QUANTITY)}. ${quoted(trouble.typed)} is too long.`;
    case 'quantity-is-barcode':
      return `${WHOLE_NUMBER}. That looks like a barcode.`;
    case 'save-failed':
      return SAVE_FAILED;
    case 'undo-failed':
      return 'Undo failed — storage full?';
    case 'undo-too-late':
      return 'Nothing was undone: that record has changed since.';
  }
}

const FORMAT_NAMES: Record<string, string> = {
  ean13: 'EAN-13',
  ean8: 'EAN-8',
  upca: 'UPC-A',
  upce: 'UPC-E',
  code128: 'Code 128',
  code39: 'Code 39',
  itf14: 'ITF-14',
  qr: 'QR',
  datamatrix: 'Data Matrix',
  manual: 'Manual',
};

const OPENING_FAULTS: Partial<Record<StorageFault, string>> = {
  damaged:
    'The file that holds them is damaged. It has been left untouched. Do not reinstall the app if you need it recovered.',
  newer:
    'They were saved by a newer version of this app, and have been left untouched. Update the app to open them.',
  insecure: 'A browser stores counts only for an address on localhost or HTTPS.',
  'in-use': 'The app is already open in another tab. Close that tab, then try again.',
};

/** Every word that the app shows or speaks. */
export const strings = {
  appName: 'Stocktake',
  explain,
  place,
  records,
  filter: (filter: LocationFilter): string =>
    filter === 'all' ? 'All locations' : place(filter.only),
  format: (format: string): string => FORMAT_NAMES[format] ?? format,
  time: (iso: string): string =>
    DateTime.fromMillis(Date.parse(iso)).toLocaleString(DateTime.DATETIME_MED),

  field: { barcode: 'Barcode', location: 'Location', quantity: 'Quantity', search: 'Search' },
  action: {
    back: 'Back',
    cancel: 'Cancel',
    changeLocation: 'Change Location',
    continue: 'Continue',
    delete: 'Delete',
    menu: 'Menu',
    retry: 'Try Again',
    start: 'Start Counting',
    typeBarcode: 'Type Barcode',
  },
  tab: { count: 'Count', review: 'Review', share: 'Share' },

  storage: {
    opening: 'Opening your counts',
    openFailed: 'Your counts could not be opened',
    openFault: (fault: StorageFault): string =>
      OPENING_FAULTS[fault] ??
      'Nothing has been deleted. If storage is full, free some space, then try again.',
    readFailed: 'Could not read your counts',
    readFailedHelp: 'Nothing has been changed.',
  },
  crash: {
    title: 'Something went wrong',
    help: 'Every count that showed Saved is still on this device.',
    restart: 'Back to Start',
  },
  home: {
    location: 'Current location',
    total: 'Counted so far',
    lastSaved: 'Last record',
    never: 'None yet',
    onDevice: 'Works offline. Counts stay on this device until you share them.',
  },
  locationPrompt: {
    title: 'Where are you counting?',
    example: 'Optional: an aisle, shelf or room',
    recent: 'Recent',
  },
  typeBarcode: { title: 'Type the code on the label' },
  scanner: {
    title: 'Scanner',
    close: 'Close',
    changeFrom: (location: Location): string => `${place(location)}, change`,
    aim: 'Hold a barcode inside the frame',
    hardware: 'Hardware scanner input',
    torch: 'Torch',
    vibration: 'Vibration',
    zoomLevel: (zoomedIn: boolean): string => (zoomedIn ? '2x' : '1x'),
    zoom: (level: string): string => `Zoom ${level}`,
    saved: 'Saved',
    savedAloud: ({ barcode, quantity }: CountRecord): string => `Saved ${quantity} of ${barcode}`,
    tally: (saves: number): string => `${number(saves)} ${saves === 1 ? 'count' : 'counts'}`,
    was: (quantity: number): string => `was ${quantity}`,
    undo: 'Undo',
    undone: (restored: CountRecord | null): string =>
      restored ? `Undone: back to ${restored.quantity}` : 'Undone: record removed',
    countAgain: 'Count again',
  },
  camera: {
    unasked: {
      title: 'Scan with the camera',
      help: 'The camera is used only to read barcodes. No picture is kept or sent.',
      action: 'Allow Camera',
    },
    denied: {
      title: 'Camera permission is denied',
      help: 'Allow the camera in Settings to scan. You can still type barcodes.',
      action: 'Open Settings',
    },
    'denied-no-settings': {
      title: 'Camera permission is denied',
      help: 'Settings cannot be opened from here. In a browser, allow the camera from the icon beside the address.',
      action: 'Check Again',
    },
    failed: {
      title: 'The camera could not start',
      help: 'Another app may be using it. You can still type barcodes.',
      action: 'Try Again',
    },
  },
  entry: {
    title: 'Count this item',
    checking: 'Checking for an earlier count…',
    checkFailed: 'Could not check for an earlier count',
    existing: (quantity: number): string => `Existing: ${quantity} — will be replaced`,
    isNew: 'First count here',
    checkDigit: 'The check digit does not match. Is it typed right?',
    backspace: 'Backspace',
    done: 'Done',
  },
  review: {
    searchExample: 'Barcode or location',
    filterTitle: 'Show which location?',
    empty: 'No counts yet — tap Start Counting',
    noMatches: 'No matches',
    noMatchesHelp: 'Try fewer characters, or another location.',
  },
  detail: {
    title: 'Record',
    format: 'Format',
    timesCounted: 'Times counted',
    created: 'First counted',
    updated: 'Updated',
    id: 'Record ID',
    save: 'Save',
    failure: { save: SAVE_FAILED, delete: 'Delete failed — storage full?' },
    missing: 'This record no longer exists',
    toReview: 'Back to Review',
    deleteTitle: 'Delete this record?',
    deleteHelp: ({ barcode, quantity, location }: CountRecord): string =>
      `${barcode}, quantity ${quantity}, ${place(location)}. This cannot be undone.`,
    moveTitle: 'Replace the other count?',
    moveHelp: (quantity: number, other: CountRecord): string =>
      `${place(other.location)} already has this barcode with quantity ${other.quantity}. That count will be replaced by ${quantity}. Quantities are never added.`,
    replace: 'Replace',
    discardTitle: 'Discard your changes?',
    discardHelp: 'The record will stay as it was.',
    discard: 'Discard',
  },
  share: {
    toExport: 'To export',
    nothing: 'Nothing to export',
    delimiter: 'Delimiter',
    delimiters: { ',': 'Comma', ';': 'Semicolon' },
    protect: 'Protect for spreadsheets',
    protectHelp:
      'Keeps leading zeros and stops text running as a formula. Turn it off to import into a stock system.',
    export: 'Export & Share',
    failure: {
      'not-saved': 'Could not save export',
      'not-shared': 'The share sheet did not open. Try again.',
    },
  },
  clear: {
    open: 'Clear All Data',
    title: 'Clear all data?',
    warning: (count: number | undefined): string =>
      `This deletes ${count === undefined ? 'every record' : records(count)}, the recent locations and any exports kept in the app. It cannot be undone.`,
    field: `Type ${CLEAR_WORD} to confirm`,
    mismatch: `That is not ${CLEAR_WORD}. Type just that word, in capitals.`,
    confirm: 'Clear',
    failure: {
      'nothing-deleted': 'Could not clear — storage full? Nothing was deleted.',
      'traces-remain':
        'The records are deleted, but some traces could not be wiped. Free some space and clear again.',
    },
  },
  about: {
    title: 'About',
    version: (version: string): string => `Version ${version}`,
    facts: [
      {
        title: 'Everything stays on this device',
        help: 'Counts, locations and settings are kept here and nowhere else. There is no account and no server. A CSV file leaves only when you share it.',
      },
      { title: 'There is no backup', help: `${ONLY_COPY} Removing the app removes its counts.` },
      { title: 'The camera only reads barcodes', help: 'No picture is kept or sent.' },
    ],
  },
} as const;
