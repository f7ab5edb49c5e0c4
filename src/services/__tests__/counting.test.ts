import { entriesIn } from '@/core/counting/layers';
import { cases } from '@/testing/cases/keys.json';
import { cases as moreCases } from '@/testing/cases/more-keys.json';
import { createCountingRig } from '@/testing/countingRig';
import { createMemoryRepository } from '@/testing/memoryRepository';
import { realIdsAndTime } from '@/testing/nodeSql';

const A = '5012345678900';
const B = '4006381333931';

let repository, rig;
beforeEach(async () => {
  repository = createMemoryRepository(realIdsAndTime);
  rig = await createCountingRig(repository);
  await rig.wait();
});

const entries = () => entriesIn(rig.session.layers.get());
const onSheet = () => entries().map(({ label, text }) => [label.barcode, text]);
const notice = () => rig.session.notice.get();
const stored = async () =>
  (await repository.page('', 'all', 0)).map((r) => [r.barcode, r.quantity]).reverse();

function slow(kind, ms) {
  repository.beforeWork = (work) =>
    new Promise((resume) => (work === kind ? rig.clock.after(ms, resume) : resume()));
}

async function storedInTheEnd() {
  await rig.wait(20_000);
  slow(null);
  return stored();
}

describe.each([
  ['quick', null],
  ['slow to look up', 'read'],
  ['slow to save', 'write'],
])('with storage that is %s', (_, kind) => {
  test.each([...cases, ...moreCases])('$name', async ({ name, steps, records, warns }) => {
    slow(kind, 1700);
    await rig.play(steps);
    expect(await storedInTheEnd()).toEqual(records);
    // The open item's own code always warns.
    expect(rig.vibrations.includes('warning')).toBe(warns ?? name.startsWith('two quick pulls'));
  });
});

test('a scan with a suffix opens at once, and a typed digit shows at once', async () => {
  await rig.play([`scan ${A}⏎`], 0);
  expect(onSheet()).toEqual([[A, '']]);
  await rig.play(['keys {300}7'], 0);
  expect(rig.text()).toBe('7');
});

describe.each([B, 'SKU-20931'])('a tap in the middle of a scan of %s', (code) => {
  const cuts = [...code].map((_, n) => n + 1).slice(0, -1);
  async function tapAfter(sent, name, gapMs) {
    await rig.play([`scan ${code.slice(0, sent)}`, `tap ${name}`], gapMs / 2);
    await rig.play([`scan ${code.slice(sent)}⏎`]);
  }

  describe.each([10, 400])('in a gap of %d ms', (gapMs) => {
    test.each(cuts)('Done after %d keys saves only the digits', async (sent) => {
      await rig.play([`scan ${A}⏎`, 'tap 1 2']);
      await tapAfter(sent, 'Done', gapMs);
      expect([await stored(), onSheet()]).toEqual([[[A, 12]], [[code, '']]]);
    });

    test.each(cuts)('Cancel after %d keys drops the item that was showing', async (sent) => {
      await rig.play([`scan ${A}⏎`, 'tap 1 2']);
      await tapAfter(sent, 'Cancel', gapMs);
      expect(onSheet()).toEqual([[code, '']]);
    });
  });

  test.each(cuts.slice(1))(
    'a stall after %d keys, cut by Cancel, still opens all of it',
    async (sent) => {
      await rig.play([`scan ${A}⏎`]);
      await tapAfter(sent, 'Cancel', 400);
      expect([onSheet(), notice()]).toEqual([[[code, '']], { kind: 'scan-cut' }]);
    },
  );
});

test('a line that reaches the loop behind the Location prompt changes nothing, and warns', async () => {
  await rig.play([`scan ${A}⏎`, 'tap 5 Change_Location']);
  const before = rig.session.layers.get();
  await rig.play([`scan ${B}⏎`]);
  expect(rig.session.layers.get()).toBe(before);
  expect([notice(), rig.vibrations.at(-1)]).toEqual([{ kind: 'not-counted', typed: B }, 'warning']);
});

test.each([
  ['no scanner has been used', `keys ${A}⏎`, [[A, 12]]],
  ['a scanner has', `scan ${A}⏎`, []],
])('a tap straight after a key waits for more only if it must: %s', async (_, opening, atOnce) => {
  await rig.play([opening]);
  await rig.play(['keys@60 12', 'tap Done'], 0);
  expect(await stored()).toEqual(atOnce);
  expect(await storedInTheEnd()).toEqual([[A, 12]]);
});

