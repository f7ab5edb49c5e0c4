import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Notice } from '@/core/counting/notice';
import type { RecentCount } from '@/core/records/journal';
import { strings } from '@/i18n/strings';
import { NoticeBanner } from '@/ui/components/Guidance';
import { useAnnouncement } from '@/ui/components/Message';
import { RecentLine, type RecentActions } from '@/ui/components/RecentLine';
import { Sheet, SheetTitle } from '@/ui/components/Sheet';
import { Spinner } from '@/ui/components/Spinner';
import { ReadFailed, StatusPanel } from '@/ui/components/StatusPanel';
import { Veil } from '@/ui/components/Veil';

export interface RecentCountsProps {
  /** Under the sheet or a prompt, the list is hidden and keeps its place. */
  shown: boolean;
  /** Undefined while loading. */
  counts: RecentCount[] | undefined;
  failed: boolean;
  notice: Notice | null;
  actions: RecentActions;
  onRetry(): void;
  onClose(): void;
}

const words = strings.recent;
const keyOf = (count: RecentCount): string => String(count.id);

export function RecentCounts({
  shown,
  counts,
  failed,
  notice,
  actions,
  onRetry,
  onClose,
}: RecentCountsProps): ReactNode {
  useAnnouncement(shown ? words.title : null);
  const empty = counts ? (
    <StatusPanel icon="recent" title={words.empty} help={words.emptyHelp} />
  ) : (
    <Spinner name={strings.loading} />
  );
  return (
    <Veil depth={shown ? 'front' : 'hidden'} fills>
      <Sheet name={words.title} closed={!shown} onDismiss={onClose} tall>
        <SheetTitle title={words.title} action={strings.action.back} onAction={onClose} />
        <FlatList
          data={failed ? [] : counts}
          keyExtractor={keyOf}
          renderItem={({ item }) => (
            <RecentLine count={item} all={counts ?? []} actions={actions} />
          )}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.list}
          ListEmptyComponent={failed ? <ReadFailed onRetry={onRetry} /> : empty}
        />
        <NoticeBanner notice={notice} />
      </Sheet>
    </Veil>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });
