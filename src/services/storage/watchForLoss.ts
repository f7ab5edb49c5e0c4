import { lossSince, together, witnessed } from '@/core/storage/loss';
import { attempt } from '@/core/storage/storageError';
import type { CountRepository } from '@/repositories/countRepository';
import type { SettingsStore } from '@/services/settingsStore';

/** Notes any writes that the file has lost since it was last open, and from then on each that it takes. */
export async function watchForLoss(
  repository: CountRepository,
  settings: SettingsStore,
): Promise<void> {
  async function compare(): Promise<void> {
    const ledger = await attempt(repository.ledger);
    if (!ledger.ok) return;
    const { witness, loss } = settings.get();
    const lost = lossSince(witness, ledger.value);
    // The old note stays until the loss is stored, so that a full disk cannot hide it.
    if (lost && !(await settings.change({ loss: together(loss, lost) })).ok) return;
    void settings.change({ witness: witnessed(ledger.value, lost ? null : witness) });
  }
  repository.revision.subscribe(compare);
  await compare();
}
