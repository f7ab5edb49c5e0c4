import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import * as app from '@/testing/app/counter';
import { FRAME_MS } from '@/testing/app/native/bridge';
import { phone } from '@/testing/app/phone';
import { variedCounts } from '@/testing/stockFile';

const { EAN } = app;
const count = (location, quantity, barcode = EAN) => ({
  barcode,
  format: 'ean13',
  location,
  quantity,
});
const rowTexts = () =>
  app.rows().map((row) => row.findAllByType('Text').map((t) => String(t.props.children)));
const row = (...texts) => expect.arrayContaining(texts);

async function launchWith(counts) {
  await app.seed(counts);
  await app.launch();
}

/** With the camera refused, the Counter types what the check says to scan. */
const open = (barcode) =>
  phone.permission === 'granted' ? app.scan(barcode) : app.typeBarcode(barcode);

describe.each(['granted', 'denied'])('with the camera %s', (permission) => {
  beforeEach(() => void (phone.permission = permission));

  test('1. Fresh install', async () => {
    await app.launch();
    await app.goTo('Review');
    expect(app.shows('No counts yet — tap Start Counting')).toBe(true);
    await app.goTo('Share');
    expect(app.button('Export & Share')).toBeDisabled();
    expect(app.shows('Nothing to export')).toBe(true);
  });

  test('2. First scan', async () => {
    await app.launch();
    await app.start('Aisle 3');
    await open(EAN);
    await app.finish(12);
    expect([app.path(), app.shows('Saved')]).toEqual(['/scan', true]);
    await app.wait(1000);
    expect(app.shows('Saved')).toBe(false);
    await app.review();
    expect(rowTexts()).toEqual([row(EAN, 'Aisle 3', '12')]);
  });

  test('3. Overwrite', async () => {
    await launchWith([count('Aisle 3', 12)]);
    await app.start('Aisle 3');
    await open(EAN);
    expect(app.shows('Existing: 12 — will be replaced')).toBe(true);
    await app.finish(9);
    await app.review();
    expect(rowTexts()).toEqual([row(EAN, 'Aisle 3', '9')]);
    expect(await app.stored()).toMatchObject([{ quantity: 9, timesCounted: 2 }]);
  });

  test('4. Same barcode, different location', async () => {
    await launchWith([count('Aisle 3', 9)]);
    await app.start('Backroom');
    await open(EAN);
    await app.finish(4);
    await app.review();
    expect(rowTexts()).toEqual([row(EAN, 'Backroom', '4'), row(EAN, 'Aisle 3', '9')]);
  });

  test('5. Manual entry', async () => {
    phone.permission = 'denied';
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await app.launch();
    await app.start();
    await app.typeBarcode('ABC-001');
    await app.finish(5);
    expect(await app.stored()).toMatchObject([
      { barcode: 'ABC-001', format: 'manual', quantity: 5, location: null },
    ]);
    expect(app.shows('Camera permission is denied')).toBe(true);
    await app.tap('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('6. Quantity validation', async () => {
    await app.launch();
    await app.start();
    await open(EAN);
    for (const typed of ['abc', '-1']) {
      await app.play([`keys ${typed}`]);
      await app.tap('Done');
      expect([app.path(), app.shows(/^Enter a whole number/)]).toEqual(['/quantity', true]);
    }
    expect(await app.stored()).toEqual([]);
  });

  test('7. Offline', async () => {
    const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Airplane mode'));
    await app.launch();
    await app.start('Aisle 3');
    for (const [n, barcode] of [EAN, '4006381333931', '96385074'].entries()) {
      await open(barcode);
      await app.finish(n + 1);
    }
    await app.restart();
    expect([app.shows('3 records'), app.shows('Aisle 3')]).toEqual([true, true]);
    await app.goTo('Review');
    expect(rowTexts()).toEqual([row('96385074', '3'), row('4006381333931', '2'), row(EAN, '1')]);
    expect(network).not.toHaveBeenCalled();
  });

  test('8. Paging and search', async () => {
    const counts = variedCounts(120);
    await launchWith(counts);
    await app.goTo('Review');
    const list = () => screen.getByTestId('record-list');
    for (const loaded of [50, 100, 120, 120]) {
      expect(list().props.data).toHaveLength(loaded);
      await app.scrollToEnd(list());
    }
    await app.focusOn('Search');
    await app.play(['keys aisle'], FRAME_MS + 249);
    expect(list().props.data).toHaveLength(120);
    await app.wait(1);
    const inAisles = counts.filter((c) => c.location.startsWith('Aisle')).reverse();
    expect(list().props.data).toMatchObject(inAisles);
  });

  test('9. Export', async () => {
    await launchWith([count('Backroom', 4, '036000291452'), count('Aisle 3', 12)]);
    await app.goTo('Share');
    await app.tap('Export & Share');
    const [{ uri, mimeType, text }] = phone.shared;
    expect([uri, mimeType]).toEqual([
      expect.stringMatching(/stocktake_\d{8}_\d{4}\.csv$/),
      'text/csv',
    ]);
    expect(text.replace(/\d{4}-[\d:.T-]+Z/g, 'TIME').split('\r\n')).toEqual([
      '\ufeffbarcode,location,quantity,format,updated_at',
      `"${EAN}",Aisle 3,12,ean13,TIME`,
      '"=""036000291452""",Backroom,4,ean13,TIME',
      '',
    ]);
  });

  test('10. Clear all', async () => {
    await launchWith([count('Aisle 3', 12), count('Backroom', 4)]);
    await app.goTo('Review');
    await app.tap('Menu');
    await app.tap('Clear All Data');
    expect(app.shows(/deletes 2 records/)).toBe(true);
    expect(phone.keyboardShown).toBe(true);
    await app.play(['keys clear⏎']);
    expect(app.button('Clear')).toBeDisabled();
    expect(await app.stored()).toHaveLength(2);
    await app.play(['keys ⌫⌫⌫⌫⌫CLEAR '], 200);
    await app.tap('Clear');
    expect(app.shows(/^No counts yet/)).toBe(true);
    expect(await app.stored()).toEqual([]);
  });

  test('11. Delete one record', async () => {
    await launchWith([count('Aisle 3', 12), count('Backroom', 4)]);
    await app.goTo('Review');
    await app.press(app.rows()[0]);
    await app.tap('Delete');
    expect(await app.stored()).toHaveLength(2);
    await app.tap('Delete');
    expect(app.path()).toBe('/review');
    expect(rowTexts()).toEqual([row('Aisle 3')]);
  });
});
