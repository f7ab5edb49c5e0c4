import { loadSettings } from '@/services/settingsStore';
import { createKeyValueStorage } from '@/testing/countingRig';
import first from '@/testing/released/1.0.0.json';
import second from '@/testing/released/1.1.0.json';
import third from '@/testing/released/1.2.0.json';

const DEFAULTS = {
  lastLocation: null,
  vibrateOnScan: true,
  zoom: 0,
  witness: null,
  mayBeDamaged: false,
  loss: null,
  lastFault: null,
  lastFaultAt: null,
  csvDelimiter: ',',
  protectForSpreadsheets: true,
};

test.each([
  ['1.0.0', first],
  ['1.1.0', second],
  ['1.2.0', third],
])('settings stored by %s are read', async (_, released) => {
  const settings = await loadSettings(createKeyValueStorage(released.storedSettings));
  const { zoomedIn = false, zoomedFar = false, ...others } = released.settings;
  expect(settings.get()).toEqual({ ...DEFAULTS, zoom: zoomedIn + zoomedFar, ...others });
});

test('a location that spells null is still a location after a restart', async () => {
  const storage = createKeyValueStorage();
  await (await loadSettings(storage)).change({ lastLocation: 'null' });
  expect((await loadSettings(storage)).get()).toEqual({ ...DEFAULTS, lastLocation: 'null' });
});

test('nonsense falls back to the defaults', async () => {
  const nonsense = Object.keys(third.storedSettings).map((key) => [key, '{'.repeat(99)]);
  expect((await loadSettings(createKeyValueStorage(Object.fromEntries(nonsense)))).get()).toEqual(
    DEFAULTS,
  );
});

test('storage that throws gives the defaults, and changes still hold until a restart', async () => {
  const fail = () => Promise.reject(new Error('broken'));
  const settings = await loadSettings({ multiGet: fail, setItem: fail, removeItem: fail });
  expect(await settings.change({ lastLocation: 'Bay' })).toMatchObject({ ok: false });
  expect(settings.get()).toEqual({ ...DEFAULTS, lastLocation: 'Bay' });
});
