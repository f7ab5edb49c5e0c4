import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { RescueReport, Unsaved } from '@/core/storage/outcomes';
import type { StorageFault } from '@/core/storage/storageError';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Message } from '@/ui/components/Message';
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

interface OutsideProps extends ComponentProps<typeof StatusPanel> {
  /** What was being entered when damage was found. */
  unsaved?: Unsaved[];
  footer?: ReactNode;
}

function Outside({ unsaved = [], footer, ...panel }: OutsideProps): ReactNode {
  return (
    <Page header={{ title: strings.appName }} footer={footer}>
      {unsaved.length > 0 && (
        <Message look="caution" text={words.unsaved} detail={unsaved.map(words.unsavedCount)} />
      )}
      <StatusPanel {...panel} />
    </Page>
  );
}

/** Damage to the file's header or schema can look like any of these. */
const MAY_BE_DAMAGE: StorageFault[] = ['newer', 'read-only', 'io', 'unknown'];

export function OpeningFailed(props: {
  fault: StorageFault;
  onRetry(): void;
  onRescue(): void;
}): ReactNode {
  return (
    <Outside
      icon="alert"
      title={words.openFailed}
      help={words.openFault(props.fault)}
      action={{ title: strings.action.retry, onPress: props.onRetry }}
      footer={
        MAY_BE_DAMAGE.includes(props.fault) && (
          <>
            <Message look="note" text={words.mayBeDamage} detail={words.damaged.help} />
            <Button title={words.rescue} look="plain" onPress={props.onRescue} />
          </>
        )
      }
    />
  );
}

export function Damaged(props: {
  failedBefore: boolean;
  unsaved: Unsaved[];
  onRescue(): void;
}): ReactNode {
  const text = props.failedBefore ? words.rescueFailed : words.damaged;
  return (
    <Outside
      icon="alert"
      {...text}
      unsaved={props.unsaved}
      action={{ title: words.rescue, onPress: props.onRescue }}
    />
  );
}

export function Rescued({
  report,
  unsaved,
  onContinue,
}: {
  report: RescueReport;
  unsaved: Unsaved[];
  onContinue(): void;
}): ReactNode {
  return (
    <Outside
      icon={report.loss ? 'alert' : 'check'}
      {...words.rescued(report, unsaved.length > 0)}
      unsaved={unsaved}
      action={{ title: strings.action.continue, onPress: onContinue }}
    />
  );
}
