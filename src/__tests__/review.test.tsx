import { screen } from 'expo-router/testing-library';

import { openStocktake } from '@/services/stocktake';
import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';
import { filterTo, launchWithThree } from '@/testing/app/threeRecords';
import { variedCounts } from '@/testing/stockFile';

const list = () => screen.getByTestId('record-list');

describe('with three records', () => {
  beforeEach(async () => {
    await launchWithThree();
    await app.goTo('Review');
  });

  test('the chip filters to No location, and a search with no result says so', async () => {
    await filterTo('No location');
    expect(app.rows()).toHaveLength(1);
    await app.fill('Search', '007');
    await app.wait(250);
    expect(app.shows('No matches')).toBe(true);
  });

  test('a slow old search never replaces a newer one', async () => {
    const { repository } = await openStocktake();
    const { page } = repository;
    jest.spyOn(repository, 'page').mockImplementationOnce(async (...search) => {
      await new Promise((resolve) => setTimeout(resolve, 2000));
      return page(...search);
    });
    await app.fill('Search', '007');
    await app.wait(250);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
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
    expect([app.path(), app.shows('Saved 007: 7 in No location')]).toEqual(['/review', true]);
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
      { location: 'Backroom', quantity: 12, timesCounted: 2 },
      { barcode: 'LOOSE' },
    ]);
  });

  test('going back with an unsaved edit asks before losing it', async () => {
    await app.press(app.rows()[0]);
    await app.fill('Quantity', '5');
    await app.androidBack();
    await app.play(['tap Cancel']);
    expect(app.field('Quantity').props.value).toBe('5');
    await app.tap('Back');
    await app.tap('Discard');
    expect([app.path(), (await app.stored())[0].quantity]).toEqual(['/review', 12]);
  });

  test.each([
    ['Quantity', 'scan 10436⏎', '10436'],
    ['Quantity', 'scan@110 4011⏎␊', '4011'],
    ['Quantity', 'keys 5⏎', '5'],
    ['Location', 'scan 96385074⏎', 'Aisle 396385074'],
  ])('in %s, "%s" is only typed: Enter saves nothing', async (name, keys, text) => {
    const before = await app.stored();
    await app.press(app.rows()[0]);
    await app.focusOn(name);
    await app.play([keys]);
    expect([app.field(name).props.value, await app.stored()]).toEqual([text, before]);
  });

  test('three scans with a Tab and an Enter neither save nor delete', async () => {
    const before = await app.stored();
    await app.press(app.rows()[0]);
    await app.focusOn('Location');
    await app.play(Array(3).fill('scan 96385074⇥⏎'));
    expect(await app.stored()).toEqual(before);
  });

  test('a change of only the case of a shared location says why nothing changed', async () => {
    await (
      await openStocktake()
    ).repository.upsert({ barcode: 'X', format: 'qr', location: 'Aisle 3', quantity: 1 });
    await app.wait();
    await app.press(app.rows()[0]);
    await app.fill('Location', 'AISLE 3');
    await app.tap('Save');
    expect([app.shows(/^Nothing was changed.*“Aisle 3”/), app.shows(/^Saved/)]).toEqual([
      true,
      false,
    ]);
  });

  app.on('ios', () => {
    test('an edited record cannot be swiped away', async () => {
      const canSwipe = () =>
        screen.UNSAFE_root.findAll((view) => /^RNSScreen$/.test(view.type)).at(-1).props
          .gestureEnabled;
      await app.press(app.rows()[0]);
      expect(canSwipe()).toBe(true);
      await app.focusOn('Quantity');
      await app.play(['keys 5'], 50);
      expect(canSwipe()).toBe(false);
    });
  });

  test('Enter leaves the search selected, so the next scan replaces it', async () => {
    await app.focusOn('Search');
    await app.play(['scan 007⏎', 'scan LOOSE⏎']);
    expect(list().props.data).toMatchObject([{ barcode: 'LOOSE' }]);
  });

  test('during a save there is no way back, and nothing to discard', async () => {
    await app.press(app.rows()[0]);
    await app.fill('Quantity', '5');
    const commit = app.holdSql(/COMMIT/);
    await app.play(['tap Save Back']);
    await app.androidBack();
    expect([app.shows('Discard'), app.shows('Times counted')]).toEqual([false, true]);
    await commit();
    expect([app.path(), (await app.stored())[0].quantity]).toEqual(['/review', 5]);
  });

  test('a filter is dropped when its last record goes', async () => {
    await filterTo('Backroom');
    await app.press(app.rows()[0]);
    await app.tap('Delete');
    await app.tap('Delete');
    expect([app.shows('All locations'), app.rows().length]).toEqual([true, 2]);
  });
});

test('a place named like an entry of the filter is told apart from it', async () => {
  await launchWithThree(['A', 'No location', 2], ['B', 'All locations', 3]);
  await app.goTo('Review');
  await filterTo('“No location”');
  expect(list().props.data).toMatchObject([{ barcode: 'A' }]);
  await app.press(screen.getAllByRole('button', { name: '“No location”' })[0]);
  await app.tap('“All locations”');
  expect(list().props.data).toMatchObject([{ barcode: 'B' }]);
});

describe('with several pages', () => {
  beforeEach(async () => {
    await app.seed(variedCounts(120));
    await app.launch();
  });

  const reachEnd = () => app.scrollToEnd(list());

  test('loading is shown, and a page that fails leaves the rows already there', async () => {
    const answer = app.holdSql(/OFFSET/);
    await app.goTo('Review');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await answer();
    phone.beforeSql = () => Promise.reject(new Error('disk I/O error'));
    await reachEnd();
    expect([list().props.data.length, app.shows('Could not read your counts')]).toEqual([50, true]);
    phone.beforeSql = async () => {};
    await app.tap('Try Again');
    expect(list().props.data).toHaveLength(100);
  });

  test('an edit keeps the pages, and more counting starts again from the newest', async () => {
    await app.goTo('Review');
    await reachEnd();
    await app.press(app.rows()[3]);
    await app.fill('Quantity', '777');
    await app.tap('Save');
    expect(list().props.data).toHaveLength(100);
    await app.goTo('Count');
    await app.start();
    await app.scan();
    await app.finish(1);
    await app.review();
    expect([list().props.data.length, list().props.data[0].barcode]).toEqual([50, app.EAN]);
  });
});
