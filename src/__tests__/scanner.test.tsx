import { screen, within } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';

const { EAN } = app;
const OTHER = '4006381333931';
const stock = async () =>
  (await app.stored()).map((r) => `${r.barcode}@${r.location}=${r.quantity}`).sort();
const hidden = { includeHiddenElements: true };
const card = () => within(screen.getByTestId('last-save'));

async function startIn(location) {
  await app.launch();
  await app.start(location);
}

async function exportedRows() {
  await app.play(['tap Close Share Export_&_Share']);
  const lines = phone.shared[0].text.split('\r\n').slice(1, -1);
  return lines.map((line) => line.split(',', 3).join());
}

test('with the camera, a whole count presses every control on the Scanner', async () => {
  await startIn('A-01-01');
  for (const name of ['Torch', 'Torch', 'Vibration', 'Vibration']) await app.toggle(name);
  await app.play(['tap Zoom_off Zoom_closer Zoom_closest'], 0);
  await app.scan();
  await app.finish(12);
  await app.show(EAN);
  await app.tap(/^Just read/);
  await app.play(['tap 1 3 Done Undo Redo Count_again 1 4 Done Recent_counts Back'], 0);
  await app.scan('A-01-02', { type: 'code128' });
  await app.tap('Go to A-01-02');
  await app.play([`scan ${OTHER}⏎`, 'tap 7 Done Use_the_camera A-01-02,_change A-01-03']);
  await app.scan('B-07-07', { type: 'code128' });
  await app.play(['tap Count_it_as_an_item 2 Done Type_Barcode 1 2 3 4 Continue 3 Done'], 0);
  expect(await exportedRows()).toEqual([
    `"${EAN}",A-01-01,14`,
    `"${OTHER}",A-01-02,7`,
    '"1234",A-01-03,3',
    '"B-07-07",A-01-03,2',
  ]);
});

test('with the camera refused, so does another', async () => {
  Object.assign(phone, { permission: 'denied', answerToRequest: 'denied', canAskAgain: true });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await startIn('A-01-01');
  await app.toggle('Vibration');
  await app.play([
    'tap Allow_Camera Open_Settings Type_Barcode 1 2 3 4 Continue 3 Done',
    'tap Undo Redo Count_again 4 Done Recent_counts Back A-01-01,_change A-01-02',
    'scan A-01-03⏎',
    'tap Count_it_as_an_item 5 Done',
  ]);
  expect([app.shows('Camera permission is denied'), openSettings.mock.calls]).toEqual([true, [[]]]);
  expect(await exportedRows()).toEqual(['"1234",A-01-01,4', '"A-01-03",A-01-02,5']);
});

test('a closed sheet is wholly off the screen, and its field and all around it keep a size', async () => {
  await startIn('Aisle 3');
  await app.scan();
  await app.finish(1);
  const { y, height } = app.boxOf(screen.getByTestId('sheet', hidden));
  expect([y + height <= 0.5, screen.queryByTestId('backdrop', hidden)]).toEqual([true, null]);
  for (let view = app.field('Hardware scanner input'); view; view = view.parent) {
    if (!/^(View|TextInput)$/.test(view.type)) continue;
    const box = app.boxOf(view);
    expect(box.width * box.height).toBeGreaterThan(0);
  }
  expect(app.focused()).toBe('Hardware scanner input');
});

test('a quantity tapped after a missed scan warns, wherever it lands', async () => {
  await startIn('Aisle 3');
  await app.scan();
  const keys = [...'123456789'].map((digit) => app.boxOf(app.button(digit)));
  await app.finish(5);
  for (const [n, { x, y, width, height }] of keys.entries()) {
    await app.wait(6000);
    await app.tapAt(x + width / 2, y + height / 2);
    expect([app.warnings(), app.shows('Scan an item first')]).toEqual([n + 1, true]);
  }
  await app.tapAt(195, 400);
  expect([app.warnings(), await stock()]).toEqual([9, [`${EAN}@Aisle 3=5`]]);
});

test('a scanner pauses the camera, until it is asked for or the Scanner is opened again', async () => {
  await startIn('Aisle 3');
  for (const resume of ['tap Use_the_camera', 'tap Close Start_Counting Continue']) {
    await app.play([`scan ${EAN}⏎`, 'tap 1 Done']);
    await app.wait(10_000);
    expect([phone.camera, app.shows('Ready for the next scan')]).toEqual([null, true]);
    await app.play([resume]);
    await app.scan(OTHER);
    expect(app.path()).toBe('/quantity');
    await app.tap('Cancel');
  }
});

test('the camera only offers a shelf, so a glimpse of the next one changes nothing', async () => {
  await startIn('A-01-03');
  await app.scan('A-01-04', { type: 'code128' });
  expect(app.spoken().at(-1)).toBe('Go to A-01-04');
  await app.scan();
  await app.finish(2);
  expect([await stock(), app.shows(/^Go to/)]).toEqual([[`${EAN}@A-01-03=2`], false]);
});

test('the card shows what is stored, when a count that has been replaced is undone', async () => {
  await startIn('Aisle 3');
  await app.play([`scan ${EAN}⏎`, 'tap 5 Done Count_again 6 Done', `scan ${EAN}⏎`, 'tap 9 Done']);
  await app.tap('Recent counts');
  await app.press(within(screen.getAllByTestId('recent-row')[1]).getByRole('button'));
  await app.tap(/^Undo/);
  await app.tap('Back');
  expect([card().queryByText('9') !== null, card().queryByText('5')]).toEqual([true, null]);
});

test('a button has a name of its own, which being busy does not replace', async () => {
  await startIn('Aisle 3');
  await app.scan();
  const names = [app.button('Done').props.accessibilityLabel];
  await app.finish(1);
  await app.play(['tap Close Share']);
  names.push(app.button('Export & Share').props.accessibilityLabel);
  expect(names).toEqual(['Done', 'Export & Share']);
});
