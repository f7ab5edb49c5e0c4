import { barcodeKey, type Label } from './barcode';
import type { Clock } from './clock';
import type { Checked } from './problem';
import { readScan, scanPayload, type Placement, type ScanEvent } from './scan';

/** How long sightings are gathered before one code is chosen. */
export const MOMENT_MS = 120;
/** A chosen code is ignored until it has been out of view for this long. */
const REPEAT_MS = 1500;
/** Identical events are throttled, so a code in plain view can go unreported for this long. */
const IN_VIEW_MS = 800;
/** Bounds can be wrong, so a code outside the frame counts once it has stayed this long. */
const STEADY_MS = 600;

const PLACEMENT_RANK: Record<Placement, number> = { inside: 2, unknown: 1, outside: 0 };
const WEB_LINK = /^(https?:\/\/|www\.)/i;

/** One code's stay in view. */
interface Track {
  reading: Checked<Label>;
  placement: Placement;
  firstSeen: number;
  lastSeen: number;
  /** Sightings in the present moment. */
  votes: number;
  /** When this code was chosen, while that still holds it back. */
  chosenAt?: number;
}

export interface LabelPicker {
  see(event: ScanEvent, placement: Placement): void;
  /** Stops choosing, but keeps watching. `counting` is the barcode on the sheet, if any. */
  pause(counting?: string): void;
  resume(): void;
  /** Lets every code be chosen again at once. */
  forget(): void;
}

/** A product code, then a web link, then a code that is refused; each inside the frame first. */
function rank({ reading, placement }: Track): number {
  const kind = !reading.ok ? 0 : WEB_LINK.test(reading.value.barcode) ? 1 : 2;
  return kind * 3 + PLACEMENT_RANK[placement];
}

function isAimedAt(track: Track): boolean {
  return track.placement !== 'outside' || track.lastSeen - track.firstSeen >= STEADY_MS;
}

/** Whether a code that was already chosen, and is still in view, explains `rival` away. */
function overshadows(chosen: Track, rival: Track, now: number): boolean {
  if (chosen.chosenAt === undefined || now - chosen.lastSeen > IN_VIEW_MS) return false;
  if (rank(chosen) !== rank(rival)) return rank(chosen) > rank(rival);
  const wasPassedOver = rival.firstSeen <= chosen.chosenAt;
  const isStrayRead = rival.firstSeen === rival.lastSeen || rival.votes < chosen.votes;
  return wasPassedOver || (rival.lastSeen - chosen.lastSeen <= MOMENT_MS && isStrayRead);
}

/** Turns a stream of camera events into one choice per label shown. */
export function createLabelPicker(
  clock: Clock,
  onChoice: (reading: Checked<Label>) => void,
): LabelPicker {
  const tracks = new Map<string, Track>();
  let paused = false;
  let onSheet: string | undefined;
  let cancelMoment: (() => void) | undefined;

  function endMoment(): void {
    cancelMoment?.();
    cancelMoment = undefined;
    tracks.forEach((track) => (track.votes = 0));
  }

  function choose(): void {
    const now = clock.now();
    const all = [...tracks.values()];
    const candidates = all
      .filter((track) => track.votes > 0 && track.chosenAt === undefined)
      .filter((track) => !all.some((other) => overshadows(other, track, now)))
      .sort((a, b) => rank(b) - rank(a) || b.votes - a.votes || b.lastSeen - a.lastSeen);
    const best = candidates.some(isAimedAt) ? candidates[0] : undefined;
    endMoment();
    if (!best) return;
    best.chosenAt = now;
    onChoice(best.reading);
  }

  return {
    see(event, placement) {
      const reading = readScan(event);
      if (!reading) return;
      const now = clock.now();
      tracks.forEach((track, key) => {
        const limit = track.chosenAt === undefined ? IN_VIEW_MS : REPEAT_MS;
        if (now - track.lastSeen >= limit) tracks.delete(key);
      });

      const key = reading.ok ? barcodeKey(reading.value.barcode) : scanPayload(event);
      const earlier = tracks.get(key) ?? { firstSeen: now, votes: 0 };
      const track: Track = { ...earlier, reading, placement, lastSeen: now };
      tracks.set(key, track);
      if (key === onSheet) track.chosenAt ??= now;
      if (paused) return;

      // Only a new code starts a moment, but a chosen one votes in it, so its misreads lose.
      if (track.chosenAt === undefined) cancelMoment ??= clock.after(MOMENT_MS, choose);
      if (cancelMoment) track.votes += 1;
    },
    pause(counting) {
      paused = true;
      onSheet = counting === undefined ? undefined : barcodeKey(counting);
      const track = onSheet === undefined ? undefined : tracks.get(onSheet);
      if (track) track.chosenAt ??= clock.now();
      endMoment();
    },
    resume() {
      paused = false;
      onSheet = undefined;
    },
    forget() {
      tracks.forEach((_, key) => key === onSheet || tracks.delete(key));
    },
  };
}
