import { screen } from 'expo-router/testing-library';

import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';

const { EAN } = app;
const nativeScreens = () =>
  screen.UNSAFE_root.findAll((view) => /^RNS(Modal)?Screen$/.test(view.type)).length;
const buttons = () =>
  screen.queryAllByRole('button').map((button) => button.props.accessibilityLabel);

beforeEach(async () => {
  await app.launch();
  await app.start('Aisle 3');
});

test('twenty items send no focus or blur command, and add no native screen', async () => {
  const screens = nativeScreens();
  phone.focusCommands = [];
  for (let n = 0; n < 10; n++) {
    for (const opening of [`scan SKU-${n}⏎`, `tap Type_Barcode 7 ${n} Continue`]) {
      await app.play([opening], 200);
      expect([app.path(), nativeScreens()]).toEqual(['/quantity', screens]);
      await app.finish(n);
    }
  }
  expect([(await app.stored()).length, screens > 0, phone.focusCommands]).toEqual([20, true, []]);
});

test('the system keyboard shows for Location and ABC, and nowhere else', async () => {
  for (const [name, hasKeyboard] of [
    ['Type Barcode', false],
    ['ABC', true],
    ['Use the keypad', false],
    ['1', false],
    ['Continue', false],
    ['Change Location', true],
    ['Continue', false],
    ['2', false],
    ['Done', false],
    ['Aisle 3, change', true],
    ['Cancel', false],
    ['Recent counts', false],
    ['Back', false],
    ['Close', false],
    ['Start Counting', true],
    ['Cancel', false],
  ]) {
    await app.tap(name);
    expect([name, phone.keyboardShown]).toEqual([name, hasKeyboard]);
  }
});

test('a screen reader reaches only what is in front', async () => {
  const reach = () => ['Close', 'Backspace'].filter((name) => buttons().includes(name));
  expect(reach()).toEqual(['Close']);
  await app.scan();
  expect([reach(), app.spoken().at(-1)]).toEqual([['Backspace'], `Quantity of ${EAN}`]);
  await app.tap('Change Location');
  expect(reach()).toEqual([]);
});
