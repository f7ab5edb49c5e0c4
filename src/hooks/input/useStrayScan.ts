import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useStocktake } from '@/providers/StocktakeProvider';
import { NO_SYSTEM_KEYBOARD } from '@/services/device/keyFocus';
import type { FieldBinding } from '@/ui/components/Field';

/** A screen that comes back to the front joins the window late, and cannot take the focus before. */
const FOCUS_LAG_MS = 100;

/**
 * Notices a hardware scan on a screen where it counts nothing. The field takes the focus once, when
 * the screen comes to the front, so Tab leads on to the controls.
 */
export function useStrayScan(): { hasScanned: boolean; field: FieldBinding } {
  const { session } = useStocktake();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');

  useFocusEffect(
    useCallback(() => {
      const field = input.current;
      const timer = setTimeout(() => field?.focus(), FOCUS_LAG_MS);
      return () => {
        clearTimeout(timer);
        field?.blur();
        setText('');
      };
    }, []),
  );

  function onChangeText(typed: string): void {
    if (text === '') session.vibrate('warning');
    setText(typed);
  }

  return {
    hasScanned: text !== '',
    field: { ...NO_SYSTEM_KEYBOARD, ref: input, value: text, onChangeText },
  };
}
