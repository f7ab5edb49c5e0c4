import type { Page } from '@playwright/test';
import { toBuffer } from 'bwip-js/node';

/** A label to print: a bwip-js symbology and its text. */
export interface Print {
  bcid: string;
  text: string;
  /** Where its top edge lies in the picture, which is 480 by 900. In the middle, if left out. */
  top?: number;
  left?: number;
  /** Of its bars, in millimetres. */
  height?: number;
  /** More of bwip-js's options. */
  options?: { scale?: number; parsefnc?: boolean };
}

export interface StagedCamera {
  pictures: (Pick<Print, 'top' | 'left'> & { image: HTMLImageElement })[];
  /** When the present labels were first drawn. */
  shownAt: number;
  /** How many pictures the decoder has been given of them. It gets the next once it has answered. */
  decoded: number;
  streams: MediaStream[];
  /** Every set of constraints that the app applied. */
  constraints: Record<string, unknown>[];
  broken: boolean;
  /** It sends no new pictures, so the page costs no time. */
  frozen: boolean;
}

declare global {
  var stagedCamera: StagedCamera;
}

/** Replaces only the lens: the app's real decoder reads a canvas, drawn 30 times a second. */
export function stageCamera(): void {
  const camera: StagedCamera = {
    pictures: [],
    shownAt: 0,
    decoded: 0,
    streams: [],
    constraints: [],
    broken: false,
    frozen: false,
  };
  globalThis.stagedCamera = camera;
  const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 900 });
  const pen = canvas.getContext('2d')!;

  let drawn = camera.pictures;
  setInterval(() => {
    if (camera.frozen || !camera.streams.some((stream) => stream.active)) return;
    if (drawn !== camera.pictures) {
      drawn = camera.pictures;
      camera.shownAt = performance.now();
    }
    pen.fillStyle = '#b08c5f';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    let next = (canvas.height - drawn.reduce((sum, { image }) => sum + image.height, 0)) / 2;
    for (const { image, top, left } of drawn) {
      pen.drawImage(
        image,
        left ?? Math.round((canvas.width - image.width) / 2),
        top ?? Math.round(next),
      );
      next += image.height;
    }
  }, 1000 / 30);

  window.Worker = class extends Worker {
    postMessage(message: { frame?: VideoFrame }, transfer: never): void {
      if (message.frame && drawn === camera.pictures) camera.decoded += 1;
      super.postMessage(message, transfer);
    }
  };

  if (!navigator.mediaDevices) return;
  navigator.mediaDevices.getUserMedia = async () => {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state !== 'granted') throw new DOMException('Permission denied', 'NotAllowedError');
    if (camera.broken) throw new DOMException('Could not start video source', 'NotReadableError');
    const stream = canvas.captureStream();
    const track = stream.getVideoTracks()[0]!;
    track.getSettings = () => ({ facingMode: 'environment' });
    track.getCapabilities = () => ({ torch: true, zoom: { min: 1, max: 8 } }) as object;
    track.applyConstraints = async (wanted) =>
      void camera.constraints.push({ ...wanted?.advanced?.[0] });
    camera.streams.push(stream);
    return stream;
  };
}

/** Holds these labels in front of the camera, in place of any others. */
export async function show(page: Page, ...prints: Print[]): Promise<void> {
  const look = { scale: 2, padding: 14, backgroundcolor: 'FFFFFF', includetext: true };
  const images = await Promise.all(
    prints.map(async ({ bcid, text, height = 14, options, ...place }) => {
      const size = /qrcode|datamatrix/.test(bcid) ? { scale: 3 } : { height };
      const png = await toBuffer({ ...look, ...size, ...options, bcid, text });
      return { ...place, png: png.toString('base64') };
    }),
  );
  await page.evaluate(async (encoded) => {
    const pictures = encoded.map(({ png, ...place }) => ({
      ...place,
      image: Object.assign(new Image(), { src: `data:image/png;base64,${png}` }),
    }));
    await Promise.all(pictures.map(({ image }) => image.decode()));
    stagedCamera.pictures = pictures;
    stagedCamera.decoded = 0;
  }, images);
}

/**
 * Waits until the decoder has been given this many more pictures of what is held up. Thirty of them
 * take a second at least, and longer on a busy machine.
 */
export async function untilDecoded(page: Page, pictures: number): Promise<void> {
  const total = pictures + (await page.evaluate(() => stagedCamera.decoded));
  await page.waitForFunction((wanted) => stagedCamera.decoded >= wanted, total, {
    timeout: 60_000,
  });
}
