import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** What lies `behind` can be seen, but not reached by touch, keyboard or screen reader. */
export type Depth = 'front' | 'behind' | 'hidden';

interface VeilProps extends Pick<ViewProps, 'style' | 'children'> {
  depth: Depth;
  /** Takes the whole screen. */
  fills?: boolean;
}

/**
 * Puts its children out of the way while they stay mounted. `display: none` would unmount their
 * native views on iOS, and a view that can be flattened would move them at every change.
 */
export function Veil({ depth, fills, style, children }: VeilProps): ReactNode {
  const inBrowsers: object = { inert: depth === 'behind' };
  return (
    <View
      collapsable={false}
      aria-hidden={depth !== 'front'}
      {...inBrowsers}
      style={[fills && StyleSheet.absoluteFill, styles[depth], style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  front: {},
  behind: { pointerEvents: 'none' },
  hidden: { pointerEvents: 'none', opacity: 0, visibility: 'hidden' } as ViewStyle,
});
