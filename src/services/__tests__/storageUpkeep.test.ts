import { readValue } from '@/db/sql';
import { loadSettings } from '@/services/settingsStore';
import { keepUp } from '@/services/storage/upkeep';
import { watchForLoss } from '@/services/storage/watchForLoss';
import { createKeyValueStorage } from '@/testing/countingRig';
import { createManualClock } from '@/testing/manualClock';
import { connectInNode, openFile, realIdsAndTime } from '@/testing/nodeSql';

jest.mock('@/services/export/exportCounts', () => ({ removeOldExports: async () => {} }));

let clock, storage, statements;
beforeEach(() => (storage = createKeyValueStorage()));

async function wait(ms) {
  const end = clock.now() + ms;
  do await new Promise(setImmediate);
  while (clock.runNextBy(end));
}

let items = 0;
const countIn = (location) => ({ barcode: `N${++items}`, format: 'qr', location, quantity: 1 });

/** Starts on a file that holds one count for each of these locations. */
async function launch(...locations) {
  clock = createManualClock();
  statements = [];
  const connection = connectInNode(':memory:', async (source) => void statements.push(source));
  const file = await openFile(':memory:', realIdsAndTime, connection);
  for (const location of locations) await file.repository.upsert(countIn(location));
  const settings = await loadSettings(storage);
  await watchForLoss(file.repository, settings, clock);
  async function count(location, restMs = 1000) {
    await file.repository.upsert(countIn(location));
    await wait(restMs);
  }
  const note = () => {
    const { loss } = settings.get();
    return loss && [loss.records, ...loss.places.map(({ name }) => name)];
  };
  return { ...file, settings, count, note };
}

describe('the note about lost counts', () => {
  async function loseThreeInBay() {
    const app = await launch('Dock');
    for (let n = 0; n < 3; n++) await app.count('Bay');
  }

  test('stays until it is dismissed, and then does not come back', async () => {
    await loseThreeInBay();
    expect((await launch('Dock')).note()).toEqual([3, 'Bay']);
    const app = await launch('Dock');
    expect(app.note()).toEqual([3, 'Bay']);
    await app.settings.change({ loss: null });
    expect((await launch('Dock')).note()).toBeNull();
  });

  test.each([
    ['dismissed', { loss: null }, [1, 'Yard']],
    ['still there', {}, [1, 'Yard', 'Bay']],
  ])('shows a smaller loss afresh, with the older one %s', async (_, change, note) => {
    await loseThreeInBay();
    const app = await launch('Dock');
    await app.settings.change(change);
    await app.count('Yard');
    expect((await launch('Dock')).note()).toEqual(note);
  });

  test('is made again at the next launch if it could not be stored', async () => {
    await loseThreeInBay();
    const { setItem } = storage;
    storage.setItem = (key, value) =>
      key.endsWith('loss') ? Promise.reject(new Error('No space')) : setItem(key, value);
    await launch('Dock');
    storage.setItem = setItem;
    expect((await launch('Dock')).note()).toEqual([3, 'Bay']);
  });
});

describe('upkeep', () => {
  let app;
  beforeEach(async () => {
    app = await launch();
    void keepUp(app.database, app.repository, clock);
    await wait(10_000);
    statements.length = 0;
  });
  const timesEmptied = () => statements.filter((source) => /wal_checkpoint/.test(source)).length;

  test('adds nothing to a save that has been looked up', async () => {
    const count = countIn('Bay');
    await app.count('Bay');
    await app.repository.find(count.barcode, count.location);
    await wait(10_000);
    const settingsChanged = jest.fn();
    app.settings.subscribe(settingsChanged);
    statements.length = 0;
    await app.repository.upsert(count);
    await wait(100);
    const verbs = statements.map((source) => source.split(' ')[0]);
    expect(verbs).toEqual(['BEGIN', 'INSERT', 'REPLACE', 'REPLACE', 'COMMIT']);
    expect(settingsChanged).not.toHaveBeenCalled();
  });

  test('empties the log once when counting pauses, and not between items', async () => {
    for (let n = 0; n < 20; n++) await app.count('Bay', 2500);
    expect(timesEmptied()).toBe(0);
    await wait(60_000);
    expect(timesEmptied()).toBe(1);
  });

  test('keeps the log and the journal short while counting never pauses', async () => {
    for (let n = 0; n < 420; n++) await app.count('Bay', 2000);
    expect(timesEmptied()).toBe(8);
    expect(await readValue(app.sql, 'SELECT count(*) FROM journal')).toBeLessThan(300);
  });
});
