import { execFileSync } from 'node:child_process';

import type { RecentCount } from '@/core/records/journal';
import { openFile } from '@/testing/nodeSql';

/** Has the kernel refuse this process's writes beyond a size, as a full disk does. */
function limitFiles(bytes: string): void {
  execFileSync('prlimit', [`--pid=${process.pid}`, `--fsize=${bytes}:`]);
}

/** Tries each kind of write with no room and then with room, and prints what happened. */
async function main([file = '', room = '0']: string[]): Promise<void> {
  const { repository } = await openFile(file);
  const count = { barcode: 'LAST', format: 'manual', location: null, quantity: 1 };
  await repository.upsert(count);
  const last = async (): Promise<RecentCount> => (await repository.recentCounts())[0]!;
  const writes = {
    save: () => repository.upsert({ ...count, quantity: 2 }),
    move: async () => repository.move([await last()], 'Bay'),
    undo: async () => repository.undo(await last()),
    redo: async () => repository.redo(await last()),
    async edit() {
      const [record] = await repository.find('LAST', 'Bay');
      return repository.edit(record!.id, { quantity: 3, location: 'Moved' });
    },
    clear: () => repository.clearAll(),
  };
  const snapshot = async (): Promise<string> => {
    const rows: unknown[] = [];
    await repository.exportRows('all', (batch) => rows.push(...batch));
    return JSON.stringify([rows, await repository.recentCounts()]);
  };

  const report: Record<string, object> = {};
  for (const [name, write] of Object.entries(writes)) {
    const before = await snapshot();
    limitFiles(room);
    const [attempt] = await Promise.allSettled([write()]);
    const whole = (await snapshot()) === before;
    limitFiles('unlimited');
    await write();
    report[name] = { attempt: attempt.status, whole, retried: (await snapshot()) !== before };
  }
  console.log(JSON.stringify(report));
}

void main(process.argv.slice(2));