test('digits typed just before Change Location stay', async () => {
  await rig.play([`scan ${A}⏎`]);
  await rig.play(['keys@60 12', 'tap Change_Location'], 20);
  await rig.wait(900);
  rig.session.submitLocation('Bay', 'enter');
  await rig.wait();
  await rig.play(['tap Done']);
  expect(await repository.find(A, 'Bay')).toMatchObject([{ quantity: 12 }]);
});

test('a waiting item that cannot be saved comes to the front with its reason', async () => {
  await rig.play([`scan ${A}⏎`, 'tap 4 Times', `scan ${B}⏎`, 'tap 7 Done']);
  expect([onSheet(), entries()[1].refusal]).toEqual([
    [
      [B, '7'],
      [A, '4×'],
    ],
    { kind: 'sum-unfinished' },
  ]);
  await rig.play(['tap 2 Done']);
  expect(await stored()).toEqual([
    [B, 7],
    [A, 8],
  ]);
});

test('Done during a slow lookup is honoured, and later digits are reported, not joined', async () => {
  slow('read', 3000);
  await rig.play([`scan ${A}⏎`, 'tap 1 2 Done', 'tap 7 Done'], 200);
  expect([rig.text(), rig.session.writing.get()]).toEqual(['12', 'slowly']);
  await rig.wait(6000);
  expect(notice()).toEqual({ kind: 'tapped-too-late', typed: '7' });
  expect(await storedInTheEnd()).toEqual([[A, 12]]);
});

test('Enter saves nothing after a failed lookup', async () => {
  jest.spyOn(repository, 'find').mockRejectedValueOnce(new Error('disk I/O error'));
  await rig.play([`scan ${A}⏎`, 'keys 5⏎']);
  expect([await stored(), onSheet()]).toEqual([[], [[A, '5']]]);
});

test('nothing changes or closes an entry while it is being saved', async () => {
  slow('write', 3000);
  await rig.play([`scan ${A}⏎`, 'tap 5 Done Cancel Change_Location Type_Barcode'], 100);
  expect(rig.session.layers.get().at(-1).name).toBe('quantity');
  expect(await storedInTheEnd()).toEqual([[A, 5]]);
});

test.each([
  [
    `scan ${B}⏎`,
    [
      [A, 5],
      [B, 7],
    ],
  ],
  ['keys 10', [[A, 5]]],
])(
  'after "%s" during a save that fails, the kept quantity is safe from further digits',
  async (next, records) => {
    slow('write', 1000);
    repository.throwOnWrite = true;
    await rig.play([`scan ${A}⏎`, 'tap 5 Done', next], 100);
    await rig.wait(1000);
    await rig.play(['tap 7']);
    expect(entries()[0]).toMatchObject({ text: '5', refusal: { kind: 'save-failed' } });
    repository.throwOnWrite = false;
    await rig.play(['tap Done']);
    expect(await storedInTheEnd()).toEqual(records);
  },
);

test('a code typed with no Enter is dropped with a notice, which clears by itself', async () => {
  await rig.play(['keys 50'], 3200);
  expect([notice(), rig.text()]).toEqual([{ kind: 'code-abandoned', typed: '50' }, '']);
  await rig.wait(5000);
  expect(notice()).toBeNull();
});

test.each([
  ['7{943}1{1}1{66}2', '7112'],
  ['7{100}1{943}1{1}2{70}3', '71123'],
  ['7{1}1{98}1{840}2', '7112'],
])('a stalled scan is whole, even if only one part of it is quick: %s', async (keys, code) => {
  await rig.play([`scan ${keys}`]);
  expect([onSheet(), rig.vibrations.at(-1)]).toEqual([[[code, '']], 'warning']);
});

test("the end of a stalled scan is no quantity, even if it is slower than the scanner's habit", async () => {
  await rig.play(['scan 10435', 'tap 1 Done', 'scan 104{700}3{50}6']);
  expect([onSheet(), rig.vibrations.at(-1)]).toEqual([[['10436', '']], 'warning']);
});

