import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';

const count = (barcode, location, quantity) => ({ barcode, format: 'code128', location, quantity });
const exportsFolder = () => join(phone.folder, 'cache', 'exports');

async function filterTo(name) {
  await app.tap('All locations');
  await app.press(screen.getAllByRole('button', { name })[0]);
}

beforeEach(async () => {
  await app.seed([
    count('LOOSE', null, 1),
    count('007', 'Backroom', 4),
    count('007', 'Aisle 3', 12),
  ]);
  await app.launch();
});

describe('Review', () => {
  beforeEach(() => app.goTo('Review'));

  test('the chip filters to No location, and a search with no result says so', async () => {
    await filterTo('No location');
    expect(app.rows()).toHaveLength(1);
    await app.fill('Search', '007');
    await app.wait(250);
    expect(app.shows('No matches')).toBe(true);
  });

  test('a slow old search never replaces a newer one', async () => {
    phone.beforeSql = async (_, bindings) => {
      if (bindings?.[0] === '%007%') await new Promise((resolve) => setTimeout(resolve, 2000));
    };
    await app.fill('Search', '007');
    await app.wait(250);
    await app.fill('Search', 'loose');
    await app.wait(250);
    await app.wait(3000);
    expect(screen.getByTestId('record-list').props.data).toMatchObject([{ barcode: 'LOOSE' }]);
  });

  test('an edit follows the rules of counting, and survives a failed write', async () => {
    await app.press(app.rows()[0]);
    await app.fill('Quantity', '1.5');
    await app.fill('Location', 'x'.repeat(41));
    await app.tap('Save');
    expect([app.shows(/^Enter a whole number/), app.shows(/at most 40/)]).toEqual([true, true]);
    await app.fill('Quantity', '٧');
    await app.fill('Location', '  ');
    phone.diskFull = true;
    await app.tap('Save');
    expect(app.shows('Save failed — storage full?')).toBe(true);
    phone.diskFull = false;
    await app.tap('Save');
    expect(app.path()).toBe('/review');
    expect((await app.stored())[0]).toMatchObject({ quantity: 7, location: null, timesCounted: 1 });
  });

  test('a move onto another count asks first, with both quantities', async () => {
    await app.press(app.rows()[0]);
    await app.fill('Location', 'backroom');
    await app.tap('Save');
    expect(app.shows(/quantity 4\..*replaced by 12/)).toBe(true);
    await app.tap('Cancel');
    expect(await app.stored()).toHaveLength(3);
    await app.tap('Save');
    await app.tap('Replace');
    expect(await app.stored()).toMatchObject([
      { location: 'backroom', quantity: 12 },
      { barcode: 'LOOSE' },
    ]);
  });

  test('going back with an unsaved edit asks before losing it', async () => {
    await app.press(app.rows()[0]);
    await app.fill('Quantity', '5');
    await app.androidBack();
    await app.tap('Cancel');
    expect(app.field('Quantity').props.value).toBe('5');
    await app.tap('Back');
    await app.tap('Discard');
    expect([app.path(), (await app.stored())[0].quantity]).toEqual(['/review', 12]);
  });

  test('a filter is dropped when its last record goes', async () => {
    await filterTo('Backroom');
    await app.press(app.rows()[0]);
    await app.tap('Delete');
    await app.tap('Delete');
    expect([app.shows('All locations'), app.rows().length]).toEqual([true, 2]);
  });
});

describe('Share', () => {
  beforeEach(() => app.goTo('Share'));

  test('the filter, the delimiter and the switch shape the file', async () => {
    await filterTo('Backroom');
    expect(app.shows('1 record')).toBe(true);
    await app.press(screen.getByRole('radio', { name: 'Semicolon' }));
    fireEvent(
      screen.getByRole('switch', { name: 'Protect for spreadsheets' }),
      'valueChange',
      false,
    );
    await app.tap('Export & Share');
    expect(phone.shared[0].text).toMatch(/updated_at\r\n"007";Backroom;4;code128;[^;]+Z\r\n$/);
  });

  test('a double tap exports once, and a second export leaves the first file alone', async () => {
    await app.tap('Export & Share');
    expect(app.button('Export & Share')).toBeBusy();
    await app.tap('Export & Share');
    expect(phone.shared).toHaveLength(1);
    await app.wait(1000);
    await app.tap('Export & Share');
    expect(new Set(phone.shared.map(({ uri }) => uri).filter(existsSync)).size).toBe(2);
  });

  test('a failed export leaves no file and changes nothing', async () => {
    const before = await app.stored();
    phone.diskFull = true;
    await app.tap('Export & Share');
    expect(app.shows('Could not save export')).toBe(true);
    expect([readdirSync(exportsFolder()), phone.shared, await app.stored()]).toEqual([
      [],
      [],
      before,
    ]);
  });
});

test('Clear deletes nothing when it fails, and everything when it works', async () => {
  await app.start('Aisle 3');
  await app.scan();
  await app.finish(1);
  await app.tap('Close');
  await app.goTo('Share');
  await app.tap('Export & Share');
  await app.tap('Menu');
  await app.tap('Clear All Data');
  await app.fill('Type CLEAR to confirm', 'CLEAR');
  const kept = async () => [
    (await app.stored()).length,
    existsSync(exportsFolder()),
    await AsyncStorage.getAllKeys(),
  ];

  phone.diskFull = true;
  await app.tap('Clear');
  expect(app.shows(/Nothing was deleted/)).toBe(true);
  expect(await kept()).toEqual([4, true, ['stocktake.lastLocation']]);

  phone.diskFull = false;
  await app.tap('Clear');
  expect([app.shows('Nothing to export'), ...(await kept())]).toEqual([true, 0, false, []]);
  await app.goTo('Count');
  await app.tap('Start Counting');
  expect([app.field('Location').props.value, app.shows('Recent')]).toEqual(['', false]);
  await app.tap('Continue');
  expect(app.shows('Undo')).toBe(false);
});

test('About says that an export is the only copy', async () => {
  await app.tap('Menu');
  await app.tap('About');
  expect([app.shows('Stocktake'), app.shows(/An export is the only copy/)]).toEqual([true, true]);
});
