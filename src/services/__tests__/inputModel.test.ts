import * as fc from 'fast-check';

import { isHoldingDigits, scannedItem } from '@/core/counting/entry';
import { entryOf } from '@/core/counting/phase';
import { createCountingRig } from '@/testing/countingRig';
import { createMemoryRepository } from '@/testing/memoryRepository';
import { realIdsAndTime } from '@/testing/nodeSql';

const suffix = fc.constantFrom('⏎', '⏎␊', '⇥', '⇥⏎', '⏎⇥', '');
const delay = fc.constantFrom(0, 0, 40, 400, 2500);

/** One item as a person counts it, with the slips that a scanner makes possible. */
const item = fc.record({
  start: fc.constantFrom('', '', '104', '50123456789', 'SKU-'),
  secondLine: fc.constantFrom('', '', '', '⏎7', '⏎2027'),
  suffix,
  stray: fc.boolean(),
  quantity: fc.oneof(fc.nat(99), fc.nat(999_999)),
  by: fc.constantFrom('tap', 'keys'),
  typo: fc.boolean(),
  slip: fc.constantFrom(null, null, 'second pull', 'forgets Done', 'double Done'),
  slipSuffix: suffix,
  rest: fc.constantFrom(300, 1000),
  read: delay,
  write: delay,
  fails: fc.constantFrom(false, false, false, true),
});

const enter = (by, digits) => (by === 'tap' ? `tap ${[...digits].join(' ')}` : `keys ${digits}`);

/**
 * The person never waits for storage. If a scan brings up a choice, they go on to the scanned item,
 * and whatever digits they enter after a scan are meant for that item.
 */
test('every stored quantity is one that the person entered for that item and confirmed', async () => {
  let saved = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(item, { minLength: 1, maxLength: 6 }), async (items) => {
      const repository = createMemoryRepository(realIdsAndTime);
      const rig = await createCountingRig(repository);
      const entered = new Map();
      let current = items[0];
      repository.beforeWork = async (kind) => {
        await new Promise((resume) => rig.clock.after(current[kind], resume));
        if (kind === 'write' && current.fails) throw new Error('database or disk is full');
      };

      for (const [n, each] of items.entries()) {
        current = each;
        const { by, slip, rest } = each;
        const code = `${each.start}${String(n).padStart(each.start ? 2 : 4, '0')}`;
        const earlier = entryOf(rig.session.phase.get());
        if (each.stray && !earlier) await rig.play(['keys 7'], rest);
        await rig.play(
          [`scan ${code}${each.secondLine}${each.secondLine ? '⏎' : each.suffix}`],
          rest,
        );
        entered.set(code, each.quantity);
        const sheet = entryOf(rig.session.phase.get());
        if (sheet && !sheet.saving && scannedItem(sheet)) {
          await rig.play([isHoldingDigits(sheet) ? 'tap Done' : 'tap Count_it_instead'], rest);
        }
        await rig.play([enter(by, String(each.quantity))], rest);
        if (each.typo && !earlier) await rig.play([enter(by, '9'), 'keys ⌫'], rest);
        if (slip === 'second pull') await rig.play([`scan ${code}${each.slipSuffix}`], 600);
        if (slip !== 'forgets Done') await rig.play([by === 'tap' ? 'tap Done' : 'keys ⏎'], rest);
        if (slip === 'double Done') await rig.play(['tap Done'], rest);
      }

      await rig.wait(30_000);
      repository.beforeWork = async () => {};
      const records = await repository.page('', 'all', 0);
      saved += records.length;
      for (const { barcode, quantity } of records) {
        expect([barcode, quantity]).toEqual([barcode, entered.get(barcode)]);
      }
      if (items.every((each) => !each.fails && each.slip !== 'forgets Done')) {
        expect(records).toHaveLength(items.length);
      }
    }),
    { numRuns: Number(process.env.RUNS ?? 200) },
  );
  expect(saved).toBeGreaterThan(200);
});
