import { useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Notice } from '@/core/counting/notice';
import type { RecentCount } from '@/core/records/journal';
import { strings } from '@/i18n/strings';
import { Cover } from '@/ui/components/Cover';
import { Message } from '@/ui/components/Message';
import { noticeMessage } from '@/ui/components/noticeMessage';
import { Header } from '@/ui/components/Page';
import { RecentLine, type RecentActions } from '@/ui/components/RecentLine';
import { Spinner } from '@/ui/components/Spinner';
import { ReadFailed, StatusPanel } from '@/ui/components/StatusPanel';
import { layout, space } from '@/ui/theme';

export interface RecentCountsProps {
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

export function RecentCounts({ counts, failed, notice, ...props }: RecentCountsProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlatList<RecentCount>>(null);
  const listArea = useRef<View>(null);
  const offset = useRef(0);

  function bringIntoView(row: View): void {
    listArea.current?.measureInWindow((_x, listTop, _width, listHeight) =>
      row.measureInWindow((_x, rowTop, _width, rowHeight) => {
        const hidden = rowTop + rowHeight + space.sm - (listTop + listHeight);
        if (hidden <= 0) return;
        list.current?.scrollToOffset({ offset: offset.current + hidden, animated: false });
      }),
    );
  }

  const empty = counts ? (
    <StatusPanel icon="recent" title={words.empty} help={words.emptyHelp} />
  ) : (
    <Spinner name={strings.loading} />
  );
  return (
    <Cover name={words.title} onEscape={props.onClose}>
      <Header title={words.title} exit={{ title: strings.action.back, onPress: props.onClose }} />
      <View ref={listArea} collapsable={false} style={layout.fill}>
        <FlatList
          ref={list}
          data={failed ? [] : counts}
          keyExtractor={keyOf}
          renderItem={({ item }) => (
            <RecentLine
              count={item}
              all={counts ?? []}
              actions={props.actions}
              onOpened={bringIntoView}
            />
          )}
          onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.list}
          ListEmptyComponent={failed ? <ReadFailed onRetry={props.onRetry} /> : empty}
        />
      </View>
      <View style={[notice && styles.notice, { marginBottom: bottom }]}>
        <Message {...noticeMessage(notice)} />
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.lg },
  notice: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
