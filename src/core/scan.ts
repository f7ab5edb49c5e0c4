import { checkBarcode, type Label } from './barcode';
import { compressUpcA, withoutEanPadding } from './gtin';
import { accept, type Checked } from './problem';

/** What the camera reports, on any platform. */
export interface ScanEvent {
  type: string;
  data: string;
  raw?: string;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type Placement = 'inside' | 'unknown' | 'outside';

/** Android shortens `data` for display and keeps the payload in `raw`. It spells a null "null". */
export function scanPayload({ data, raw }: ScanEvent): string {
  if (raw !== 'null') return raw || data;
  return data === 'null' ? '' : data;
}

function formatName(type: string): string {
  const name = type.toLowerCase().replace(/^.*\.|[^a-z0-9]/g, '');
  if (name.startsWith('code39')) return 'code39';
  return name === 'qrcode' ? 'qr' : name;
}

/** Each platform has its own idea of how many digits a UPC has. */
function asPrinted(barcode: string, format: string): Label {
  if (!['ean13', 'upca', 'upce'].includes(format)) return { barcode, format };
  const upcA = withoutEanPadding(barcode);
  if (!/^\d{12}$/.test(upcA)) return { barcode, format };
  const upcE = format === 'upce' && compressUpcA(upcA);
  return upcE ? { barcode: upcE, format } : { barcode: upcA, format: 'upca' };
}

/** The label as it is printed, whichever phone read it. Null for an event with nothing in it. */
export function readScan(event: ScanEvent): Checked<Label> | null {
  const checked = checkBarcode(scanPayload(event));
  if (checked.ok) return accept(asPrinted(checked.value, formatName(event.type)));
  return checked.problem.kind === 'barcode-empty' ? null : checked;
}

/** Where a code's centre lies. Bounds are sometimes missing or all zero. */
export function placeInFrame(code: Box | undefined, frame: Box | undefined): Placement {
  if (!code || !frame || !(code.width || code.height)) return 'unknown';
  const x = code.x + code.width / 2 - frame.x;
  const y = code.y + code.height / 2 - frame.y;
  return x >= 0 && x <= frame.width && y >= 0 && y <= frame.height ? 'inside' : 'outside';
}
