import { entryOf } from '@/core/counting/phase';
import { createLabelPicker, type LabelPicker } from '@/core/labelPicker';
import { locationKey } from '@/core/records/location';

import { createCountSession, type CountSession } from './countSession';
import type { CountingParts } from './parts';

/** The count session, with the camera joined to it. */
export interface Counting {
  session: CountSession;
  camera: Pick<LabelPicker, 'see' | 'hint'>;
}

export function createCounting(parts: CountingParts): Counting {
  const session = createCountSession(parts);
  const picker = createLabelPicker(parts.clock, session.offer);

  function steerPicker(): void {
    const phase = session.phase.get();
    // A sheet that opened halfway through a typed code would take the rest as its quantity.
    if (phase.name === 'scanning' && session.partialCode.get() === '') picker.resume();
    else picker.pause(entryOf(phase)?.label.barcode);
    if (phase.name === 'closed') picker.forget();
  }
  steerPicker();
  session.phase.subscribe(steerPicker);
  session.partialCode.subscribe(steerPicker);

  // In another place, the label in view is another count. After a move it is one of those moved.
  let place = locationKey(parts.settings.get().lastLocation);
  parts.settings.subscribe(() => {
    const earlier = place;
    place = locationKey(parts.settings.get().lastLocation);
    if (place !== earlier && session.phase.get().name !== 'scanning') picker.forget();
  });

  return { session, camera: picker };
}
