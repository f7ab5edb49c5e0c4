import { variedCounts } from '@/testing/stockFile';

import { EAN, expect, expectRows, test } from './fixtures';
import { databaseOf } from './support/storage';

/** The barcodes of the rows that show, from the top. */
function rowsInView(page) {
  return page.getByTestId('record-list').evaluate((list) => {
    const { top, bottom } = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid="record-row"]')]
      .filter((row) => row.getBoundingClientRect().top >= top)
      .filter((row) => row.getBoundingClientRect().bottom <= bottom)
      .map((row) => row.innerText.split('\n')[0]);
  });
}

test('Review keeps its place, hundreds of rows deep', async ({ counter, page }) => {
  test.setTimeout(240_000);
  const counts = variedCounts(600);
  const newestFirst = counts.map((count) => count.barcode).reverse();
  const firstInView = async () => newestFirst.indexOf((await rowsInView(page))[0]);
  await counter.open(await databaseOf(counts));
  await counter.goTo('Review');
  await expect(async () => {
    await page.getByTestId('record-list').evaluate((list) => list.scrollBy(0, 1500));
    await expect.poll(firstInView, { timeout: 150, intervals: [50] }).toBeGreaterThan(300);
  }).toPass({ intervals: [0], timeout: 120_000 });
  await counter.look();
  const place = await rowsInView(page);
  expect(place.length).toBeGreaterThan(4);

  const openRecord = async () => {
    await counter.rows.filter({ hasText: place[0] }).click();
    await expect(counter.text('Times counted')).toBeVisible();
  };
  const openAbout = () => counter.play(['tap Menu', 'tap About'], 500);
  const trips = {
    'a record, by Back': [openRecord, () => counter.tap('Back')],
    "a record, by the browser's Back": [openRecord, () => page.goBack()],
    'another tab': [() => counter.goTo('Share'), () => counter.goTo('Review')],
    About: [openAbout, () => counter.tap('Back')],
  };
  for (const [name, [leave, comeBack]] of Object.entries(trips)) {
    await leave();
    await counter.look();
    await comeBack();
    await expect(counter.field('Search')).toBeVisible();
    // A list that loses its place does so only once it has measured its rows again.
    await counter.look();
    await expect.poll(() => rowsInView(page), name).toEqual(place);
  }

  // The saved record goes to the top of the list, and the note about it takes room at the foot.
  await openRecord();
  await counter.field('Quantity').fill('777');
  await counter.tap('Save');
  await expect(counter.text(/^Saved .*: 777 in /)).toBeInViewport({ ratio: 0.99 });
  await counter.look();
  await expect.poll(async () => (await rowsInView(page)).slice(1, 4)).toEqual(place.slice(1, 4));
});

test.describe('with one record', () => {
  test.beforeEach(async ({ counter }) => {
    const count = { barcode: EAN.text, format: 'ean13', location: 'Bay', quantity: 12 };
    await counter.open(await databaseOf([count]));
    await counter.goTo('Review');
  });

  test("the browser's Back asks before it drops an edit", async ({ counter, page }) => {
    // Playwright's own goBack waits for a navigation, and a Back that is held makes none.
    async function back() {
      const devtools = await counter.devtools();
      const { currentIndex, entries } = await devtools.send('Page.getNavigationHistory');
      await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
    }
    const question = counter.text('Discard your changes?');
    await counter.rows.click();
    await counter.field('Quantity').fill('7');
    for (const answer of ['Cancel', 'Cancel', 'Discard']) {
      await back();
      await expect(question).toBeVisible();
      await expect(page).toHaveURL(/record/);
      await expect(page.locator('input[aria-label="Quantity"]')).toHaveValue('7');
      await counter.look();
      await counter.tap(answer);
      await expect(question).toBeHidden();
    }
    await expect(page).toHaveURL('/review');
    await expectRows(counter, [[EAN.text, 'Bay', 12]]);

    await counter.look();
    await counter.rows.click();
    await expect(counter.field('Quantity')).toHaveValue('12');
    await back();
    await expect(counter.field('Search')).toBeVisible();
    await back();
    await expect(counter.button('Start Counting')).toBeVisible();
    await expect(page).toHaveURL('/');
  });

  test("the list of locations closes on the browser's Back", async ({ counter, page }) => {
    const list = counter.text('Show which location?');
    await counter.tap('All locations');
    await expect(list).toBeVisible();
    await page.goBack();
    await expect(list).toBeHidden();
    await counter.goTo('Review');
    await expectRows(counter, [[EAN.text, 'Bay', 12]]);
    await expect(list).toBeHidden();
  });

  test('Share names the file that it made, and its rows', async ({ counter }) => {
    await counter.goTo('Share');
    const { name } = await counter.export();
    await expect(counter.text(`Made ${name}, with 1 row`)).toBeVisible();
  });
});
