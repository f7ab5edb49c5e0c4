import { MAX_BARCODE_LENGTH, type LabelNote } from '@/core/barcode/label';
import type { Entry } from '@/core/counting/entry';
import type { Notice } from '@/core/counting/notice';
import { standing, type RecentCount } from '@/core/records/journal';
import {
  MAX_LOCATION_LENGTH,
  sameLocation,
  type Location,
  type LocationFilter,
} from '@/core/records/location';
import { checkQuantity, MAX_QUANTITY, MAX_SUM_LENGTH } from '@/core/records/quantity';
import type { Count, CountRecord } from '@/core/records/record';
import { MAX_SEARCH_LENGTH } from '@/core/records/search';
import type { Tally } from '@/core/records/totals';
import { CLEAR_WORD } from '@/core/storage/clearWord';
import type { Loss } from '@/core/storage/loss';
import type { RescueReport, Unsaved } from '@/core/storage/outcomes';
import type { StorageFault } from '@/core/storage/storageError';

import { date, time } from './time';

const number = new Intl.NumberFormat('en-US').format;
const some = (n: number, thing: string): string => `${number(n)} ${thing}${n === 1 ? '' : 's'}`;
const records = (n: number, outOf?: number): string =>
  outOf === undefined ? some(n, 'record') : `${number(n)} of ${some(outOf, 'record')}`;
const quoted = (text: string): string => `“${text.length > 20 ? `${text.slice(0, 20)}…` : text}”`;

const NO_LOCATION = 'No location';
const ALL_LOCATIONS = 'All locations';

/** A place that is named like one of the app's own entries is put in quotes. */
function place(location: Location): string {
  if (location === null) return NO_LOCATION;
  return [NO_LOCATION, ALL_LOCATIONS].some((own) => sameLocation(own, location))
    ? `“${location}”`
    : location;
}

/** Days go on being counted, since "last month" would hide how old a count is. */
function ago(iso: string): string {
  const minutes = Math.trunc((Date.now() - Date.parse(iso)) / 60_000);
  if (minutes < 0) return time(iso);
  if (minutes === 0) return 'just now';
  if (minutes < 60) return `${some(minutes, 'minute')} ago`;
  const hours = Math.floor(minutes / 60);
  return `${hours < 24 ? some(hours, 'hour') : some(Math.floor(hours / 24), 'day')} ago`;
}

const times = (barcode: string, quantity: number | string): string => `${barcode} × ${quantity}`;

/** An item that waits. Its location is named if it is not the open item's. */
function waitingItem({ label, text, location }: Entry, here: Location): string {
  const quantity = checkQuantity(text);
  const item = times(label.barcode, quantity.ok ? quantity.value : text);
  return sameLocation(location, here) ? item : `${item} in ${place(location)}`;
}

/** What the last Undo took away, and what stands now. */
function undone(count: RecentCount): string {
  const [removed, now] = [count.undone.at(-1) ?? count.shown, standing(count)];
  if (now && !sameLocation(now.location, removed.location)) {
    return `Undone: back to ${now.quantity} in ${place(now.location)}`;
  }
  const left = count.stored === null ? '' : `, back to ${count.stored}`;
  return `Undone: ${removed.quantity} removed${left}`;
}

