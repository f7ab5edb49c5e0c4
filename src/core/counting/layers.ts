/**
 * The count loop is a stack of layers, with the Scanner at the bottom. Each is named for its route.
 * The top one shows and takes the keys, and Back takes it off. With no layers, the loop is closed.
 */
import type { Target } from '@/core/input/scanOrTyping';
import type { Problem } from '@/core/problem';
import type { RecentCount } from '@/core/records/journal';
import type { Location } from '@/core/records/location';
import type { StoredRecord } from '@/core/records/record';

import { hasDigits, type Entry } from './entry';

/** A count that is to move, and the record that its item has at the new location. */
export interface PlannedMove {
  count: RecentCount;
  meets: StoredRecord | undefined;
}

/** Otherwise the count that is there was made later, and stands. */
export function replacesRecord({ count, meets }: PlannedMove): boolean {
  return meets !== undefined && meets.seq < count.shown.seq;
}

interface Contents {
  /** `text` is a code that is being typed on a hardware keyboard. */
  scan: { text: string };
  recent: { text: string };
  /** `waiting` were scanned before `open`, and are saved with the next Done. */
  quantity: { open: Entry; waiting: Entry[] };
  /** Over the sheet, it corrects the open item's barcode. */
  'type-barcode': { text: string; problem: Problem | null };
  location: {
    /** The name that it opened with. */
    from: Location;
    text: string;
    /** Why Continue did not take the text. */
    problem: Problem | null;
    /** The counts that it asks a new place for. Empty if it asks where to count. */
    moving: RecentCount[];
  };
  move: { moves: PlannedMove[]; to: Location };
}

export type LayerName = keyof Contents;
export type Layer<Name extends LayerName = LayerName> = {
  [N in LayerName]: { name: N } & Contents[N];
}[Name];

export const SCANNER: Layer<'scan'> = { name: 'scan', text: '' };

/** A layer once another lies over it. A code that was half typed on it is dropped. */
export function covered(layer: Layer): Layer {
  return layer.name === 'scan' || layer.name === 'recent' ? { ...layer, text: '' } : layer;
}

export function layerNamed<Name extends LayerName>(
  layers: Layer[],
  name: Name,
): Layer<Name> | undefined {
  return layers.find((layer) => layer.name === name) as Layer<Name> | undefined;
}

/** The items on the sheet, in the order in which they were scanned. */
export function entriesIn(layers: Layer[]): Entry[] {
  const sheet = layerNamed(layers, 'quantity');
  return sheet ? [...sheet.waiting, sheet.open] : [];
}

/** What keys arrive in. */
export function targetOf(layers: Layer[]): Target {
  const top = layers.at(-1);
  switch (top?.name) {
    case 'quantity': {
      const isTapped = top.open.tapped && hasDigits(top.open);
      return { kind: isTapped ? 'tapped-quantity' : 'quantity', text: top.open.text };
    }
    case 'type-barcode':
    case 'location':
      return { kind: 'field', text: top.text };
    case 'scan':
    case 'recent':
      return { kind: 'scanner', text: top.text };
    default:
      return { kind: 'scanner', text: '' };
  }
}
