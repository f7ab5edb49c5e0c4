import { EAN, expect, test } from './fixtures';
import { PHONE, SMALL_PHONE } from './support/counter';
import { databaseOf } from './support/storage';

const PLACES = [1, 2, 3, 4, 5, 6].map((n) => `Bay ${n}`);

/** Uses every control that opens or closes something, through `hit`. */
async function walk(counter, hit) {
  const { page } = counter;
  const tap = async (...names) => {
    for (const name of names) await hit(counter.button(name));
  };
  const tab = (name) => hit(page.getByRole('tab', { name }));
  const scan = (code) => counter.play([`scan ${code}⏎`], 0);

  await tap('Start Counting', 'Cancel', 'Start Counting', 'Continue');
  await tap('Bay 6, change', 'Bay 7', 'Bay 7, change', 'Bay 5');
  await tap('Type Barcode', 'Cancel', 'Type Barcode');
  await counter.press('5012345678901');
  await tap('Continue', 'Edit code', 'ABC', 'Use the keypad');
  await counter.field('Barcode').fill(EAN.text);
  await tap('Continue', 'Change Location', 'Cancel');
  await counter.press('5');
  await tap('Done', 'Count again');
  await counter.press('12');
  await scan('10436');
  await tap('Cancel', 'Done', 'Undo', 'Redo');
  await scan('Bay 7');
  await tap('Count it as an item', 'Cancel', 'Recent counts');
  await hit(counter.recentSummary(0));
  await hit(counter.inRecent(0, 'Count again'));
  await tap('Cancel');
  await hit(counter.inRecent(0, 'Move this'));
  await tap('Bay 4', 'Cancel');
  await hit(counter.inRecent(0, 'Move this'));
  await tap('Bay 4', 'Move', 'Recent counts');
  await hit(counter.recentSummary(1));
  await hit(counter.inRecent(1, 'Undo'));
  await tap('Back', 'Use the camera', 'Close');

  await tab('Review');
  await hit(counter.rows.first());
  await counter.field('Quantity').fill('77');
  await tap('Back', 'Cancel', 'Save');
  await hit(counter.rows.nth(1));
  await tap('Delete', 'Cancel', 'Delete');
  await hit(page.getByRole('dialog').getByRole('button', { name: 'Delete' }));
  await tap('All locations', 'Bay 2');
  await tab('Share');
  await tap('All locations', 'Bay 1', 'Bay 1', 'Bay 2', 'Bay 2', 'Bay 3', 'Bay 3', 'Bay 4');
  await tap('Menu', 'About', 'Back', 'Menu', 'Clear All Data', 'Cancel', 'Menu', 'Clear All Data');
  await counter.field('Type CLEAR to confirm').fill('CLEAR');
  await tap('Clear');
}

/** Everything on the screen, less what depends on the time. */
async function screenOf(page) {
  return (await page.locator('body').ariaSnapshot())
    .replace(/status.*/g, 'status')
    .replace(/\d+:\d\d(:\d\d)?(\s[AP]M)?|just now|\d+ minutes? ago|[\da-f-]{36}/g, '');
}

for (const viewport of [PHONE, SMALL_PHONE, { width: 375, height: 667 }]) {
  test(`a double tap does what one tap does, at ${viewport.width}x${viewport.height}`, async ({
    counter,
    page,
  }) => {
    test.setTimeout(400_000);
    let downloads = 0;
    page.on('download', () => (downloads += 1));
    await page.setViewportSize(viewport);
    const empty = await databaseOf([]);
    async function prepare() {
      await counter.open(empty);
      for (const place of PLACES) {
        await counter.start(place);
        await counter.count(`IN ${place}`, 1);
        await counter.tap('Close');
      }
      await counter.look();
    }

    const screens = [];
    await prepare();
    await walk(counter, async (control) => {
      await control.click();
      await counter.look();
      const work = page.locator('[aria-busy="true"]').or(page.getByRole('progressbar'));
      await expect(work).toHaveCount(0);
      screens.push(await screenOf(page));
    });
    await prepare();
    await walk(counter, async (control) => {
      await counter.doubleTap(control);
      await counter.look();
      await expect.poll(() => screenOf(page), String(control)).toBe(screens.shift());
    });
    expect([screens, downloads]).toEqual([[], 0]);
  });
}
