import * as fc from 'fast-check';

import { createCountingRig, createKeyValueStorage } from '@/testing/countingRig';
import { openFile } from '@/testing/nodeSql';
import { createScratch } from '@/testing/scratch';

const scratch = createScratch();
afterAll(scratch.remove);

// Spellings, and the item or place that each stands for. The model knows no other rule.
const ITEMS = { '036000291452': 'upc', '0036000291452': 'upc', abc: 'abc', ABC: 'ABC' };
const PLACES = new Map([
  [null, 'none'],
  ['Straße', 'street'],
  ['STRASSE', 'street'],
  ['Bay', 'bay'],
]);
const keyOf = (barcode, location) => `${ITEMS[barcode]}@${PLACES.get(location)}`;
const essence = ({ barcode, location, quantity, timesCounted }) => ({
  barcode,
  location,
  quantity,
  timesCounted,
});

async function launch(world) {
  Object.assign(world, await openFile(world.file));
  world.rig = await createCountingRig(world.repository, world.storage);
}

/** Runs a write with the disk refusing it, if the step says so. */
async function write(world, fails, act) {
  await world.sql.script(`PRAGMA query_only = ${fails}`);
  await act().catch((error) => expect([fails, error]).toEqual([true, expect.anything()]));
  await world.sql.script('PRAGMA query_only = false');
}

const steps = {
  async scan(model, { rig }, { barcode }) {
    rig.clock.advance(2000);
    rig.see({ type: 'code128', data: barcode }, 'inside');
    rig.clock.advance(150);
    model.entry ??= { barcode, location: model.location };
  },
  async type(model, { rig }, { barcode }) {
    if (model.entry) return;
    rig.keys.type(`${barcode}\r\n`);
    model.entry = { barcode, location: model.location };
  },
  async save(model, world, { quantity, fails }) {
    world.rig.session.setTyped(String(quantity));
    await write(world, fails, () =>
      Promise.all([world.rig.session.save(), world.rig.session.save()]),
    );
    if (!model.entry || fails) return;
    const key = keyOf(model.entry.barcode, model.entry.location);
    const before = model.records.get(key);
    const after = {
      ...model.entry,
      ...before,
      quantity,
      timesCounted: (before?.timesCounted ?? 0) + 1,
    };
    model.records.set(key, after);
    Object.assign(model, { entry: null, undo: { key, before, after } });
  },
  async cancel(model, { rig }) {
    rig.session.cancel();
    model.entry = null;
  },
  async undo(model, world, { fails }) {
    await write(world, fails, world.rig.session.undo);
    if (model.entry || !model.undo || fails) return;
    const { key, before, after } = model.undo;
    model.undo = null;
    if (model.records.get(key) !== after) return;
    if (before) model.records.set(key, before);
    else model.records.delete(key);
  },
  async move(model, { rig }, { location }) {
    rig.changeLocation(location);
    model.location = location;
    if (model.entry) model.entry.location = location;
  },
  async edit(model, world, { pick, location, quantity, fails }) {
    const [key, record] = [...model.records][pick % model.records.size] ?? [];
    if (!record) return;
    const { id } = await world.repository.find(record.barcode, record.location);
    const inTheWay = await world.repository.find(record.barcode, location);
    const edit = { location, quantity: record.quantity + quantity + 1 };
    await write(world, fails, () => world.repository.edit(id, edit, inTheWay));
    if (fails) return;
    model.records.delete(key);
    model.records.set(keyOf(record.barcode, location), { ...record, ...edit });
  },
  async remove(model, world, { pick, fails }) {
    const [key, record] = [...model.records][pick % model.records.size] ?? [];
    if (!record) return;
    const { id } = await world.repository.find(record.barcode, record.location);
    await write(world, fails, () => world.repository.delete(id));
    if (!fails) model.records.delete(key);
  },
  async restart(model, world) {
    await world.database.close();
    await launch(world);
    Object.assign(model, { entry: null, undo: null });
  },
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(steps), 'scan', 'type', 'save', 'save', 'save', 'undo'),
  barcode: fc.constantFrom(...Object.keys(ITEMS)),
  location: fc.constantFrom(...PLACES.keys()),
  quantity: fc.nat(999),
  pick: fc.nat(20),
  fails: fc.constantFrom(false, false, false, false, true),
});

test('any run of counting leaves exactly what a simple map holds', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), async (run) => {
      const model = { records: new Map(), location: null, entry: null, undo: null };
      const world = { file: scratch.file(), storage: createKeyValueStorage() };
      await launch(world);
      for (const { name, ...input } of run) {
        await steps[name](model, world, input);
        await world.rig.settle();
        const rows = await world.repository.page('', 'all', 0);
        const { records } = await world.repository.summary('all');
        expect([rows.length, records]).toEqual([model.records.size, model.records.size]);
        expect(new Map(rows.map((r) => [keyOf(r.barcode, r.location), essence(r)]))).toEqual(
          model.records,
        );
        const { entry } = world.rig.session.state.get();
        expect(entry && { barcode: entry.label.barcode, location: entry.location }).toEqual(
          model.entry,
        );
      }
      await world.database.close();
    }),
    { numRuns: 150 },
  );
});
