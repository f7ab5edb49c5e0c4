import { parse } from 'csv-parse/sync';

import { variedCount, variedCounts } from '@/testing/stockFile';

import { expect, test } from './fixtures';
import { SMALL_PHONES } from './support/counter';

const shelfOf = (n) => `A-01-0${1 + Math.floor(n / 10)}`;

test('sixty items over six labelled shelves, with eyes on the stock', async ({ counter, page }) => {
  test.setTimeout(400_000);
  await page.setViewportSize(SMALL_PHONES[0].viewport);
  await counter.setInsets(SMALL_PHONES[0].insets);
  await counter.open();
  await counter.start(shelfOf(0));

  // The thumb learns where the keys are, and from then on nothing is looked at.
  await counter.play(['scan PRACTICE⏎']);
  const places = {};
  for (const name of [...'0123456789', 'Done']) places[name] = await counter.centreOf(name);
  await counter.tap('Cancel');
  const scan = (code) => counter.play([`scan ${code}⏎`], 300);
  async function tap(...names) {
    for (const name of names) await page.mouse.click(places[name].x, places[name].y, { delay: 60 });
  }

  const meant = [];
  for (const [n, { barcode, quantity }] of variedCounts(60).entries()) {
    if (n % 10 === 0) await scan(shelfOf(n));
    // A scan that did not read, followed by its quantity.
    if (n % 6 === 2) await tap(...`${n}${n % 10 === 2 ? 79 : 45}`, 'Done');
    if (n % 7 === 4) await scan(variedCount(100 + n).barcode);
    await scan(barcode);
    await tap(...`${quantity}`);
    // Some of these are the last on their shelf.
    const forgetsDone = n % 6 === 3;
    if (!forgetsDone) await tap('Done');
    meant.push(`${shelfOf(n)} ${barcode} ${quantity}`);
  }

  await counter.tap('Close');
  await counter.goTo('Share');
  await page.getByRole('switch', { name: 'Protect for spreadsheets' }).click();
  const rows = parse((await counter.export()).text, { bom: true, columns: true });
  expect(rows.map((r) => `${r.location} ${r.barcode} ${r.quantity}`).sort()).toEqual(meant.sort());
});
