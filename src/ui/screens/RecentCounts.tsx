import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Notice } from '@/core/counting/phase';
import type { RecentCount } from '@/core/records/journal';
import { strings } from '@/i18n/strings';
import type { FieldBinding } from '@/ui/components/Field';
import { NoticeBanner } from '@/ui/components/Guidance';
import { KeyCatcher } from '@/ui/components/KeyCatcher';
import { RecentLine, type RecentActions } from '@/ui/components/RecentLine';
import { Sheet, SheetTitle } from '@/ui/components/Sheet';
import { Spinner } from '@/ui/components/Spinner';
import { ReadFailed, StatusPanel } from '@/ui/components/StatusPanel';

export interface RecentCountsProps extends RecentActions {
  /** Undefined while loading. */
  lines: RecentCount[] | undefined;
  failed: boolean;
  notice: Notice | null;
  hardware: FieldBinding;
  onRetry(): void;
  onClose(): void;
}

const words = strings.recent;
const keyOf = (line: RecentCount): string => `${line.id} ${line.seq}`;

export function RecentCounts(props: RecentCountsProps): ReactNode {
  const { lines, onCountAgain, onUndo, onMove } = props;
  const empty = lines ? (
    <StatusPanel icon="recent" title={words.empty} help={words.emptyHelp} />
  ) : (
    <Spinner name={strings.loading} />
  );
  return (
    <Sheet name={words.title} onDismiss={props.onClose} tall>
      <KeyCatcher field={props.hardware} />
      <SheetTitle title={words.title} action={strings.action.back} onAction={props.onClose} />
      <FlatList
        data={props.failed ? [] : lines}
        keyExtractor={keyOf}
        renderItem={({ item }) => <RecentLine line={item} {...{ onCountAgain, onUndo, onMove }} />}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.list}
        ListEmptyComponent={props.failed ? <ReadFailed onRetry={props.onRetry} /> : empty}
      />
      <NoticeBanner notice={props.notice} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });
