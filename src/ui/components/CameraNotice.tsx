import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n/strings';
import { layout, space, usePalette } from '@/ui/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { useAnnouncement } from './Message';
import { Words } from './Words';

type Obstacle = keyof typeof strings.camera;
export type CameraState = 'checking' | 'running' | Obstacle;

/** Why there is no picture, and the step that would bring one. */
export function CameraNotice({
  state,
  onAction,
}: {
  state: Obstacle;
  onAction(): void;
}): ReactNode {
  const { title, help, action } = strings.camera[state];
  useAnnouncement(title);
  return (
    <Card role="status" style={styles.card}>
      <View style={layout.row}>
        <Icon name="camera" color={usePalette().accent} />
        <Words size="strong" style={layout.shrink}>
          {title}
        </Words>
      </View>
      <Words tone="muted">{help}</Words>
      <Button title={action} onPress={onAction} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'stretch', gap: space.md } });
