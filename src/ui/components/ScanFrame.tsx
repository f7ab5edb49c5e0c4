import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Box } from '@/core/placement';
import { corner, overCamera, space } from '@/ui/theme';

/** One bracket, mirrored into each corner. */
const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ scaleX: -1 }] },
  { bottom: 0, left: 0, transform: [{ scaleY: -1 }] },
  { bottom: 0, right: 0, transform: [{ scale: -1 }] },
];

interface ScanFrameProps {
  /** The frame's place on the screen, which the camera fills. */
  onPlaced(box: Box): void;
}

/** Wide, for one-dimensional codes. */
export const ScanFrame = memo(function ScanFrame({ onPlaced }: ScanFrameProps): ReactNode {
  const frame = useRef<View>(null);
  const report = (): void =>
    frame.current?.measure((_x, _y, width, height, x, y) => onPlaced({ x, y, width, height }));
  return (
    <View ref={frame} collapsable={false} onLayout={report} style={styles.frame}>
      {CORNERS.map((place, i) => (
        <View key={i} style={[styles.bracket, place]}>
          <View style={styles.stroke} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'stretch',
    flexGrow: 1,
    minHeight: 110,
    maxHeight: 200,
    marginHorizontal: space.md,
  },
  // A dark line outside the white one keeps the frame visible on a white label.
  bracket: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 2,
    borderLeftWidth: 2,
    borderTopLeftRadius: corner.card,
    borderColor: overCamera.scrim,
  },
  stroke: {
    flex: 1,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: corner.card - 2,
    borderColor: overCamera.ink,
  },
});
