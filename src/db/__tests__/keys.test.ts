import { createHash } from 'node:crypto';

import { barcodeKey } from '@/core/barcode/label';
import { MIGRATIONS } from '@/db/migrations';
import { openFile, rawSql } from '@/testing/nodeSql';
import { createScratch } from '@/testing/scratch';
import { writeStockFile } from '@/testing/stockFile';

const scratch = createScratch();
afterAll(scratch.remove);

const PRODUCT = '0105012345678900';

/** Every GS1 identifier with values of many lengths, and a spread of numbers. */
function* probes() {
  for (let n = 0; n < 10_000; n++) {
    const identifier = `${n}`.padStart(4, '0');
    for (const value of ['X', '555', '5555', '555555', '5'.repeat(12), '5'.repeat(16)]) {
      yield PRODUCT + identifier + value;
    }
    yield `${identifier}5555${PRODUCT}`;
    yield `https://a.example/01/05012345678900/${n}/1`;
    for (const length of [8, 12, 13, 14]) yield `${n * 1999}`.padStart(length, '0');
  }
}

test('the rules for keys change only with a new schema, whose upgrade makes the keys again', () => {
  const hash = createHash('sha256');
  for (const text of probes()) hash.update(`${barcodeKey(text)}\n`);
  const rulesBySchema = { 4: 'c1f62407037f' };
  expect(hash.digest('hex').slice(0, 12)).toBe(rulesBySchema[MIGRATIONS.length]);
});

test('a label that was stored before the rules knew its form is not taken for damage', async () => {
  const file = scratch.file();
  await writeStockFile(file, [{ barcode: PRODUCT, format: 'qr', location: null, quantity: 1 }]);
  const sql = rawSql(file);
  await sql.script('UPDATE records SET barcode_key = barcode');
  await sql.close();
  const take = jest.fn();
  await (await openFile(file)).repository.exportRows('all', take);
  expect(take.mock.calls).toMatchObject([[[{ barcode: PRODUCT }]]]);
});
