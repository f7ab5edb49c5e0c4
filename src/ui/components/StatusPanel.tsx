import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { strings } from '@/i18n/strings';
import { corner, layout, space, useLook } from '@/ui/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './Message';

interface StatusPanelProps extends Pick<ViewProps, 'style'> {
  icon: IconName;
  title: string;
  help?: string;
  /** The next step. */
  action?: ButtonProps;
  /** Another way on. */
  otherAction?: ButtonProps;
}

/** Stands in for content that is empty or failed: what happened, and the next step. */
export function StatusPanel(props: StatusPanelProps): ReactNode {
  const { icon, title, help, action, otherAction, style } = props;
  const { ground } = useLook();
  const failed = icon === 'alert';
  useAnnouncement(title);
  return (
    <View role={failed ? 'alert' : 'status'} style={[styles.panel, style]}>
      <View style={[styles.badge, failed ? ground.dangerWash : ground.accentWash]}>
        <Icon name={icon} size={32} tone={failed ? 'danger' : 'accent'} />
      </View>
      <AppText role="heading" size="title" style={layout.centredText}>
        {title}
      </AppText>
      {help && (
        <AppText tone="muted" style={layout.centredText}>
          {help}
        </AppText>
      )}
      {action && (
        <View style={styles.actions}>
          <Button {...action} style={styles.action} />
          {otherAction && <Button look="link" {...otherAction} />}
        </View>
      )}
    </View>
  );
}

export function ReadFailed({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <StatusPanel
      icon="alert"
      title={strings.storage.readFailed}
      help={strings.storage.readFailedHelp}
      action={{ title: strings.action.retry, onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  badge: { padding: space.lg, marginBottom: space.sm, borderRadius: corner.card + 2 },
  actions: { ...layout.wrap, alignSelf: 'stretch', justifyContent: 'center', marginTop: space.sm },
  action: { paddingHorizontal: space.xl },
});
