import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { StorageFault } from '@/core/storageError';
import { strings } from '@/i18n/strings';
import { Page } from '@/ui/components/Page';
import { Signpost } from '@/ui/components/Signpost';
import { layout, usePalette } from '@/ui/theme';

export function Opening(): ReactNode {
  const { page, accent } = usePalette();
  return (
    <ActivityIndicator
      aria-label={strings.storage.opening}
      color={accent}
      style={[layout.fill, { backgroundColor: page }]}
    />
  );
}

export function OpeningFailed({
  fault,
  onRetry,
}: {
  fault: StorageFault;
  onRetry(): void;
}): ReactNode {
  return (
    <Page header={{ title: strings.appName }}>
      <Signpost
        icon="alert"
        title={strings.storage.openFailed}
        help={strings.storage.openFault(fault)}
        action={{ title: strings.action.retry, onPress: onRetry }}
      />
    </Page>
  );
}
