import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { Settings } from 'luxon';

import { csvHeader, csvLines, exportFileName } from '@/core/export/csv';
import { protectCell } from '@/core/export/spreadsheet';
import { cases } from '@/testing/cases/csv.json';

const AT = '2027-01-06T09:30:00.000Z';
const row = (barcode, location = null) => ({
  barcode,
  location,
  quantity: 3,
  format: 'qr',
  updatedAt: AT,
});
const awkward = fc.string({
  unit: fc.constantFrom(...'=+-@,;" \'01aE.'),
  minLength: 1,
  maxLength: 8,
});

test('the header has a byte order mark and the columns of the spec', () => {
  expect(csvHeader({ delimiter: ',' })).toBe(
    '\ufeffbarcode,location,quantity,format,updated_at\r\n',
  );
});

test.each(cases)('$barcode', (c) => {
  const line = (protect) => csvLines([row(c.barcode)], { delimiter: ',', protect });
  expect(line(true)).toBe(`${c.protected},,3,qr,${AT}\r\n`);
  expect(line(false)).toBe(`${c.unprotected},,3,qr,${AT}\r\n`);
});

test.each([
  'MAR1',
  '3 Jan',
  'Sept-2',
  '1/2',
  '12:30',
  '3 PM',
  '5%',
  '$5',
  '(5)',
  'TRUE',
  "'7",
  '#N/A',
  '١٢',
  '2027-01-06T10:00',
])('%s is protected', (text) => expect(protectCell(text)).toBe(`="${text}"`));

test.each(['Aisle 3', 'A1', '3B', '0', '12', 'Market 2', 'May', 'E1', 'a, b', 'Склад 2'])(
  '%s is left alone',
  (text) => expect(protectCell(text)).toBe(text),
);

test('a protected cell is only string literals, which spell the text', () => {
  fc.assert(
    fc.property(awkward, (text) => {
      const cell = protectCell(text);
      fc.pre(cell !== text);
      expect(cell).toMatch(/^="([^"]|"")*"(&"([^"]|"")*")*$/);
      const literals = [...cell.matchAll(/"((?:[^"]|"")*)"/g)].map((m) =>
        m[1].replaceAll('""', '"'),
      );
      expect(literals.join('')).toBe(text);
    }),
  );
});

test('split on the other delimiter, no piece of the text starts a formula', () => {
  fc.assert(
    fc.property(
      awkward,
      awkward,
      fc.constantFrom([',', ';'], [';', ',']),
      (a, b, [used, other]) => {
        const line = csvLines([row(a, b)], { delimiter: used, protect: true });
        for (const piece of line.split(other).slice(1)) expect(piece).not.toMatch(/^["\s]*[=+\-@]/);
      },
    ),
    { numRuns: 2000 },
  );
});

test('a location that needs quotes gets them', () => {
  const line = csvLines([row('A', 'Bay "2"; top')], { delimiter: ';', protect: false });
  expect(parse(line, { delimiter: ';' })).toEqual([['A', 'Bay "2"; top', '3', 'qr', AT]]);
});

test('the file name is local time in Western digits, whatever the language', () => {
  Settings.defaultLocale = 'fa-IR-u-ca-persian';
  expect(exportFileName(new Date(2027, 0, 6, 9, 5))).toBe('stocktake_20270106_0905.csv');
  Settings.defaultLocale = null;
});