test.each([
  ['keys 5012345678901⏎', 'warning'],
  [`tap Type_Barcode ${[...'5012345678901'].join(' ')} Continue`, 'warning'],
  ['scan 10004801⏎', 'new-item'],
])('a wrong check digit, by "%s", vibrates as a %s', async (step, kind) => {
  await rig.play([step]);
  expect(rig.vibrations).toEqual([kind]);
});

test.each([
  ['a scan', `scan ${A.slice(0, 10)}`, `scan ${A.slice(10)}⏎`],
  ['a typed code', `keys ${A.slice(0, 10)}`, `keys ${A.slice(10)}⏎`],
])('a label in view during %s never makes the rest a quantity', async (_, start, rest) => {
  await rig.play([start], 0);
  for (let n = 0; n < 3; n++) rig.session.camera.see({ type: 'ean13', data: B }, 'inside');
  await rig.play([rest]);
  expect([onSheet(), await stored()]).toEqual([[[A, '']], []]);
});

test('a known item vibrates differently, and the toggle silences both', async () => {
  const count = [`scan ${A}⏎`, 'tap 1 Done'];
  await rig.play([...count, ...count]);
  expect(rig.vibrations).toEqual(['new-item', 'known-item']);
  await rig.settings.change({ vibrateOnScan: false });
  await rig.play(count);
  expect(rig.vibrations).toHaveLength(2);
});

test('a slow lookup for the old location never answers for the new one', async () => {
  await rig.play([`scan ${A}⏎`, 'tap 1 Done']);
  const old = await repository.find(A, null);
  let answer;
  jest.spyOn(repository, 'find').mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await rig.play([`scan ${A}⏎`]);
  await rig.goTo('Backroom');
  answer(old);
  await rig.wait();
  expect(entries()).toMatchObject([{ location: 'Backroom', lookup: { records: [] } }]);
});

test('Done makes one write, no read, and one change of the layers', async () => {
  await rig.play([`scan ${A}⏎`, 'tap 5']);
  const [work, changed] = [[], jest.fn()];
  repository.beforeWork = async (kind) => void work.push(kind);
  rig.session.layers.subscribe(changed);
  await rig.play(['tap Done']);
  expect([work, changed.mock.calls.length]).toEqual([['write'], 1]);
});

test('digits that start again show as they will be saved, before their line is judged', async () => {
  await rig.play([`scan ${A}⏎`, 'keys 5', `scan ${A}⏎`]);
  await rig.play(['keys 53'], 0);
  expect(rig.text()).toBe('53');
  await rig.play(['keys ⏎']);
  expect(await stored()).toEqual([[A, 53]]);
});

test('an item that is given the location of its waiting self is on the sheet once', async () => {
  await rig.goTo('A1');
  await rig.play([`scan ${A}⏎`, 'tap 5', 'scan A2⏎', `scan ${A}⏎`]);
  expect(entries().map(({ location }) => location)).toEqual(['A1', 'A2']);
  await rig.goTo('A1');
  expect(entries()).toMatchObject([{ location: 'A1', text: '5' }]);
});

describe('a scan that is refused on the sheet', () => {
  beforeEach(() => rig.play([`scan ${A}⏎`, 'tap 5', `scan ${'x1'.repeat(50)}⏎`, 'tap 3']));

  test('stays in front after Done, with a code that can be shown', async () => {
    await rig.play(['tap Done']);
    expect(entries()).toMatchObject([{ text: '3', badCode: { kind: 'barcode-too-long' } }]);
    expect(entries()[0].label.barcode).toHaveLength(64);
    expect([await stored(), rig.vibrations.at(-1)]).toEqual([[[A, 5]], 'warning']);
  });

  test('never waits', async () => {
    await rig.play([`scan ${B}⏎`]);
    expect(onSheet().map(([barcode]) => barcode)).toEqual([A, B]);
  });

  test('can be given a barcode by hand', async () => {
    await rig.play(['tap Type_Barcode']);
    rig.session.submitBarcode('X-1');
    await rig.play(['tap Done']);
    expect((await stored()).at(-1)).toEqual(['X-1', 3]);
  });
});

test('one or two digits on the Scanner ask for an item, but Type Barcode takes them', async () => {
  await rig.play(['keys@70 44⏎']);
  expect([onSheet(), notice(), rig.vibrations]).toEqual([[], { kind: 'scan-first' }, ['warning']]);
  await rig.play(['tap Type_Barcode', 'keys@70 44⏎']);
  expect(onSheet()).toEqual([['44', '']]);
});

