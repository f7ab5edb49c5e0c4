import { act, fireEvent } from 'expo-router/testing-library';

import * as app from '@/testing/app/counter';
import { loseFocus } from '@/testing/app/native/textInput';
import { phone } from '@/testing/app/phone';
import { cases } from '@/testing/cases/keys.json';
import { cases as moreCases } from '@/testing/cases/more-keys.json';

const { EAN } = app;
const records = async () => (await app.stored()).map((r) => [r.barcode, r.quantity]).reverse();
const warned = () => app.warnings() > 0;

/** A button is tapped once `sent` characters of a scan have arrived. */
async function tapDuringScan(name, sent) {
  await app.play([`scan ${EAN.slice(0, sent)}`], 5);
  await app.press(app.button(name), 5);
  await app.play([`scan ${EAN.slice(sent)}⏎`]);
}

beforeEach(async () => {
  await app.launch();
});

describe('on the Scanner', () => {
  beforeEach(() => app.start('Aisle 3'));

  test.each([...cases, ...moreCases])('$name', async ({ steps, warns, ...expected }) => {
    await app.play(steps);
    expect([await records(), phone.strayKeys]).toEqual([expected.records, []]);
    const told =
      /Not saved yet|not counted|Scanned again|went on with|Enter a whole|Scan an item|too long|in two parts/;
    if (warns) expect([warned(), app.spoken().join()]).toEqual([true, expect.stringMatching(told)]);
  });

  test.each([1, 3, 6])('Done after %d characters of a scan saves only the digits', async (sent) => {
    await app.play(['scan ABCD⏎', 'tap 1 2']);
    await tapDuringScan('Done', sent);
    await app.play(['tap 7 Done']);
    expect(await records()).toEqual([
      ['ABCD', 12],
      [EAN, 7],
    ]);
  });

  test('no system keyboard opens, and punctuation is left as it is sent', async () => {
    for (const name of ['Hardware scanner input', 'Quantity']) {
      const { showSoftInputOnFocus, keyboardType, inputMode } = app.field(name, true).props;
      expect([showSoftInputOnFocus, keyboardType, inputMode]).toEqual([
        false,
        'ascii-capable',
        undefined,
      ]);
      await app.play([`scan ${EAN}⏎`]);
    }
  });

  test('a whole code added at once, with its endings in it, is one scan', async () => {
    phone.focus.insert('SKU-77\r\n12\r\n');
    await app.wait(1000);
    expect([app.shows('SKU-77'), app.field('Quantity').props.value]).toEqual([true, '']);
  });

  test('the focus is asked for until it arrives, after a sheet, a prompt or a loss', async () => {
    await app.play([`scan ${EAN}⏎`, 'tap Change_Location']);
    phone.focusFailures = 3;
    await app.play(['tap Cancel', 'keys 4']);
    phone.focusFailures = 3;
    await app.play(['keys ⏎']);
    act(loseFocus);
    await app.play(['tap Undo', 'scan ABCD⏎', 'keys 2⏎']);
    expect([await records(), phone.strayKeys]).toEqual([[['ABCD', 2]], []]);
  });

  test('the asking stops in the end, and starts again on a return to the app', async () => {
    Object.assign(phone, { focusFailures: Infinity, focusCommands: [] });
    act(loseFocus);
    await app.wait(60_000);
    expect(phone.focusCommands.filter((name) => name === 'focus')).toHaveLength(7);
    await app.leaveAndReturn(() => (phone.focusFailures = 0));
    await app.play([`scan ${EAN}⏎`]);
    expect(app.path()).toBe('/quantity');
  });

  test('the second tap of a double tap presses nothing that the first revealed', async () => {
    await app.play([`scan ${EAN}⏎`, 'tap 5 Done']);
    const { x, y, width, height } = app.boxOf(app.button('Type Barcode'));
    for (const restMs of [150, 500]) await app.tapAt(x + width / 2, y + height / 2, restMs);
    expect([app.path(), app.field('Barcode').props.value]).toEqual(['/type-barcode', '']);
    await app.play(['tap Cancel Count_again']);
    for (const digit of '112') await app.tap(digit, 80);
    await app.tap('Done');
    expect(await records()).toEqual([[EAN, 112]]);
  });

  test('digits from another keyboard layout get a message that says so', async () => {
    await app.play(['scan (à&é"\'(-è_çàà⏎']);
    expect(app.shows(/different keyboard layouts/)).toBe(true);
  });
});

describe('at the Location prompt', () => {
  beforeEach(async () => {
    await app.start('Aisle 4');
    await app.tap('Aisle 4, change');
  });

  test.each(['keys Bay⏎', 'scan Aisle 4-B⏎', 'scan Bay⏎␊'])(
    '"%s" replaces the name',
    async (step) => {
      await app.play([step]);
      expect([app.path(), app.shows(step.slice(5).replace(/[⏎␊]/g, ''))]).toEqual(['/scan', true]);
    },
  );

  test.each([
    [EAN, 'scan', '⏎␊'],
    ['ABC-001', 'scan@40', '⏎'],
    ['400123', 'scan@80', '⏎'],
    ['MUG-RED', 'keys', '⏎'],
  ])('%s, by %s, is asked about, and can be used anyway', async (code, pace, suffix) => {
    await app.play([`${pace} ${code}${suffix}`, 'keys ⏎']);
    expect([app.path(), app.shows('Is this a shelf?'), warned()]).toEqual([
      '/location',
      true,
      true,
    ]);
    await app.tap('Use anyway');
    expect(app.button(`${code}, change`)).toBeVisible();
  });

  app.on('android', () => {
    test('a Tab and an Enter that press Continue are asked about too', async () => {
      await app.play(['scan ABC-001⇥⏎']);
      expect([app.path(), app.shows('Is this a shelf?')]).toEqual(['/location', true]);
    });
  });

  test('the second Enter of a scanned place is no Done on the sheet beneath', async () => {
    await app.play(['tap Cancel', `scan ${EAN}⏎`, 'tap 5']);
    for (const gap of [1, 40, 80, 120]) {
      await app.play(['tap Change_Location', `scan Loft⏎{${gap}}␊`]);
      expect([gap, app.path(), await records()]).toEqual([gap, '/quantity', []]);
    }
  });
});

test.each([
  ['Menu', ['About', 'Clear All Data'], '/about'],
  ['Menu About', ['Back', 'Back'], '/'],
])('after %s, only the first of %j leaves the screen', async (opening, names, landing) => {
  await app.play([`tap ${opening}`]);
  const buttons = names.map((name) => app.button(name));
  act(() => buttons.forEach((button) => fireEvent.press(button)));
  await app.wait();
  expect(app.path()).toBe(landing);
});

test.each([
  ['5', `${EAN}⏎`],
  ['52', `${EAN}⏎`],
  ['Aisle 4', 'A-07⏎'],
])('over the selected location %j, a scan of %s is whole', async (name, keys) => {
  await app.start(name);
  await app.tap(`${name}, change`);
  await app.play([`scan ${keys}`]);
  expect(app.field('Location').props.value).toBe(keys.replace(/[⏎⇥]/, ''));
  await app.play(['keys Loft⏎']);
  expect(app.button('Loft, change')).toBeVisible();
});
