/**
 * Simulated shifts. Each has its own scanner, person and shop, and keeps its own list of what was
 * meant. The person waits for a vibration and enters the quantity. They look at the screen only
 * after a warning, and never count an item again.
 */
import { createCountingRig } from '@/testing/countingRig';
import { createMemoryRepository } from '@/testing/memoryRepository';
import { realIdsAndTime } from '@/testing/nodeSql';

const ITEMS = Number(process.env.ITEMS ?? 5000);
const ITEMS_A_SHIFT = 25;
const TYPIST_WOBBLE = 0.2;

let seed = Number(process.env.SEED ?? 20270106);
const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
const between = (least, most) => least + Math.floor(random() * (most - least + 1));
const oneOf = (...choices) => choices[between(0, choices.length - 1)];
const digits = (length) => Array.from({ length }, () => between(0, 9)).join('');

function productNumber(length) {
  const body = between(2, 8) + digits(length - 2);
  const sum = [...body].reverse().reduce((total, digit, i) => total + digit * (i % 2 ? 1 : 3), 0);
  return body + ((10 - (sum % 10)) % 10);
}

function newShift() {
  const ownDigits = between(3, 7);
  const prefix = oneOf('', '', '', '', '', '*', '+', ']E0');
  const shelfNames = [
    () => `${oneOf('A', 'B', 'C')}-0${between(1, 9)}-${between(10, 40)}`,
    () => `${oneOf('A', 'B', 'C')}${between(1, 40)}`,
  ];
  // A shop does not number its bins as it does its stock.
  if (ownDigits !== 3) shelfNames.push(() => `${between(101, 399)}`);
  return {
    usesCamera: random() < 0.1,
    pace: oneOf(between(1, 30), between(1, 120)),
    jitter: oneOf(0, 0.1, 0.3),
    packet: oneOf(1, 1, 1, between(2, 6)),
    prefix,
    suffix: oneOf('⏎', '⏎␊', '⇥', '⇥⏎', '⏎⇥', ''),
    typistPace: oneOf(null, between(45, 250)),
    ownShare: oneOf(0, 0.1, 0.5, 1),
    ownCode: oneOf(
      () => between(1, 9) + digits(ownDigits - 1),
      () => `SKU-${digits(between(2, 6))}`,
    ),
    newShelf: oneOf(...shelfNames),
    writeMs: oneOf(0, 20, 400),
  };
}

function newItem(shift) {
  const isProduct = random() >= shift.ownShare;
  const size = random();
  return {
    code: isProduct ? productNumber(oneOf(13, 13, 13, 13, 12, 12, 8, 14)) : shift.ownCode(),
    quantity: between(0, size < 0.85 ? 48 : size < 0.98 ? 999 : 9999),
  };
}

/** A symbology's name is no part of a code. Any other prefix is. */
const asStored = (code, { prefix, usesCamera }) =>
  usesCamera || prefix === ']E0' ? code : prefix + code;

const paced = (text, gapBefore) =>
  [...text].map((key, i) => `{${Math.round(gapBefore(i))}}${key}`).join('');
const wobbled = (ms, share) => ms * (1 + share * (2 * random() - 1));

function scanOf(code, stallMs, { pace, jitter, packet, prefix, suffix }) {
  const keys = prefix + code + suffix;
  const stallAt = stallMs ? between(1, keys.length - 1) : null;
  return `scan ${paced(keys, (i) => {
    if (i === stallAt) return stallMs;
    return i % packet === 0 ? Math.min(wobbled(pace, jitter), 130) : 1;
  })}`;
}

function entryOf(quantity, confirms, { typistPace }) {
  if (!typistPace) return `tap ${[...`${quantity}`, ...(confirms ? ['Done'] : [])].join(' ')}`;
  const gap = () => wobbled(typistPace, TYPIST_WOBBLE);
  return `keys ${paced(quantity + (confirms ? '⏎' : ''), gap)}`;
}

/** Each of the person's keys takes longer than any of the scanner's, short of a stall. */
function isSlowerThanScanner({ usesCamera, typistPace, pace, jitter }) {
  return usesCamera || !typistPace || typistPace * (1 - TYPIST_WOBBLE) > pace * (1 + jitter);
}

/** The input that docs/guarantees.md names: typing hard upon a long stall, with no suffix between. */
function runsIntoTyping({ stallMs, restMs }, { suffix, typistPace }) {
  return suffix === '' && typistPace !== null && stallMs >= 600 && restMs < 600;
}

