import { sameItem, type Label } from '@/core/barcode/label';
import { hasDigits, type Entry, type Lookup } from '@/core/counting/entry';
import { entriesIn } from '@/core/counting/layers';
import type { VibrationKind } from '@/core/counting/notice';
import type { RecentCount } from '@/core/records/journal';
import { sameLocation } from '@/core/records/location';
import type { CountRepository } from '@/repositories/countRepository';

import type { Loop } from './loop';

interface Opening {
  corrects?: RecentCount;
  /** Gives the warning vibration, in place of the one that tells a new item from a known one. */
  warns?: boolean;
}

/** The items on the sheet: the open one, and those that wait. */
export interface Sheet {
  open(label: Label, opening?: Opening): void;
  update(entry: Entry, change: Partial<Entry>): void;
  /** Looks an entry up again, with another barcode or location. Its digits stay. */
  redirect(entry: Entry, change: Partial<Pick<Entry, 'label' | 'location'>>, warns?: boolean): void;
  bringToFront(entry: Entry): void;
  drop(entry: Entry): void;
  /** Resolves once every lookup has been answered, or has failed. */
  lookedUp(): Promise<unknown>;
}

async function lookUp(repository: CountRepository, { label, location }: Entry): Promise<Lookup> {
  const hasCase = label.barcode.toLowerCase() !== label.barcode.toUpperCase();
  try {
    const [records, spellings] = await Promise.all([
      repository.find(label.barcode, location),
      hasCase ? repository.spellings(label.barcode) : [],
    ]);
    const other = spellings.find((spelling) => spelling !== label.barcode);
    return { status: 'answered', records, lookalike: (records.length === 0 && other) || null };
  } catch {
    return { status: 'failed' };
  }
}

function vibrationFor(lookup: Lookup): VibrationKind {
  if (lookup.status !== 'answered' || lookup.lookalike) return 'warning';
  return lookup.records.length > 0 ? 'known-item' : 'new-item';
}

export function createSheet(loop: Loop): Sheet {
  const { layers } = loop;
  let serial = 0;
  let lookups: Promise<unknown> = Promise.resolve();

  const entries = (): Entry[] => entriesIn(layers.get());
  const without = (entry: Entry): Entry[] => entries().filter((e) => e.serial !== entry.serial);
  const latest = (entry: Entry): Entry | undefined =>
    entries().find((e) => e.serial === entry.serial);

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

  return {
    update,
    lookedUp: () => lookups,
    drop: (entry) => setEntries(without(entry)),
    bringToFront: (entry) => setEntries([...without(entry), latest(entry) ?? entry]),
    redirect(entry, change, warns = false) {
      update(entry, { ...change, lookup: { status: 'pending' } });
      startLookup({ ...entry, ...change }, warns);
    },
    open(label, { corrects, warns = false } = {}) {
      const earlier = entries().at(-1);
      const location = corrects ? corrects.shown.location : loop.settings.get().lastLocation;
      const isAgain = earlier && sameItem(earlier.label, label);
      if (isAgain && (earlier.corrects || sameLocation(earlier.location, location))) {
        return loop.warn({ kind: 'scanned-again' });
      }
      const isPassedOver = earlier && !hasDigits(earlier);
      loop.tell(isPassedOver ? { kind: 'not-counted', typed: earlier.label.barcode } : null);

      const open: Entry = {
        serial: ++serial,
        label,
        location,
        text: '',
        tapped: false,
        corrects: corrects ?? null,
        lookup: { status: 'pending' },
        refusal: null,
      };
      // Digits belong to the item scanned last, and the Counter must feel that this is another one.
      startLookup(open, warns || earlier !== undefined);
      loop.show({ name: 'quantity', open, waiting: entries().filter(hasDigits) });
    },
  };
}
