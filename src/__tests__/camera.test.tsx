import { render, screen } from 'expo-router/testing-library';

import { CameraFeed } from '@/services/device/camera/CameraFeed';
import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';

const { EAN } = app;
const at = (x, y) => ({ ms: 1000, bounds: { origin: { x, y }, size: { width: 100, height: 40 } } });

async function start() {
  await app.launch();
  await app.start('Aisle 3');
}

test.each(['Type Barcode', 'Aisle 3, change', 'Recent counts'])(
  'the camera opens nothing behind %s',
  async (name) => {
    await start();
    await app.typeBarcode('ABC');
    await app.finish(1);
    await app.tap(name);
    const prompt = app.path();
    await app.scan();
    expect(app.path()).toBe(prompt);
    await app.androidBack();
    expect(app.path()).toBe('/scan');
    await app.show(EAN);
    expect(app.path()).toBe('/quantity');
  },
);

test.each([
  ['ean13', EAN],
  ['upc_a', '036000291452'],
])('one frame of a %s is one read', async (type, data) => {
  jest.useFakeTimers();
  const onRead = jest.fn();
  render(<CameraFeed torch={false} zoom={0} onRead={onRead} onReady={() => {}} />);
  await app.wait();
  await app.show(data, { type, ms: 50 });
  expect(onRead).toHaveBeenCalledTimes(1);
});

test('one misread frame opens nothing', async () => {
  await start();
  await app.show('5012345678955', { ms: 50 });
  await app.show(EAN);
  await app.finish(1);
  expect(await app.stored()).toMatchObject([{ barcode: EAN }]);
});

test('the torch is as it was left after a visit to another app', async () => {
  await start();
  for (const isLit of [true, false]) {
    await app.toggle('Torch');
    await app.leaveAndReturn();
    expect(phone.camera.isLit).toBe(isLit);
  }
});

test('the torch is lit again when the camera comes back after a scanner', async () => {
  await start();
  await app.toggle('Torch');
  await app.play([`scan ${EAN}⏎`, 'tap 1 Done Use_the_camera']);
  expect(phone.camera.isLit).toBe(true);
});

app.on('ios', () => {
  test('a label beyond the edge of the screen never counts', async () => {
    await start();
    await app.show(EAN, at(400, 380));
    expect([app.path(), phone.camera.props.pictureSize]).toEqual(['/scan', '1920x1080']);
  });
});

app.on('android', () => {
  test('all that is read is shown, so the wrong bounds of a sideways phone bar nothing', async () => {
    await start();
    await app.show(EAN, at(500, 380));
    expect([app.path(), phone.camera.props.ratio]).toEqual(['/quantity', '4:3']);
  });

  test.each([2, 4, 8, 30])(
    'zoom shows on a lens whose maximum is %dx, and claims no figure',
    async (most) => {
      await start();
      const ratios = [];
      for (const name of ['Zoom off', 'Zoom closer', 'Zoom closest']) {
        await app.tap(name);
        ratios.push(Math.max(1, phone.camera.props.zoom * most));
      }
      expect([Math.max(...ratios) > 1, ratios[2], app.shows(/\dx$/)]).toEqual([true, 1, false]);
    },
  );
});

test('a label outside the frame gets a hint, and one just read can be opened with a tap', async () => {
  await start();
  await app.show(EAN, { ...at(100, 100), ms: 200 });
  expect(app.shows('Move the barcode into the frame')).toBe(true);
  await app.show(EAN, at(100, 380));
  await app.finish(1);
  await app.show(EAN, at(100, 380));
  await app.tap(/^Just read/);
  expect(app.shows(/^Existing: 1/)).toBe(true);
});

test.each([
  ['code128', '010501234567890010AB', /counted as its product/],
  ['itf14', '15012345678907', /case’s code/],
  ['qr', 'https://example.com/win', /Only a web link/],
])('the sheet has a line about the %s %s', async (type, data, note) => {
  await start();
  await app.show(data, { type });
  expect([app.shows(note), phone.camera.props.barcodeScannerSettings.barcodeTypes]).toEqual([
    true,
    expect.arrayContaining([type]),
  ]);
});

test('leaving releases the camera and the screen, and zoom and vibration are remembered', async () => {
  await start();
  await app.tap('Zoom off');
  await app.toggle('Vibration');
  expect(phone.awake).toBe(true);
  await app.tap('Close');
  expect([phone.awake, phone.camera]).toEqual([false, null]);
  await app.restart();
  await app.tap('Start Counting');
  expect(app.field('Location').props.value).toBe('Aisle 3');
  await app.tap('Continue');
  expect(phone.camera.props.zoom).toBeGreaterThan(0);
  expect(screen.getByRole('switch', { name: 'Vibration' })).not.toBeChecked();
});

test.each([
  ['fails to bind', false, () => phone.camera.failToBind()],
  ['stays silent', true, () => app.wait(5000)],
])('a camera that %s says so, leaves typing, and can be tried again', async (_, silent, fail) => {
  phone.cameraSilent = silent;
  await start();
  await fail();
  await app.typeBarcode('ABC');
  await app.finish(1);
  expect(app.shows('The camera could not start')).toBe(true);
  phone.cameraSilent = false;
  await app.tap('Try Again');
  await app.wait(10_000);
  expect([phone.cameraStarts, app.shows('The camera could not start')]).toEqual([2, false]);
});

test('the reason comes before the request, and a grant in Settings is picked up', async () => {
  Object.assign(phone, { permission: 'undetermined', answerToRequest: 'denied' });
  await start();
  expect(app.shows(/only to read barcodes/)).toBe(true);
  await app.tap('Allow Camera');
  expect([app.shows('Open Settings'), app.shows('Allow Camera'), phone.camera]).toEqual([
    true,
    false,
    null,
  ]);
  await app.leaveAndReturn(() => (phone.permission = 'granted'));
  await app.scan();
  expect(app.path()).toBe('/quantity');
});

test('a permission that has expired can be asked for again, or set in Settings', async () => {
  await start();
  await app.leaveAndReturn(() => Object.assign(phone, { permission: 'denied', canAskAgain: true }));
  expect(app.shows('Open Settings')).toBe(true);
  await app.tap('Allow Camera');
  await app.scan();
  expect(app.path()).toBe('/quantity');
});

test('time in the background is no failure, and a camera that gets ready late clears its notice', async () => {
  const hasFailed = () => app.shows('The camera could not start');
  phone.cameraSilent = true;
  await start();
  app.setAppState('background');
  await app.wait(10_000);
  expect(hasFailed()).toBe(false);
  app.setAppState('active');
  await app.wait(6000);
  expect(hasFailed()).toBe(true);
  phone.camera.open();
  await app.wait();
  expect([hasFailed(), phone.cameraStarts]).toEqual([false, 1]);
});

test('zoom comes back when the camera opens again', async () => {
  await start();
  await app.tap('Zoom off');
  const { lensZoom } = phone.camera;
  for (let n = 0; n < 2; n++) {
    await app.leaveAndReturn();
    expect(phone.camera.lensZoom).toBeCloseTo(lensZoom);
  }
});

test('a shelf that the app does not know is named from its sheet', async () => {
  await start();
  await app.show('B-07-01', { type: 'code128' });
  await app.play(['tap Change_Location B-07-01']);
  await app.show('B-07-01', { type: 'code128' });
  expect([app.path(), await app.stored()]).toEqual(['/scan', []]);
  expect(app.button('B-07-01, change')).toBeVisible();
});
