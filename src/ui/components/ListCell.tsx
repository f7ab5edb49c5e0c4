import type { ReactNode } from 'react';
import { View, type CellRendererProps } from 'react-native';

/**
 * A browser measures every row of a screen that is behind another as empty. A list that believed
 * this would lose its place, so such a measure is not passed on.
 */
export function ListCell<Item>({ children, style, onLayout }: CellRendererProps<Item>): ReactNode {
  return (
    <View
      onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
      style={style}
    >
      {children}
    </View>
  );
}
