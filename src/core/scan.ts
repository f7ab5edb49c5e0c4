import { compressUpcA, isValidGtin, withoutEanPadding } from '@/core/barcode/gtin';
import { checkLabel, type Label } from '@/core/barcode/label';

import { accept, type Checked } from './problem';

/** What the camera reports, on any platform. */
export interface ScanEvent {
  type: string;
  data: string;
  raw?: string;
}

/** Android shortens `data` for display and keeps the payload in `raw`. It spells a null "null". */
export function scanPayload({ data, raw }: ScanEvent): string {
  if (raw !== 'null') return raw || data;
  return data === 'null' ? '' : data;
}

export function formatName(type: string): string {
  const name = type.toLowerCase().replace(/^.*\.|[^a-z0-9]/g, '');
  if (name.startsWith('code39')) return 'code39';
  if (/^(itf|interleaved)/.test(name)) return 'itf14';
  return name === 'qrcode' ? 'qr' : name;
}

/** Each platform has its own idea of how many digits a UPC has. */
function asPrinted(label: Label): Label {
  if (!['ean13', 'upca', 'upce'].includes(label.format)) return label;
  const upcA = withoutEanPadding(label.barcode);
  if (!/^\d{12}$/.test(upcA)) return label;
  const upcE = label.format === 'upce' && compressUpcA(upcA);
  return upcE ? { barcode: upcE, format: 'upce' } : { barcode: upcA, format: 'upca' };
}

/** The label as it is printed, whichever phone read it. Null for an event with no label in it. */
export function readScan(event: ScanEvent): Checked<Label> | null {
  const format = formatName(event.type);
  const payload = scanPayload(event);
  // Part of an Interleaved 2 of 5 code reads as a whole one, so only a full ITF-14 is believed.
  if (format === 'itf14' && !(payload.length === 14 && isValidGtin(payload))) return null;
  const checked = checkLabel(payload, format);
  if (checked.ok) return accept(asPrinted(checked.value));
  return checked.problem.kind === 'barcode-empty' ? null : checked;
}