test('a tap on the bare Scanner asks for an item', () => {
  rig.session.warnNoItem();
  expect([notice(), rig.vibrations]).toEqual([{ kind: 'scan-first' }, ['warning']]);
});

test('the ABC page keeps a refused text, and hands its text to the keypad', async () => {
  const { session } = rig;
  session.openTyping();
  session.showLetters();
  session.submitBarcode('AB—1');
  expect(session.layers.get().at(-1)).toMatchObject({
    text: 'AB—1',
    problem: { kind: 'barcode-character' },
  });
  expect(session.typesLetters.get()).toBe(true);
  session.showKeypad('AB-');
  await rig.play(['tap 1 Continue']);
  expect([onSheet(), session.typesLetters.get()]).toEqual([[['AB-1', '']], false]);
});

test.each([
  ['resumed', (session) => session.resumeCamera()],
  ['entered again', (session) => (session.leave(), session.enter('scan'))],
])('a hardware scan pauses the camera until it is %s', async (_, resume) => {
  async function point() {
    for (let n = 0; n < 4; n++) {
      rig.session.camera.see({ type: 'ean13', data: B }, 'inside');
      await rig.wait(50);
    }
  }
  await rig.play([`scan ${A}⏎`, 'tap 1 Done']);
  await point();
  expect([onSheet(), rig.session.isCameraPaused.get()]).toEqual([[], true]);
  resume(rig.session);
  await point();
  expect(onSheet()).toEqual([[B, '']]);
});

test.each([
  ['AB-1', 'ab-1', 'case'],
  [A, A.slice(0, -1), 'check-digit'],
  ['036000291452', '003600029145', 'check-digit'],
  ['9780140013993', '0140013997', 'isbn'],
  ['9780804429573', '080442957X', 'isbn'],
])('%s and %s are offered for each other', async (one, other, differs) => {
  for (const [counted, scanned, place] of [
    [one, other, 'Loft'],
    [other, one, 'Cellar'],
  ]) {
    await repository.clearAll();
    await rig.goTo(place);
    await rig.play([`scan ${counted}⏎`, 'tap 4 Done', `scan ${scanned}⏎`]);
    expect(entries()[0].lookup).toMatchObject({
      records: [],
      lookalike: { barcode: counted, differs },
    });
    rig.session.lookUpAgain(counted);
    await rig.play(['tap 6 Done']);
    expect(await stored()).toEqual([[counted, 6]]);
  }
});

test.each([
  ['036000291452', '0036000291452'],
  ['9780140013993', '0140013990'],
])('with %s counted elsewhere, %s offers nothing', async (counted, scanned) => {
  await rig.play([`scan ${counted}⏎`, 'tap 4 Done']);
  await rig.goTo('Loft');
  await rig.play([`scan ${scanned}⏎`]);
  expect(entries()[0].lookup.lookalike).toBeNull();
});

describe('on an item that the camera opened, before any hardware scan', () => {
  beforeEach(async () => {
    for (let frame = 0; frame < 3; frame++) {
      rig.session.camera.see({ type: 'code128', data: '10433' }, 'inside');
      await rig.wait(50);
    }
  });

  test.each(['10433', '10434'])('a scan of the like code %s is no quantity', async (code) => {
    await rig.play([`scan ${code}⏎`]);
    expect([await stored(), onSheet(), rig.vibrations.at(-1)]).toEqual([
      [],
      [[code, '']],
      'warning',
    ]);
  });

  test.each(['keys@1 999999⏎', 'keys@50 12000⏎'])('"%s" is its quantity', async (step) => {
    await rig.play([step]);
    expect(await stored()).toEqual([['10433', Number(/\d+(?=⏎)/.exec(step))]]);
  });
});

test('a code that was stored with its stars is offered', async () => {
  await repository.upsert({ barcode: '*AB123*', format: 'manual', location: null, quantity: 10 });
  await rig.play(['scan *AB123*⏎']);
  rig.session.lookUpAgain(entries()[0].lookup.lookalike.barcode);
  await rig.play(['tap 1 2 Done']);
  expect(await stored()).toEqual([['*AB123*', 12]]);
});