/** The code point names a character that cannot be seen, or that looks like a plain one. */
function characterName(character: string): string {
  const code = (character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0');
  return `“${character}” (U+${code})`;
}

const WHOLE_NUMBER = 'Enter a whole number';
const OTHER_LAYOUT =
  'Digits arrived as symbols: the scanner and the phone use different keyboard layouts. Set both to the same one.';
const ONLY_COPY = 'An export is the only copy, so share your counts before you change phones.';

function explain(notice: Notice): string {
  switch (notice.kind) {
    case 'barcode-empty':
      return 'The barcode is empty. Type the code printed on the label.';
    case 'barcode-too-long':
      return `That code is too long. A barcode has at most ${MAX_BARCODE_LENGTH} characters.`;
    case 'barcode-character':
      return `${characterName(notice.character)} cannot be typed in a barcode. Use A–Z, 0–9 and plain symbols.`;
    case 'keyboard-layout':
      return OTHER_LAYOUT;
    case 'code-abandoned':
      return `${quoted(notice.typed)} was dropped, as no Enter followed it.`;
    case 'tapped-too-late':
      return `${quoted(notice.typed)} came after Done, and was not saved.`;
    case 'scan-first':
      return 'Scan an item first';
    case 'location-is-code':
      return `${quoted(notice.typed)} looks like a barcode, not a location.`;
    case 'location-respelled':
      return `Nothing was changed: that is the same location, which other records spell “${notice.name}”. Case and spacing do not make a new one.`;
    case 'not-counted':
      return `${quoted(notice.typed)} was not counted.`;
    case 'scanned-again':
      return 'Scanned again. A new digit starts the quantity again.';
    case 'scan-cut':
      return 'That scan came in two parts. Check the code.';
    case 'rest-of-pull':
      return `The scan went on with ${quoted(notice.typed)}, which was not used.`;
    case 'new-place':
      return `Now in ${place(notice.label.barcode)}`;
    case 'shelf-seen':
      return `Go to ${place(notice.label.barcode)}`;
    case 'location-unchanged':
      return 'Those counts are already there. Name another location.';
    case 'location-too-long':
      return `That name is too long. A location has at most ${MAX_LOCATION_LENGTH} characters.`;
    case 'search-too-long':
      return `That search is too long. Use at most ${MAX_SEARCH_LENGTH} characters.`;
    case 'quantity-blank':
      return WHOLE_NUMBER;
    case 'quantity-not-whole':
      return `${WHOLE_NUMBER}, not ${quoted(notice.typed)}`;
    case 'quantity-too-large':
      return `${WHOLE_NUMBER} up to ${number(MAX_QUANTITY)}. ${quoted(notice.typed)} is too long.`;
    case 'quantity-is-barcode':
      return `${WHOLE_NUMBER}. ${quoted(notice.typed)} looks like a barcode.`;
    case 'quantity-keyboard-layout':
      return `${WHOLE_NUMBER}. ${OTHER_LAYOUT}`;
    case 'sum-unstarted':
      return `${WHOLE_NUMBER} before the sign. Nothing is added to an existing count.`;
    case 'sum-unfinished':
      return `${WHOLE_NUMBER} after each + and ×.`;
    case 'sum-too-long':
      return `${WHOLE_NUMBER}. That is too long: a sum has at most ${MAX_SUM_LENGTH} characters.`;
    case 'sum-too-large':
      return `${WHOLE_NUMBER} up to ${number(MAX_QUANTITY)}. That sum comes to more.`;
    case 'save-failed':
      return 'Save failed — storage full?';
    case 'delete-failed':
      return 'Delete failed — storage full?';
    case 'move-failed':
      return 'Move failed — storage full? Nothing was moved.';
    case 'moved':
      return `Moved ${some(notice.counts, 'count')} to ${place(notice.to)}`;
    case 'undo-failed':
      return 'Undo failed — storage full?';
    case 'redo-failed':
      return 'Redo failed — storage full?';
    case 'changed-since':
      return 'Nothing was done: that count has changed since.';
  }
}

interface ExportFile {
  fileName: string | null;
  rows: number;
}

const exported = ({ fileName, rows }: ExportFile): string =>
  `${fileName ?? 'a file in that folder'}, with ${some(rows, 'row')}`;

const PLACES_NAMED = 12;

const loss = {
  dismiss: 'Dismiss',
  missing: ({ records: lost }: Loss): string =>
    lost > 0
      ? `At least ${some(lost, 'count')} ${lost === 1 ? 'is' : 'are'} missing`
      : 'Some counts may be missing or wrong',
  help({ places }: Loss): string {
    if (places.length === 0) return 'Check your counts in Review.';
    const named = places.slice(0, PLACES_NAMED).map(({ name }) => place(name));
    const more = places.length - named.length;
    return `Check ${named.join(', ')}${more > 0 ? ` and ${some(more, 'more location')}` : ''}.`;
  },
};

function rescued(report: RescueReport, hasUnsaved: boolean): { title: string; help: string } {
  const kept = 'The damaged file is kept aside until you clear all data.';
  if (report.records === 0 && report.loss) {
    return { title: 'No counts could be read', help: `${kept} The app will start afresh.` };
  }
  const whole = hasUnsaved ? 'Every count that showed Saved is among them.' : 'None is missing.';
  const missing = report.loss ? `${loss.missing(report.loss)}. ${loss.help(report.loss)}` : whole;
  return { title: `${records(report.records)} rescued`, help: `${missing} ${kept}` };
}

const FAULT_NAMES: Record<StorageFault, string> = {
  damaged: 'The file of counts was damaged',
  newer: 'The counts were from a newer version',
  'in-use': 'The app was open in another tab',
  insecure: 'The browser gave no storage',
  full: 'Storage was full',
  'read-only': 'Storage was read-only',
  locked: 'The file of counts was locked',
  io: 'The device could not read or write',
  unknown: 'The system gave no known cause',
};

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
    filter === 'all' ? ALL_LOCATIONS : place(filter.only),
  format: (format: string): string => FORMAT_NAMES[format] ?? format,
  time,
  date,
  ago,
  times,
  tally: ({ items, units }: Tally): string =>
    items === 0 ? some(0, 'item') : `${some(items, 'item')} · ${some(units, 'unit')}`,
  loss,
  loading: 'Loading',
  span: {
    dates: (first: string, last: string): string => `Counted ${date(first)} to ${date(last)}`,
    help: 'If an earlier stocktake is among them, share it and clear it.',
  },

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
    damaged: {
      title: 'The file of counts is damaged',
      help: 'A rescue copies every count that can still be read into a new file. The damaged one is left untouched.',
    },
    rescueFailed: {
      title: 'The rescue did not finish',
      help: 'Nothing has been lost. If storage is full, free some space, then try again.',
    },
    mayBeDamage: 'If that does not help, the file may be damaged',
    unsaved: 'Not saved. Count again after the rescue:',
    unsavedCount: ({ barcode, quantity, location }: Unsaved): string =>
      `${quantity === '' ? barcode : times(barcode, quantity)} in ${place(location)}`,
    rescue: 'Rescue counts',
    rescuing: 'Rescuing your counts',
    rescued,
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
    lastSaved: 'Last saved',
    recentLocations: 'Recent locations',
    empty: {
      title: 'Ready for your first count',
      help: 'Name the shelf, scan or type each barcode, and enter its quantity.',
    },
    onDevice: 'Works offline. Counts stay on this device.',
    scannedEarly: 'That scan was not counted. Tap Start Counting first.',
  },
  locationPrompt: {
    title(moving: number): string {
      if (moving === 0) return 'Where are you counting?';
      return moving === 1 ? 'Move to where?' : `Move ${some(moving, 'count')} to where?`;
    },
    help: 'Optional. Leave it blank for no location.',
    clear: 'Clear the name',
    offers: { label: 'Is this code a shelf’s label?', next: 'Next', recent: 'Recent' },
    question: 'Is this a shelf?',
    anyway: 'Use anyway',
  },
  typeBarcode: {
    title: 'Type the code',
    help: 'As it is printed under the bars.',
    digits: 'Use the keypad',
  },
  keypad: {
    backspace: 'Backspace',
    quantity: {
      upper: { name: 'Times', text: '×' },
      lower: { name: 'Plus', text: '+' },
      confirm: 'Done',
    },
    barcode: {
      upper: { name: 'ABC', text: 'ABC' },
      lower: { name: 'Hyphen', text: '-' },
      confirm: 'Continue',
    },
  },
  scanner: {
    title: 'Scanner',
    close: 'Close',
    changeFrom: (location: Location): string => `${place(location)}, change`,
    countLabel: 'Count it as an item',
    aim: 'Hold a barcode inside the frame',
    outside: 'Move the barcode into the frame',
    held: {
      'just-read': 'Just read. Tap to open it',
      'same-pack': 'On the same pack. Tap to open it',
    },
    hardware: 'Hardware scanner input',
    torch: 'Torch',
    vibration: 'Vibration',
    zoom: ['Zoom off', 'Zoom closer', 'Zoom closest'],
    zoomMark: ['', '+', '++'],
    saved: 'Saved',
    savedAloud: ({ barcode, shown }: RecentCount): string =>
      `Saved ${shown.quantity} of ${barcode}`,
  },
  count: {
    was: (quantity: number): string => `was ${quantity}`,
    elsewhere: (location: Location): string => `In ${place(location)}`,
    replaced: (quantity: number): string => `A later count replaced ${quantity}`,
    undo: 'Undo',
    redo: 'Redo',
    undone,
    again: 'Count again',
  },
  recent: {
    title: 'Recent counts',
    short: 'Recent',
    move: 'Move…',
    moveAloud: (later: number): string =>
      later > 0 ? `Move this and ${later} later` : 'Move this',
    actionOn: (action: string, barcode: string): string => `${action}, ${barcode}`,
    replacedBy: (quantity: number): string => `replaced by ${quantity}`,
    empty: 'No recent counts',
    emptyHelp: 'Each count you save is listed here, to correct, undo or move.',
  },
  move: {
    title: (moved: number, to: Location): string => `Move ${some(moved, 'count')} to ${place(to)}?`,
    replaces: (replaced: number, to: Location): string =>
      `This replaces ${some(replaced, 'count')} in ${place(to)}.`,
    replacesOne: (quantity: number): string => `replaces ${quantity}`,
    laterStands: (quantity: number): string => `the later ${quantity} stays`,
    givesBack: (from: Location, quantity: number): string =>
      `${place(from)} goes back to ${quantity}`,
    comeBack: (counts: number): string =>
      `${some(counts, 'overwritten count')} will come back in the old location.`,
    noUndo: 'A move of several counts has no Undo. To take it back, move them again.',
    confirm: 'Move',
  },
  cameraStep: {
    ask: 'Allow Camera',
    settings: 'Open Settings',
    recheck: 'Check Again',
    restart: 'Try Again',
    resume: 'Use the camera',
  },
  camera: {
    unasked: {
      title: 'Scan with the camera',
      help: 'The camera is used only to read barcodes. No picture is kept or sent.',
    },
    'denied-can-ask': {
      title: 'Camera permission is denied',
      help: 'Allow the camera, here or in Settings, to scan. You can still type barcodes.',
    },
    denied: {
      title: 'Camera permission is denied',
      help: 'Allow the camera in Settings to scan. You can still type barcodes.',
    },
    'denied-no-settings': {
      title: 'Camera permission is denied',
      help: 'Settings cannot be opened from here. In a browser, allow the camera from the icon beside the address.',
    },
    paused: {
      title: 'Ready for the next scan',
      help: 'The camera is paused while you use a scanner.',
    },
    failed: {
      title: 'The camera could not start',
      help: 'Another app may be using it. You can still type barcodes.',
    },
  },
  entry: {
    title: 'Count this item',
    checking: 'Checking for an earlier count…',
    checkFailed: 'Could not check for an earlier count',
    existing: (quantity: number): string => `Existing: ${quantity} — will be replaced`,
    existingHelp: ({ updatedAt }: CountRecord, twins: number): string[] => [
      ago(updatedAt),
      ...(twins > 0 ? [`Review has ${some(twins, 'more record')} of this product here`] : []),
    ],
    secondPile: (existing: number | undefined): string =>
      `For a second pile, enter ${existing ?? 'the first pile'} + the rest.`,
    badCode: 'It cannot be saved. Tap Cancel.',
    opened: (barcode: string): string => `Quantity of ${barcode}`,
    moves: (quantity: number): string =>
      `Done moves this count (${quantity}) here, once you enter its quantity`,
    movesFrom: (from: Location): string => `It leaves ${place(from)}`,
    lookalike: {
      case: (barcode: string): string => `${barcode} has been counted. It differs only in case.`,
      'check-digit': (barcode: string): string =>
        `${barcode} has been counted. It differs only by the check digit.`,
      stars: (barcode: string): string => `This code has been counted as ${barcode}.`,
      isbn: (barcode: string): string => `This book has been counted as ${barcode}.`,
    },
    countLookalike: (barcode: string): string => `Count ${barcode}`,
    waiting: (entries: Entry[], here: Location): string =>
      `Not saved yet: ${entries.map((entry) => waitingItem(entry, here)).join(', ')}`,
    notes: {
      'check-digit': 'The check digit does not match. Is it typed right?',
      case: 'A case’s code: count cases, not units',
      gs1: 'GS1 label, counted as its product',
      'web-link': 'Only a web link, not a product code',
    } satisfies Record<LabelNote, string>,
    editBarcode: 'Edit code',
    equals: '= ',
    noResult: '…',
  },
  review: {
    searchExample: 'Barcode or location',
    filterTitle: 'Show which location?',
    empty: 'No counts yet — tap Start Counting',
    noMatches: 'No matches',
    saved: ({ barcode, quantity, location }: Count): string =>
      `Saved ${barcode}: ${quantity} in ${place(location)}`,
    savedHelp: 'It is now first in the full list.',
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
      'Keeps leading zeros and stops text running as a formula. In LibreOffice Calc, tick “Evaluate formulas” as you open the file. Turn this off to import into a stock system.',
    export: 'Export & Share',
    saveToFolder: 'Save to Folder',
    /** The share sheet does not say whether the file was sent. */
    made: {
      shared: (file: ExportFile): string => `Made ${exported(file)}`,
      saved: (file: ExportFile): string => `Saved ${exported(file)}`,
    },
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
    lastFailure: 'Last storage failure',
    failure: (fault: StorageFault, at: string): string => `${FAULT_NAMES[fault]}, ${time(at)}`,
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
