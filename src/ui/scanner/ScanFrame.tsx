import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Box } from '@/core/labelPicker/placement';
import { corner, looks } from '@/ui/theme';

const { ink, accent } = looks.camera.palette;
const SHADOW = 'rgba(0,0,0,0.35)';

/** One bracket, mirrored into each corner. */
const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ scaleX: -1 }] },
  { bottom: 0, left: 0, transform: [{ scaleY: -1 }] },
  { bottom: 0, right: 0, transform: [{ scale: -1 }] },
];

export function ScanFrame({ box }: { box: Box }): ReactNode {
  const { x: left, y: top, width, height } = box;
  return (
    <View testID="scan-frame" style={[styles.frame, { left, top, width, height }]}>
      {CORNERS.map((place, i) => (
        <View key={i} style={[styles.bracket, place]}>
          <View style={styles.stroke} />
        </View>
      ))}
      <View style={styles.centre} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  centre: {
    width: 14,
    height: 14,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: ink,
    backgroundColor: accent,
  },
  // A dark line outside the white one keeps the frame visible on a white label.
  bracket: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderTopLeftRadius: corner.card,
    borderColor: SHADOW,
  },
  stroke: {
    flex: 1,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: corner.card - 1,
    borderColor: ink,
  },
});
