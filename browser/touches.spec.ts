import { EAN, expect, test, WARNING_PULSES } from './fixtures';

test.use({ hasTouch: true });

/** Sends real touches. Each step is an event's type and the keys that it concerns. */
async function touch(counter, ...steps) {
  const devtools = await counter.devtools();
  const points = new Map();
  for (const name of new Set(steps.flatMap(([, ...names]) => names))) {
    points.set(name, { id: points.size, ...(await counter.centreOf(name)) });
  }
  for (const [type, ...names] of steps) {
    const touchPoints = names.map((name) => points.get(name));
    await devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

test.beforeEach(async ({ counter }) => {
  await counter.open();
  await counter.start('Bay');
  await counter.count(EAN.text, 40);
});

test('a key acts once, when its finger lifts', async ({ counter }) => {
  await counter.tap('Count again');
  await touch(counter, ['touchStart', '7']);
  await counter.look();
  await expect(counter.field('Quantity')).toHaveValue('');
  await touch(counter, ['touchEnd']);
  await expect(counter.field('Quantity')).toHaveValue('7');
  for (const name of ['7', '0', 'Done']) await counter.button(name).tap();
  await expect(counter.text('1 item · 770 units')).toBeVisible();
});

test('a touch on Done that is cancelled saves nothing', async ({ counter }) => {
  await counter.tap('Count again');
  await counter.button('7').tap();
  await touch(counter, ['touchStart', 'Done'], ['touchCancel']);
  await counter.look();
  await counter.button('1').tap();
  await expect(counter.field('Quantity')).toHaveValue('71');
  await counter.button('Cancel').tap();
  await expect(counter.sheet).toBeHidden();
  await expect(counter.text('1 item · 40 units')).toBeVisible();
});

test('thumbs that overlap keep their order, whichever lifts first', async ({ counter }) => {
  await counter.tap('Count again');
  const overlap = (first, second, lifts) =>
    touch(
      counter,
      ['touchStart', first],
      ['touchStart', first, second],
      ['touchEnd', lifts],
      ['touchEnd'],
    );
  await overlap('1', '2', '1');
  await overlap('3', '4', '4');
  await overlap('5', 'Done', 'Done');
  await expect(counter.text('1 item · 12,345 units')).toBeVisible();
});

test('a tap on the bare lower half of the Scanner warns', async ({ counter, page }) => {
  const pulses = await counter.feel();
  const { width, height } = page.viewportSize();
  await counter.look();
  await page.touchscreen.tap(width / 2, height * 0.75);
  await expect(counter.text('Scan an item first')).toBeVisible();
  expect(await pulses()).toEqual([WARNING_PULSES]);
});
