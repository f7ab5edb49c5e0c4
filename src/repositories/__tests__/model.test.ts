import * as fc from 'fast-check';

import { replacesRecord } from '@/core/records/moves';
import { openFile } from '@/testing/nodeSql';
import { createScratch } from '@/testing/scratch';
import { writeStockFile } from '@/testing/stockFile';

const scratch = createScratch();
afterAll(scratch.remove);

// Spellings, and the item or place that each stands for. The oracle knows no other rule.
const ITEMS = { '042100005264': 'upc', '04252614': 'upc', abcd: 'abcd', ABCD: 'ABCD' };
const PLACES = { null: 'none', Straße: 'street', STRASSE: 'street', Bay: 'bay' };
const shelfOf = (barcode, location) => `${ITEMS[barcode]} in ${PLACES[location]}`;

/**
 * The oracle is the Counter's notebook: a line for each count, saying what, where and how many. A
 * correction is written over its line, and Undo rubs out the last thing written there. Where
 * several lines are about one shelf, the number that was counted last is the stock. A record
 * that is moved or deleted in Review takes every line about its shelf with it.
 */
const readingOf = (line) => line.written.at(-1);
const isAbout = (line, shelf) =>
  readingOf(line) && shelfOf(line.barcode, readingOf(line).location) === shelf;

function stockOf(notebook) {
  const lines = notebook.filter(readingOf).sort((a, b) => readingOf(a).when - readingOf(b).when);
  return new Map(lines.map((line) => [shelfOf(line.barcode, readingOf(line).location), line]));
}

/** What was rubbed out cannot come back once the item has been dealt with again. */
function dealtWith(notebook, barcode) {
  for (const line of notebook) if (ITEMS[line.barcode] === ITEMS[barcode]) line.rubbedOut = [];
}

const shelfOfLine = (line) => readingOf(line) && shelfOf(line.barcode, readingOf(line).location);
const quantityOf = (line) => (line ? readingOf(line).quantity : null);

/** Checks what a plan said of the old shelves and the new ones against what `write` then does. */
function expectPlanToHold(plan, notebook, lines, write) {
  const [before, shelves] = [stockOf(notebook), lines.map(shelfOfLine)];
  write();
  const after = stockOf(notebook);
  for (const [i, line] of lines.entries()) {
    const [from, to] = [shelves[i], shelfOfLine(line)];
    const changes =
      from !== to && shelves.indexOf(from) === i && after.get(from) !== before.get(from);
    expect(plan[i].givesBack).toBe(changes ? quantityOf(after.get(from)) : null);
    if (!from || from === to) continue;
    expect(plan[i].meets?.quantity ?? null).toBe(quantityOf(before.get(to)));
  }
  return { before, after };
}

async function moveLines({ repository, notebook, location }, rows, lines) {
  const plan = await repository.planMove(rows, location);
  await repository.move(rows.toReversed(), location);
  const moving = lines.filter((l) => readingOf(l) && !isAbout(l, shelfOf(l.barcode, location)));
  const { before, after } = expectPlanToHold(plan, notebook, lines, () => {
    for (const line of moving) {
      line.written.push({ ...readingOf(line), location, isFinal: lines.length > 1 });
      line.rubbedOut = [];
    }
  });
  for (const shelf of moving.map(shelfOfLine)) {
    const saysReplaced = lines.some(
      (line, i) => moving.includes(line) && isAbout(line, shelf) && replacesRecord(plan[i]),
    );
    expect(saysReplaced).toBe(before.has(shelf) && before.get(shelf) !== after.get(shelf));
  }
}

async function editInReview({ repository, notebook, record, location, when }, quantity) {
  const [inTheWay] = await repository.find(record.barcode, location);
  await repository.edit(record.id, { location, quantity }, inTheWay);
  const shelf = shelfOf(record.barcode, record.location);
  stockOf(notebook).get(shelf).written.push({ location, quantity, when });
  if (shelf !== shelfOf(record.barcode, location)) tearOut(notebook, shelf);
  dealtWith(notebook, record.barcode);
}

function tearOut(notebook, shelf) {
  for (const line of notebook) if (isAbout(line, shelf)) line.written = [];
}

