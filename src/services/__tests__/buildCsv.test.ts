import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { barcodeKey, checkLabel } from '@/core/barcode/label';
import { checkLocation } from '@/core/records/location';
import { buildCsv } from '@/services/export/buildCsv';
import { openFile } from '@/testing/nodeSql';

const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'",;=0 \r\n\0\ud800'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
});
const accepted = (check) =>
  text
    .map(check)
    .filter((c) => c.ok)
    .map((c) => c.value);
const count = fc.record({
  barcode: accepted((typed) => checkLabel(typed, 'qr')).map((label) => label.barcode),
  location: accepted(checkLocation),
  quantity: fc.nat(999_999),
  format: fc.constant('qr'),
});

test.each([',', ';'])(
  'with protection off, another parser reads back every value (%s)',
  async (delimiter) => {
    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(count, { selector: (c) => barcodeKey(c.barcode) }),
        async (counts) => {
          const { repository, database } = await openFile(':memory:');
          const receipts = await Promise.all(counts.map((c) => repository.upsert(c)));
          const { bytes } = await buildCsv(repository, 'all', { delimiter, protect: false });
          await database.close();

          const rows = parse(Buffer.from(bytes), {
            bom: true,
            columns: true,
            delimiter,
            record_delimiter: '\r\n',
          });
          expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
          expect(rows).toHaveLength(counts.length);
          for (const r of receipts.map(({ count }) => ({ ...count, ...count.shown }))) {
            expect(rows).toContainEqual({
              barcode: r.barcode,
              location: r.location ?? '',
              quantity: String(r.quantity),
              format: 'qr',
              updated_at: r.at,
            });
          }
        },
      ),
    );
  },
);
