import { refusedLabel, sameItem, type Label } from '@/core/barcode/label';
import { hasDigits, type Entry, type Lookup } from '@/core/counting/entry';
import { entriesIn } from '@/core/counting/layers';
import type { VibrationKind } from '@/core/counting/notice';
import type { Problem } from '@/core/problem';
import { sameLocation } from '@/core/records/location';

import { lookUp } from './lookUp';
import type { Loop } from './loop';

interface Opening extends Partial<Pick<Entry, 'corrects' | 'badCode'>> {
  /** Gives the warning vibration, in place of the one that tells a new item from a known one. */
  warns?: boolean;
}

type Redirection = Partial<Pick<Entry, 'label' | 'location' | 'badCode'>>;

/** The entries on the sheet: the open one, and those that wait. */
export interface Sheet {
  open(label: Label, opening?: Opening): void;
  openRefused(code: string, problem: Problem): void;
  update(entry: Entry, change: Partial<Entry>): void;
  /** Looks an entry up again, with another barcode or location. Its digits stay. */
  redirect(entry: Entry, change: Redirection, warns?: boolean): void;
  bringToFront(entry: Entry): void;
  drop(entry: Entry): void;
  /** Resolves once every lookup has been answered, or has failed. */
  lookedUp(): Promise<void>;
}

const BLANK = { text: '', tapped: false, interrupted: false, refusal: null };
const PENDING: Lookup = { status: 'pending' };

function vibrationFor(lookup: Lookup): VibrationKind {
  if (lookup.status !== 'answered' || lookup.lookalike) return 'warning';
  return lookup.records.length > 0 ? 'known-item' : 'new-item';
}

export function createSheet(loop: Loop): Sheet {
  const { layers } = loop;
  let lastSerial = 0;
  let lookups = Promise.resolve();

  const entries = (): Entry[] => entriesIn(layers.get());
  const without = (entry: Entry): Entry[] => entries().filter((e) => e.serial !== entry.serial);
  const latest = (entry: Entry): Entry | undefined =>
    entries().find((e) => e.serial === entry.serial);
  /** An item is on the sheet once for each location. */
  const duplicateOf = (entry: Entry): Entry | undefined =>
    without(entry).find(
      (e) =>
        !e.badCode && sameItem(e.label, entry.label) && sameLocation(e.location, entry.location),
    );

  /** The last of them is the open one. Whatever lies over the sheet stays. */
  function setEntries(all: Entry[]): void {
    const open = all.at(-1);
    if (!open) return loop.close('quantity');
    const sheet = { name: 'quantity', open, waiting: all.slice(0, -1) } as const;
    layers.set(layers.get().map((layer) => (layer.name === 'quantity' ? sheet : layer)));
  }

  function update(entry: Entry, change: Partial<Entry>): void {
    setEntries(entries().map((e) => (e.serial === entry.serial ? { ...e, ...change } : e)));
  }

  function startLookup(entry: Entry, warns: boolean): void {
    if (warns) loop.vibrate('warning');
    // Storage answers in order, so the last lookup ends after all the others.
    lookups = lookUp(loop.repository, entry).then((lookup) => {
      const now = latest(entry);
      if (now?.label !== entry.label || now.location !== entry.location) return;
      if (!warns) loop.vibrate(vibrationFor(lookup));
      update(entry, { lookup });
    });
  }

  function open(label: Label, { corrects = null, badCode = null, warns }: Opening = {}): void {
    const location = corrects ? corrects.shown.location : loop.settings.get().lastLocation;
    const serial = ++lastSerial;
    const fresh: Entry = { ...BLANK, serial, label, location, corrects, badCode, lookup: PENDING };
    const again = badCode ? undefined : duplicateOf(fresh);
    const others = without(again ?? fresh);
    const waiting = others.filter((entry) => hasDigits(entry) && !entry.badCode);
    const passedOver = others.find((entry) => !waiting.includes(entry));

    if (passedOver) loop.tell({ kind: 'not-counted', typed: passedOver.label.barcode });
    else loop.tell(again ? { kind: 'scanned-again' } : null);
    // Digits belong to the item scanned last, and the Counter must feel that there was another.
    if (again) loop.vibrate('warning');
    else startLookup(fresh, warns || others.length > 0);
    loop.show({ name: 'quantity', open: again ? { ...again, interrupted: true } : fresh, waiting });
  }

  return {
    open,
    update,
    openRefused: (code, badCode) => open(refusedLabel(code), { badCode }),
    lookedUp: () => lookups,
    drop: (entry) => setEntries(without(entry)),
    bringToFront: (entry) => setEntries([...without(entry), latest(entry) ?? entry]),
    redirect(entry, change, warns = false) {
      const moved = { ...entry, ...change, lookup: PENDING };
      const duplicate = duplicateOf(moved);
      const digits = duplicate && !hasDigits(moved) && { text: duplicate.text, interrupted: true };
      setEntries([...without(entry).filter((e) => e !== duplicate), { ...moved, ...digits }]);
      startLookup(moved, warns || duplicate !== undefined);
    },
  };
}
