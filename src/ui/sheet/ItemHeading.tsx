import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/core/counting/entry';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { useAnnouncement } from '@/ui/components/Message';
import { LocationPill } from '@/ui/components/Pill';
import { layout, space, target, type TextSize } from '@/ui/theme';

export interface HeadingActions {
  cancel(entry: Entry): void;
  openLocation(): void;
}

interface ItemHeadingProps {
  /** Undefined while the sheet is closed. The heading then stays mounted, for the next item. */
  entry: Entry | undefined;
  busy: boolean;
  actions: HeadingActions;
}

/** The barcode, its location and the ways out. These never scroll away. */
export function ItemHeading({ entry, busy, actions }: ItemHeadingProps): ReactNode {
  return (
    <>
      <View style={styles.row}>
        <Code barcode={entry?.label.barcode ?? ''} />
        <Button
          title={strings.action.cancel}
          look="link"
          disabled={busy}
          surface={entry?.serial}
          onPress={() => entry && actions.cancel(entry)}
          style={styles.link}
        />
      </View>
      <View style={layout.row}>
        <View style={styles.facts}>
          <LocationPill location={entry ? entry.location : ''} numberOfLines={2} />
          <AppText size="note" tone="muted">
            {strings.format(entry?.label.format ?? '')}
          </AppText>
        </View>
        <Button
          title={strings.action.changeLocation}
          look="link"
          disabled={busy}
          onPress={actions.openLocation}
          style={styles.link}
        />
      </View>
    </>
  );
}

/** A long code is set smaller, so that all of it shows. */
function sizeFor(length: number): TextSize {
  if (length <= 18) return 'code';
  return length <= 40 ? 'strong' : 'tag';
}

/** The sheet hides the label, so the end of its code stands out, to be checked at a glance. */
function Code({ barcode }: { barcode: string }): ReactNode {
  useAnnouncement(barcode && strings.entry.opened(barcode));
  const characters = [...barcode];
  const size = sizeFor(characters.length);
  return (
    <AppText role="heading" size={size} style={layout.fill}>
      {characters.slice(0, -4).join('')}
      <AppText size={size} tone="accent">
        {characters.slice(-4).join('')}
      </AppText>
    </AppText>
  );
}

export function TypingHeading({ onCancel }: { onCancel(): void }): ReactNode {
  const { title } = strings.typeBarcode;
  useAnnouncement(title);
  return (
    <View style={styles.row}>
      <AppText role="heading" size="title" style={layout.fill}>
        {title}
      </AppText>
      <Button title={strings.action.cancel} look="link" onPress={onCancel} style={styles.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: target.control },
  facts: { ...layout.wrap, flex: 1, rowGap: 0, paddingVertical: space.xs },
  // Its words line up with the keypad's edge.
  link: { paddingHorizontal: space.xs, marginRight: -space.xs, maxWidth: '55%' },
});
