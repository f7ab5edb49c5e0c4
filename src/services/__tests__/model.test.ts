import * as fc from 'fast-check';

import { originOf } from '@/core/records/journal';
import { createCountingRig, createKeyValueStorage } from '@/testing/countingRig';
import { openFile } from '@/testing/nodeSql';
import { createScratch } from '@/testing/scratch';

const scratch = createScratch();
afterAll(scratch.remove);

// Spellings, and the item or place that each stands for. The model knows no other rule.
const ITEMS = { '042100005264': 'upc', '04252614': 'upc', abcd: 'abcd', ABCD: 'ABCD' };
const PLACES = new Map([
  [null, 'none'],
  ['Straße', 'street'],
  ['STRASSE', 'street'],
  ['Bay', 'bay'],
]);
const keyOf = ({ barcode, location }) => `${ITEMS[barcode]}@${PLACES.get(location)}`;

/**
 * The model is a history of saves and edits, and the stock is what replaying it gives. So an undo
 * strikes a save out, and a move changes where saves were made.
 */
const eventsOf = (model, key) => model.history.filter((event) => event.key === key);
const saves = (model) => model.history.filter((event) => event.saved).reverse();
const strike = (model, gone) => (model.history = model.history.filter((e) => !gone.includes(e)));

function stockOf(model) {
  const stock = new Map();
  for (const { key, quantity, saved } of model.history) {
    stock.set(key, {
      quantity,
      timesCounted: (stock.get(key)?.timesCounted ?? 0) + (saved ? 1 : 0),
    });
  }
  return stock;
}

/** The saves that no edit of their record has followed. */
const isOpen = (model, save) =>
  eventsOf(model, save.key).every(
    (e) => e.saved || model.history.indexOf(e) < model.history.indexOf(save),
  );

async function launch(world) {
  Object.assign(world, await openFile(world.file));
  world.rig = await createCountingRig(world.repository, world.storage);
}

async function goTo({ rig }, location) {
  rig.session.openLocation();
  rig.session.chooseLocation(location);
  await rig.wait();
}

const finish = (rig, quantity) =>
  rig.play([`tap ${[...String(quantity)].join(' ')} Done Cancel`], 0);

/** Each step acts on the app, and returns what it does to the model if its write succeeds. */
const steps = {
  async count(model, { rig }, { barcode, quantity }) {
    await rig.play([`scan ${barcode}⏎␊`], 300);
    await finish(rig, quantity);
    const key = keyOf({ barcode, location: model.location });
    return () => model.history.push({ key, quantity, saved: true });
  },
  async walk(model, world, { location }) {
    await goTo(world, (model.location = location));
  },
  async undo(model, { rig }, { line, save }) {
    await rig.session.undo(line);
    return () => eventsOf(model, save.key).at(-1) === save && strike(model, [save]);
  },
  async countAgain(model, world, { line, lines, save, quantity, location, flag }) {
    const origin = originOf(line.record, lines);
    world.rig.session.countAgain(line.record, origin);
    const moves = flag && origin === 'save';
    if (moves) await goTo(world, (model.location = location));
    await finish(world.rig, quantity);
    const key = moves ? keyOf({ ...line.record, location }) : save.key;
    return () => {
      for (let last; key !== save.key && (last = eventsOf(model, save.key).at(-1))?.saved;) {
        strike(model, [last]);
        if (!last.corrects) break;
      }
      model.history.push({ key, quantity, saved: true, corrects: key === save.key });
    };
  },
  async move(model, { rig }, { line, save, location }) {
    const [from, to] = [save.key.split('@')[1], PLACES.get(location)];
    if (from === to) return;
    rig.session.openRecent();
    rig.session.openMove(line);
    await rig.session.move(line, location);
    rig.session.back();
    rig.session.back();
    return () => {
      const later = model.history.slice(model.history.indexOf(save));
      const moving = later.filter((e) => e.saved && e.key.endsWith(from) && isOpen(model, e));
      const moved = new Set();
      for (const event of moving) {
        const key = event.key.replace(from, to);
        const since = model.history.slice(model.history.indexOf(event));
        if (since.some((e) => e.key === key)) strike(model, [event]);
        else Object.assign(event, { key, corrects: event.corrects && moved.has(key) });
        if (event.key === key) moved.add(key);
      }
      model.location = location;
    };
  },
  async edit(model, { repository }, { line: { record }, save, quantity }) {
    await repository.edit(record.id, { location: record.location, quantity }).catch(() => {});
    return () => model.history.push({ key: save.key, quantity });
  },
  async remove(model, { repository }, { line, save }) {
    await repository.delete(line.record.id).catch(() => {});
    return () => strike(model, eventsOf(model, save.key));
  },
  async restart(_, world) {
    await world.database.close();
    await launch(world);
  },
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(steps), 'count', 'count', 'count', 'count', 'move', 'undo'),
  barcode: fc.constantFrom(...Object.keys(ITEMS)),
  location: fc.constantFrom(...PLACES.keys()),
  quantity: fc.nat(999),
  depth: fc.nat(20),
  flag: fc.boolean(),
  fails: fc.constantFrom(false, false, false, false, true),
});

test('any run of counting, undoing, moving, failing and restarting leaves what its history gives', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (run) => {
      const model = { history: [], location: null };
      const world = { file: scratch.file(), storage: createKeyValueStorage() };
      await launch(world);
      let lines = [];
      for (const { name, depth, fails, ...input } of run) {
        const [line, save] = [lines, saves(model)].map((all) => all[depth % all.length]);
        await world.sql.script(`PRAGMA query_only = ${fails}`);
        const succeed = await steps[line ? name : 'count'](model, world, {
          ...input,
          line,
          lines,
          save,
        });
        await world.rig.wait();
        await world.sql.script('PRAGMA query_only = false');
        if (!fails) succeed?.();

        const rows = await world.repository.page('', 'all', 0);
        const stock = rows.map((r) => [
          keyOf(r),
          { quantity: r.quantity, timesCounted: r.timesCounted },
        ]);
        expect([new Map(stock), rows.length]).toEqual([stockOf(model), stockOf(model).size]);
        lines = await world.repository.recentCounts();
        expect(lines.map((l) => [keyOf(l.record), l.quantity])).toEqual(
          saves(model).map((s) => [s.key, s.quantity]),
        );
        expect(new Set(rows.map((r) => r.location)).size).toBe(
          new Set(rows.map((r) => PLACES.get(r.location))).size,
        );
        if (name === 'edit' || name === 'remove') await steps.restart(model, world);
        await world.rig.wait();
        const here = rows.filter((r) => PLACES.get(r.location) === PLACES.get(model.location));
        expect(world.rig.session.progress.get().tally).toEqual({
          items: here.length,
          units: here.reduce((sum, r) => sum + r.quantity, 0),
        });
      }
      await world.database.close();
    }),
    { numRuns: Number(process.env.RUNS ?? 100) },
  );
});
