import { AxeBuilder } from '@axe-core/playwright';

import { EAN, expect, test } from './fixtures';
import { show } from './support/camera';
import { SMALL_PHONE, SMALL_PHONES } from './support/counter';
import { doubleText, LONG_PLACE, LONGEST, ORDINARY, tour } from './support/tour';

test.describe.configure({ timeout: 600_000 });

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
  // The Scanner's location and last count, and the sheet's location, keep to their lines on purpose.
  const isClamped = (e) =>
    e.matches(':is([data-testid="scanner-top"], [data-testid="sheet"]) [dir]') &&
    /^(M{40}|W{64})$|^(In|Undone:) .*M{40}/.test(e.textContent) &&
    e.role !== 'heading' &&
    getComputedStyle(e).textOverflow === 'ellipsis';
  return [...document.querySelectorAll('[dir="auto"], button, [role="tab"]')]
    .filter(
      (e) => !e.closest('[aria-hidden="true"]') && e.checkVisibility({ opacityProperty: true }),
    )
    .filter((e) => e.ariaLabel !== 'Hardware scanner input') // It waits off the screen.
    .filter((e) => {
      const box = e.getBoundingClientRect();
      const outside = box.left < -1 || box.right > innerWidth + 1;
      const unreachable = (box.top < -1 || box.bottom > innerHeight + 1) && !scrolls(e);
      const cut =
        e.tagName !== 'INPUT' &&
        !isClamped(e) &&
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

/** Read in one go, so that all are of the same frame. */
const namedBoxes = (elements) =>
  elements.map((e) => ({
    ...e.getBoundingClientRect().toJSON(),
    name: e.ariaLabel ?? e.textContent,
  }));

const KEYS = [...'0123456789', 'Backspace', 'Plus', 'Times', 'Done'];
const keysOf = (counter) => Promise.all(KEYS.map((name) => counter.button(name).boundingBox()));

for (const { viewport, insets } of SMALL_PHONES) {
  test.describe(`at ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport });
    test.beforeEach(async ({ counter }) => {
      await counter.setInsets(insets);
      await counter.open();
      await counter.start(LONG_PLACE.location);
      await counter.scan(EAN);
    });

    test('no control is on the frame or an inset, and none that changes anything is under a key', async ({
      counter,
      page,
    }) => {
      const keys = await keysOf(counter);
      const frame = page.getByTestId('scan-frame');
      const bars = [
        { ...viewport, x: 0, y: 0, height: insets.top },
        { ...viewport, x: 0, y: viewport.height - insets.bottom },
      ];
      const controls = page.getByRole('button').or(page.getByRole('switch')).or(counter.lastSave);
      // The label stays in view, so that the camera's offer to open it again stays too.
      await show(page, EAN);
      await counter.finish(12);
      for (const [step, ...expected] of [
        ['tap Undo', 'Redo', 'Just read'],
        ['tap Redo', 'Undo', 'Just read'],
        [`scan ${LONG_PLACE.location}⏎`, 'Count it as an item', 'Use the camera'],
      ]) {
        await counter.play([step], 0);
        for (const name of expected) await expect(page.getByRole('button', { name })).toBeVisible();
        const taken = [...bars, ...(await frame.evaluateAll(namedBoxes))];
        for (const box of await controls.evaluateAll(namedBoxes)) {
          const isHarmless = /Type Barcode|Torch|Zoom|Use the camera/.test(box.name);
          const met = (isHarmless ? taken : [...taken, ...keys]).filter((b) => overlap(box, b));
          expect(met, box.name).toEqual([]);
        }
      }
    });

    test('the keypad and Done never move while the sheet is open', async ({ counter }) => {
      const places = await keysOf(counter);
      await counter.finish(12);
      for (const [step, shown] of [
        [`scan ${EAN.text}⏎`, /^Existing/],
        ['tap Done', /^Enter a whole number/],
        ['tap Plus', /^For a second pile/],
        ['tap Backspace 4 Times 1 2', '= 48'],
        [`scan ${LONGEST.barcode}⏎`, /^Not saved yet/],
        [`scan ${LONGEST.barcode}W⏎`, /too long/],
      ]) {
        await counter.play([step], 500);
        await expect(counter.text(shown).last()).toBeVisible();
        expect(await keysOf(counter), step).toEqual(places);
      }
    });
  });
}

test('Tab leads through the controls on Count, and Enter presses one', async ({
  counter,
  page,
}) => {
  await counter.open();
  await counter.start('Aisle 3');
  await counter.count(EAN.text, 1);
  await counter.tap('Close');
  for (const control of [
    page.getByRole('button', { name: /^Aisle 3/ }),
    page.getByRole('tab', { name: 'Review' }),
    counter.button('Menu'),
    counter.button('Start Counting'),
  ]) {
    await expect(async () => {
      await page.keyboard.press('Tab');
      await counter.look();
      await expect(control).toBeFocused({ timeout: 100 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  }
  await page.keyboard.press('Enter');
  await expect(counter.field('Location')).toBeFocused();
});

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
