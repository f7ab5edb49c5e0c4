import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n/strings';
import { corner, layout, space, usePalette } from '@/ui/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './Message';

interface StatusPanelProps {
  icon: IconName;
  title: string;
  help?: string;
  action?: { title: string; onPress(): void };
}

/** Stands in for content that is empty or failed: what happened, and the one next step. */
export function StatusPanel({ icon, title, help, action }: StatusPanelProps): ReactNode {
  const palette = usePalette();
  const failed = icon === 'alert';
  useAnnouncement(failed ? title : null);
  return (
    <View role={failed ? 'alert' : undefined} style={styles.panel}>
      <View
        style={[
          styles.badge,
          { backgroundColor: failed ? palette.dangerWash : palette.accentWash },
        ]}
      >
        <Icon name={icon} size={32} color={failed ? palette.danger : palette.accent} />
      </View>
      <AppText role="heading" size="title" style={layout.centredText}>
        {title}
      </AppText>
      {help && (
        <AppText tone="muted" style={layout.centredText}>
          {help}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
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
    gap: space.md,
    padding: space.xl,
  },
  badge: { padding: space.lg, borderRadius: corner.round },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
