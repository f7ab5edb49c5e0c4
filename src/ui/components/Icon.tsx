import { SymbolView, type AndroidSymbol, type SFSymbol } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePalette, type Tone } from '@/ui/theme';

const SYMBOLS = {
  about: ['info.circle', 'info'],
  alert: ['exclamationmark.triangle', 'warning'],
  back: ['chevron.left', 'arrow_back'],
  backspace: ['delete.left', 'backspace'],
  camera: ['camera', 'photo_camera'],
  cameraOff: ['video.slash', 'no_photography'],
  check: ['checkmark', 'check'],
  clear: ['xmark.circle.fill', 'cancel'],
  close: ['xmark', 'close'],
  collapse: ['chevron.up', 'keyboard_arrow_up'],
  delete: ['trash', 'delete'],
  edit: ['pencil', 'edit'],
  expand: ['chevron.down', 'keyboard_arrow_down'],
  keyboard: ['keyboard', 'keyboard'],
  list: ['list.bullet', 'list_alt'],
  lock: ['lock', 'lock'],
  menu: ['ellipsis', 'more_vert'],
  next: ['arrow.right', 'arrow_forward'],
  open: ['chevron.right', 'chevron_right'],
  place: ['mappin.and.ellipse', 'location_on'],
  recent: ['clock', 'history'],
  scan: ['barcode.viewfinder', 'barcode_scanner'],
  scanner: ['barcode', 'barcode_reader'],
  search: ['magnifyingglass', 'search'],
  share: ['square.and.arrow.up', 'ios_share'],
  torch: ['flashlight.on.fill', 'flashlight_on'],
  undo: ['arrow.uturn.backward', 'undo'],
  waiting: ['hourglass', 'hourglass_empty'],
  zoom: ['plus.magnifyingglass', 'zoom_in'],
  vibration: ['iphone.radiowaves.left.and.right', 'vibration'],
  vibrationOff: ['iphone.slash', 'mobile_off'],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof SYMBOLS;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the control around an icon carries the name. */
export function Icon({ name, tone = 'ink', size = 24 }: IconProps): ReactNode {
  const [ios, material] = SYMBOLS[name];
  const color = usePalette()[tone];
  const { fontScale } = useWindowDimensions();
  // Android draws a symbol as text, which would grow with the text size and out of its box.
  const glyphSize = Platform.select({ android: size / fontScale, default: size });
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        tintColor={color}
        size={glyphSize}
        style={[styles.centred, { width: size, height: size }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
