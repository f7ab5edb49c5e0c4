import { fireEvent } from 'expo-router/testing-library';

import * as app from '@/testing/app/counter';

const quantity = () => app.field('Quantity').props.value;
const land = (name) => app.touch(app.button(name));

beforeEach(async () => {
  await app.seed([{ barcode: app.EAN, format: 'ean13', location: null, quantity: 40 }]);
  await app.launch();
  await app.start();
  await app.scan();
});

test('a key acts when its finger lifts', async () => {
  const finger = await land('7');
  await app.wait();
  expect(quantity()).toBe('');
  finger.lift();
  await app.wait();
  expect(quantity()).toBe('7');
});

test.each(['cancel', 'vanish'])(
  'a Back swipe that starts on Done and ends in "%s" saves nothing, then or later',
  async (ending) => {
    await app.tap('7');
    const finger = await land('Done');
    await app.wait(50);
    finger[ending]();
    await app.wait(600);
    await app.tap('2');
    expect([quantity(), await app.stored()]).toMatchObject(['72', [{ quantity: 40 }]]);
  },
);

test('a finger that slides right off its key does nothing, and one that rolls a little types', async () => {
  for (const [name, slide] of [
    ['1', 150],
    ['2', 15],
  ]) {
    const { x, y, width, height } = app.boxOf(app.button(name));
    const finger = await land(name);
    finger.slideTo(x + width / 2, y + height / 2 + slide);
    finger.lift();
    await app.wait();
  }
  expect(quantity()).toBe('2');
});

test.each([
  ['each lifts in its turn', '1↓ 2↓ 1↑ 3↓ 2↑ 3↑', '123'],
  ['the second lifts first', '1↓ 2↓ 2↑ 1↑', '12'],
  ['one rests while the other taps', '1↓ 2↓ 2↑ 3↓ 3↑ 1↑', '123'],
  ['the last is cancelled', '1↓ 2↓ 1↑ 2✗', '1'],
])('thumbs that overlap keep their order when %s', async (_, moves, typed) => {
  const fingers = {};
  for (const [name, move] of moves.split(' ')) {
    if (move === '↓') fingers[name] = await land(name);
    else fingers[name][move === '↑' ? 'lift' : 'cancel']();
    await app.wait(30);
  }
  await app.wait();
  expect(quantity()).toBe(typed);
});

test('a digit that is still down when Done lands is saved', async () => {
  await app.tap('1');
  const fingers = [await land('2'), await land('Done')];
  fingers.reverse().forEach((finger) => finger.lift());
  await app.wait();
  expect(await app.stored()).toMatchObject([{ quantity: 12 }]);
});

test('holding Backspace empties the quantity, unless the other thumb has gone on typing', async () => {
  await app.play(['tap 1 2 3']);
  let backspace = await land('Backspace');
  (await land('4')).lift();
  await app.wait(800);
  backspace.lift();
  await app.wait();
  expect(quantity()).toBe('124');

  backspace = await land('Backspace');
  await app.wait(800);
  backspace.lift();
  await app.wait();
  expect(quantity()).toBe('');
});

test('a screen reader presses a key with no touch', async () => {
  await app.tap('1');
  fireEvent.press(app.button('2'));
  await app.wait();
  expect(quantity()).toBe('12');
});

test('a tap in the gap between two keys goes to the nearer one', async () => {
  const { x, y, width } = app.boxOf(app.button('1'));
  await app.tapAt(x + width + 2, y + 20);
  await app.tapAt(x + width + 6, y + 20);
  expect(quantity()).toBe('12');
});
