import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corner, layout, overCamera, space } from '@/ui/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface CameraButtonProps {
  name: string;
  icon?: IconName;
  text?: string;
  /** Makes the button a toggle. */
  on?: boolean;
  /** Looks switched on, without being a toggle. */
  lit?: boolean;
  onPress(): void;
}

/** A round, translucent control over the picture. */
export function CameraButton({
  name,
  icon,
  text,
  on,
  lit = on,
  onPress,
}: CameraButtonProps): ReactNode {
  const color = lit ? overCamera.ground : overCamera.ink;
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={name}
      aria-checked={on}
      onPress={onPress}
      style={[styles.button, icon && text ? styles.wide : null, lit && styles.on]}
    >
      {icon && <Icon name={icon} color={color} size={22} />}
      {Boolean(text) && (
        <AppText size="strong" style={[layout.shrink, { color }]}>
          {text}
        </AppText>
      )}
    </Touchable>
  );
}

export function CameraCaption({ text }: { text: string }): ReactNode {
  return (
    <AppText size="tag" style={styles.caption}>
      {text}
    </AppText>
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
  wide: { flexShrink: 1, maxWidth: '100%', paddingHorizontal: space.md },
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
