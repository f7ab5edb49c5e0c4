import { useCallback, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';

import type { Problem } from '@/core/problem';
import type { CountRecord } from '@/core/record';
import type { Listing } from '@/core/search';
import { strings } from '@/i18n/strings';
import { Input } from '@/ui/components/Field';
import { Icon } from '@/ui/components/Icon';
import { LocationFilterChip, type LocationChoice } from '@/ui/components/LocationFilterChip';
import { Message } from '@/ui/components/Message';
import { RecordLine } from '@/ui/components/RecordLine';
import { ReadFailed, Signpost } from '@/ui/components/Signpost';
import { layout, space, usePalette } from '@/ui/theme';

export interface ReviewProps {
  search: string;
  searchProblem: Problem | null;
  location: LocationChoice;
  listing: Listing | undefined;
  failed: boolean;
  onSearch(text: string): void;
  onEndReached(): void;
  onRetry(): void;
  onOpen(id: string): void;
  onStart(): void;
}

const keyOf = (record: CountRecord): string => record.id;

export function Review(props: ReviewProps): ReactNode {
  const { listing, searchProblem, onOpen } = props;
  const renderItem = useCallback<ListRenderItem<CountRecord>>(
    ({ item }) => <RecordLine record={item} onOpen={onOpen} />,
    [onOpen],
  );
  return (
    <View style={layout.fill}>
      <View style={styles.controls}>
        <View style={styles.search}>
          <Input
            name={strings.field.search}
            placeholder={strings.review.searchExample}
            enterKeyHint="search"
            submitBehavior="blurAndSubmit"
            clearButtonMode="while-editing"
            invalid={searchProblem !== null}
            value={props.search}
            onChangeText={props.onSearch}
            style={styles.input}
          />
          <View style={styles.lens}>
            <Icon name="search" size={20} color={usePalette().muted} />
          </View>
        </View>
        <Message text={searchProblem && strings.explain(searchProblem)} />
        <LocationFilterChip {...props.location} />
      </View>
      <FlatList
        // A new search starts at the top.
        key={JSON.stringify([listing?.query, listing?.location])}
        testID="record-list"
        data={listing?.rows}
        keyExtractor={keyOf}
        renderItem={renderItem}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<NoRows {...props} />}
      />
    </View>
  );
}

function NoRows({ listing, failed, onRetry, onStart }: ReviewProps): ReactNode {
  if (failed) return <ReadFailed onRetry={onRetry} />;
  if (!listing) return null;
  const words = strings.review;
  if (listing.query !== '' || listing.location !== 'all') {
    return <Signpost icon="search" title={words.noMatches} help={words.noMatchesHelp} />;
  }
  return (
    <Signpost
      icon="scan"
      title={words.empty}
      action={{ title: strings.action.start, onPress: onStart }}
    />
  );
}

const styles = StyleSheet.create({
  controls: { padding: space.lg, paddingBottom: space.md, gap: space.sm },
  search: { justifyContent: 'center' },
  input: { paddingLeft: space.xxl + space.sm },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  list: { flexGrow: 1 },
});
