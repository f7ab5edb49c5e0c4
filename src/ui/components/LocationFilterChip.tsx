import type { ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { locationKey, type Location, type LocationFilter } from '@/core/records/location';
import { strings } from '@/i18n/strings';
import { corner, layout, space, usePalette } from '@/ui/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Option } from './Option';
import { Backdrop, Popup } from './Prompt';
import { ReadFailed } from './StatusPanel';
import { Touchable } from './Touchable';

export interface LocationChoice {
  filter: LocationFilter;
  locations: Location[];
  /** Whether the list of locations is showing. */
  isOpen: boolean;
  failed: boolean;
  onOpen(isOpen: boolean): void;
  onRetry(): void;
  onChoose(filter: LocationFilter): void;
}

const keyOf = (filter: LocationFilter): string =>
  filter === 'all' ? filter : `only ${locationKey(filter.only)}`;

export function LocationFilterChip(props: LocationChoice): ReactNode {
  const palette = usePalette();
  const active = props.filter !== 'all';
  const tone = active ? 'accent' : 'ink';
  return (
    <>
      <Touchable
        aria-expanded={props.isOpen}
        onPress={() => {
          Keyboard.dismiss();
          props.onOpen(true);
        }}
        style={[styles.chip, { backgroundColor: active ? palette.accentWash : palette.well }]}
      >
        <Icon name="place" size={18} tone={tone} />
        <AppText size="tag" tone={tone} style={layout.shrink}>
          {strings.filter(props.filter)}
        </AppText>
        <Icon name="expand" size={18} tone={tone} />
      </Touchable>
      {props.isOpen && <LocationList {...props} onClose={() => props.onOpen(false)} />}
    </>
  );
}

function LocationList(props: LocationChoice & { onClose(): void }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // Aisle 2 before Aisle 10.
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  const sorted = [...props.locations].sort((a, b) => compare(a ?? '', b ?? ''));
  const filters: LocationFilter[] = ['all', ...sorted.map((only) => ({ only }))];
  return (
    <Popup name={strings.review.filterTitle} onDismiss={props.onClose}>
      <View style={[styles.popup, { paddingBottom: bottom + space.md }]}>
        <Backdrop onPress={props.onClose} />
        <Card style={styles.card}>
          <AppText role="heading" size="title">
            {strings.review.filterTitle}
          </AppText>
          <FlatList
            data={filters}
            keyExtractor={keyOf}
            ListFooterComponent={props.failed ? <ReadFailed onRetry={props.onRetry} /> : null}
            renderItem={({ item }) => {
              const chosen = keyOf(item) === keyOf(props.filter);
              return (
                <Option
                  title={strings.filter(item)}
                  icon={chosen ? 'check' : 'place'}
                  tone={chosen ? 'accent' : 'ink'}
                  accessibilityState={{ selected: chosen }}
                  onPress={() => {
                    props.onChoose(item);
                    props.onClose();
                  }}
                />
              );
            }}
          />
        </Card>
      </View>
    </Popup>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: corner.sheet,
  },
  popup: { flex: 1, justifyContent: 'flex-end', padding: space.md },
  card: { maxHeight: '75%', gap: space.sm },
});
