import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { corner, space, usePalette, type Tone } from '@/ui/theme';

import { Words } from './Words';

/** Speaks on both phones, where live regions are Android's alone. Browsers go by the role. */
export function useAnnouncement(text: string | null | undefined, occasion?: unknown): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text, occasion]);
}

const LOOKS = {
  error: { ground: 'dangerWash', ink: 'danger' },
  caution: { ground: 'caution', ink: 'onCaution' },
  quiet: { ground: 'page', ink: 'muted' },
} satisfies Record<string, { ground: Tone; ink: Tone }>;

interface MessageProps {
  text: string | null | undefined;
  look?: keyof typeof LOOKS;
  /** Changes when the same text should be spoken again. */
  occasion?: unknown;
}

/** A banner that is also spoken, unless it is quiet. Nothing, without text. */
export function Message({ text, look = 'error', occasion }: MessageProps): ReactNode {
  const palette = usePalette();
  const { ground, ink } = LOOKS[look];
  const spoken = look !== 'quiet';
  useAnnouncement(spoken ? text : null, occasion);
  if (!text) return null;
  return (
    <Words
      role={spoken ? 'alert' : undefined}
      size={spoken ? 'strong' : 'body'}
      tone={ink}
      style={[styles.banner, { backgroundColor: palette[ground] }]}
    >
      {text}
    </Words>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.control,
    overflow: 'hidden',
  },
});
