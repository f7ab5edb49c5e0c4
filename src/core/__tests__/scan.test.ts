import * as fc from 'fast-check';

import { checkDigit, compressUpcA, expandUpcE } from '@/core/barcode/gtin';
import { offCentre, placeCode } from '@/core/labelPicker/placement';
import { readScan } from '@/core/scan';
import { strings } from '@/i18n/strings';
import { cases } from '@/testing/cases/scans.json';

test.each(cases)('$event.type $event.data', ({ event, barcode, format, ignored, refused }) => {
  const reading = readScan(event);
  if (ignored) expect(reading).toBeNull();
  else if (refused) expect(strings.explain(reading.problem)).toContain(refused);
  else expect(reading).toMatchObject({ ok: true, value: { barcode, format } });
});

test.each([
  [{ type: 'org.iso.PDF417', data: 'X1' }, 'X1', 'pdf417'],
  [{ type: 'org.ansi.Interleaved2of5', data: '15012345678907' }, '15012345678907', 'itf14'],
  [{ type: 'qr', data: 'null' }, 'null', 'qr'],
  [{ type: 'qr', data: 'A7', raw: 'null' }, 'A7', 'qr'],
  [{ type: 'qr', data: 'a\u0000b' }, 'ab', 'qr'],
  [{ type: 'qr', data: '📦'.repeat(64) }, '📦'.repeat(64), 'qr'],
  [{ type: 'code128', data: '0036000291452' }, '0036000291452', 'code128'],
])('%j', (event, barcode, format) => {
  expect(readScan(event).value).toEqual({ barcode, format });
});

test('every platform stores the same UPC-A', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{11}$/), (body) => {
      const barcode = body + checkDigit(body);
      for (const [type, data] of [
        ['upc_a', barcode],
        ['ean13', barcode],
        ['ean13', `0${barcode}`],
      ]) {
        expect(readScan({ type, data }).value).toEqual({ barcode, format: 'upca' });
      }
    }),
  );
});

test.each([
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('UPC-E %s is UPC-A %s', (upcE, upcA) => {
  expect([expandUpcE(upcE), compressUpcA(upcA)]).toEqual([upcA, upcE]);
});

test('a standard UPC-E survives being expanded', () => {
  const standard = /^[01](\d{5}[0-2]|\d\d[3-9]\d\d3|\d{3}[1-9]\d4|\d{4}[1-9][5-9])\d$/;
  fc.assert(fc.property(fc.stringMatching(standard), (e) => compressUpcA(expandUpcE(e)) === e));
});

test.each([
  [{ x: 0, y: 330, width: 200, height: 80 }, true, 'inside'],
  [{ x: 40, y: 560, width: 200, height: 80 }, true, 'outside'],
  [{ x: 380, y: 360, width: 200, height: 80 }, true, 'off-screen'],
  [{ x: 380, y: 360, width: 200, height: 80 }, false, 'outside'],
  [{ x: 0, y: 0, width: 0, height: 0 }, true, 'unknown'],
  [undefined, true, 'unknown'],
])('bounds %j, in a view that is cropped: %s, are %s', (bounds, cropped, placement) => {
  expect(placeCode(bounds, { view: { width: 400, height: 800 }, cropped })).toBe(placement);
});

test.each([
  [{ x: 190, y: 390, width: 200, height: 80 }, 0],
  [{ x: 100, y: 330, width: 200, height: 40 }, 30],
  [{ x: 230, y: 440, width: 100, height: 40 }, 50],
])('bounds %j are %d from the centre', (bounds, distance) => {
  expect(offCentre(bounds, { width: 400, height: 800 })).toBe(distance);
});
