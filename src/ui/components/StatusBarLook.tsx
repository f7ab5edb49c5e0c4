import { isRunningInExpoGo } from 'expo';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * On iOS each screen says what it wants, since the call behind StatusBar is deprecated there. That
 * needs a key in Info.plist, which Expo Go has turned off.
 */
const isSetByScreen = Platform.OS === 'ios' && !isRunningInExpoGo();

/** The screen options that go with `style="light"`. */
export const LIGHT_STATUS_BAR = isSetByScreen ? ({ statusBarStyle: 'light' } as const) : {};

export function StatusBarLook({ style }: { style: 'auto' | 'light' }): ReactNode {
  return isSetByScreen ? null : <StatusBar style={style} />;
}
