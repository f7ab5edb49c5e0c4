import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { strings } from '@/i18n/strings';
import type { IconName } from '@/ui/components/Icon';
import { StatusPanel } from '@/ui/components/StatusPanel';
import { space } from '@/ui/theme';

/** Why there is no picture. The camera is `paused` while a hardware scanner is in use. */
type Obstacle =
  'unasked' | 'denied-can-ask' | 'denied' | 'denied-no-settings' | 'failed' | 'paused';
type Step = 'ask' | 'settings' | 'recheck' | 'restart' | 'resume';
export type CameraState = 'checking' | 'running' | Obstacle;

export interface CameraAccess {
  state: CameraState;
  onStep(step: Step): void;
}

const NOTICES: Record<Obstacle, { icon: IconName; step: Step; otherStep?: Step }> = {
  unasked: { icon: 'camera', step: 'ask' },
  'denied-can-ask': { icon: 'cameraOff', step: 'ask', otherStep: 'settings' },
  denied: { icon: 'cameraOff', step: 'settings' },
  'denied-no-settings': { icon: 'cameraOff', step: 'recheck' },
  failed: { icon: 'cameraOff', step: 'restart' },
  paused: { icon: 'scanner', step: 'resume' },
};

type Action = NonNullable<ComponentProps<typeof StatusPanel>['action']>;

/** Says why there is no picture, with the steps that would bring one. */
export function CameraNotice({ state, onStep }: CameraAccess): ReactNode {
  if (state === 'checking' || state === 'running') return null;
  const { icon, step, otherStep } = NOTICES[state];
  const actionFor = (taken: Step): Action => ({
    title: strings.cameraStep[taken],
    onPress: () => onStep(taken),
  });
  return (
    <StatusPanel
      {...strings.camera[state]}
      icon={icon}
      action={{ ...actionFor(step), look: state === 'paused' ? 'link' : 'soft' }}
      otherAction={otherStep && actionFor(otherStep)}
      style={styles.panel}
    />
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, paddingTop: space.sm, paddingHorizontal: space.xl },
});
