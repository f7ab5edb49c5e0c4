import { screen, within } from 'expo-router/testing-library';

import * as app from '@/testing/app/counter';

const { EAN } = app;
const OTHER = '4006381333931';
const messages = () =>
  screen
    .getByTestId('sheet')
    .findAll((view) => view.type === 'View' && /^(alert|status)$/.test(view.props.role))
    .map((message) => within(message).getAllByText(/./)[0].props.children);

beforeEach(async () => {
  const count = { format: 'ean13', location: 'A-01-01', quantity: 12 };
  await app.seed([EAN, '5012345678901', '9780140013993'].map((barcode) => ({ ...count, barcode })));
  await app.launch();
  await app.start('A-01-01');
});

test('a new item has no message', async () => {
  await app.scan(OTHER);
  expect(messages()).toEqual([]);
});

test('besides the waiting items, only Existing and the most urgent other message show', async () => {
  const [waiting, existing] = [`Not saved yet: ${OTHER} × 3`, 'Existing: 12 — will be replaced'];
  await app.play([`scan ${OTHER}⏎`, 'tap 3', 'scan 5012345678901⏎']);
  expect(messages()).toEqual([waiting, existing, expect.stringMatching(/check digit/)]);
  await app.play(['scan 5012345678901⏎']);
  expect(messages()).toEqual([waiting, existing, expect.stringMatching(/^Scanned again/)]);
});

test('a waiting item is named with its location, if that is another', async () => {
  await app.play([`scan ${OTHER}⏎`, 'tap 3', 'scan A-01-02⏎', `scan ${EAN}⏎`]);
  expect(messages()).toEqual([`Not saved yet: ${OTHER} × 3 in A-01-01`]);
});

test('a + on an empty quantity explains a second pile, and adds nothing', async () => {
  await app.scan();
  await app.tap('Plus');
  expect([app.shows(/Nothing is added/), app.shows(/enter 12 \+ the rest/)]).toEqual([true, true]);
  await app.finish(5);
  expect([app.path(), app.shows(/Nothing is added/)]).toEqual(['/quantity', true]);
  await app.play(['tap Backspace Backspace 1 2 Plus 5 Done']);
  expect((await app.stored())[0]).toMatchObject({ barcode: EAN, quantity: 17 });
});

test.each([
  ['501234567890', EAN],
  ['0140013997', '9780140013993'],
])('%s offers the counted %s', async (code, counted) => {
  await app.play([`scan ${code}⏎`, `tap 4 Count_${counted} Done`]);
  expect(await app.stored()).toMatchObject([{ barcode: counted, quantity: 4 }, {}, {}]);
});

test('a correction that moves says what its old location goes back to', async () => {
  await app.scan();
  await app.play(['tap 1 5 Done Count_again Change_Location A-01-02']);
  expect(app.shows('A-01-01 goes back to 12')).toBe(true);
  await app.play(['tap Cancel Recent_counts']);
  await app.press(within(screen.getByTestId('recent-row')).getByRole('button'));
  await app.tap(/^Move/);
  await app.tap('A-01-02');
  expect([app.path(), app.shows('A-01-01 goes back to 12')]).toEqual(['/move', true]);
});
