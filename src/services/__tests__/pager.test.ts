import { createPager } from '@/services/pager';
import { createMemoryRepository } from '@/testing/memoryRepository';
import { realIdsAndTime } from '@/testing/nodeSql';
import { variedCount, variedCounts } from '@/testing/stockFile';

let repository, pager;
beforeEach(async () => {
  repository = createMemoryRepository(realIdsAndTime);
  await Promise.all(variedCounts(120).map((count) => repository.upsert(count)));
  pager = createPager(repository, { query: '', location: 'all', round: 0 });
});

const firstHundred = async () => [
  ...(await repository.page('', 'all', 0)),
  ...(await repository.page('', 'all', 50)),
];

test('each scroll to the end reads one more page, and only that', async () => {
  const page = jest.spyOn(repository, 'page');
  const first = await pager.read();
  expect([pager.extend(first), pager.extend(first)]).toEqual([true, false]);
  pager.extend(await pager.read());
  const last = await pager.read();
  expect([last.rows.length, pager.extend(last)]).toEqual([120, false]);
  expect(page.mock.calls.map((call) => call[2])).toEqual([0, 50, 100]);
});

test.each([
  ['delete', (rows) => repository.delete(rows[3].id)],
  ['edit', (rows) => repository.edit(rows[40].id, { quantity: 1, location: 'New' })],
  ['recount', () => repository.upsert(variedCount(0))],
])('no row repeats or goes missing after a %s between pages', async (_, change) => {
  const first = await pager.read();
  pager.extend(first);
  await change(first.rows);
  expect((await pager.read()).rows).toEqual(await firstHundred());
});

test('a write in the middle of a read starts it again', async () => {
  pager.extend(await pager.read());
  void repository.upsert(variedCount(500));
  expect((await pager.read()).rows).toEqual(await firstHundred());
});
