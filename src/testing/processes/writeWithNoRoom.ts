import { execFileSync } from 'node:child_process';

import { openFile } from '@/testing/nodeSql';

/** Has the kernel refuse this process's writes beyond a size, as a full disk does. */
function limitFiles(bytes: string): void {
  execFileSync('prlimit', [`--pid=${process.pid}`, `--fsize=${bytes}:`]);
}

/** Tries each kind of write with no room and then with room, and prints what happened. */
async function main([file = '', room = '0']: string[]): Promise<void> {
  const { repository } = await openFile(file);
  const count = { barcode: 'LAST', format: 'manual', location: null, quantity: 1 };
  let receipt = await repository.upsert(count);
  const writes = {
    save: async () => (receipt = await repository.upsert({ ...count, quantity: 2 })),
    undo: () => repository.undo(receipt),
    edit: () => repository.edit(receipt.record.id, { quantity: 3, location: 'Moved' }),
    clear: () => repository.clearAll(),
  };
  const snapshot = async (): Promise<string> => {
    const rows: unknown[] = [];
    await repository.exportRows('all', (batch) => rows.push(...batch));
    return JSON.stringify(rows);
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
