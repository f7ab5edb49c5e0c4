import { isRunningInExpoGo } from 'expo';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useScreenNavigation } from './useScreenNavigation';

/**
 * On iOS each screen says what it wants, since the call behind StatusBar is deprecated there. That
 * needs a key in Info.plist, which Expo Go has turned off.
 */
const isSetByScreen = Platform.OS === 'ios' && !isRunningInExpoGo();

/** For the root of the app. */
export const USUAL_STATUS_BAR: ReactNode = isSetByScreen ? null : <StatusBar style="auto" />;

/** Makes the status bar light while the camera is under it. What it returns must be drawn. */
export function useStatusBar(isOverCamera: boolean): ReactNode {
  const navigation = useScreenNavigation();
  const style = isOverCamera ? 'light' : 'auto';
  useEffect(() => {
    if (isSetByScreen) navigation.setOptions({ statusBarStyle: style });
  }, [navigation, style]);
  return isSetByScreen ? null : <StatusBar style={style} />;
}
