import { barcodeKey, type Label } from '@/core/barcode/label';
import type { Clock } from '@/core/clock';
import type { Checked } from '@/core/problem';
import { formatName, readScan, scanPayload, type ScanEvent } from '@/core/scan';
import { createStore, type Watchable } from '@/core/store';

import type { Placement } from './placement';
import { isAgreedOn, isNearerCentre, rank, worth, type Track } from './sightings';

/** Reads this close together are of one picture. */
const SAME_PICTURE_MS = 8;
/** A link or a refused code waits this long for the item's own code to turn up beside it. */
const MOMENT_MS = 120;
/** Bounds can be wrong, so a code outside the frame counts once it has stayed this long. */
const STEADY_MS = 600;
/** Identical events are throttled, so a code in plain view can go unreported for this long. */
const IN_VIEW_MS = 800;
/** A chosen code is ignored until it has been out of view for this long. */
const REPEAT_MS = 1500;
/** A hard label on a slow camera gives few reads, so they may agree across this long a gap. */
const MEMORY_MS = 3000;
const LOGGED_READS = 48;

/** Why a code in view opens nothing. */
export type AimHint = { kind: 'just-read' | 'same-pack'; label: Label } | { kind: 'outside' };

export interface LabelPicker {
  hint: Watchable<AimHint | null>;
  see(event: ScanEvent, placement: Placement, offCentre?: number): void;
  /** Stops choosing, but keeps watching. `counting` is the barcode on the sheet, if any. */
  pause(counting?: string): void;
  resume(): void;
  /** Lets every code be chosen again at once. */
  forget(): void;
}

const isHeld = (track: Track): boolean => track.chosenAt !== undefined || !!track.onChosenPack;

/** Whether `other`, which is in view, is what the Counter is aiming at rather than `track`. */
function outranks(other: Track, track: Track): boolean {
  if (rank(other) !== rank(track)) return rank(other) > rank(track);
  if (isNearerCentre(other, track)) return true;
  if (isNearerCentre(track, other)) return false;
  const wasPassedOver = track.firstSeen <= (other.chosenAt ?? -Infinity) + MOMENT_MS;
  return other !== track && wasPassedOver;
}

function hintFor(track: Track | undefined): AimHint | null {
  if (!track?.reading.ok) return null;
  if (!isHeld(track)) return track.placement === 'outside' ? { kind: 'outside' } : null;
  return { kind: track.onChosenPack ? 'same-pack' : 'just-read', label: track.reading.value };
}

/** Turns a stream of camera events into one choice per label shown. */
export function createLabelPicker(
  clock: Clock,
  onChoice: (reading: Checked<Label>) => void,
): LabelPicker {
  const tracks = new Map<string, Track>();
  const hint = createStore<AimHint | null>(null);
  let log: Track[] = [];
  let paused = false;
  let resumedAt = -Infinity;
  let onSheet: string | undefined;
  let cancelExpiry: (() => void) | undefined;

  /** Best first. */
  function inView(): Track[] {
    return [...tracks.values()]
      .filter((track) => clock.now() - track.lastSeen < IN_VIEW_MS)
      .sort((a, b) => rank(b) - rank(a) || Number(isHeld(b)) - Number(isHeld(a)));
  }

  function drop(isGone: (track: Track, key: string) => boolean): void {
    tracks.forEach((track, key) => isGone(track, key) && tracks.delete(key));
    const alive = new Set(tracks.values());
    log = log.filter((track) => alive.has(track)).slice(-LOGGED_READS);
  }

  function updateHint(): void {
    cancelExpiry?.();
    const next = paused ? null : hintFor(inView()[0]);
    if (JSON.stringify(next) !== JSON.stringify(hint.get())) hint.set(next);
    if (next) cancelExpiry = clock.after(IN_VIEW_MS, updateHint);
  }

  function hasWaited(track: Track): boolean {
    const now = clock.now();
    if (track.placement !== 'outside') {
      return worth(track) === 2 || now - track.firstSeen >= MOMENT_MS;
    }
    const isFrameInUse = [...tracks.values()].some(
      (other) => rank(other) > rank(track) && now - other.lastSeen < REPEAT_MS,
    );
    return !isFrameInUse && track.lastSeen - Math.max(track.firstSeen, resumedAt) >= STEADY_MS;
  }

  function consider(track: Track): void {
    const seen = inView();
    if (paused || isHeld(track) || !seen.includes(track) || !hasWaited(track)) return;
    if (seen.some((other) => outranks(other, track)) || !isAgreedOn(track, log, seen)) return;
    track.chosenAt = clock.now();
    onChoice(track.reading);
  }

  return {
    hint,
    see(event, placement, offCentre = 0) {
      const reading = readScan(event);
      if (!reading || placement === 'off-screen') return;
      const now = clock.now();
      drop((track) => now - track.lastSeen >= MEMORY_MS);

      const key = reading.ok ? barcodeKey(reading.value.barcode) : scanPayload(event);
      const known = tracks.get(key);
      // A picture that gives a code twice would agree with itself.
      if (known && now - known.lastSeen < SAME_PICTURE_MS) return;

      const read = { reading, format: formatName(event.type), placement, offCentre, lastSeen: now };
      const arrival = { firstSeen: now, reads: 0, cameUnderSheet: onSheet !== undefined };
      const track: Track = known ?? { ...read, ...arrival };
      if (now - track.lastSeen >= IN_VIEW_MS) track.firstSeen = now;
      if (now - track.lastSeen >= REPEAT_MS && isHeld(track)) {
        Object.assign(track, { chosenAt: undefined, onChosenPack: false, reads: 0 });
      }
      tracks.set(key, Object.assign(track, read, { reads: track.reads + 1 }));
      log.push(track);

      if (key === onSheet) track.chosenAt ??= now;
      if (paused && !isHeld(track)) {
        track.onChosenPack = inView().some(
          (t) => t.chosenAt !== undefined && worth(t) > worth(track),
        );
      }

      // A code that needs one read waits for the rest of its picture, which may hold a better one.
      if (track.reads > 1) consider(track);
      else clock.after(worth(track) === 2 ? SAME_PICTURE_MS : MOMENT_MS, () => consider(track));
      updateHint();
    },
    pause(counting) {
      paused = true;
      onSheet = counting === undefined ? undefined : barcodeKey(counting);
      const track = onSheet === undefined ? undefined : tracks.get(onSheet);
      if (track) {
        track.chosenAt ??= clock.now();
        track.onChosenPack = false;
      }
      updateHint();
    },
    resume() {
      if (!paused) return;
      tracks.forEach((track) => (track.reads = 0));
      resumedAt = clock.now();
      paused = false;
      onSheet = undefined;
      updateHint();
    },
    forget() {
      drop((_, key) => key !== onSheet);
      updateHint();
    },
  };
}
