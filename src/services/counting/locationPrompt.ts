import { entriesIn, SCANNER, type Layer } from '@/core/counting/layers';
import type { Problem } from '@/core/problem';
import type { RecentCount } from '@/core/records/journal';
import {
  checkLocation,
  doubtAboutLocation,
  sameLocation,
  type Location,
} from '@/core/records/location';
import { attempt } from '@/core/storage/storageError';
import { printable } from '@/core/text';

import type { Loop, Typing } from './loop';
import type { Places } from './places';
import type { Sheet } from './sheet';

type Prompt = Layer<'location'>;

/** Asks where to count, where the open item lies, or where some counts belong. */
export interface LocationPrompt {
  open(moving?: RecentCount[]): void;
  /** Takes a name with no further question. */
  choose(name: string): unknown;
  typed(prompt: Prompt, typing: Typing): unknown;
  scanned(prompt: Prompt, code: string, hasSuffix: boolean): unknown;
}

export function createLocationPrompt(loop: Loop, sheet: Sheet, places: Places): LocationPrompt {
  const { repository } = loop;

  function question(prompt: Prompt, problem: Problem): void {
    loop.vibrate('warning');
    loop.show({ ...prompt, problem });
  }

  async function planMove(prompt: Prompt, to: Location): Promise<void> {
    if (prompt.moving.some(({ shown }) => sameLocation(shown.location, to))) {
      return question(prompt, { kind: 'location-unchanged' });
    }
    const moves = await loop.write(() =>
      Promise.all(
        prompt.moving.map(async (count) => ({
          count,
          meets: (await repository.find(count.barcode, to))[0],
        })),
      ),
    );
    if (!moves.ok) return loop.warn({ kind: 'move-failed', error: moves.error });
    loop.close('location');
    loop.show({ name: 'move', moves: moves.value, to });
  }

  function choose(name: string): unknown {
    const prompt = loop.inFront('location');
    if (!prompt) return;
    const checked = checkLocation(name);
    if (!checked.ok) return question(prompt, checked.problem);
    const location = checked.value;
    if (name === prompt.text) loop.tell(null);
    if (prompt.moving.length > 0) return planMove(prompt, location);

    const beneath = loop.layers.get().slice(0, -1);
    const open = entriesIn(beneath).at(-1);
    // A count that is being corrected moves only with Done.
    if (!open?.corrects) places.makeCurrent(location);
    loop.layers.set(beneath.length > 0 ? beneath : [SCANNER]);
    if (!open) return;
    const isShelfLabel = !open.corrects && sameLocation(open.label.barcode, location);
    if (isShelfLabel) sheet.drop(open);
    else sheet.redirect(open, { location });
  }

  async function submit(prompt: Prompt): Promise<unknown> {
    const typed = printable(prompt.text);
    if (checkLocation(typed).ok && typed !== '' && !places.isKnown(typed)) {
      const doubt =
        prompt.problem?.kind === 'location-is-code' ? prompt.problem : doubtAboutLocation(typed);
      if (doubt) return question(prompt, doubt);
      const items = await attempt(() => repository.spellings(typed));
      if (!loop.inFront('location')) return;
      if (items.ok && items.value.length > 0)
        return question(prompt, { kind: 'location-is-code', typed });
    }
    loop.judge.startAfresh();
    return choose(prompt.text);
  }

  return {
    choose,
    open(moving = []) {
      const subject = moving[0]?.shown ?? entriesIn(loop.layers.get()).at(-1);
      const from = subject ? subject.location : places.current();
      loop.tell(null);
      loop.show({ name: 'location', from, text: from ?? '', problem: null, moving });
    },
    typed(prompt, { applyTo, confirms }) {
      const text = applyTo(prompt.text);
      const edited = { ...prompt, text, problem: text === prompt.text ? prompt.problem : null };
      loop.show(edited);
      if (confirms) return submit(edited);
    },
    scanned(prompt, code, hasSuffix) {
      const text = printable(code);
      const isCode = /^\S*\d\S*$/.test(text);
      const doubt = isCode
        ? ({ kind: 'location-is-code', typed: text } as const)
        : doubtAboutLocation(text);
      loop.show({ ...prompt, text, problem: null });
      if (places.isKnown(text) || (hasSuffix && !doubt)) return choose(text);
      if (!doubt) return;
      question({ ...prompt, text }, doubt);
      // This shows if the prompt is closed, as it is by a tap that was waiting for the scan to end.
      loop.tell(
        loop.layers.get().length > 1
          ? { kind: 'not-counted', typed: text }
          : { kind: 'not-started' },
      );
    },
  };
}
