/**
 * Simulated shifts. Each has its own scanner, person and shop, and keeps its own list of what was
 * meant. The person never looks at the screen: they wait for a vibration and enter the quantity.
 */
import { createCountingRig } from '@/testing/countingRig';
import { createMemoryRepository } from '@/testing/memoryRepository';
import { realIdsAndTime } from '@/testing/nodeSql';

const ITEMS = Number(process.env.ITEMS ?? 6000);
const ITEMS_A_SHIFT = 25;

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
  return {
    pace: oneOf(between(1, 30), between(1, 120)),
    jitter: oneOf(0, 0.1, 0.3),
    packet: oneOf(1, 1, 1, between(2, 6)),
    suffix: oneOf('⏎', '⏎␊', '⇥', '⇥⏎', '⏎⇥', ''),
    typistPace: oneOf(null, between(45, 250)),
    ownShare: oneOf(0, 0.1, 0.5, 1),
    ownCode: oneOf(
      () => between(1, 9) + digits(ownDigits - 1),
      () => `SKU-${digits(between(2, 6))}`,
    ),
    writeMs: oneOf(0, 20, 400),
  };
}

function newItem(shift) {
  const isProduct = random() >= shift.ownShare;
  const size = random();
  return {
    isProduct,
    code: isProduct ? productNumber(oneOf(13, 13, 13, 13, 12, 12, 8, 14)) : shift.ownCode(),
    quantity: between(0, size < 0.85 ? 48 : size < 0.98 ? 999 : 9999),
  };
}

const paced = (text, gapBefore) =>
  [...text].map((key, i) => `{${Math.round(gapBefore(i))}}${key}`).join('');
const wobbled = (ms, share) => ms * (1 + share * (2 * random() - 1));

function scanOf(code, { pace, jitter, packet, suffix }) {
  const stallAt = random() < 0.2 ? between(1, code.length + suffix.length - 1) : null;
  return `scan ${paced(code + suffix, (i) => {
    if (i === stallAt) return between(pace, 500);
    return i % packet === 0 ? Math.min(wobbled(pace, jitter), 130) : 1;
  })}`;
}

function entryOf(quantity, confirms, { typistPace }) {
  if (!typistPace) return `tap ${[...`${quantity}`, ...(confirms ? ['Done'] : [])].join(' ')}`;
  return `keys ${paced(quantity + (confirms ? '⏎' : ''), () => wobbled(typistPace, 0.2))}`;
}

/** The inputs that docs/guarantees.md names as impossible to tell from a typed quantity. */
function passesForQuantity(code, codeBefore, { pace, jitter }) {
  if (!/^\d{3,4}$/.test(code) || code.length === codeBefore.length) return false;
  return code.length === 3 || pace * (1 + jitter) > 35;
}

async function workShift() {
  const shift = newShift();
  const repository = createMemoryRepository(realIdsAndTime);
  const rig = await createCountingRig(repository);
  repository.beforeWork = (kind) =>
    kind === 'write' && new Promise((resume) => rig.clock.after(shift.writeMs, resume));
  const warnings = () => rig.vibrations.filter((kind) => kind === 'warning').length;

  /** False if the phone never vibrated. */
  async function scan(code) {
    const felt = rig.vibrations.length;
    await rig.play([scanOf(code, shift)], 0);
    for (let ms = 0; ms < 1200 && rig.vibrations.length === felt; ms += 50) await rig.wait(50);
    const vibrated = rig.vibrations.length > felt;
    if (!vibrated) await rig.play(['keys ⏎'], 0);
    await rig.wait(between(300, 1200));
    return vibrated;
  }

  const items = new Map();
  while (items.size < ITEMS_A_SHIFT) {
    const [item, wrong] = [newItem(shift), newItem(shift)];
    if (items.has(item.code)) continue;
    const warned = warnings();
    if (random() < 0.03 && !passesForQuantity(item.code, wrong.code, shift)) await scan(wrong.code);
    const atFirstTry = await scan(item.code);
    const confirms = random() > 0.05 || items.size === ITEMS_A_SHIFT - 1;
    await rig.play([entryOf(item.quantity, confirms, shift)], between(confirms ? 0 : 700, 2000));
    items.set(item.code, { ...item, shift, atFirstTry, warned });
  }
  await rig.wait(10_000);

  const stored = new Map((await repository.page('', 'all', 0)).map((r) => [r.barcode, r.quantity]));
  const all = [...items.values()];
  return {
    strays: [...stored.keys()]
      .filter((code) => !items.has(code))
      .map((code) => ({ code, shift, wasWarned: warnings() > 0 })),
    items: all.map((item, i) => ({
      ...item,
      stored: stored.get(item.code),
      wasWarned: (all[i + 1]?.warned ?? warnings()) > item.warned,
    })),
  };
}

test(`over ${ITEMS} items, none is wrong without a warning, and product numbers need no second try`, async () => {
  const [items, strays] = [[], []];
  while (items.length < ITEMS) {
    const shift = await workShift();
    items.push(...shift.items);
    strays.push(...shift.strays);
  }
  const isRight = (item) => item.stored === item.quantity;
  const products = items.filter((item) => item.isProduct);
  const share =
    products.filter((item) => isRight(item) && item.atFirstTry).length / products.length;
  if (process.env.ITEMS)
    console.log({
      products: products.length,
      share,
      notRight: items.length - items.filter(isRight).length,
    });

  expect(
    [...items.filter((item) => !isRight(item)), ...strays].filter((item) => !item.wasWarned),
  ).toEqual([]);
  expect(share).toBeGreaterThanOrEqual(0.999);
}, 3_000_000);
