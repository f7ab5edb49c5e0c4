import { Asset } from 'expo-asset';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';

import type { Size } from '@/core/labelPicker/placement';

import type { DecoderReply, DecoderRequest } from './decoderWorker.web';
import type { CameraFeedProps } from './feedProps';

let worker: Worker | undefined;

function decoder(): Worker {
  if (worker) return worker;
  worker = new Worker(new URL('./decoderWorker.web', window.location.href));
  const wasm = new URL(Asset.fromModule(decoderWasm).uri, window.location.href).href;
  worker.postMessage({ wasm } satisfies DecoderRequest);
  return worker;
}

/** Loads the app's own copy of the decoder at launch, so that scanning works if the network goes. */
export function loadDecoder(): void {
  decoder();
}

/** Null while a stream is starting or ending, which `readyState` does not always show. */
function pictureOf(video: HTMLVideoElement): VideoFrame | null {
  try {
    return new VideoFrame(video);
  } catch {
    return null;
  }
}

/** Decodes each new picture that the decoder has time for, until the returned function is called. */
export function decodeVideo(
  video: HTMLVideoElement,
  onRead: CameraFeedProps['onRead'],
  onFailure: () => void,
): () => void {
  const stopped = new AbortController();
  const { signal } = stopped;
  let view: Size | undefined;
  let isBusy = false;
  let hasNewPicture = false;

  function send(): void {
    if (isBusy || !hasNewPicture || !view?.width) return;
    const frame = pictureOf(video);
    if (!frame) return;
    [isBusy, hasNewPicture] = [true, false];
    decoder().postMessage({ frame, view } satisfies DecoderRequest, [frame]);
  }

  // No picture is decoded twice, since it would agree with itself.
  function watch(): void {
    video.requestVideoFrameCallback(() => {
      if (signal.aborted) return;
      watch();
      hasNewPicture = true;
      send();
    });
  }

  function receive({ data }: MessageEvent<DecoderReply>): void {
    if (!isBusy) return;
    isBusy = false;
    if ('failed' in data) return onFailure();
    for (const { bounds, ...event } of data.reads) onRead(event, bounds);
    send();
  }

  // Asking the element for its size at each picture would force a layout.
  const sizes = new ResizeObserver(([entry]) => {
    view = entry && { width: entry.contentRect.width, height: entry.contentRect.height };
  });
  sizes.observe(video);
  decoder().addEventListener('message', receive, { signal });
  decoder().addEventListener('error', onFailure, { signal });
  watch();
  return () => {
    stopped.abort();
    sizes.disconnect();
  };
}
