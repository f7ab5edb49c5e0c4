import AsyncStorage from '@react-native-async-storage/async-storage';

import { strings } from '@/i18n/strings';
import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';
import { variedCounts } from '@/testing/stockFile';

import { redirectSystemPath } from '../../app/+native-intent';

const failSql = () => (phone.beforeSql = () => Promise.reject(new Error('disk I/O error')));
const mendSql = () => (phone.beforeSql = async () => {});

test('a database that will not open gives an error with retry, never an empty app', async () => {
  await app.seed(variedCounts(3));
  failSql();
  await app.launch();
  expect([app.shows('Your counts could not be opened'), app.shows(/0 records/)]).toEqual([
    true,
    false,
  ]);
  mendSql();
  await app.tap('Try Again');
  expect(app.shows('3 records')).toBe(true);
});

test.each(['Count', 'Review', 'Share'])('a failed read on %s offers a retry', async (tab) => {
  await app.seed(variedCounts(3));
  await app.launch();
  await app.tap('Menu');
  await app.tap('About');
  await app.wait(500);
  failSql();
  await app.tap('Back');
  await app.goTo(tab);
  expect(app.shows('Could not read your counts')).toBe(true);
  expect(app.shows(/No counts|Nothing to export|0 records/)).toBe(false);
  mendSql();
  await app.tap('Try Again');
  expect(app.shows('3 records') || app.rows().length === 3).toBe(true);
});

test('unreadable settings do not block counting', async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('broken'));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('broken'));
  await app.launch();
  await app.start('Bay');
  await app.scan();
  await app.finish(1);
  expect(await app.stored()).toMatchObject([{ location: 'Bay' }]);
});

test('a rendering error offers a way back to the home tab', async () => {
  await app.seed(variedCounts(3));
  await app.launch();
  await app.start();
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(strings, 'format').mockImplementation(() => {
    throw new Error('Cannot render');
  });
  await app.scan();
  await app.tap('Back to Start');
  expect([app.path(), app.shows('3 records')]).toEqual(['/', true]);
  broken.mockRestore();
  quiet.mockRestore();
});

test.each(['/quantity', '/scan', '/clear', '/record/unknown', '/nowhere'])(
  'a link to %s opens the home tab',
  async (url) => {
    await app.launch(url);
    expect([app.path(), app.shows('Start Counting')]).toEqual(['/', true]);
  },
);

test('a link that arrives while the app runs leads nowhere', () => {
  expect(redirectSystemPath({ path: 'stocktake://clear', initial: false })).toBeNull();
});
