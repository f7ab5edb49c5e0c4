import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corner, layout, overCamera, space } from '@/ui/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Words } from './Words';

interface CameraButtonProps {
  name: string;
  icon?: IconName;
  text?: string;
  /** Makes the button a toggle. */
  on?: boolean;
  onPress(): void;
}

/** A round, translucent control over the picture. */
export function CameraButton({ name, icon, text, on, onPress }: CameraButtonProps): ReactNode {
  const color = on ? overCamera.ground : overCamera.ink;
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={name}
      aria-checked={on}
      onPress={onPress}
      style={[styles.button, icon && text ? styles.wide : null, on && styles.on]}
    >
      {icon && <Icon name={icon} color={color} size={22} />}
      {text && (
        <Words size="strong" style={[layout.shrink, { color }]}>
          {text}
        </Words>
      )}
    </Touchable>
  );
}

export function CameraCaption({ text }: { text: string }): ReactNode {
  return (
    <Words size="tag" style={styles.caption}>
      {text}
    </Words>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    paddingHorizontal: space.sm,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: overCamera.edge,
    backgroundColor: overCamera.scrim,
  },
  wide: { flexShrink: 1, paddingHorizontal: space.lg },
  on: { backgroundColor: overCamera.ink, borderColor: overCamera.scrim },
  caption: {
    alignSelf: 'center',
    textAlign: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    borderRadius: corner.card,
    overflow: 'hidden',
    color: overCamera.ink,
    backgroundColor: overCamera.scrim,
  },
});
