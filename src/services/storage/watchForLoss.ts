import type { Clock } from '@/core/clock';
import { lossSince, noteAfter, witnessed } from '@/core/storage/loss';
import { attempt } from '@/core/storage/storageError';
import type { CountRepository } from '@/repositories/countRepository';
import type { SettingsStore } from '@/services/settingsStore';

/** Long enough for the screen that follows a save to be painted first. */
const WITNESS_AFTER_MS = 400;

/** Notes any writes that the file has lost since it was last open, and from then on each that it takes. */
export async function watchForLoss(
  repository: CountRepository,
  settings: SettingsStore,
  clock: Clock,
): Promise<void> {
  async function compare(): Promise<void> {
    const ledger = await attempt(repository.ledger);
    if (!ledger.ok) return;
    const { witness, loss } = settings.get();
    const lost = lossSince(witness, ledger.value);
    // The old witness stays until the loss is stored, so that a full disk cannot hide it.
    if (lost && !(await settings.change({ loss: noteAfter(lost, loss) })).ok) return;
    void settings.change({ witness: witnessed(ledger.value, lost ? null : witness) });
  }
  repository.revision.subscribe(() => clock.after(WITNESS_AFTER_MS, compare));
  await compare();
}
