import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';
import { filterTo, launchWithThree } from '@/testing/app/threeRecords';

const exports = () => readdirSync(join(phone.folder, 'cache', 'exports'));

beforeEach(() => launchWithThree());

describe('Share', () => {
  beforeEach(() => app.goTo('Share'));

  test('the filter, the delimiter and the switch shape the file', async () => {
    await filterTo('Backroom');
    expect(app.shows('1 of 3 records')).toBe(true);
    await app.press(screen.getByRole('radio', { name: 'Semicolon' }));
    await app.toggle('Protect for spreadsheets');
    await app.tap('Export & Share');
    expect(phone.shared[0].text).toMatch(/updated_at\r\n"007";Backroom;4;code128;[^;]+Z\r\n$/);
    expect(app.shows(`Made ${phone.shared[0].uri.split('/').at(-1)}, with 1 row`)).toBe(true);
  });

  test('a double tap exports once, and a second export leaves the first file alone', async () => {
    await app.tap('Export & Share');
    expect(app.button('Export & Share')).toBeBusy();
    await app.tap('Export & Share', 50);
    expect(phone.shared).toHaveLength(1);
    await app.wait(1000);
    await app.tap('Export & Share');
    expect(new Set(phone.shared.map(({ uri }) => uri).filter(existsSync)).size).toBe(2);
  });

  test.each(['diskFull', 'writesShort'])(
    'with %s, an export leaves no file and changes nothing',
    async (fault) => {
      const before = await app.stored();
      phone[fault] = true;
      await app.tap('Export & Share');
      expect(app.shows('Could not save export')).toBe(true);
      expect([exports(), phone.shared, await app.stored()]).toEqual([[], [], before]);
    },
  );

  test('an export is removed a day later, at launch or by the next one', async () => {
    await app.tap('Export & Share');
    await app.restart();
    await app.wait(1000);
    expect(exports()).toHaveLength(1);
    await app.restart();
    jest.setSystemTime(Date.now() + 25 * 3_600_000);
    await app.wait(1000);
    expect(exports()).toEqual([]);
  });
});

app.on('android', () => {
  test('Save to Folder writes the whole file or none', async () => {
    await app.goTo('Share');
    await app.play(['tap Save_to_Folder']);
    expect(app.shows(/^(Saved|Could not)/)).toBe(false);

    const folder = join(phone.folder, 'Documents');
    mkdirSync(folder);
    Object.assign(phone, { pickedFolder: folder, writesShort: true });
    await app.play(['tap Save_to_Folder']);
    expect([app.shows('Could not save export'), readdirSync(folder)]).toEqual([true, []]);

    phone.writesShort = false;
    jest.setSystemTime(new Date().setSeconds(0));
    await app.play(['tap Save_to_Folder']);
    const [name] = readdirSync(folder);
    expect(readFileSync(join(folder, name), 'utf8').split('\r\n')).toHaveLength(5);
    expect(app.shows(`Saved ${name}, with 3 rows`)).toBe(true);

    await app.play(['tap Save_to_Folder']);
    expect(app.shows(`Saved ${name.replace('.csv', ' (1).csv')}, with 3 rows`)).toBe(true);
  });
});

async function askToClear() {
  await app.play(['tap Menu Clear_All_Data']);
  await app.fill('Type CLEAR to confirm', 'CLEAR');
}

test('no search, filter or message outlives a Clear', async () => {
  await app.goTo('Review');
  await filterTo('Backroom');
  await app.fill('Search', '007');
  // A tap on the bare list puts the keyboard away.
  await app.tapAt(195, 450);
  await app.goTo('Share');
  await filterTo('Backroom');
  phone.writesShort = true;
  await app.tap('Export & Share');
  await askToClear();
  await app.tap('Clear');
  expect(app.shows('Could not save export')).toBe(false);

  await app.goTo('Count');
  await app.start('Backroom');
  await app.play(['scan ABCD⏎', 'tap 1 Done Close']);
  await app.goTo('Share');
  expect([app.shows('1 record'), app.shows('All locations')]).toEqual([true, true]);
  await app.goTo('Review');
  expect([app.rows().length, app.shows('All locations')]).toEqual([1, true]);
});

test('a Clear under way cannot be cancelled', async () => {
  await askToClear();
  const commit = app.holdSql(/VACUUM/);
  await app.tap('Clear');
  await app.androidBack();
  expect(app.button('Cancel')).toBeDisabled();
  expect(app.shows(/deletes 3 records/)).toBe(true);
  await commit();
  expect([app.path(), app.shows('0 records')]).toEqual(['/', true]);
});

test.each([
  [
    'the file',
    () => (phone.beforeSql = (source) => source === 'VACUUM' && Promise.reject(new Error('full'))),
  ],
  ['an export', () => (phone.undeletable = true)],
  ['the location', () => AsyncStorage.removeItem.mockRejectedValueOnce(new Error('broken'))],
])('a Clear that cannot wipe %s says so, and is finished at the next launch', async (_, spoil) => {
  await app.start('Aisle 3');
  await app.play(['tap Close Share Export_&_Share']);
  await askToClear();
  spoil();
  await app.tap('Clear');
  expect([app.path(), app.shows(/traces could not be wiped/)]).toEqual(['/clear', true]);

  const wipes = jest.fn();
  await app.restart(() => Object.assign(phone, { undeletable: false, beforeSql: wipes }));
  expect([app.shows('No location'), exports()]).toEqual([true, []]);
  expect(wipes).toHaveBeenCalledWith('VACUUM', []);
});

test('a Clear that is finished later leaves alone a location chosen since', async () => {
  await askToClear();
  phone.beforeSql = (source) => source === 'VACUUM' && Promise.reject(new Error('full'));
  await app.play(['tap Clear Cancel']);
  await app.start('Loft');
  await app.restart(() => (phone.beforeSql = async () => {}));
  expect(app.shows('Loft')).toBe(true);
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
    exports().length,
    await AsyncStorage.getItem('stocktake.lastLocation'),
  ];

  phone.diskFull = true;
  await app.tap('Clear');
  expect(app.shows(/Nothing was deleted/)).toBe(true);
  expect(await kept()).toEqual([4, 1, 'Aisle 3']);

  phone.diskFull = false;
  await app.tap('Clear');
  expect([app.shows('Nothing to export'), ...(await kept())]).toEqual([true, 0, 0, null]);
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
