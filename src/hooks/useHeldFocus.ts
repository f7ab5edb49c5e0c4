import { useLayoutEffect, useState } from 'react';
import type { TextInput } from 'react-native';

import { holdKeyFocus } from '@/services/device/keyFocus';

/** A ref for the field that hardware keys must reach while `holding`. */
export function useHeldFocus(holding: boolean): (field: TextInput | null) => void {
  const [field, setField] = useState<TextInput | null>(null);
  // In the same commit that takes the last field away, so that no key falls between the two.
  useLayoutEffect(() => (field && holding ? holdKeyFocus(field) : undefined), [field, holding]);
  return setField;
}
