import { Linking } from 'react-native';

export function openSystemSettings(): Promise<void> {
  return Linking.openSettings();
}
