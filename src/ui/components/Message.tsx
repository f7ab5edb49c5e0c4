import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { corner, layout, space, useLook, type Tone } from '@/ui/theme';

import { AppText } from './AppText';
import { Button } from './Button';

/**
 * Speaks on both phones, where live regions are Android's alone. Browsers go by the role, and lack
 * the call. Without the options, VoiceOver breaks off as soon as the screen or the focus changes.
 */
export function useAnnouncement(text: string | null | undefined, occasion?: unknown): void {
  useEffect(() => {
    if (text)
      AccessibilityInfo.announceForAccessibilityWithOptions?.(text, {
        queue: true,
        priority: 'high',
      });
  }, [text, occasion]);
}

const LOOKS = {
  error: { ground: 'dangerWash', ink: 'danger', role: 'alert' },
  caution: { ground: 'caution', ink: 'onCaution', role: 'alert' },
  note: { ground: 'accentWash', ink: 'accent', role: 'status' },
} as const satisfies Record<string, { ground: Tone; ink: Tone; role: string }>;

export interface MessageProps {
  text: string | null | undefined;
  /** Quieter words. They follow the text if there is room, and otherwise go under it. */
  detail?: string | string[];
  look?: keyof typeof LOOKS;
  action?: { title: string; onPress(): void };
  /** Changes when the same text should be spoken again. */
  occasion?: unknown;
}

/** A banner that is also spoken. Nothing, without text. */
export function Message({ text, ...rest }: MessageProps): ReactNode {
  return text ? <Banner text={text} {...rest} /> : null;
}

function Banner({ text, detail = [], look = 'error', action, occasion }: MessageProps): ReactNode {
  const grounds = useLook().ground;
  const { ground, ink, role } = LOOKS[look];
  useAnnouncement([text, detail].flat().join('. '), occasion);
  return (
    <View style={[styles.banner, action && styles.withAction, grounds[ground]]}>
      <View role={role} style={styles.words}>
        <AppText size="message" tone={ink}>
          {text}
        </AppText>
        {[detail].flat().map((line) => (
          <AppText key={line} size="small" tone={ink}>
            {line}
          </AppText>
        ))}
      </View>
      {action && <Button {...action} look="card" size="tag" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...layout.wrap, rowGap: 0, paddingHorizontal: space.md, borderRadius: corner.control },
  withAction: { padding: space.xs, paddingRight: space.xs },
  // It does not shrink: Yoga would then ignore the basis, and never wrap the action under it.
  words: {
    ...layout.wrap,
    flexGrow: 9,
    flexBasis: 150,
    justifyContent: 'space-between',
    rowGap: 2,
    paddingVertical: space.sm + 2,
  },
  action: { flexGrow: 1, borderRadius: corner.control - 2 },
});
