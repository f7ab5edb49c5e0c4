import type { Label } from '@/core/barcode';
import type { Buzz, Entry, LastSave, Trouble } from '@/core/entry';
import type { Location } from '@/core/location';
import type { Checked } from '@/core/problem';
import { checkQuantity } from '@/core/quantity';
import { isUnchanged } from '@/core/record';
import { createStore, type Watchable } from '@/core/store';
import type { CountRepository } from '@/repositories/countRepository';

export interface SessionState {
  /** Whether the Scanner is open. */
  active: boolean;
  entry: Entry | null;
  lastSave: LastSave | null;
  /** Shown on the Scanner. Trouble with an entry is on the entry. */
  trouble: Trouble | null;
  /** Saves since the Scanner was opened, less those undone. */
  saves: number;
}

export interface SessionParts {
  repository: CountRepository;
  currentLocation(): Location;
  buzz(kind: Buzz): void;
}

/** The count loop, free of any screen: one entry at a time, from label to saved record. */
export interface CountSession {
  state: Watchable<SessionState>;
  enter(): void;
  leave(): void;
  /** Opens an entry for a label, or says why not. */
  offer(reading: Checked<Label>): void;
  countAgain(): void;
  /** Moves the open entry, with its digits, and looks its record up again. */
  relocate(location: Location): void;
  retryLookup(): void;
  lookupShown(): void;
  setTyped(typed: string): void;
  /** Empties the quantity, so that the next digit starts afresh. */
  refuseQuantity(trouble: Trouble): void;
  save(): Promise<void>;
  cancel(): void;
  undo(): Promise<void>;
  /** Drops the last saved line if its record has been edited, deleted or cleared. */
  checkLastSave(): Promise<void>;
}

export function createCountSession(parts: SessionParts): CountSession {
  const { repository, currentLocation, buzz } = parts;
  const state = createStore<SessionState>({
    active: false,
    entry: null,
    lastSave: null,
    trouble: null,
    saves: 0,
  });
  let latestLookup = 0;
  let undoing = false;

  const update = (change: Partial<SessionState>): void => state.set({ ...state.get(), ...change });

  function updateEntry(change: Partial<Entry>): void {
    const { entry } = state.get();
    if (entry) update({ entry: { ...entry, ...change } });
  }

  /** The entry, unless it is being saved: nothing may change it then. */
  function openEntry(): Entry | null {
    const { entry } = state.get();
    return entry?.saving ? null : entry;
  }

  function warn(trouble: Trouble): void {
    buzz('warning');
    update({ trouble });
  }

  async function lookUp(label: Label, location: Location, typed: string): Promise<void> {
    const lookup = ++latestLookup;
    const blank = { existing: null, saving: false, trouble: null };
    update({ entry: { ...blank, label, location, typed, lookup: 'pending' }, trouble: null });
    const existing = await repository.find(label.barcode, location).catch(() => undefined);
    if (lookup !== latestLookup || !state.get().entry) return;
    if (existing === undefined) {
      buzz('warning');
      return updateEntry({ lookup: 'failed' });
    }
    buzz(existing ? 'known-item' : 'new-item');
    updateEntry({ lookup: 'answered', existing });
  }

  function relocate(location: Location): void {
    const entry = openEntry();
    if (entry) void lookUp(entry.label, location, entry.typed);
  }

  function refuseQuantity(trouble: Trouble): void {
    buzz('warning');
    updateEntry({ typed: '', trouble });
  }

  async function checkLastSave(): Promise<void> {
    const { lastSave } = state.get();
    if (!lastSave) return;
    const current = await repository.get(lastSave.record.id).catch(() => null);
    if (state.get().lastSave === lastSave && !isUnchanged(current, lastSave.record)) {
      update({ lastSave: null });
    }
  }

  return {
    state,
    relocate,
    refuseQuantity,
    checkLastSave,
    enter() {
      update({ active: true, saves: 0 });
      void checkLastSave();
    },
    leave: () => update({ active: false, entry: null, trouble: null }),
    offer(reading) {
      if (state.get().entry) return;
      if (reading.ok) void lookUp(reading.value, currentLocation(), '');
      else warn(reading.problem);
    },
    countAgain() {
      const { entry, lastSave } = state.get();
      if (entry || !lastSave) return;
      const { barcode, format, location } = lastSave.record;
      void lookUp({ barcode, format }, location, '');
    },
    retryLookup: () => relocate(state.get().entry?.location ?? null),
    lookupShown() {
      if (state.get().entry?.lookup === 'answered') updateEntry({ lookup: 'shown' });
    },
    setTyped(typed) {
      if (openEntry()) updateEntry({ typed, trouble: null });
    },
    async save() {
      const entry = openEntry();
      if (entry?.lookup !== 'shown') return;
      const quantity = checkQuantity(entry.typed);
      if (!quantity.ok) {
        // A second Enter after a refusal must not replace the message that names the cause.
        return refuseQuantity((entry.typed === '' && entry.trouble) || quantity.problem);
      }
      updateEntry({ saving: true, trouble: null });
      const receipt = await repository
        .upsert({ ...entry.label, location: entry.location, quantity: quantity.value })
        .catch(() => null);
      if (receipt) {
        const lastSave = { ...receipt, undone: false };
        return update({ entry: null, lastSave, saves: state.get().saves + 1 });
      }
      buzz('warning');
      updateEntry({ saving: false, trouble: { kind: 'save-failed' } });
    },
    cancel() {
      if (openEntry()) update({ entry: null });
    },
    async undo() {
      const { entry, lastSave } = state.get();
      if (entry || !lastSave || lastSave.undone || undoing) return;
      undoing = true;
      const undone = await repository.undo(lastSave).catch(() => null);
      undoing = false;
      if (undone) {
        const saves = Math.max(0, state.get().saves - 1);
        return update({ lastSave: { ...lastSave, undone }, trouble: null, saves });
      }
      if (undone === false) update({ lastSave: null });
      warn({ kind: undone === null ? 'undo-failed' : 'undo-too-late' });
    },
  };
}
