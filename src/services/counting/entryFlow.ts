import type { Label } from '@/core/barcode/label';
import {
  interrupted,
  isHoldingDigits,
  reactToKeys,
  refused,
  scannedItem,
  type Entry,
  type Lookup,
} from '@/core/counting/entry';
import { entryOf } from '@/core/counting/phase';
import { isScan, type KeyReceiver, type KeyRun } from '@/core/input/keys';
import type { Location } from '@/core/records/location';
import { checkQuantity } from '@/core/records/quantity';
import { attempt } from '@/core/storage/storageError';
import type { SaveReceipt } from '@/repositories/countRepository';

import type { SessionParts } from './parts';

type Opening = Partial<Pick<Entry, 'location' | 'typed' | 'corrects'>>;

/** One entry at a time, from its label to a saved record. */
export interface EntryFlow {
  open(label: Label, opening?: Opening): void;
  /** The entry on the sheet, unless it is being saved: nothing may change it then. */
  editable(): Entry | null;
  takeKeys(entry: Entry, run: KeyRun): void;
  /** Moves an entry, with its digits, and looks its record up again. */
  relocate(entry: Entry, location: Location): void;
  retryLookup(): void;
  keepEditing(): void;
  countScannedInstead(): void;
}

interface Outlets {
  onSaved(receipt: SaveReceipt): void;
  /** Takes the keys that came during a save, once it has ended well. */
  replay: KeyReceiver;
}

export function createEntryFlow(parts: SessionParts, { onSaved, replay }: Outlets): EntryFlow {
  const { repository, settings, phase, vibrate } = parts;
  let serial = 0;
  let lookingUp: Promise<Lookup> = Promise.resolve({ status: 'pending' });
  let waiting: KeyRun[] = [];

  const show = (entry: Entry): void => phase.set({ name: 'quantity', entry });

  /** Changes an entry, if it is still the open one. */
  function update({ serial }: Entry, change: (entry: Entry) => Entry): void {
    const now = phase.get();
    if ('entry' in now && now.entry?.serial === serial)
      phase.set({ ...now, entry: change(now.entry) });
  }

  function editable(): Entry | null {
    const now = phase.get();
    return now.name === 'quantity' && !now.entry.saving ? now.entry : null;
  }

  function relocate(entry: Entry, location: Location): void {
    const asked = attempt(() => repository.find(entry.label.barcode, location)).then((found) => {
      const lookup: Lookup = found.ok
        ? { status: 'answered', records: found.value }
        : { status: 'failed', error: found.error };
      if (asked === lookingUp && entryOf(phase.get())?.serial === entry.serial) {
        vibrate(!found.ok ? 'warning' : found.value.length > 0 ? 'known-item' : 'new-item');
        update(entry, (open) => ({ ...open, lookup }));
      }
      return lookup;
    });
    lookingUp = asked;
    show({ ...entry, location, lookup: { status: 'pending' } });
  }

  function open(label: Label, opening?: Opening): void {
    const entry: Entry = {
      serial: ++serial,
      label,
      location: settings.get().lastLocation,
      typed: '',
      corrects: null,
      lookup: { status: 'pending' },
      saving: false,
      refusal: null,
      interruption: null,
      ...opening,
    };
    relocate(entry, entry.location);
  }

  /** Keys that came during the save were meant for the next item, and so are those that follow. */
  function keepUnsaved(entry: Entry, refusal: Entry['refusal']): void {
    const early = waiting.filter(
      (run) => run.source === 'keyboard' && run.added && !run.isRestOfScan,
    );
    const next = early.findLast((run) => isScan(run, 'scanner')) ?? early[0];
    waiting = [];
    vibrate('warning');
    update(entry, (open) => ({
      ...(next ? interrupted(open, next) : open),
      saving: false,
      refusal,
    }));
  }

  /** Done and Enter. It is honoured even before the lookup has answered, and then waits for it. */
  async function confirm(entry: Entry): Promise<void> {
    const quantity = checkQuantity(entry.typed);
    if (!quantity.ok) {
      vibrate('warning');
      return show(refused(entry, quantity.problem));
    }
    show({ ...entry, saving: true, refusal: null });
    if ((await lookingUp).status !== 'answered') return keepUnsaved(entry, null);

    const count = { ...entry.label, location: entry.location, quantity: quantity.value };
    const saved = await attempt(() => repository.upsert(count, entry.corrects?.recordId));
    if (!saved.ok) return keepUnsaved(entry, { kind: 'save-failed', error: saved.error });
    onSaved(saved.value);

    const keys = waiting.splice(0);
    if (entryOf(phase.get())?.serial !== entry.serial) return;
    const next = isHoldingDigits(entry) && scannedItem(entry);
    if (next) open(next);
    else phase.set({ name: 'scanning' });
    for (const run of keys) {
      replay(run);
      // The Counter has not seen this sheet, so the digits that follow a scan are for that item.
      countScannedInstead();
    }
  }

  function countScannedInstead(): void {
    const entry = editable();
    const label = entry && !isHoldingDigits(entry) && scannedItem(entry);
    if (label) open(label);
  }

  return {
    open,
    editable,
    relocate,
    takeKeys(entry, run) {
      if (entry.saving) {
        // A second Done has nothing to confirm.
        if (run.added !== '' || waiting.length > 0) waiting.push(run);
        return;
      }
      const reaction = reactToKeys(entry, run);
      if (reaction.then === 'confirm') return void confirm(reaction.entry);
      if (reaction.then === 'warn') vibrate('warning');
      show(reaction.entry);
    },
    retryLookup() {
      const entry = editable();
      if (entry) relocate(entry, entry.location);
    },
    keepEditing() {
      const entry = editable();
      if (entry) show({ ...entry, interruption: null });
    },
    countScannedInstead,
  };
}
