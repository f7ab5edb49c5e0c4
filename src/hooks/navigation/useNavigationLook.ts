import { DefaultTheme, type Theme } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { palettes, usePalette } from '@/ui/theme';

export function useNavigationLook(): { theme: Theme; animation: 'none' | 'default' } {
  const palette = usePalette();
  const { accent, page, card, ink, line, danger } = palette;
  const theme = {
    ...DefaultTheme,
    dark: palette === palettes.dark,
    colors: {
      primary: accent,
      background: page,
      card,
      text: ink,
      border: line,
      notification: danger,
    },
  };
  return { theme, animation: useReducedMotion() ? 'none' : 'default' };
}
