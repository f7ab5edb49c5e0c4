import { writeSync } from 'node:fs';

import { openFile } from '@/testing/nodeSql';

/** Saves quantity n as item n modulo `items`, from `first` on, and prints each n once it is saved. */
async function main([file = '', first, items]: string[]): Promise<void> {
  const { repository } = await openFile(file);
  for (let n = Number(first); n < Number(first) + 100_000; n++) {
    const barcode = `ITEM-${n % Number(items)}`;
    await repository.upsert({ barcode, format: 'manual', location: 'Bay', quantity: n });
    writeSync(1, `${n}\n`);
  }
}

void main(process.argv.slice(2));
