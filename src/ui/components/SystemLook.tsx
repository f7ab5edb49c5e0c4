import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { layout, LookContext, looks } from '@/ui/theme';

/** The root of every screen. It alone listens for light and dark. */
export function SystemLook({ children }: { children: ReactNode }): ReactNode {
  return (
    <LookContext value={useColorScheme() === 'dark' ? looks.dark : looks.light}>
      <View role="main" style={layout.fill}>
        {children}
      </View>
    </LookContext>
  );
}