async function workShift() {
  const shift = newShift();
  const repository = createMemoryRepository(realIdsAndTime);
  const rig = await createCountingRig(repository);
  const { session } = rig;
  repository.beforeWork = (kind) =>
    kind === 'write' && new Promise((resume) => rig.clock.after(shift.writeMs, resume));
  const warnings = () => rig.vibrations.filter((kind) => kind === 'warning').length;
  const play = (step, restMs) => rig.play([step], restMs);

  async function showCamera(code) {
    for (let frame = 0; frame < 4; frame++) {
      session.camera.see({ type: 'code128', data: code }, 'inside');
      await rig.wait(50);
    }
  }

  async function scan(code) {
    const felt = rig.vibrations.length;
    const stallMs = !shift.usesCamera && random() < 0.2 ? between(shift.pace, 1000) : 0;
    if (shift.usesCamera) await showCamera(code);
    else await play(scanOf(code, stallMs, shift), 0);
    for (let ms = 0; ms < 1200 && rig.vibrations.length === felt; ms += 50) await rig.wait(50);
    const vibrated = rig.vibrations.length > felt;
    if (!vibrated) await play('keys ⏎', 0);
    const restMs = between(300, 1200);
    await rig.wait(restMs);
    return { vibrated, stallMs, restMs };
  }

  async function goToShelf(name) {
    if (!shift.usesCamera) return (await scan(name)).vibrated;
    await showCamera(name);
    await rig.wait(1000);
    session.goToShelf();
    await rig.wait(1000);
    return true;
  }

  let shelf = shift.newShelf();
  await rig.goTo(asStored(shelf, shift));

  /** If Done has left the sheet open, or the location is wrong, the person clears that up. */
  async function lookAtScreen(hasConfirmed) {
    const isMisplaced = rig.settings.get().lastLocation !== asStored(shelf, shift);
    const isStuck = session.layers.get().at(-1).open?.refusal && hasConfirmed;
    if (!isMisplaced && !isStuck) return;
    await rig.wait(2000);
    while (session.layers.get().length > 1) await rig.play(['tap Cancel']);
    await rig.goTo(asStored(shelf, shift));
  }

  const items = new Map();
  while (items.size < ITEMS_A_SHIFT) {
    const [item, wrong] = [newItem(shift), newItem(shift)];
    const code = asStored(item.code, shift);
    if (items.has(code)) continue;
    const warned = warnings();
    const foundShelf = random() >= 0.1 || (await goToShelf((shelf = shift.newShelf())));
    if (!shift.usesCamera) {
      // The phone lies on the shelf, and points at whatever is there.
      if (items.size > 0 && random() < 0.1) await showCamera(productNumber(13));
      if (random() < 0.03) await scan(wrong.code);
    }
    const scanned = await scan(item.code);
    const atFirstTry = scanned.vibrated && foundShelf;
    const isNamed = runsIntoTyping(scanned, shift);
    // The camera reads nothing while the sheet is open, so its user cannot forget Done.
    const confirms = random() > 0.05 || shift.usesCamera || items.size === ITEMS_A_SHIFT - 1;
    const rest = between(shift.usesCamera ? 1000 : confirms ? 0 : 700, 2000);
    await play(entryOf(item.quantity, confirms, shift), rest);
    if (warnings() > warned) await lookAtScreen(confirms);
    const place = asStored(shelf, shift);
    items.set(code, { ...item, code, place, shift, atFirstTry, isNamed, confirms, warned });
  }
  await rig.wait(10_000);

  const records = await repository.page('', 'all', 0);
  const all = [...items.values()];
  const isMeant = (record, item) => record.barcode === item.code && record.location === item.place;
  return {
    strays: records
      .filter((record) => !all.some((item) => isMeant(record, item)))
      .map(({ barcode }) => ({
        barcode,
        shift,
        wasWarned: warnings() > 0,
        isNamed: all.some((item) => item.isNamed && item.code.startsWith(barcode)),
      })),
    items: all.map((item, i) => ({
      ...item,
      isRight: records.find((record) => isMeant(record, item))?.quantity === item.quantity,
      // With no Done, an item is still in hand during the next scan.
      wasWarned: (all[i + (item.confirms ? 1 : 2)]?.warned ?? warnings()) > item.warned,
    })),
  };
}

const shareAtFirstTry = (items) =>
  items.filter((item) => item.isRight && item.atFirstTry).length / items.length;

test(`over ${ITEMS} items, none is wrong without a warning, and hardly any needs a second try`, async () => {
  const [items, strays] = [[], []];
  while (items.length < ITEMS) {
    const shift = await workShift();
    items.push(...shift.items);
    strays.push(...shift.strays);
  }
  const wrong = [...items.filter((item) => !item.isRight), ...strays];
  const slower = items.filter(({ shift }) => isSlowerThanScanner(shift));
  const figures = {
    wrongUnwarned: wrong.filter((item) => !item.wasWarned && !item.isNamed).length,
    wrongUnwarnedButNamed: wrong.filter((item) => !item.wasWarned && item.isNamed).length,
    notRight: items.filter((item) => !item.isRight).length,
    slower: slower.length,
    slowerAtFirstTry: shareAtFirstTry(slower),
    slowerWithSuffixAtFirstTry: shareAtFirstTry(
      slower.filter(({ shift }) => shift.suffix || shift.usesCamera),
    ),
    quickerAtFirstTry: shareAtFirstTry(items.filter(({ shift }) => !isSlowerThanScanner(shift))),
    allAtFirstTry: shareAtFirstTry(items),
  };
  if (process.env.ITEMS) console.log(figures);

  expect(figures.wrongUnwarned).toEqual(0);
  expect(figures.slowerWithSuffixAtFirstTry).toBeGreaterThanOrEqual(0.999);
  // With no suffix, nothing but time says where a code ends.
  expect(figures.slowerAtFirstTry).toBeGreaterThanOrEqual(0.997);
}, 3_000_000);