/** Each step acts on the app, and if that works, on the notebook. */
const steps = {
  async count({ repository, notebook, barcode, location, quantity, when }) {
    await repository.upsert({ barcode, format: 'qr', location, quantity });
    notebook.push({ barcode, written: [{ location, quantity, when }] });
    dealtWith(notebook, barcode);
  },
  async countAgain({ repository, notebook, row, line, location, quantity, when }) {
    const plan = await repository.planMove([row], location);
    await repository.upsert({ barcode: row.barcode, format: 'qr', location, quantity }, row.id);
    expectPlanToHold(plan, notebook, [line], () => line.written.push({ location, quantity, when }));
    dealtWith(notebook, line.barcode);
  },
  move: (step) => moveLines(step, [step.row], [step.line]),
  moveSeveral: (step) =>
    moveLines(step, step.rows.slice(0, step.depth + 1), step.lines.slice(0, step.depth + 1)),
  async undo({ repository, row, line }) {
    await repository.undo(row);
    if (!readingOf(line)?.isFinal) line.rubbedOut.push(...line.written.splice(-1));
  },
  async redo({ repository, row, line }) {
    await repository.redo(row);
    line.written.push(...line.rubbedOut.splice(-1));
  },
  async edit(step) {
    if (step.record) await editInReview(step, step.record.quantity + 1);
  },
  async moveInReview(step) {
    const { record, location } = step;
    if (record && PLACES[record.location] !== PLACES[location])
      await editInReview(step, record.quantity);
  },
  async remove({ repository, notebook, record }) {
    if (!record) return;
    await repository.delete(record.id);
    tearOut(notebook, shelfOf(record.barcode, record.location));
    dealtWith(notebook, record.barcode);
  },
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(steps), 'count', 'count', 'move', 'undo', 'redo'),
  barcode: fc.constantFrom(...Object.keys(ITEMS)),
  location: fc.constantFrom(null, 'Straße', 'STRASSE', 'Bay'),
  quantity: fc.nat(999),
  depth: fc.nat(6),
  fails: fc.constantFrom(false, false, false, false, true),
  restarts: fc.constantFrom(false, false, false, false, true),
});

/** Older than the journal, so it is not among the recent counts. */
const OLD = { barcode: 'abcd', format: 'qr', location: 'Bay', quantity: 7 };

test('any run of counting, mending, failing and restarting leaves what the notebook says', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 70, size: 'max' }), async (run) => {
      const file = scratch.file();
      await writeStockFile(file, [OLD]);
      const notebook = [{ barcode: OLD.barcode, written: [{ ...OLD, when: -1 }], rubbedOut: [] }];
      let app = await openFile(file);
      let [rows, lines, records] = [[], [], []];

      for (const [when, { name, depth, fails, restarts, ...input }] of run.entries()) {
        const [row, line, record] = [rows, lines, records].map((all) => all[depth % all.length]);
        await app.sql.script(`PRAGMA query_only = ${fails}`);
        const done = steps[row ? name : 'count']({
          ...input,
          ...app,
          notebook,
          depth,
          rows,
          lines,
          row,
          line,
          record,
          when,
        });
        await (fails ? done.catch((error) => expect(error.fault).toBe('read-only')) : done);
        if (restarts) app = await app.database.close().then(() => openFile(file));

        records = await app.repository.page('', 'all', 0);
        expect(
          records.map((r) => `${shelfOf(r.barcode, r.location)}: ${r.quantity}`).sort(),
        ).toEqual(
          [...stockOf(notebook)].map(([shelf, l]) => `${shelf}: ${readingOf(l).quantity}`).sort(),
        );
        rows = await app.repository.recentCounts();
        lines = notebook
          .slice(1)
          .filter((l) => l.written.length + l.rubbedOut.length > 0)
          .reverse();
        expect(rows.map((r) => r.barcode)).toEqual(lines.map((l) => l.barcode));
        const stock = stockOf(notebook);
        expect(rows.map((r) => [r.stored, r.canUndo])).toEqual(
          lines.map((l) => [
            quantityOf(
              stock.get(shelfOf(l.barcode, (readingOf(l) ?? l.rubbedOut.at(-1)).location)),
            ),
            readingOf(l) !== undefined && !readingOf(l).isFinal,
          ]),
        );
      }
      // An export checks every tally against its records.
      await app.sql.script('PRAGMA query_only = false');
      await app.repository.exportRows('all', () => {});
      await app.database.close();
    }),
    { numRuns: Number(process.env.RUNS ?? 100) },
  );
});
