import type { Clock } from '@/core/clock';
import type { Notice, Phase, VibrationKind } from '@/core/counting/phase';
import type { Store } from '@/core/store';
import type { CountRepository } from '@/repositories/countRepository';
import type { SettingsStore } from '@/services/settingsStore';

/** What the count loop is built on. */
export interface CountingParts {
  repository: CountRepository;
  settings: SettingsStore;
  clock: Clock;
  vibrate(kind: VibrationKind): void;
}

/** What the pieces of one session share. */
export interface SessionParts extends CountingParts {
  phase: Store<Phase>;
  tell(notice: Notice | null): void;
  /** Tells, with the warning vibration. */
  warn(notice: Notice): void;
}
