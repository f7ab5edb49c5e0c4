import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';

import type { Box, Size } from '@/core/labelPicker/placement';
import type { ScanEvent } from '@/core/scan';

type Picture = { frame: VideoFrame; view: Size };
export type DecoderRequest = { wasm: string } | Picture;
export type DecoderReply = { reads: (ScanEvent & { bounds: Box })[] } | { failed: true };

/** Plain Code 39, as the phones read it: in Full ASCII, AB/CD would become AB#D. */
const OPTIONS: ReaderOptions = {
  formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE', 'Code128', 'Code39Std', 'ITF', 'QRCode', 'DataMatrix'],
  textMode: 'Plain',
  maxNumberOfSymbols: 4,
};

const canvas = new OffscreenCanvas(1, 1);
const pen = canvas.getContext('2d', { willReadFrequently: true });

/** The picture fills the view and is cut at its edges. Only what is left is read. */
async function decode({ frame, view }: Picture): Promise<DecoderReply> {
  const { displayWidth, displayHeight } = frame;
  const scale = Math.max(view.width / displayWidth, view.height / displayHeight);
  const [width, height] = [Math.round(view.width / scale), Math.round(view.height / scale)];
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  pen?.drawImage(
    frame,
    Math.round((width - displayWidth) / 2),
    Math.round((height - displayHeight) / 2),
  );
  frame.close();
  if (!pen) return { failed: true };

  const results = await readBarcodes(pen.getImageData(0, 0, width, height), OPTIONS);
  const reads = results.map(({ format, text, position }) => {
    const corners = Object.values(position);
    const xs = corners.map(({ x }) => x * scale);
    const ys = corners.map(({ y }) => y * scale);
    const [x, y] = [Math.min(...xs), Math.min(...ys)];
    const bounds = { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
    return { type: format, data: text, bounds };
  });
  return { reads };
}

self.onmessage = async ({ data }: MessageEvent<DecoderRequest>) => {
  if ('frame' in data) return self.postMessage(await decode(data).catch(() => ({ failed: true })));
  const overrides = { locateFile: () => data.wasm };
  await prepareZXingModule({ overrides, fireImmediately: true }).catch(() => {});
};
