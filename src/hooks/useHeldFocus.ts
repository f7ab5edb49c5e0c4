import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { holdKeyFocus, regainKeyFocus } from '@/services/device/keyFocus';

export interface HeldFocus {
  fieldRef: RefObject<TextInput | null>;
  onBlur(): void;
}

/** For the field that hardware keys must reach. `generation` changes when it is replaced. */
export function useHeldFocus(holding: boolean, generation = 0): HeldFocus {
  const fieldRef = useRef<TextInput>(null);

  // In the same commit that takes the last field away, so that no key falls between the two.
  useLayoutEffect(() => {
    if (holding && fieldRef.current) return holdKeyFocus(fieldRef.current);
  }, [holding, generation]);

  return {
    fieldRef,
    onBlur() {
      if (holding && fieldRef.current) regainKeyFocus(fieldRef.current);
    },
  };
}
