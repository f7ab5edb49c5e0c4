import { noteOn } from '@/core/barcode/label';
import type { Entry } from '@/core/counting/entry';
import type { Notice } from '@/core/counting/notice';
import { standing } from '@/core/records/journal';
import { sameLocation } from '@/core/records/location';
import { strings } from '@/i18n/strings';
import type { MessageProps } from '@/ui/components/Message';
import { noticeMessage } from '@/ui/components/noticeMessage';

export interface MessageActions {
  openTyping(): void;
  lookUpAgain(barcode?: string): void;
  countShelfLabel(): void;
}

export interface Situation {
  entry: Entry;
  notice: Notice | null;
  /** The quantity starts with + or ×, as if that added to the stored count. */
  startsWithSign: boolean;
  /** Done has been pressed, and is taking long enough to notice. */
  busy: boolean;
  actions: MessageActions;
}

type Concern = (situation: Situation) => MessageProps | null;

const words = strings.entry;

const secondPile: Concern = ({ entry: { lookup, refusal }, startsWithSign }) => {
  if (!startsWithSign) return null;
  const existing = lookup.status === 'answered' ? lookup.records[0] : undefined;
  return {
    text: strings.explain({ kind: 'sum-unstarted' }),
    detail: words.secondPile(existing?.quantity),
    occasion: refusal,
  };
};

const refused: Concern = ({ entry: { badCode, refusal } }) => {
  if (badCode) return { text: strings.explain(badCode), detail: words.badCode, occasion: refusal };
  return refusal && { text: strings.explain(refusal), occasion: refusal };
};

const unchecked: Concern = ({ entry: { lookup }, busy, actions }) => {
  if (lookup.status === 'pending' && busy) return { look: 'note', text: words.checking };
  if (lookup.status !== 'failed') return null;
  const retry = { title: strings.action.retry, onPress: () => actions.lookUpAgain() };
  return { text: words.checkFailed, action: retry };
};

const moving: Concern = ({ entry: { corrects, location, lookup } }) => {
  const from = corrects && standing(corrects);
  if (!from || sameLocation(from.location, location)) return null;
  const givesBack = lookup.status === 'answered' ? lookup.givesBack : null;
  const detail =
    givesBack === null
      ? words.movesFrom(from.location)
      : strings.move.givesBack(from.location, givesBack);
  return { look: 'caution', text: words.moves(from.quantity), detail };
};

const justHappened: Concern = ({ notice, actions }) => {
  if (notice?.kind !== 'new-place') return notice && noticeMessage(notice);
  const asItem = { title: strings.scanner.countLabel, onPress: actions.countShelfLabel };
  return { ...noticeMessage(notice), action: asItem };
};

const lookalike: Concern = ({ entry: { lookup, corrects }, actions }) => {
  const counted = lookup.status === 'answered' && !corrects ? lookup.lookalike : null;
  if (!counted) return null;
  const { barcode, differs } = counted;
  return {
    look: 'caution',
    text: words.lookalike[differs](barcode),
    action: { title: words.countLookalike(barcode), onPress: () => actions.lookUpAgain(barcode) },
  };
};

const aboutLabel: Concern = ({ entry: { label, corrects }, actions }) => {
  const note = noteOn(label);
  if (!note) return null;
  const edit = { title: words.editBarcode, onPress: actions.openTyping };
  return {
    look: note === 'gs1' ? 'note' : 'caution',
    text: words.notes[note],
    action: note === 'check-digit' && !corrects ? edit : undefined,
  };
};

const BY_URGENCY = [secondPile, refused, unchecked, moving, justHappened, lookalike, aboutLabel];

/** The one message that the sheet shows besides "Existing". */
export function mostUrgent(situation: Situation): MessageProps {
  return BY_URGENCY.map((concern) => concern(situation)).find(Boolean) ?? { text: null };
}
