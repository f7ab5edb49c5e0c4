import type { Label } from '@/core/barcode/label';
import { entriesIn } from '@/core/counting/layers';
import type { LineReader } from '@/core/input/lines';
import { createLabelPicker, type LabelPicker } from '@/core/labelPicker';
import type { Checked } from '@/core/problem';
import { locationKey } from '@/core/records/location';

import type { Loop } from './loop';

/** A label picker that chooses only while the Scanner is in front, and nothing else is going on. */
export function attachCamera(
  loop: Loop,
  reader: LineReader,
  onChoice: (reading: Checked<Label>) => void,
): LabelPicker {
  const { layers, settings, writing, isCameraPaused } = loop;
  const picker = createLabelPicker(loop.clock, onChoice);

  function steer(): void {
    // A sheet that opened halfway through a typed code would take the rest as its quantity.
    const isIdle =
      loop.inFront('scan')?.text === '' && !reader.isGathering() && writing.get() === 'no';
    if (isIdle && !isCameraPaused.get()) picker.resume();
    else picker.pause(entriesIn(layers.get()).at(-1)?.label.barcode);
    if (layers.get().length === 0) picker.forget();
  }
  steer();
  [layers, reader, writing, isCameraPaused].forEach((source) => source.subscribe(steer));

  // In a place that was named at the prompt, the label in view is another count.
  let place = locationKey(settings.get().lastLocation);
  settings.subscribe(() => {
    const earlier = place;
    place = locationKey(settings.get().lastLocation);
    if (place !== earlier && loop.inFront('location')) picker.forget();
  });

  return picker;
}
