import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n/strings';
import { layout, space, usePalette } from '@/ui/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { useAnnouncement } from './Message';

type Obstacle = 'unasked' | 'denied-can-ask' | 'denied' | 'denied-no-settings' | 'failed';
type Step = 'ask' | 'settings' | 'recheck' | 'restart';
export type CameraState = 'checking' | 'running' | Obstacle;

export interface CameraAccess {
  state: CameraState;
  onStep(step: Step): void;
}

const STEPS: Record<Obstacle, Step[]> = {
  unasked: ['ask'],
  'denied-can-ask': ['ask', 'settings'],
  denied: ['settings'],
  'denied-no-settings': ['recheck'],
  failed: ['restart'],
};

/** Why there is no picture, and the steps that would bring one. */
export function CameraNotice({
  state,
  brief,
  onStep,
}: CameraAccess & { state: Obstacle; brief: boolean }): ReactNode {
  const { title, help } = strings.camera[state];
  const { accent } = usePalette();
  useAnnouncement(title);
  if (brief) {
    const step = STEPS[state].at(-1)!;
    return (
      <Card role="status" style={styles.line}>
        <AppText size="note" tone="muted">
          {strings.scanner.cameraOff}
        </AppText>
        <Button
          title={strings.cameraStep[step]}
          look="link"
          size="tag"
          onPress={() => onStep(step)}
        />
      </Card>
    );
  }
  return (
    <Card role="status" style={styles.card}>
      <View style={layout.row}>
        <Icon name="camera" color={accent} />
        <AppText size="strong" style={layout.shrink}>
          {title}
        </AppText>
      </View>
      <AppText tone="muted">{help}</AppText>
      <View style={layout.wrap}>
        {STEPS[state].map((step, i) => (
          <Button
            key={step}
            title={strings.cameraStep[step]}
            look={i === 0 ? 'main' : 'plain'}
            onPress={() => onStep(step)}
            style={layout.grow}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, marginVertical: 'auto' },
  line: { ...layout.wrap, justifyContent: 'space-between', padding: 0, paddingLeft: space.md },
});
