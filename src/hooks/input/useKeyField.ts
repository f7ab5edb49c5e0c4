import { useLayoutEffect, useState } from 'react';

import type { KeyOwner } from '@/core/input/lines';
import { useStocktake } from '@/providers/StocktakeProvider';
import { bindField } from '@/services/device/fieldEvents';
import { holdKeyFocus } from '@/services/device/keyFocus';
import type { FieldBinding } from '@/ui/components/Field';
import { useWatchable } from '@/ui/useWatchable';

/** Every text field in the app. Its keys go to the one reader, and reach `owner` as lines. */
export function useKeyField(
  owner: KeyOwner,
  focus: 'free' | 'held' | 'held-with-keyboard',
): FieldBinding {
  const { reader, clock } = useStocktake();
  const [binding] = useState(() => bindField(owner, reader, clock));
  const field = useWatchable(binding.element);

  useLayoutEffect(() => {
    if (focus === 'free' || !field) return;
    const release = holdKeyFocus(field, binding.focused);
    return () => {
      release();
      // Android's keyboard stays until it is told to go.
      if (focus === 'held-with-keyboard') field.blur();
    };
  }, [focus, field, binding]);

  return binding;
}
