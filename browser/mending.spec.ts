import { variedCounts } from '@/testing/stockFile';

import { EAN, expect, expectRows, OTHER_EAN, test } from './fixtures';
import { SMALL_PHONE } from './support/counter';
import { databaseOf } from './support/storage';

/** How many taps `work` takes, besides digits. */
async function tapsIn(page, work) {
  const taps = await page.evaluateHandle(() => {
    const names = [];
    addEventListener('pointerup', (event) => names.push(event.target.textContent), true);
    return names;
  });
  await work();
  return (await taps.jsonValue()).filter((name) => !/^\d$/.test(name)).length;
}

async function countAll(counter, counts) {
  for (const { barcode, quantity } of counts) {
    await counter.play([`scan ${barcode}⏎`], 0);
    await counter.finish(quantity);
  }
}

test.beforeEach(async ({ counter }) => {
  await counter.open();
  await counter.start('Bay 9');
});

test('a plain quantity takes its digits and Done, and a sum shows its result', async ({
  counter,
  page,
}) => {
  await counter.scan(EAN);
  expect(await tapsIn(page, () => counter.finish(12))).toBe(1);
  await counter.scan(OTHER_EAN);
  await counter.play(['tap 4 Times 1 2 Plus 3'], 0);
  await expect(counter.text('= 51')).toBeVisible();
  await counter.tap('Done');
  await expect(counter.text('2 items · 63 units')).toBeVisible();
});

test('the end of a long sum stays in view', async ({ counter }) => {
  await counter.scan(EAN);
  await counter.play(Array(12).fill('tap 1 2 Plus'), 0);
  const hidden = (field) => field.scrollWidth - field.clientWidth - field.scrollLeft;
  await expect.poll(() => counter.field('Quantity').evaluate(hidden)).toBeLessThan(2);
});

test('Count again and Undo mend the last count, after a restart too', async ({ counter, page }) => {
  await counter.count(EAN.text, 12);
  await counter.tap('Count again');
  await counter.finish(9);
  await page.goto('/scan');
  await expect(counter.lastSave).toContainText('was 12');
  await counter.tap('Undo');
  await expect(counter.text('Undone: 9 removed, back to 12')).toBeVisible();
  await counter.review();
  await expectRows(counter, [[EAN.text, 'Bay 9', 12]]);
});

test('a count three items back is corrected in four taps', async ({ counter, page }) => {
  const counts = variedCounts(4);
  await countAll(counter, counts);
  const taps = await tapsIn(page, async () => {
    await counter.tap('Recent counts');
    await counter.look();
    await counter.recentSummary(3).click();
    await counter.inRecent(3, 'Count again').click();
    await counter.look();
    await counter.finish(77);
  });
  expect(taps).toBe(4);
  await expect(counter.lastSave).toContainText(counts[0].barcode);
  await expect(counter.lastSave).toContainText('77');
});

test('fifteen items under a forgotten location move in five taps and the name', async ({
  counter,
  page,
}) => {
  const counts = variedCounts(15);
  await countAll(counter, [{ ...counts[7], quantity: 500 }]);
  await countAll(counter, counts);
  const taps = await tapsIn(page, async () => {
    await counter.tap('Recent counts');
    await counter.look();
    await counter.recentSummary(14).click();
    await counter.inRecent(14, 'Move this and 14 later').click();
    await expect(counter.field('Location')).toBeFocused();
    await counter.play(['keys Loft'], 0);
    await counter.tap('Continue');
    await expect(counter.text('Move 15 counts to Loft?')).toBeVisible();
    await counter.look();
    await counter.tap('Move');
  });
  expect(taps).toBeLessThanOrEqual(5);
  await expect(counter.button('Loft, change')).toBeVisible();
  await expect(counter.button('Undo')).toBeHidden();
  await counter.review();
  await counter.field('Search').fill('Bay 9');
  await expectRows(counter, [[counts[7].barcode, 'Bay 9', 500]]);
  await counter.field('Search').fill('Loft');
  await expectRows(counter, counts.map((c) => [c.barcode, 'Loft', c.quantity]).reverse());
});

test('a recent count at the foot of the screen opens in full view', async ({ counter, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await countAll(counter, variedCounts(9));
  await counter.tap('Recent counts');
  await counter.look();
  await counter.recentSummary(8).click();
  await expect(counter.inRecent(8, 'Move this')).toBeInViewport({ ratio: 1 });
  await expect(counter.recentRows.nth(8)).toBeInViewport({ ratio: 0.99 });
});

test('a record that is moved in Review leaves nothing behind', async ({ counter }) => {
  await counter.count(EAN.text, 10);
  await counter.count(EAN.text, 15);
  await counter.review();
  await counter.rows.click();
  await counter.field('Location').fill('Loft');
  await counter.tap('Save');
  await expect(counter.text(/^Saved /)).toBeVisible();
  await expectRows(counter, [[EAN.text, 'Loft', 15]]);
});

for (const confirm of ['Move', 'Done']) {
  test(`a move from the Scanner says what comes back, before ${confirm}`, async ({ counter }) => {
    await counter.count(EAN.text, 10);
    await counter.count(EAN.text, 15);
    if (confirm === 'Done') await counter.play(['tap Count_again', 'tap Change_Location'], 500);
    else {
      await counter.play(['tap Recent_counts'], 500);
      await counter.recentSummary(0).click();
      await counter.inRecent(0, 'Move this').click();
    }
    await counter.chooseLocation('Loft');
    if (confirm === 'Done') await counter.press('15');
    await expect(counter.text(/Bay 9 goes back to 10/)).toBeVisible();
    await counter.look();
    await counter.tap(confirm);
    await expect(counter.button('Loft, change').or(counter.text('In Loft'))).toBeVisible();
    await counter.review();
    await expectRows(counter, [
      [EAN.text, 'Loft', 15],
      [EAN.text, 'Bay 9', 10],
    ]);
  });
}

test('the next shelf is two taps away', async ({ counter }) => {
  await counter.tap('Bay 9, change');
  await counter.tap('Bay 10');
  await expect(counter.button('Bay 10, change')).toBeVisible();
});

test('Review keeps its place after Save, and opens at the newest after more counting', async ({
  counter,
  page,
}) => {
  const list = page.getByTestId('record-list');
  const scrolled = () => list.evaluate((element) => element.scrollTop);
  await counter.open(await databaseOf(variedCounts(120)));
  await counter.goTo('Review');
  await counter.rows.nth(30).scrollIntoViewIfNeeded();
  const place = await scrolled();
  await counter.rows.nth(30).click();
  await counter.field('Quantity').fill('7');
  await counter.tap('Save');
  await expect(counter.text(/^Saved .*: 7 in /)).toBeInViewport({ ratio: 0.99 });
  expect([place > 1000, await scrolled()]).toEqual([true, place]);

  await counter.look();
  await counter.goTo('Count');
  await counter.start();
  await counter.count(EAN.text, 1);
  await counter.review();
  await expect(counter.rows.filter({ hasText: EAN.text })).toBeInViewport();
});

test('times follow a change of time zone', async ({ counter, page }) => {
  const devtools = await page.context().newCDPSession(page);
  async function rowIn(timezoneId) {
    await devtools.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await counter.look();
    return counter.rows.innerText();
  }
  await counter.count(EAN.text, 1);
  await counter.review();
  const inLondon = await rowIn('Europe/London');
  expect(await rowIn('Asia/Kolkata')).not.toBe(inLondon);
  expect(await rowIn('Europe/London')).toBe(inLondon);
});
