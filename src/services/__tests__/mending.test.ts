import { withLater } from '@/core/records/journal';
import { createCountingRig } from '@/testing/countingRig';
import { openFile } from '@/testing/nodeSql';

let repository, rig;

const enter = (quantity) => rig.play([`keys ${quantity}⏎`]);
const row = async (n) => (await repository.recentCounts())[n];

async function choose(place) {
  rig.session.chooseLocation(place);
  await rig.wait();
}

/** What the Counter does. Rows of Recent counts are numbered from the newest. */
const actions = {
  async go(place) {
    rig.session.openLocation();
    await choose(place);
  },
  async count(item, quantity) {
    await rig.play([`keys ${item}⏎`]);
    await enter(quantity);
  },
  async again(n, quantity, place) {
    rig.session.countAgain(await row(n));
    if (place) await actions.go(place);
    if (quantity === 'Wait') return;
    await (quantity === 'Cancel' ? rig.play(['tap Cancel']) : enter(quantity));
  },
  async move(n, place, answer) {
    rig.session.openRecent();
    rig.session.openMove(withLater(await row(n), await repository.recentCounts()));
    await choose(place);
    if (answer === 'Cancel') await rig.play(['tap Cancel Cancel']);
    else rig.session.move();
  },
  undo: async (n) => rig.session.undo(n ? await row(n) : rig.session.progress.get().last),
  redo: async (n) => rig.session.redo(await row(n)),
  async edit(item, quantity, place) {
    rig.session.leave();
    const [record] = await repository.find(item, 'A');
    await repository.edit(record.id, { quantity: Number(quantity), location: place });
    rig.session.enter('scan');
  },
};

async function act(steps) {
  ({ repository } = await openFile(':memory:'));
  rig = await createCountingRig(repository);
  for (const step of ['go A', ...steps.split(', ')]) {
    const [name, ...values] = step.split(' ');
    await actions[name](...values);
    await rig.wait();
  }
}

test.each([
  ['count X 55, again 0 5, move 0 B', 'X B 5', 'B'],
  ['count K 50, count N 1, again 1 5, move 0 B', 'K A 5, N B 1', 'B'],
  ['count X 12, again 0 13, undo, again 0 12 B', 'X B 12', 'B'],
  ['count X 5, edit X 6 A, again 0 7, again 0 7 B', 'X B 7', 'B'],
  ['count X 12, again 0 4 B, undo', 'X A 12', 'A'],
  ['count X 12, move 0 B, undo, redo 0', 'X B 12', 'B'],
  ['count X 12, move 0 B, count Y 1, undo 1', 'X A 12, Y B 1', 'B'],
  ['count X 7, count X 30, edit X 30 B', 'X B 30', 'A'],
  ['count X 7, count X 30, edit X 31 A, move 0 B', 'X A 7, X B 31', 'B'],
  ['count X 5, go B, count X 7, move 1 B', 'X B 7', 'B'],
  ['count X 5, go B, count X 7, move 1 B, undo 0', 'X B 5', 'B'],
  ['count X 1, count Y 2, count Z 3, move 2 B, undo', 'X B 1, Y B 2, Z B 3', 'B'],
  ['count X 1, go C, count Y 2, move 1 B', 'X B 1, Y C 2', 'C'],
  ['count X 1, go C, again 0 1 B', 'X B 1', 'C'],
  ['count X 1, go C, again 0 Cancel B, move 0 B Cancel', 'X A 1', 'C'],
  ['count X 1, count Y 2, again 1 1 B', 'X B 1, Y A 2', 'A'],
  ['count X 7, count X 30, undo 0, undo 1, redo 1, redo 0', 'X A 30', 'A'],
  ['count X 1, again 0 2, undo, go B, count X 3, redo 1', 'X A 1, X B 3', 'B'],
])('from A: %s', async (steps, stock, current) => {
  await act(steps);
  const records = await repository.page('', 'all', 0);
  expect(
    records
      .map((r) => `${r.barcode} ${r.location} ${r.quantity}`)
      .sort()
      .join(', '),
  ).toBe(stock);
  expect(rig.settings.get().lastLocation).toBe(current);
  expect(rig.session.progress.get().tally.items).toBe(
    records.filter((r) => r.location === current).length,
  );
});

test.each([
  ['count X 5, count X 9, undo 1', 9],
  ['count X 5, go B, count X 9, move 1 B', 9],
  ['count X 5, count X 9, undo', 5],
  ['count X 5, undo', null],
])('after "%s" the last count says that %s is stored', async (steps, quantity) => {
  await act(steps);
  expect(rig.session.progress.get().last.stored).toBe(quantity);
});

test.each([
  ['count X 10, count X 15, again 0 Wait B', 10],
  ['count X 10, count X 15, again 0 Wait', null],
  ['count X 10, again 0 Wait B', null],
])('after "%s" the sheet says that A goes back to %s', async (steps, givesBack) => {
  await act(steps);
  expect(rig.session.layers.get().at(-1).open.lookup).toMatchObject({ givesBack });
});

test.each(['undo', 'undo, redo 0'])('"%s" is felt as a change', async (steps) => {
  await act(`count X 5, ${steps}`);
  expect(rig.vibrations).toEqual(['new-item', ...steps.split(', ').map(() => 'changed')]);
});
