import type { ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Problem } from '@/core/problem';
import type { Count, CountRecord } from '@/core/records/record';
import type { Listing } from '@/core/records/search';
import { strings } from '@/i18n/strings';
import { Input, type FieldBinding } from '@/ui/components/Field';
import { ListCell } from '@/ui/components/ListCell';
import { LocationFilterChip, type LocationChoice } from '@/ui/components/LocationFilterChip';
import { Message } from '@/ui/components/Message';
import { RecordLine } from '@/ui/components/RecordLine';
import { Spinner } from '@/ui/components/Spinner';
import { ReadFailed, StatusPanel } from '@/ui/components/StatusPanel';
import { layout, space } from '@/ui/theme';

export interface ReviewProps {
  search: FieldBinding;
  searchProblem: Problem | null;
  location: LocationChoice;
  listing: Listing | undefined;
  /** A search is on its way. `listing` is then the one before. */
  loading: boolean;
  failed: boolean;
  /** What Record Detail has just saved. */
  saved: Count | null;
  onEndReached(): void;
  onRetry(): void;
  onOpen(id: string): void;
  onStart(): void;
}

const keyOf = (record: CountRecord): string => record.id;

export function Review(props: ReviewProps): ReactNode {
  const { listing, searchProblem, saved, onOpen } = props;
  return (
    <View style={layout.fill}>
      <View style={styles.controls}>
        <Input
          {...props.search}
          name={strings.field.search}
          icon="search"
          placeholder={strings.review.searchExample}
          enterKeyHint="search"
          clearButtonMode="while-editing"
          invalid={searchProblem !== null}
        />
        <Message text={searchProblem && strings.explain(searchProblem)} />
        <View style={layout.row}>
          <View style={layout.fill}>
            <LocationFilterChip {...props.location} />
          </View>
          <View>{props.loading && listing && <Spinner name={strings.loading} />}</View>
        </View>
      </View>
      <FlatList
        // A new search starts at the top.
        key={JSON.stringify(listing?.search)}
        testID="record-list"
        data={listing?.rows}
        keyExtractor={keyOf}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => <RecordLine record={item} onOpen={onOpen} />}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<NoRows {...props} />}
        ListFooterComponent={listing?.rows.length ? <MoreRows {...props} /> : null}
        style={styles.steady}
      />
      {saved && (
        <ScrollView tabIndex={0} style={styles.foot} contentContainerStyle={styles.saved}>
          <Message
            look="note"
            text={strings.review.saved(saved)}
            detail={strings.review.savedHelp}
          />
        </ScrollView>
      )}
    </View>
  );
}

function MoreRows({ listing, failed, onRetry }: ReviewProps): ReactNode {
  if (failed) return <ReadFailed onRetry={onRetry} />;
  return listing?.hasMore ? <Spinner name={strings.loading} /> : null;
}

function NoRows({ listing, failed, onRetry, onStart }: ReviewProps): ReactNode {
  if (failed) return <ReadFailed onRetry={onRetry} />;
  if (!listing) return <Spinner name={strings.loading} />;
  const words = strings.review;
  if (listing.search.query !== '' || listing.search.location !== 'all') {
    return <StatusPanel icon="search" title={words.noMatches} help={words.noMatchesHelp} />;
  }
  return (
    <StatusPanel
      icon="scan"
      title={words.empty}
      action={{ title: strings.action.start, onPress: onStart }}
    />
  );
}

const styles = StyleSheet.create({
  controls: { padding: space.lg, paddingBottom: space.md, gap: space.sm },
  list: { flexGrow: 1 },
  // A browser would otherwise scroll after an edited row, which moves to the top.
  steady: { overflowAnchor: 'none' } as ViewStyle,
  foot: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  saved: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
