import { useRef, useState } from 'react';

import { addedKeys } from '@/core/fieldText';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { KeyCatcherProps } from '@/ui/components/KeyCatcher';

import { useHeldFocus } from './useHeldFocus';

/**
 * Feeds a hardware scanner's keys to the count. The field is never cleared, since a clear can
 * cross with a key and merge two codes. It is replaced by an empty one while it is not in use.
 */
export function useKeyCatcher(listening: boolean): KeyCatcherProps {
  const { keys } = useStocktake().counting;
  const [generation, setGeneration] = useState(0);
  const { fieldRef, onBlur } = useHeldFocus(listening, generation);
  const seen = useRef('');

  return {
    generation,
    fieldRef,
    onType(text) {
      const added = addedKeys(text, [seen.current]);
      if (added !== null) keys.type(added);
      else if (seen.current.startsWith(text)) keys.backspace();
      else keys.type(text);
      seen.current = text;
    },
    onEnter: keys.enter,
    onBlur() {
      if (listening || seen.current === '') return onBlur();
      seen.current = '';
      setGeneration((n) => n + 1);
    },
  };
}
