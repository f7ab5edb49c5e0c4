import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';

const { EAN } = app;
const quantity = () => app.field('Quantity').props.value;
const { spoken } = app;

beforeEach(async () => {
  await app.launch();
  await app.start('Aisle 3');
});

async function count(n) {
  await app.scan();
  await app.finish(n);
}

test('the sheet shows the barcode and format over a camera that never restarts', async () => {
  await app.scan('0036000291452');
  expect([app.shows('036000291452'), app.shows('UPC-A'), quantity()]).toEqual([true, true, '']);
  await app.finish(1);
  await count(2);
  expect(phone.cameraStarts).toBe(1);
});

test('a double Done or Enter saves once', async () => {
  await app.scan();
  await app.fill('Quantity', '3');
  const done = app.button('Done');
  fireEvent.press(done);
  fireEvent.press(done);
  await app.play(['scan ⏎⏎']);
  expect(await app.stored()).toMatchObject([{ quantity: 3, timesCounted: 1 }]);
  expect(app.path()).toBe('/scan');
});

test('Done during a slow lookup visibly waits, and saves only the digits before it', async () => {
  const answer = app.holdSql(/FROM places\s+LEFT JOIN/);
  await app.scan();
  await app.finish(12);
  await app.finish(7);
  await app.wait(200);
  expect([app.shows(/^Checking/), quantity()]).toEqual([true, '12']);
  expect(app.button('Done')).toBeBusy();
  await answer();
  expect(await app.stored()).toMatchObject([{ quantity: 12, timesCounted: 1 }]);
});

test('during a save nothing closes the sheet, and its other buttons are off', async () => {
  await app.scan();
  const commit = app.holdSql(/COMMIT/);
  await app.finish(3);
  await app.tap('Cancel');
  await app.wait(200);
  expect(app.button('Cancel')).toBeDisabled();
  expect(app.button('Change Location')).toBeDisabled();
  await app.androidBack();
  expect([app.path(), quantity()]).toEqual(['/quantity', '3']);
  await commit();
  expect([app.path(), app.shows('Saved')]).toEqual(['/scan', true]);
});

test('a failed lookup is shown, blocks saving and can be retried', async () => {
  phone.beforeSql = () => Promise.reject(new Error('disk I/O error'));
  await app.scan();
  expect(app.shows('Could not check for an earlier count')).toBe(true);
  expect(app.button('Done')).toBeDisabled();
  phone.beforeSql = async () => {};
  await app.tap('Try Again');
  await app.finish(2);
  expect(await app.stored()).toMatchObject([{ quantity: 2 }]);
});

test('a failed save is shown and spoken, keeps the quantity and can be retried', async () => {
  await app.scan();
  phone.diskFull = true;
  await app.finish(12);
  expect([app.shows('Save failed — storage full?'), app.shows('Saved'), quantity()]).toEqual([
    true,
    false,
    '12',
  ]);
  phone.diskFull = false;
  await app.tap('Done');
  expect(await app.stored()).toMatchObject([{ quantity: 12, timesCounted: 1 }]);
  expect(spoken().slice(-3)).toEqual([
    `Quantity of ${EAN}`,
    'Save failed — storage full?',
    `Saved 12 of ${EAN}`,
  ]);
});

test('after a refusal the next digit starts afresh', async () => {
  await app.scan();
  await app.finish(1000000);
  await app.tap('4');
  expect([quantity(), app.shows(/^Enter a whole number/)]).toEqual(['4', false]);
  await app.tap('Backspace');
  await app.tap('Done');
  expect(app.shows('Enter a whole number')).toBe(true);
});

test.each([
  ['Cancel', () => app.tap('Cancel')],
  ['Back', app.androidBack],
  [
    'a drag down',
    () =>
      act(async () =>
        fireGestureHandler(getByGestureTestId('Drag the sheet'), [{}, { translationY: 200 }]),
      ),
  ],
])('%s discards the entry, and the label still in view does not reopen it', async (_, dismiss) => {
  await app.scan();
  await app.tap('7');
  await dismiss();
  await app.show(EAN, { ms: 3000 });
  expect([app.path(), await app.stored()]).toEqual(['/scan', []]);
});

