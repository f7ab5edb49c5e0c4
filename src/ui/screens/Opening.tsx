import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { RescueReport } from '@/core/storage/outcomes';
import type { StorageFault } from '@/core/storage/storageError';
import { strings } from '@/i18n/strings';
import { Page } from '@/ui/components/Page';
import { Spinner } from '@/ui/components/Spinner';
import { StatusPanel } from '@/ui/components/StatusPanel';
import { layout, usePalette } from '@/ui/theme';

const words = strings.storage;

export function Opening({ rescuing }: { rescuing: boolean }): ReactNode {
  return (
    <View style={[layout.fill, { backgroundColor: usePalette().page }]}>
      <Spinner name={rescuing ? words.rescuing : words.opening} captioned={rescuing} />
    </View>
  );
}

function Outside(panel: ComponentProps<typeof StatusPanel>): ReactNode {
  return (
    <Page header={{ title: strings.appName }}>
      <StatusPanel {...panel} />
    </Page>
  );
}

export function OpeningFailed({
  fault,
  onRetry,
}: {
  fault: StorageFault;
  onRetry(): void;
}): ReactNode {
  const action = { title: strings.action.retry, onPress: onRetry };
  return (
    <Outside icon="alert" title={words.openFailed} help={words.openFault(fault)} action={action} />
  );
}

export function Damaged({
  failedBefore,
  onRescue,
}: {
  failedBefore: boolean;
  onRescue(): void;
}): ReactNode {
  const text = failedBefore ? words.rescueFailed : words.damaged;
  return <Outside icon="alert" {...text} action={{ title: words.rescue, onPress: onRescue }} />;
}

export function Rescued({
  report,
  onContinue,
}: {
  report: RescueReport;
  onContinue(): void;
}): ReactNode {
  const action = { title: strings.action.continue, onPress: onContinue };
  return (
    <Outside
      icon={report.complete ? 'check' : 'alert'}
      {...words.rescued(report)}
      action={action}
    />
  );
}
