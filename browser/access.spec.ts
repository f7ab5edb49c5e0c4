import { AxeBuilder } from '@axe-core/playwright';

import { EAN, expect, test } from './fixtures';
import { SMALL_PHONE, SMALL_PHONES } from './support/counter';
import { doubleText, LONG_PLACE, LONGEST, ORDINARY, tour } from './support/tour';

test.describe.configure({ timeout: 300_000 });

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation on any screen, ${colorScheme}`, async ({ counter, page }) => {
    await page.emulateMedia({ colorScheme });
    await tour(counter, ORDINARY, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(found, screen).toEqual([]);
    });
  });
}

/** Text or a control that is cut off, off the screen with no way to scroll to it, or too small. */
function findFaults() {
  const scrolls = (e) =>
    e && (/auto|scroll/.test(getComputedStyle(e).overflowY) || scrolls(e.parentElement));
  return [...document.querySelectorAll('[dir="auto"], button, [role="tab"]')]
    .filter(
      (e) => !e.closest('[aria-hidden="true"]') && e.checkVisibility({ opacityProperty: true }),
    )
    .filter((e) => {
      const box = e.getBoundingClientRect();
      const outside = box.left < -1 || box.right > innerWidth + 1;
      const unreachable = (box.top < -1 || box.bottom > innerHeight + 1) && !scrolls(e);
      const cut =
        e.tagName !== 'INPUT' &&
        (e.scrollWidth > e.clientWidth + 1 || e.scrollHeight > e.clientHeight + 2);
      const small = e.tagName === 'BUTTON' && Math.min(box.width, box.height) < 48;
      return outside || unreachable || cut || small;
    })
    .map((e) => e.ariaLabel ?? e.textContent);
}

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  for (const percent of [100, 200]) {
    test(`the longest values are not clipped at ${percent}% text`, async ({
      counter,
      context,
      page,
    }) => {
      if (percent === 200) await context.addInitScript(doubleText);
      await tour(counter, LONGEST, async (screen) => {
        expect.soft(await page.evaluate(findFaults), screen).toEqual([]);
      });
    });
  }

  test('the barcode and Existing stay in view with the longest location and an error', async ({
    counter,
  }) => {
    await counter.open();
    await counter.start(LONGEST.location);
    await counter.count(EAN.text, LONGEST.quantity);
    await counter.tap('Count again');
    await counter.field('Quantity').fill('1.5');
    await counter.tap('Done');
    for (const text of [EAN.text, /^Existing/, /^Enter a whole number/]) {
      await expect(counter.sheet.getByText(text)).toBeInViewport({ ratio: 0.99 });
    }
  });

  test('the keys are at least 56 points, and in the lower half', async ({ counter }) => {
    await counter.open();
    await counter.start();
    await counter.scan(EAN);
    for (const name of [...'0123456789', 'Backspace', 'Plus', 'Times', 'Done']) {
      const { y, width, height } = await counter.button(name).boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(56);
      expect(y).toBeGreaterThan(SMALL_PHONE.height / 2);
    }
  });
});

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
const boxesOf = (locators) => Promise.all(locators.map((each) => each.boundingBox()));

for (const { viewport, insets } of SMALL_PHONES) {
  test(`at ${viewport.width}x${viewport.height}, no control is on the frame, an inset, a digit or Done`, async ({
    counter,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await counter.setInsets(insets);
    await counter.open();
    await counter.start(LONG_PLACE.location);
    await counter.scan(EAN);
    const taken = await boxesOf([
      page.getByTestId('scan-frame'),
      ...[...'0123456789', 'Done'].map((name) => counter.button(name)),
    ]);
    taken.push(
      { ...viewport, x: 0, y: 0, height: insets.top },
      { ...viewport, x: 0, y: viewport.height - insets.bottom },
    );
    await counter.finish(12);
    for (const step of ['tap Undo', 'tap Redo', `scan ${LONG_PLACE.location}⏎`]) {
      await counter.play([step], 500);
      const boxes = await boxesOf([counter.lastSave, ...(await page.getByRole('button').all())]);
      expect(boxes.filter((box) => taken.some((other) => overlap(box, other)))).toEqual([]);
    }
  });
}

test('with reduced motion the toast does not move', async ({ counter, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await counter.open();
  await counter.start();
  await counter.typeBarcode('A');
  await counter.press('1');
  const widths = page.evaluate(async () => {
    const seen = new Set();
    for (;;) {
      await new Promise(requestAnimationFrame);
      const toast = [...document.querySelectorAll('[dir]')].find((e) => e.textContent === 'Saved');
      if (toast) seen.add(toast.getBoundingClientRect().width);
      else if (seen.size > 0) return seen.size;
    }
  });
  await counter.tap('Done');
  expect(await widths).toBe(1);
});