test('a code that is too long gets one message', async () => {
  await app.show('x'.repeat(65), { type: 'qr', ms: 3000 });
  expect(spoken().filter((text) => text.includes('too long'))).toHaveLength(1);
  expect(app.warnings()).toBe(1);
});

test('a bad typed barcode stays in its field, with the cause', async () => {
  await app.typeBarcode('AB—12');
  expect([app.field('Barcode').props.value, app.shows(/“—”/)]).toEqual(['AB—12', true]);
  await app.fill('Barcode', '5012345678901');
  await app.play(['keys ⏎']);
  expect(app.shows(/check digit does not match/)).toBe(true);
  await app.finish(1);
  expect(await app.stored()).toHaveLength(1);
});

test('a code is typed on the keypad, and corrected after the note without retyping it', async () => {
  await app.play([
    `tap Type_Barcode ${[...'5012345678901'].join(' ')} Continue 4 Edit_code Backspace 0 Continue Done`,
  ]);
  expect(await app.stored()).toMatchObject([{ barcode: EAN, quantity: 4 }]);
});

test('ABC brings the system keyboard, for as long as the Scanner is open', async () => {
  const hasKeyboard = () => phone.keyboardShown;
  await app.play(['tap Type_Barcode 7 ABC', 'keys X']);
  expect([hasKeyboard(), app.field('Barcode').props.value]).toEqual([true, '7X']);
  await app.play(['tap Cancel Type_Barcode']);
  expect(hasKeyboard()).toBe(true);
  await app.play(['tap Cancel Close Start_Counting Continue Type_Barcode']);
  expect(hasKeyboard()).toBe(false);
});

test('a sum shows its result as it is typed, and a refused one can be mended', async () => {
  await app.scan();
  await app.play(['tap 4 Times 1 2 Plus Done']);
  expect([app.shows(/^Enter a whole number/), quantity()]).toEqual([true, '4×12+']);
  await app.tap('3');
  expect(screen.getByTestId('sum-result')).toHaveTextContent('= 51');
  await app.tap('Done');
  expect(await app.stored()).toMatchObject([{ quantity: 51 }]);
});

test('an overwrite is shown, and Undo takes it back exactly', async () => {
  await count(12);
  const before = await app.stored();
  await app.tap('Count again');
  await app.finish(9);
  expect(app.shows('was 12')).toBe(true);

  phone.diskFull = true;
  await app.tap('Undo');
  expect(app.shows('Undo failed — storage full?')).toBe(true);
  phone.diskFull = false;
  await app.tap('Undo');
  expect([app.shows('Undone: 9 removed, back to 12'), await app.stored()]).toEqual([true, before]);
});

test('Undo takes back an edit in Review, and Redo makes it again', async () => {
  await count(12);
  await app.review();
  await app.press(app.rows()[0]);
  await app.fill('Quantity', '5');
  await app.tap('Save');
  await app.goTo('Count');
  await app.start('Aisle 3');
  await app.tap('Undo');
  expect([app.shows('Undo'), await app.stored()]).toMatchObject([false, [{ quantity: 12 }]]);
  await app.tap('Redo');
  expect(await app.stored()).toMatchObject([{ quantity: 5 }]);
});

test('Change Location keeps the barcode and digits, and shows the count already there', async () => {
  await count(12);
  await app.tap('Aisle 3, change');
  await app.chooseLocation('Backroom');
  await app.show(EAN);
  await app.tap('4');
  await app.tap('Change Location');
  await app.tap('Aisle 3');
  expect([app.shows(/^Existing: 12/), quantity()]).toEqual([true, '4']);
  await app.tap('Done');
  expect(await app.stored()).toMatchObject([{ location: 'Aisle 3', quantity: 4 }]);
});

test('Back closes only the topmost thing', async () => {
  await app.scan();
  await app.tap('8');
  await app.tap('Change Location');
  await app.androidBack();
  expect([app.path(), quantity()]).toEqual(['/quantity', '8']);
  await app.androidBack();
  expect(app.path()).toBe('/scan');
  await app.androidBack();
  expect(app.path()).toBe('/');
});

test('going to the background keeps the entry and the torch', async () => {
  await app.toggle('Torch');
  await app.scan();
  await app.tap('8');
  await app.leaveAndReturn();
  expect([quantity(), phone.camera.props.enableTorch]).toEqual(['8', true]);
});
