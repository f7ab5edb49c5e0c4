import type { ReactNode } from 'react';

import { strings } from '@/i18n/strings';
import { Page } from '@/ui/components/Page';
import { StatusPanel } from '@/ui/components/StatusPanel';
import { SystemLook } from '@/ui/components/SystemLook';

/** The error's own text is not shown: it could hold a barcode, and would not help. */
export function Crash({ onRestart }: { onRestart(): void }): ReactNode {
  const { title, help, restart } = strings.crash;
  return (
    <SystemLook>
      <Page header={{ title: strings.appName }}>
        <StatusPanel
          icon="alert"
          title={title}
          help={help}
          action={{ title: restart, onPress: onRestart }}
        />
      </Page>
    </SystemLook>
  );
}
