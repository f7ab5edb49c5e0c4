import type { Label } from '@/core/barcode/label';
import {
  entryOf,
  type Notice,
  type Phase,
  type Progress,
  type VibrationKind,
} from '@/core/counting/phase';
import { isScan, type KeyReceiver, type KeyRun } from '@/core/input/keys';
import type { Checked } from '@/core/problem';
import type { CountOrigin, JournalLine, MoveReport, RecentCount } from '@/core/records/journal';
import { sameLocation, type Location } from '@/core/records/location';
import type { StoredRecord } from '@/core/records/record';
import { attempt, type Attempt } from '@/core/storage/storageError';
import { createStore, type Store, type Watchable } from '@/core/store';

import { createBarcodeKeys } from './barcodeKeys';
import { createEntryFlow, type EntryFlow } from './entryFlow';
import type { CountingParts, SessionParts } from './parts';
import { trackProgress } from './progress';

/** Long enough to read. A failure of storage stays until something else happens. */
const NOTICE_MS = 5000;

/** The count loop, free of any screen. A call that does not fit the phase does nothing. */
export interface CountSession extends Pick<
  EntryFlow,
  'retryLookup' | 'keepEditing' | 'countScannedInstead'
> {
  phase: Watchable<Phase>;
  progress: Watchable<Progress>;
  notice: Watchable<Notice | null>;
  partialCode: Watchable<string>;
  /** Whether Type Barcode uses the system's keyboard, for as long as the Scanner is open. */
  typesLetters: Store<boolean>;

  /** Vibrates, unless the Counter has turned that off. */
  vibrate(kind: VibrationKind): void;
  enter(): void;
  leave(): void;
  /** Closes what is on top, unless that is in the middle of a write. */
  back(): void;
  /** Every key of the count loop, whichever of its fields had the focus. */
  takeKeys: KeyReceiver;
  /** A label from the camera. */
  offer(reading: Checked<Label>): void;
  /** From the sheet, it starts with that entry's barcode. */
  openTyping(): void;
  openLocation(): void;
  chooseLocation(location: Location): void;

  openRecent(): void;
  /** Reopens a record in its own location. */
  countAgain(record: StoredRecord, origin: CountOrigin): void;
  undo(line: RecentCount): Promise<void>;
  openMove(first: JournalLine): void;
  move(first: JournalLine, to: Location): Promise<Attempt<MoveReport>>;
}

export function createCountSession(given: CountingParts): CountSession {
  const { repository, settings, clock } = given;
  const phase = createStore<Phase>({ name: 'closed' });
  const notice = createStore<Notice | null>(null);
  const typesLetters = createStore(false);
  let cancelExpiry: (() => void) | undefined;

  const parts: SessionParts = {
    ...given,
    phase,
    vibrate: (kind) => settings.get().vibrateOnScan && given.vibrate(kind),
    tell(next) {
      cancelExpiry?.();
      notice.set(next);
      if (next && !('error' in next)) cancelExpiry = clock.after(NOTICE_MS, () => notice.set(null));
    },
    warn(next) {
      parts.vibrate('warning');
      parts.tell(next);
    },
  };
  phase.subscribe(() => parts.tell(null));

  const tracker = trackProgress(parts);
  const entries = createEntryFlow(parts, { onSaved: tracker.noteSave, replay: takeKeys });
  const barcodeKeys = createBarcodeKeys(parts, entries.open);
  const isIn = (...names: Phase['name'][]): boolean => names.includes(phase.get().name);

  function takeKeys(run: KeyRun): void {
    const now = phase.get();
    if (now.name === 'quantity') entries.takeKeys(now.entry, run);
    else if (now.name === 'typing') barcodeKeys.inPrompt(now, run);
    else if (isIn('scanning', 'recent')) barcodeKeys.onScanner(run);
    else if (isScan(run, 'scanner')) parts.warn({ kind: 'scan-ignored', typed: run.text });
  }

  /** Storing the choice is a convenience. A full disk is reported when a count is saved. */
  async function makeCurrent(location: Location): Promise<void> {
    void settings.change({ lastLocation: location });
    if (!isIn('closed')) void tracker.reload();
    if (location === null) return;
    const spelled = await attempt(() => repository.rememberLocation(location));
    if (
      spelled.ok &&
      spelled.value !== location &&
      sameLocation(location, settings.get().lastLocation)
    ) {
      void settings.change({ lastLocation: spelled.value });
    }
  }

  return {
    phase,
    notice,
    takeKeys,
    typesLetters,
    progress: tracker.progress,
    partialCode: barcodeKeys.partialCode,
    vibrate: parts.vibrate,
    undo: tracker.undo,
    retryLookup: entries.retryLookup,
    keepEditing: entries.keepEditing,
    countScannedInstead: entries.countScannedInstead,

    enter() {
      phase.set({ name: 'scanning' });
      void tracker.reload();
    },
    leave() {
      phase.set({ name: 'closed' });
      tracker.reset();
      typesLetters.set(false);
    },
    back() {
      const now = phase.get();
      const entry = entryOf(now);
      if (now.name === 'closed' || entry?.saving) return;
      if (now.name === 'moving') phase.set(now.busy ? now : { name: 'recent' });
      else if (now.name === 'locating' && entry) phase.set({ name: 'quantity', entry });
      else phase.set({ name: 'scanning' });
    },
    offer(reading) {
      if (!isIn('scanning')) return;
      if (reading.ok) entries.open(reading.value);
      else parts.warn(reading.problem);
    },
    openTyping() {
      const entry = entries.editable();
      if (!entry && !isIn('scanning')) return;
      const [text, quantity] = [entry?.label.barcode ?? '', entry?.typed ?? ''];
      phase.set({ name: 'typing', text, quantity, problem: null });
    },
    openLocation() {
      const entry = entries.editable();
      if (entry || isIn('scanning')) phase.set({ name: 'locating', entry });
    },
    chooseLocation(location) {
      const now = phase.get();
      if (!isIn('closed', 'locating')) return;
      const entry = entryOf(now);
      if (entry) entries.relocate(entry, location);
      void makeCurrent(location);
      if (!entry && now.name === 'locating') phase.set({ name: 'scanning' });
    },
    openRecent: () => isIn('scanning') && phase.set({ name: 'recent' }),
    countAgain({ id, barcode, format, location }, origin) {
      if (!isIn('scanning', 'recent')) return;
      const corrects = origin === 'undo' ? null : { recordId: id, movable: origin === 'save' };
      entries.open({ barcode, format }, { location, corrects });
    },
    openMove: (first) => isIn('recent') && phase.set({ name: 'moving', first, busy: false }),
    async move(first, to) {
      phase.set({ name: 'moving', first, busy: true });
      const moved = await attempt(() => repository.move(first, to));
      if (isIn('moving'))
        phase.set(moved.ok ? { name: 'scanning' } : { name: 'moving', first, busy: false });
      if (moved.ok) {
        tracker.reset();
        void makeCurrent(to);
        parts.tell({ kind: 'moved', report: moved.value, to });
      }
      return moved;
    },
  };
}
