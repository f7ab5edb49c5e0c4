import { useLayoutEffect, useState } from 'react';

import { useStocktake } from '@/providers/StocktakeProvider';
import { bindField } from '@/services/device/fieldEvents';
import { holdKeyFocus } from '@/services/device/keyFocus';
import type { LoopField } from '@/ui/sheet/SheetField';
import { useWatchable } from '@/ui/useWatchable';

/** The count loop's one field. While it is `held`, it gets the focus back whenever it loses it. */
export function useLoopField(held: boolean): LoopField {
  const { session, clock } = useStocktake();
  const [binding] = useState(() => bindField(session.keys, clock));
  const field = useWatchable(binding.element);

  useLayoutEffect(() => {
    if (held && field) return holdKeyFocus(field, binding.focused);
  }, [held, field, binding]);

  return binding;
}
