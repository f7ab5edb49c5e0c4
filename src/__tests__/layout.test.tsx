/** Every screen of a count, laid out by Yoga, with the longest names that the app takes. */
import { screen, within } from 'expo-router/testing-library';

import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';

const BARCODE = 'W'.repeat(64);
const LOCATION = 'M'.repeat(40);
const SHELF = 'N'.repeat(40);
const KEYS = [...'0123456789', 'Backspace', 'Plus', 'Times', 'Done'];
const CHANGES_A_COUNT = /^(Undo|Redo|Count again|Go to .*|Count it as an item|.*, change)$/;

const SCREENS = [
  [360, 640],
  [390, 844],
].flatMap(([width, height]) => [1, 1.5, 2].map((fontScale) => ({ width, height, fontScale })));

const rounded = (box) =>
  Object.fromEntries(Object.entries(box).map(([side, points]) => [side, Math.round(points)]));
const keyBoxes = () => KEYS.map((name) => rounded(app.boxOf(app.button(name))));
const expectSound = (state) => expect([state, app.layoutFaults()]).toEqual([state, []]);

function expectOnScreen(element) {
  const { y, height } = app.boxOf(element);
  expect(y).toBeGreaterThanOrEqual(phone.screen.insets.top);
  expect(y + height).toBeLessThanOrEqual(phone.screen.height - phone.screen.insets.bottom);
}

async function launchOn(size) {
  const count = { barcode: BARCODE, format: 'qr', quantity: 999999 };
  await app.setScreen(size);
  await app.seed([SHELF, LOCATION].map((location) => ({ ...count, location })));
  await app.launch();
}

async function startInLongestLocation() {
  await app.tap('Start Counting');
  await app.fill('Location', LOCATION);
  await app.tap('Continue');
}

describe.each(SCREENS)('at $width x $height, with text at $fontScale x', (size) => {
  test('the sheet keeps its code and its ways out in view, and no key ever moves', async () => {
    await launchOn(size);
    await startInLongestLocation();
    await app.scan(BARCODE, { type: 'qr' });
    const keys = keyBoxes();
    for (const step of [
      'tap Done',
      'tap Plus',
      'tap Backspace 4 Times 1 2',
      'scan 5012345678901⏎',
      `scan ${SHELF}⏎`,
      `scan ${BARCODE}⏎`,
      `scan ${BARCODE}X⏎`,
    ]) {
      await app.play([step]);
      expectSound(step);
      expect([step, keyBoxes()]).toEqual([step, keys]);
      expectOnScreen(within(screen.getByTestId('sheet')).getByRole('heading'));
      ['Cancel', 'Change Location'].map(app.button).forEach(expectOnScreen);
    }
  });

  test.each(['granted', 'denied'])(
    'with the camera %s, the Scanner has nothing that changes a count where a key will be',
    async (permission) => {
      phone.permission = permission;
      await launchOn(size);
      await startInLongestLocation();
      expectSound('start');
      await app.tap('Type Barcode');
      expectSound('Type Barcode');
      await app.fill('Barcode', BARCODE);
      await app.tap('Continue');
      const keypadTop = Math.min(...keyBoxes().map(({ y }) => y));
      await app.finish(999998);

      const steps = {
        saved: async () => {},
        undone: () => app.tap('Undo'),
        offered: () => app.scan(SHELF, { type: 'qr' }),
        warned: () => app.play(['keys 44⏎']),
        moved: () => app.play([`scan ${SHELF}⏎`]),
      };
      for (const [state, reach] of Object.entries(steps)) {
        await reach();
        expectSound(state);
        for (const control of screen.getAllByRole('button', { name: CHANGES_A_COUNT })) {
          const { y, height } = app.boxOf(control);
          expect([state, y + height <= keypadTop]).toEqual([state, true]);
        }
      }
    },
  );

  test('every other screen fits', async () => {
    await launchOn(size);
    await startInLongestLocation();
    await app.scan(BARCODE, { type: 'qr' });
    await app.finish(999998);
    const steps = {
      letters: () => app.play(['tap Type_Barcode ABC Continue']),
      question: () => app.play([`tap Cancel ${LOCATION},_change`, 'scan 5012345678900⏎']),
      recent: () => app.play(['tap Cancel Recent_counts']),
      row: () => app.press(within(screen.getByTestId('recent-row')).getByRole('button')),
      where: () => app.tap(/^Move this/),
      move: () => app.chooseLocation(SHELF),
      home: () => app.play(['tap Move Close']),
      review: () => app.goTo('Review'),
      record: () => app.press(app.rows()[0]),
      delete: () => app.tap('Delete'),
      share: () => app.play(['tap Cancel Back Share Export_&_Share']),
      clear: () => app.play(['tap Menu Clear_All_Data']),
    };
    for (const [state, reach] of Object.entries(steps)) {
      await reach();
      expectSound(state);
    }
  });
});

test('text stops growing at twice its size', async () => {
  await launchOn({ fontScale: 2 });
  const heights = () => screen.getAllByText(/./).map((text) => Math.round(app.boxOf(text).height));
  const doubled = heights();
  await app.setScreen({ fontScale: 3.57 });
  expect(heights()).toEqual(doubled);
  await app.setScreen({ fontScale: 1.9 });
  expect(heights()).not.toEqual(doubled);
});

test('a row of Recent counts at the foot of the list opens in full view', async () => {
  await app.setScreen({ width: 360, height: 640 });
  await app.launch();
  await app.start();
  for (let n = 0; n < 7; n++) await app.play([`scan SKU-${n}⏎`, 'tap 1 Done'], 500);
  await app.tap('Recent counts');
  await app.press(within(screen.getAllByTestId('recent-row').at(-1)).getByRole('button'));
  expectOnScreen(app.button(/^Move this/));
});
