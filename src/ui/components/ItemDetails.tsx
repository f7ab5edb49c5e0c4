import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { noteOn, type Label } from '@/core/barcode/label';
import type { Entry } from '@/core/counting/entry';
import { standing } from '@/core/records/journal';
import { sameLocation } from '@/core/records/location';
import { strings } from '@/i18n/strings';
import { layout, space } from '@/ui/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Message, useAnnouncement } from './Message';
import { LocationPill } from './Pill';

export interface ItemActions {
  cancel(entry: Entry): void;
  openLocation(): void;
  openTyping(): void;
  lookUpAgain(barcode?: string): void;
}

const words = strings.entry;

/** A longer barcode is set smaller, to leave room for what is said about it. */
const LONGEST_TITLE = 20;

/** The sheet hides the label, so the end of its code stands out, to be checked at a glance. */
function Code({ label }: { label: Label | undefined }): ReactNode {
  useAnnouncement(label && words.opened(label.barcode));
  const characters = [...(label?.barcode ?? '')];
  return (
    <View style={styles.code}>
      <AppText role="heading" size={characters.length > LONGEST_TITLE ? 'strong' : 'title'}>
        {characters.slice(0, -4).join('')}
        <AppText size="figure" tone="accent" maxFontSizeMultiplier={1.3}>
          {characters.slice(-4).join('')}
        </AppText>
      </AppText>
      <AppText size="note" tone="muted">
        {strings.format(label?.format ?? '')}
      </AppText>
    </View>
  );
}

interface PartProps {
  /** Undefined while the sheet is closed. The parts that every item has then stay mounted. */
  entry: Entry | undefined;
  actions: ItemActions;
}

function Notes({ entry, actions }: PartProps): ReactNode {
  if (!entry) return null;
  const { label, lookup, corrects } = entry;
  const note = noteOn(label);
  const lookalike = lookup.status === 'answered' && !corrects ? lookup.lookalike : null;
  const from = corrects && standing(corrects);
  const edit = { title: words.editBarcode, onPress: actions.openTyping };
  return (
    <>
      {note && (
        <Message
          look={note === 'gs1' ? 'note' : 'caution'}
          text={words.notes[note]}
          action={note === 'check-digit' && !corrects ? edit : undefined}
        />
      )}
      {lookalike && (
        <Message
          look="caution"
          text={words.lookalike(lookalike)}
          action={{
            title: words.countLookalike(lookalike),
            onPress: () => actions.lookUpAgain(lookalike),
          }}
        />
      )}
      {from && !sameLocation(from.location, entry.location) && (
        <Message look="caution" text={words.moves(from)} />
      )}
    </>
  );
}

function EarlierCount({ entry, actions }: PartProps): ReactNode {
  const lookup = entry?.lookup;
  if (lookup?.status === 'failed') {
    const retry = { title: strings.action.retry, onPress: () => actions.lookUpAgain() };
    return <Message text={words.checkFailed} action={retry} />;
  }
  const [existing, ...twins] = lookup?.status === 'answered' ? lookup.records : [];
  if (existing) {
    return (
      <Message
        look="caution"
        text={words.existing(existing.quantity)}
        detail={words.existingHelp(existing, twins.length)}
        occasion={lookup}
      />
    );
  }
  const isNew = lookup?.status === 'answered';
  if (isNew && entry?.corrects && standing(entry.corrects)) return null;
  return (
    <AppText size="strong" tone={isNew ? 'success' : 'muted'}>
      {isNew ? words.isNew : words.checking}
    </AppText>
  );
}

export function ItemDetails({ entry, actions, busy }: PartProps & { busy: boolean }): ReactNode {
  return (
    <>
      <View>
        <View style={styles.spread}>
          <View style={styles.place}>
            <LocationPill location={entry ? entry.location : ''} />
          </View>
          <Button
            title={strings.action.changeLocation}
            look="link"
            disabled={busy}
            onPress={actions.openLocation}
          />
        </View>
        <View style={layout.row}>
          <Code label={entry?.label} />
          <Button
            title={strings.action.cancel}
            look="link"
            disabled={busy}
            surface={entry?.serial}
            onPress={() => entry && actions.cancel(entry)}
          />
        </View>
      </View>
      <Notes entry={entry} actions={actions} />
      <EarlierCount entry={entry} actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  spread: { ...layout.wrap, rowGap: 0 },
  place: { flexGrow: 1, flexShrink: 1, flexBasis: 150, alignItems: 'flex-start' },
  code: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
