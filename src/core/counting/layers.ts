/**
 * The count loop is a stack of layers, with the Scanner at the bottom. Each is named for its route.
 * The top one shows and takes the keys, and Back takes it off. With no layers, the loop is closed.
 */
import { TYPED_FORMAT } from '@/core/barcode/label';
import { applyEdit, type Edit } from '@/core/input/fieldText';
import type { Target } from '@/core/input/scanOrTyping';
import type { Problem } from '@/core/problem';
import type { RecentCount } from '@/core/records/journal';
import type { Location } from '@/core/records/location';
import type { PlannedMove } from '@/core/records/moves';

import { hasDigits, quantityAfter, type Entry } from './entry';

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
    /** The name that was last refused, and why. It is a new object each time. */
    refusal: { name: string; problem: Problem } | null;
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
      const { text, label } = top.open;
      const cameraCode = label.format === TYPED_FORMAT ? undefined : label.barcode;
      return { kind: isTapped ? 'tapped-quantity' : 'quantity', text, cameraCode };
    }
    case 'type-barcode':
      return { kind: 'type-barcode', text: top.text };
    case 'scan':
    case 'recent':
      return { kind: 'scanner', text: top.text };
    default:
      return { kind: 'scanner', text: '' };
  }
}

/** The text that keys arrive in, as an edit would leave it. */
export function textAfter(layers: Layer[], edit: Edit): string {
  const top = layers.at(-1);
  if (top?.name === 'quantity') return quantityAfter(top.open, edit);
  return applyEdit(targetOf(layers).text, edit);
}
