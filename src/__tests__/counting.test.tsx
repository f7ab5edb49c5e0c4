import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Vibration } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';

const { EAN } = app;
const HARDWARE = 'Hardware scanner input';
const quantity = () => app.field('Quantity').props.value;
const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(async () => {
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  await app.launch();
  await app.start('Aisle 3');
});

async function count(n) {
  await app.scan();
  await app.finish(n);
}

test('the sheet shows the barcode and format over a camera that never restarts', async () => {
  const { onBarcodeScanned } = phone.camera;
  await app.scan('0036000291452');
  expect([app.shows('036000291452'), app.shows('UPC-A'), quantity()]).toEqual([true, true, '']);
  await app.finish(1);
  await count(2);
  expect([phone.cameraStarts, phone.camera.onBarcodeScanned]).toEqual([1, onBarcodeScanned]);
});

test('a double Done or Enter saves once', async () => {
  await app.scan();
  await app.fill('Quantity', '3');
  const done = app.button('Done');
  fireEvent.press(done);
  fireEvent.press(done);
  app.enter('Quantity');
  app.enter('Quantity');
  await app.wait();
  expect(await app.stored()).toMatchObject([{ quantity: 3, timesCounted: 1 }]);
  expect(app.path()).toBe('/scan');
});

test('Done does nothing until the sheet has shown whether a record exists', async () => {
  await count(12);
  const lookup = {};
  lookup.promise = new Promise((resolve) => (lookup.resolve = resolve));
  phone.beforeSql = () => lookup.promise;
  await app.scan();
  await app.finish(9);
  lookup.resolve();
  await app.wait();
  expect([app.shows(/^Existing: 12/), quantity()]).toEqual([true, '9']);
  expect(await app.stored()).toMatchObject([{ quantity: 12 }]);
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
  expect(spoken()).toEqual(['Save failed — storage full?', `Saved 12 of ${EAN}`]);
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
        fireGestureHandler(getByGestureTestId('sheet-drag'), [{}, { translationY: 200 }]),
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
  expect(spoken()).toEqual([expect.stringContaining('too long')]);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('a bad typed barcode stays in its field, with the cause', async () => {
  await app.typeBarcode('AB—12');
  expect([app.field('Barcode').props.value, app.shows(/“—”/)]).toEqual(['AB—12', true]);
  await app.fill('Barcode', '5012345678901');
  app.enter('Barcode');
  await app.wait();
  expect(app.shows(/check digit does not match/)).toBe(true);
  await app.finish(1);
  expect(await app.stored()).toHaveLength(1);
});

test('an overwrite is felt and shown, and Undo takes it back exactly', async () => {
  await count(12);
  const before = await app.stored();
  await app.tap('Count again');
  const [newItem, knownItem] = Vibration.vibrate.mock.calls;
  expect(knownItem).not.toEqual(newItem);
  await app.finish(9);
  expect(app.shows('was 12')).toBe(true);

  phone.diskFull = true;
  await app.tap('Undo');
  expect(app.shows('Undo failed — storage full?')).toBe(true);
  phone.diskFull = false;
  await app.tap('Undo');
  expect([app.shows('Undone: back to 12'), await app.stored()]).toEqual([true, before]);
});

test('Undo is not offered once the record has been edited', async () => {
  await count(12);
  await app.review();
  await app.press(app.rows()[0]);
  await app.fill('Quantity', '5');
  await app.tap('Save');
  await app.goTo('Count');
  await app.start('Aisle 3');
  expect(app.shows('Undo')).toBe(false);
});

test('a hardware scan opens the sheet without a keyboard, and early keys reach the quantity', async () => {
  const catcher = app.field(HARDWARE);
  expect(catcher.props.inputMode).toBe('none');
  act(() => {
    catcher.props.onChangeText(EAN);
    catcher.props.onSubmitEditing();
    catcher.props.onSubmitEditing();
    catcher.props.onChangeText(`${EAN}1`);
  });
  await app.wait();
  await app.fill('Quantity', '12');
  app.enter('Quantity');
  await app.wait();
  expect(await app.stored()).toMatchObject([{ barcode: EAN, format: 'manual', quantity: 12 }]);
});

test('keys for the next item survive a field that missed being reset', async () => {
  await app.scan();
  await app.fill('Quantity', '5');
  const { onChangeText, onSubmitEditing } = app.field('Quantity').props;
  act(() => {
    onSubmitEditing();
    ['5A', '5AB', '5C'].forEach((text) => onChangeText(text));
    onSubmitEditing();
  });
  await app.wait();
  await app.finish(2);
  expect(await app.stored()).toMatchObject([
    { barcode: 'ABC', quantity: 2 },
    { barcode: EAN, quantity: 5 },
  ]);
});

test('Change Location keeps the barcode and digits, and shows the count already there', async () => {
  await count(12);
  await app.tap('Aisle 3, change');
  await app.chooseLocation('Backroom');
  await app.show(EAN);
  await app.tap('4');
  await app.tap('Change Location');
  await app.tap('Aisle 3');
  await app.tap('Continue');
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
  expect([quantity(), phone.camera.enableTorch]).toEqual(['8', true]);
});

test('leaving releases the camera and the screen, and zoom and vibration are remembered', async () => {
  await app.tap('Zoom 1x');
  await app.toggle('Vibration');
  expect(phone.awake).toBe(true);
  await app.tap('Close');
  expect([phone.awake, phone.camera]).toEqual([false, null]);
  await app.restart();
  await app.tap('Start Counting');
  expect(app.field('Location').props.value).toBe('Aisle 3');
  await app.tap('Continue');
  expect(phone.camera.zoom).toBeGreaterThan(0);
  expect(screen.getByRole('switch', { name: 'Vibration' })).not.toBeChecked();
});

test('a camera that fails says so, leaves typing, and can be tried again', async () => {
  act(() => phone.camera.onMountError({ message: 'in use' }));
  await app.typeBarcode('ABC');
  await app.finish(1);
  expect(app.shows('The camera could not start')).toBe(true);
  await app.tap('Try Again');
  expect(phone.cameraStarts).toBe(2);
});

test('the reason comes before the request, and a grant in Settings is picked up', async () => {
  await app.tap('Close');
  Object.assign(phone, { permission: 'undetermined', answerToRequest: 'denied' });
  await app.start();
  expect(app.shows(/only to read barcodes/)).toBe(true);
  await app.tap('Allow Camera');
  expect([app.shows('Open Settings'), phone.camera]).toEqual([true, null]);
  await app.leaveAndReturn(() => (phone.permission = 'granted'));
  await app.scan();
  expect(app.path()).toBe('/quantity');
});
