import { cases } from '@/testing/cases/shelves.json';

import { EAN, expect, expectRows, OTHER_EAN, test } from './fixtures';
import { show, untilDecoded } from './support/camera';

test.beforeEach(({ counter }) => counter.open());

test('a scanned code is a shelf or an item, in every case', async ({ counter }) => {
  test.setTimeout(400_000);
  for (const { at, known = [], counted = [], code, shelf } of cases) {
    await test.step(`${code} in ${at}`, async () => {
      await counter.start(known[0] ?? at ?? '');
      for (const barcode of counted) await counter.count(barcode, 1);
      for (const place of [...known, at].slice(1)) await counter.moveOn(place);
      await expect(counter.button(`${at ?? 'No location'}, change`)).toBeVisible();
      await counter.play([`scan ${code}⏎`], 0);
      if (shelf) await expect(counter.text(`Now in ${code}`)).toBeVisible();
      else {
        await expect(counter.sheet.getByRole('heading')).toHaveText(code);
        await counter.tap('Cancel');
      }
      await counter.tap('Close');
      await counter.clearAll();
    });
  }
});

test('the next shelf’s number is no quantity', async ({ counter }) => {
  await counter.start('101');
  await counter.play([`scan ${EAN.text}⏎`, 'scan 102⏎', 'tap 5 Done']);
  await counter.review();
  await expectRows(counter, [[EAN.text, '102', 5]]);
});

test('a shelf’s label drops a correction that has no digits', async ({ counter }) => {
  await counter.start('A1');
  await counter.play([`scan ${EAN.text}⏎`, 'tap 1 0 Done', 'tap Count_again', 'scan A2⏎']);
  await expect(counter.button('A2, change')).toBeVisible();
  await expect(counter.sheet).toBeHidden();
  await counter.review();
  await expectRows(counter, [[EAN.text, 'A1', 10]]);
});

test('the camera only offers to go to a shelf', async ({ counter, page }) => {
  await counter.start('A-01-03');
  await show(page, { bcid: 'code128', text: 'A-01-04' });
  await expect(counter.button('Go to A-01-04')).toBeVisible();
  await expect(counter.button('A-01-03, change')).toBeVisible();
  await counter.tap('Go to A-01-04');
  await expect(counter.button('A-01-04, change')).toBeVisible();
  await expect(counter.sheet).toBeHidden();
});

test('the camera is paused beside a scanner, until it is asked for', async ({ counter, page }) => {
  await counter.start('Bay');
  await untilDecoded(page, 1);
  await counter.play([`scan ${EAN.text}⏎`], 0);
  await show(page, OTHER_EAN);
  await counter.finish(3);
  await expect(counter.text('Ready for the next scan')).toBeVisible();
  await counter.play([`scan ${EAN.text}⏎`, 'tap 4 Done']);
  await expect(counter.text('1 item · 4 units')).toBeVisible();
  await expect(counter.sheet).toBeHidden();
  await counter.tap('Use the camera');
  await expect(counter.sheet).toContainText(OTHER_EAN.text);
});

for (const [suffix, name] of [
  ['⏎', 'Enter'],
  ['⏎␊', 'CR LF'],
  ['⇥⏎', 'Tab and Enter'],
]) {
  test(`stock that is scanned at the prompt with ${name} is asked about`, async ({ counter }) => {
    await counter.start('A-01-03');
    for (const [pace, code] of [
      [40, 'ABC-001'],
      [80, '400123'],
      [10, 'MUG-RED'],
      [120, 'MUG-BLUE'],
    ]) {
      await counter.tap('A-01-03, change');
      await expect(counter.field('Location')).toBeFocused();
      await counter.play([`scan@${pace} ${code}${suffix}`], 300);
      await expect(counter.text('Is this a shelf?')).toBeVisible();
      await expect(counter.field('Location')).toHaveValue(code);
      await counter.play(['tap Cancel'], 500);
    }

    // A refused code is left selected, so the shelf's own label is typed over it.
    await counter.play(['tap A-01-03,_change', `scan@60 ABC-001${suffix}`]);
    await counter.play([`scan@60 B-07-01${suffix}`]);
    await expect(counter.button('B-07-01, change')).toBeVisible();

    await counter.play(['tap B-07-01,_change', `scan@60 ABC-001${suffix}`, 'tap Use_anyway'], 500);
    await expect(counter.button('ABC-001, change')).toBeVisible();
  });
}
