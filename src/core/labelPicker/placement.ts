export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

/** Where a code lies, relative to the scan frame. */
export type Placement = 'inside' | 'unknown' | 'outside' | 'off-screen';

/** What the Counter sees of the camera's picture. */
export interface Viewfinder {
  view: Size;
  /** The decoder also reads past the view's edges, and the bounds it gives can be believed. */
  cropped: boolean;
}

const FRAME_MARGIN = 24;
const FRAME_SHARE_OF_HEIGHT = 0.2;
const TALLEST_FRAME = 200;

/** Wide, for 1D codes, and centred on the camera: iOS reads those only through the centre. */
export function scanFrame({ width, height }: Size): Box {
  const tall = Math.min(height * FRAME_SHARE_OF_HEIGHT, TALLEST_FRAME);
  return { x: FRAME_MARGIN, y: (height - tall) / 2, width: width - 2 * FRAME_MARGIN, height: tall };
}

/** Places a code by its centre. Bounds are sometimes missing or all zero. */
export function placeCode(code: Box | undefined, { view, cropped }: Viewfinder): Placement {
  if (!code || !(code.width || code.height) || !view.width) return 'unknown';
  const x = code.x + code.width / 2;
  const y = code.y + code.height / 2;
  const within = (box: Box): boolean =>
    x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
  if (within(scanFrame(view))) return 'inside';
  return cropped && !within({ x: 0, y: 0, ...view }) ? 'off-screen' : 'outside';
}

/** From the centre of the view to the nearest edge of a code, in points. 0 if it is not known. */
export function offCentre(code: Box | undefined, view: Size): number {
  if (!code || !(code.width || code.height)) return 0;
  const gap = (centre: number, start: number, length: number): number =>
    Math.max(start - centre, centre - (start + length), 0);
  return Math.hypot(
    gap(view.width / 2, code.x, code.width),
    gap(view.height / 2, code.y, code.height),
  );
}
