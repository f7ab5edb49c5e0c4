import { screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';

const DAY_MS = 86_400_000;
const count = (code, quantity) =>
  app.play([`scan ${code}⏎`, `tap ${[...String(quantity)].join(' ')} Done`]);
const stock = async () =>
  (await app.stored()).map((r) => `${r.barcode}@${r.location}=${r.quantity}`).sort();
const inRow = (n, name) =>
  within(screen.getAllByTestId('recent-row')[n]).getByRole('button', { name });

async function tapInRow(n, name) {
  await app.press(within(screen.getAllByTestId('recent-row')[n]).getAllByRole('button')[0]);
  await app.press(inRow(n, name));
}

describe('after four saves', () => {
  beforeEach(async () => {
    await app.launch();
    await app.start('Bay 9');
    for (const pair of [
      ['AAAA', 5],
      ['BBBB', 6],
      ['AAAA', 7],
      ['CCCC', 8],
    ])
      await count(...pair);
  });

  test('a restart keeps the last line, the tally and Undo at any depth', async () => {
    await app.restart();
    expect([app.shows('CCCC'), app.shows('8')]).toEqual([true, true]);
    await app.start('bay 9');
    expect([app.shows('3 items · 21 units'), app.shows('Undo')]).toEqual([true, true]);
    expect(app.button('Bay 9, change')).toBeVisible();
    await app.tap('Recent counts');
    expect(app.shows('was 5')).toBe(true);
    expect([app.shows('replaced by 7'), app.shows('Undo')]).toEqual([true, false]);
    await tapInRow(1, /Undo/);
    expect(screen.getAllByText(/^Undone/).map((text) => text.props.children)).toEqual([
      'Undone: 7 removed, back to 5',
    ]);
    await tapInRow(3, /Undo/);
    await tapInRow(2, /Undo/);
    expect([screen.getAllByTestId('recent-row').length, app.shows('Undo')]).toEqual([4, false]);
    await app.press(inRow(2, /Redo/));
    await app.tap('Back');
    expect([await stock(), app.shows('2 items · 14 units')]).toEqual([
      ['BBBB@Bay 9=6', 'CCCC@Bay 9=8'],
      true,
    ]);
  });

  test('Move says what it will do, fails whole, and makes the new place current', async () => {
    await app.tap('Recent counts');
    await tapInRow(1, /^Move this and 1 later/);
    await app.tap('Continue');
    expect(app.shows(/already there/)).toBe(true);
    await app.tap('Bay 10');
    expect([
      app.shows('Move 2 counts to Bay 10?'),
      app.shows('AAAA × 7'),
      app.shows(/replaces/),
    ]).toEqual([true, true, false]);
    const before = await stock();
    phone.diskFull = true;
    await app.tap('Move');
    expect([app.shows(/^Move failed/), await stock()]).toEqual([true, before]);
    phone.diskFull = false;
    await app.tap('Move');
    expect(await stock()).toEqual([
      'AAAA@Bay 10=7',
      'AAAA@Bay 9=5',
      'BBBB@Bay 9=6',
      'CCCC@Bay 10=8',
    ]);
    expect([app.path(), app.shows('2 items · 15 units')]).toEqual(['/scan', true]);
    expect([app.button('Bay 10, change') !== undefined, app.shows('Undo')]).toEqual([true, false]);
  });

  test('a scan is refused before Move, and kept whole if the move ends in the middle of it', async () => {
    await app.tap('Recent counts');
    await tapInRow(0, /^Move this/);
    await app.play(['tap Bay_10', 'scan DDDD⏎']);
    expect([app.path(), app.shows(/“DDDD” was not counted/)]).toEqual(['/move', true]);
    const commit = app.holdSql(/COMMIT/);
    await app.play(['tap Move', 'scan SKU-'], 0);
    await commit();
    await app.play(['scan 1234⏎', 'tap 1 Done']);
    expect(await stock()).toContain('SKU-1234@Bay 10=1');
  });

  test('Count again, then Change Location, moves that save', async () => {
    await app.play(['tap Count_again Change_Location Bay_10']);
    expect([app.shows(/^Done moves this count/), app.shows('It leaves Bay 9')]).toEqual([
      true,
      true,
    ]);
    await app.finish(9);
    expect(await stock()).toEqual(['AAAA@Bay 9=7', 'BBBB@Bay 9=6', 'CCCC@Bay 10=9']);
  });

  test('a cancelled Count again returns to the list as it was', async () => {
    await app.tap('Recent counts');
    await tapInRow(2, /Count again/);
    expect([app.path(), app.shows('Recent counts')]).toEqual(['/quantity', false]);
    await app.tap('Cancel');
    expect(app.path()).toBe('/recent');
    expect(inRow(2, /Undo/)).toBeVisible();
  });

  test('a code that differs from a counted one only in case says so, and one tap counts that one', async () => {
    await app.play(['keys bbbb⏎', 'tap 2 Count_BBBB Done']);
    expect(await stock()).toEqual(['AAAA@Bay 9=7', 'BBBB@Bay 9=2', 'CCCC@Bay 9=8']);
  });

  test('the field’s clear button leads to no location', async () => {
    await app.play(['tap Bay_9,_change Clear_the_name Continue']);
    expect(app.button('No location, change')).toBeVisible();
  });

  test('a hardware scan over the list opens its item', async () => {
    await app.play(['tap Recent_counts', 'scan DDDD⏎', 'tap 1 Done']);
    expect([app.path(), (await stock()).at(-1)]).toEqual(['/scan', 'DDDD@Bay 9=1']);
  });
});

test('an old count says how old it is, and the dates show once they span days', async () => {
  await app.seed(
    [{ barcode: 'AAAA', format: 'qr', location: null, quantity: 3 }],
    Date.now() - 31.5 * DAY_MS,
  );
  await app.launch();
  expect(app.shows(/^Counted .* to /)).toBe(false);
  await app.start();
  await app.play(['scan AAAA⏎']);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Existing: 3 — will be replaced. 31 days ago',
    { queue: true, priority: 'high' },
  );
  await app.tap('Cancel');
  await count('BBBB', 1);
  await app.tap('Close');
  expect(app.shows(/^Counted .* to /)).toBe(true);
  await app.goTo('Share');
  expect(app.shows(/^Counted .* to /)).toBe(true);
});
