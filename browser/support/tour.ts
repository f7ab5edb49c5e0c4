import { expect } from '@playwright/test';

import { variedCounts, writeStockFile } from '@/testing/stockFile';

import { show } from './camera';
import { SLOW_WORK, type Counter } from './counter';
import { damagedDatabase, databaseOf } from './storage';

export interface TourStop {
  (name: string): Promise<void>;
}

export const ORDINARY = { barcode: '5012345678900', location: 'Aisle 3', quantity: 12 };
export const LONG_PLACE = { ...ORDINARY, location: 'Backroom Shelf 12, beside the cold store' };
export const LONGEST = { barcode: 'W'.repeat(64), location: 'M'.repeat(40), quantity: 999999 };

/** Visits every screen and each of its states, stopping at each. */
export async function tour(counter: Counter, item: typeof ORDINARY, stop: TourStop): Promise<void> {
  const { page } = counter;
  async function at(name: string, landmark: string | RegExp): Promise<void> {
    await expect(counter.text(landmark).last()).toBeVisible(SLOW_WORK);
    await Promise.all([stop(name), counter.look()]);
  }

  await counter.open();
  await at('home-empty', '0 records');
  await counter.goTo('Review');
  await at('review-empty', /^No counts yet/);
  await counter.goTo('Share');
  await at('share-empty', 'Nothing to export');

  const lastMonth = Date.now() - 31 * 86_400_000;
  await counter.open(
    await databaseOf(variedCounts(148), (...file) => writeStockFile(file[0], file[1], lastMonth)),
  );
  await page.context().clearPermissions();
  await counter.start('Backroom 1');
  await at('camera-reason', 'Allow Camera');
  await counter.tap('Allow Camera');
  await at('camera-denied', 'Open Settings');
  await counter.play([`scan ${item.barcode}⏎`], 0);
  await counter.finish(4);
  await at('camera-denied-scanner', 'Open Settings');
  await counter.tap('Close');
  await page.context().grantPermissions(['camera']);
  await counter.tap('Start Counting');
  await counter.play(['scan 4006381333931⏎'], 0);
  await at('location-question', 'Is this a shelf?');
  await counter.field('Location').fill(item.location);
  await at('location', 'Recent');
  await counter.tap('Continue');
  await counter.tap('Type Barcode');
  await counter.press('5012345678901');
  await at('type-barcode', 'ABC');
  await counter.tap('Continue');
  await at('quantity-check-digit', /check digit/);
  await counter.tap('Edit code');
  await counter.tap('ABC');
  await counter.field('Barcode').fill('AB—12');
  await counter.tap('Continue');
  await at('type-letters', /cannot be typed/);
  await counter.play(['tap Cancel', 'tap Cancel'], 500);

  if (item !== LONGEST) await show(page, { bcid: 'ean13', text: item.barcode });
  else await counter.typeBarcode(item.barcode);
  await at('quantity-new', 'Change Location');
  await counter.finish(item.quantity);
  await counter.tap('Count again');
  await counter.tap('Done');
  await at('quantity-refused', /^Enter a whole number/);
  await counter.tap('Plus');
  await at('quantity-second-pile', /^For a second pile/);
  await counter.play(['tap Backspace 4 Times 1 2 Plus 3'], 0);
  await expect(counter.text('Saved')).toBeHidden();
  await at('quantity', /^Existing/);
  await counter.tap('Done');
  await at('scanner', /^was /);
  await show(page, { bcid: 'code128', text: 'Backroom 1' });
  await at('scanner-offer', 'Go to Backroom 1');
  await show(page);
  await page.mouse.click(8, page.viewportSize()!.height * 0.7);
  await at('scanner-missed', 'Scan an item first');

  await counter.tap('Count again');
  await counter.play(['tap 7', 'scan 4006381333931⏎'], 0);
  await at('quantity-waiting', /^Not saved yet/);
  await counter.play([`scan https://example.org/${'p'.repeat(50)}⏎`], 0);
  await at('quantity-bad-code', /too long/);
  await counter.tap('Cancel');
  await counter.tap('Done');
  await at('scanner-paused', 'Ready for the next scan');
  await counter.tap('Undo');
  await at('scanner-undone', /^Undone/);
  await counter.play([`scan ${item.barcode}⏎`, 'tap 9 Done', 'scan Backroom 1⏎'], 300);
  await at('scanner-shelf', 'Now in Backroom 1');
  await counter.tap('Count again');
  await counter.tap('Change Location');
  await counter.chooseLocation('Backroom 1');
  await at('quantity-moving', /goes back to/);
  await counter.play(['tap Cancel'], 500);
  await counter.tap('Recent counts');
  await at('recent', /^replaced by/);
  await counter.recentSummary(0).click();
  await at('recent-open', 'Move…');
  await counter.inRecent(0, 'Move this').click();
  await at('move-location', 'Move to where?');
  await counter.chooseLocation('Backroom 1');
  await at('move', /^This replaces 1 count/);
  await counter.play(['tap Cancel', 'tap Back'], 500);

  await counter.tap('Close');
  await at('home', '150 records');
  await counter.goTo('Review');
  await at('review', item.barcode);
  await counter.tap('All locations');
  await at('location-filter', 'Show which location?');
  await page.keyboard.press('Escape');
  await counter.rows.first().click();
  await at('record', 'Times counted');
  await counter.field('Location').fill('Backroom 1');
  await counter.tap('Save');
  await at('record-move', 'Replace the other count?');
  await counter.tap('Cancel');
  await counter.tap('Delete');
  await at('record-delete', 'Delete this record?');
  await counter.tap('Cancel');
  await counter.tap('Back');
  await at('record-discard', 'Discard your changes?');
  await counter.tap('Discard');
  await counter.look();
  await counter.rows.first().click();
  await counter.field('Quantity').fill('7');
  await counter.tap('Save');
  await at('review-saved', /^Saved /);
  await counter.field('Search').fill('no such thing');
  await at('review-no-matches', 'No matches');
  await counter.goTo('Share');
  await at('share', 'To export');
  await counter.tap('Menu');
  await at('menu', 'Clear All Data');
  await counter.tap('Clear All Data');
  await at('clear', /deletes 150 records/);
  await counter.tap('Cancel');
  await counter.tap('Menu');
  await counter.tap('About');
  await at('about', 'There is no backup');

  await counter.replace(await damagedDatabase(2000));
  await at('damaged', /is damaged/);
  await counter.tap('Rescue counts');
  await at('rescued', '2,000 records rescued');
}

/** Doubles all text, as a phone's largest setting does, within the limits that the app sets there. */
export function doubleText(): void {
  const pinned = 'header sheet scanner-top scanner-foot'
    .split(' ')
    .map((id) => `[data-testid="${id}"]`)
    .join();
  const doubled = new WeakMap<Element, string>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], span')) {
      if (doubled.get(element) === element.className) continue;
      if (doubled.has(element)) element.style.fontSize = '';
      const { fontSize, fontFamily } = getComputedStyle(element);
      if (fontFamily.includes('MaterialSymbols')) continue;
      doubled.set(element, element.className);
      const scale = element.closest(pinned) ? 1.25 : 2;
      element.style.fontSize = `${Math.min(parseFloat(fontSize) * scale, 44)}px`;
    }
  }).observe(document, { childList: true, subtree: true, attributeFilter: ['class'] });
}
