import { spawn } from 'node:child_process';
import { once } from 'node:events';

import * as fc from 'fast-check';

import { readValue } from '@/db/sql';
import { openFile } from '@/testing/nodeSql';
import { programArguments } from '@/testing/processes/command';
import { createScratch } from '@/testing/scratch';

const KILLS = Number(process.env.KILLS ?? 12);
const ITEMS = 700;

const scratch = createScratch();
afterAll(scratch.remove);

/** Returns the last save that the process acknowledged. */
async function saveAndKill(file, first, afterMs) {
  const child = spawn(process.execPath, programArguments('saveUntilKilled', file, first, ITEMS));
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), afterMs));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').at(-1));
}

test(
  `every acknowledged save survives ${KILLS} kills at random moments`,
  async () => {
    const file = scratch.file();
    let next = 0;
    for (const afterMs of fc.sample(fc.noBias(fc.nat(120)), KILLS)) {
      const acknowledged = await saveAndKill(file, next, afterMs);
      const { sql, repository } = await openFile(file);
      expect(await readValue(sql, 'PRAGMA integrity_check')).toBe('ok');

      // One more save may have committed in the instant before its acknowledgement.
      const last = await readValue(sql, 'SELECT max(quantity) FROM records');
      expect([acknowledged, acknowledged + 1]).toContain(last);
      for (let n = Math.max(0, last - ITEMS + 1); n <= last; n++) {
        const [{ quantity, timesCounted }] = await repository.find(`ITEM-${n % ITEMS}`, 'Bay');
        expect([quantity, timesCounted]).toEqual([n, Math.floor(n / ITEMS) + 1]);
      }
      const journal = (await repository.recentCounts()).map((count) => count.shown.quantity);
      expect(journal).toEqual([...Array(Math.min(200, last + 1)).keys()].map((n) => last - n));
      await sql.close();
      next = last + 1;
    }
  },
  KILLS * 10_000,
);
