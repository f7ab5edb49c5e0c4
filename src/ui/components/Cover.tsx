import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLook } from '@/ui/theme';

import { dialogProps } from './dialogProps';
import { useAnnouncement } from './Message';

interface CoverProps {
  name: string;
  onEscape(): void;
  children: ReactNode;
}

/** A page that fills the screen, over the Scanner. It exists only while it shows. */
export function Cover({ name, onEscape, children }: CoverProps): ReactNode {
  useAnnouncement(name);
  return (
    <View {...dialogProps(name, onEscape)} style={[StyleSheet.absoluteFill, useLook().ground.page]}>
      {children}
    </View>
  );
}

interface CoverableProps {
  /** Something lies over it and takes the touches. This keeps keyboards and screen readers out too. */
  covered: boolean;
  children: ReactNode;
}

/** A whole screen that stays mounted while the sheet or a page is over it. */
export function Coverable({ covered, children }: CoverableProps): ReactNode {
  const inBrowsers: object = { inert: covered };
  return (
    <View collapsable={false} aria-hidden={covered} {...inBrowsers} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
