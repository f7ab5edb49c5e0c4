import type { Page } from '@playwright/test';
import { toBuffer } from 'bwip-js/node';

/** A label to print: a bwip-js symbology and its text. */
export interface Print {
  bcid: string;
  text: string;
}

export interface StagedCamera {
  pictures: HTMLImageElement[];
  streams: MediaStream[];
  /** Every set of constraints that the app applied. */
  constraints: Record<string, unknown>[];
  broken: boolean;
}

declare global {
  var stagedCamera: StagedCamera;
}

/** Replaces only the lens: the app's real decoder reads a canvas that labels are drawn on. */
export function stageCamera(): void {
  const camera: StagedCamera = { pictures: [], streams: [], constraints: [], broken: false };
  globalThis.stagedCamera = camera;
  const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 900 });
  const pen = canvas.getContext('2d')!;

  setInterval(() => {
    if (!camera.streams.some((stream) => stream.active)) return;
    pen.fillStyle = '#b08c5f';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    let top = 260;
    for (const picture of camera.pictures) {
      pen.drawImage(picture, Math.round((canvas.width - picture.width) / 2), top);
      top += picture.height + 20;
    }
  }, 100);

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
    prints.map((print) =>
      toBuffer({ ...look, ...(print.bcid !== 'qrcode' && { height: 16 }), ...print }),
    ),
  );
  await page.evaluate(
    async (encoded) => {
      const pictures = encoded.map((png) =>
        Object.assign(new Image(), { src: `data:image/png;base64,${png}` }),
      );
      await Promise.all(pictures.map((picture) => picture.decode()));
      stagedCamera.pictures = pictures;
    },
    images.map((image) => image.toString('base64')),
  );
}
