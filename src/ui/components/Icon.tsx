import { SymbolView, type AndroidSymbol, type SFSymbol } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type ColorValue } from 'react-native';

const SYMBOLS = {
  about: ['info.circle', 'info'],
  alert: ['exclamationmark.triangle', 'warning'],
  back: ['chevron.left', 'arrow_back'],
  camera: ['camera', 'photo_camera'],
  check: ['checkmark', 'check'],
  close: ['xmark', 'close'],
  delete: ['trash', 'delete'],
  expand: ['chevron.down', 'keyboard_arrow_down'],
  keyboard: ['keyboard', 'keyboard'],
  list: ['list.bullet', 'list_alt'],
  lock: ['lock', 'lock'],
  menu: ['ellipsis', 'more_vert'],
  next: ['arrow.right', 'arrow_forward'],
  place: ['mappin.and.ellipse', 'location_on'],
  recent: ['clock', 'history'],
  scan: ['barcode.viewfinder', 'barcode_scanner'],
  search: ['magnifyingglass', 'search'],
  share: ['square.and.arrow.up', 'ios_share'],
  torch: ['flashlight.on.fill', 'flashlight_on'],
  zoom: ['plus.magnifyingglass', 'zoom_in'],
  vibration: ['iphone.radiowaves.left.and.right', 'vibration'],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof SYMBOLS;

interface IconProps {
  name: IconName;
  color: ColorValue;
  size?: number;
}

/** Decoration only: the control around an icon carries the name. */
export function Icon({ name, color, size = 24 }: IconProps): ReactNode {
  const [ios, material] = SYMBOLS[name];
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
