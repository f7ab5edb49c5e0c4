import type { ViewProps } from 'react-native';

/** Browsers go by `aria-modal`. VoiceOver stays inside only with the prop of its own. */
export function dialogProps(name: string, onEscape?: () => void): ViewProps {
  return {
    role: 'dialog',
    'aria-modal': true,
    accessibilityViewIsModal: true,
    'aria-label': name,
    onAccessibilityEscape: onEscape,
  };
}
