/** The cases of the rules, through the screens. Those of keys.json are in keys.test.tsx. */
import { screen, within } from 'expo-router/testing-library';

import { scanFrame } from '@/core/labelPicker/placement';
import { isPictureCropped } from '@/services/device/camera/CameraFeed';
import { openStocktake } from '@/services/stocktake';
import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';
import { cases as csvCases } from '@/testing/cases/csv.json';
import { cases as identities } from '@/testing/cases/identity.json';
import { cases as quantities } from '@/testing/cases/quantities.json';
import { cases as scans } from '@/testing/cases/scans.json';
import { cases as shelves } from '@/testing/cases/shelves.json';
import { cases as sightings } from '@/testing/cases/sightings.json';
import { cases as typedBarcodes } from '@/testing/cases/typed-barcodes.json';

const record = (barcode, location = null) => ({ barcode, format: 'qr', location, quantity: 1 });
const isSheetOpen = () =>
  screen.queryByTestId('backdrop', { includeHiddenElements: true }) !== null;
const alerts = () =>
  screen.UNSAFE_root.findAll((view) => view.type === 'View' && view.props.role === 'alert')
    .flatMap((alert) => within(alert).getAllByText(/./, { includeHiddenElements: true }))
    .map((text) => text.props.children)
    .join(' ');

async function startCounting() {
  await app.launch();
  await app.start();
}

async function goTo(location) {
  await app.tap(/, change$/);
  await app.fill('Location', location ?? '');
  await app.tap('Continue');
}

/** What has been stored since the last call. */
async function takeRecords() {
  const records = await app.stored();
  const { repository } = await openStocktake();
  for (const { id } of records) await repository.delete(id);
  return records;
}

test('quantities.json', async () => {
  await startCounting();
  for (const { typed, quantity, refused } of quantities) {
    await app.scan();
    await app.play([`keys ${typed}`, 'tap Done'], 700);
    const saved = (await takeRecords()).map((each) => each.quantity);
    expect([typed, saved, app.shows(/^Enter a whole number/)]).toEqual(
      refused ? [typed, [], true] : [typed, [quantity], false],
    );
    if (refused) await app.tap('Cancel');
  }
});

test('typed-barcodes.json', async () => {
  const CAUSES = /too long|empty|[—١]$|different keyboard layouts/;
  await startCounting();
  for (const { typed, barcode, refused, hint } of typedBarcodes) {
    await app.tap('Type Barcode');
    await app.fill('Barcode', typed);
    if (app.path() === '/type-barcode') await app.tap('Continue');
    if (refused ?? hint) expect(alerts()).toContain(hint ?? CAUSES.exec(refused)[0]);
    await (refused ? app.tap('Cancel') : app.finish(1));
    expect([typed, await takeRecords()]).toMatchObject([
      typed,
      refused ? [] : [{ barcode, format: 'manual' }],
    ]);
  }
});

test('scans.json', async () => {
  await startCounting();
  for (const { event, barcode, format, refused } of scans) {
    await app.wait(6000);
    for (let frame = 0; frame < 6; frame++) {
      phone.camera.send({ ...event, cornerPoints: [{ x: frame, y: 0 }] });
      await app.wait(50);
    }
    expect([event, isSheetOpen(), app.shows(/too long/)]).toEqual([event, !!barcode, !!refused]);
    if (!barcode) continue;
    await app.finish(1);
    expect([event, await takeRecords()]).toMatchObject([event, [{ barcode, format }]]);
  }
});

test('identity.json', async () => {
  await startCounting();
  for (const { first, second, oneRecord } of identities) {
    for (const [quantity, [barcode, location]] of [first, second].entries()) {
      await goTo(location);
      await app.tap('Type Barcode');
      await app.fill('Barcode', barcode);
      await app.tap('Continue');
      await app.finish(quantity);
    }
    const both = [{ quantity: 1 }, { quantity: 0 }];
    const one = [{ barcode: first[0], location: first[1], quantity: 1, timesCounted: 2 }];
    expect([first, await takeRecords()]).toMatchObject([first, oneRecord ? one : both]);
  }
});

test('csv.json', async () => {
  await app.seed(csvCases.map(({ barcode }) => record(barcode)));
  await app.launch();
  await app.goTo('Share');
  for (const form of ['protected', 'unprotected']) {
    await app.play(['tap Export_&_Share']);
    const lines = phone.shared.at(-1).text.split('\r\n').slice(1, -1);
    expect(lines.map((line) => line.replace(/,,1,qr,.*/, '')).sort()).toEqual(
      csvCases.map((each) => each[form]).sort(),
    );
    await app.toggle('Protect for spreadsheets');
  }
});

test.each(shelves)('shelves.json: at $at, $code', async ({ at, code, shelf, ...rest }) => {
  const { known = [], counted = [] } = rest;
  await app.seed([
    ...known.map((place) => record(app.EAN, place)),
    ...counted.map((barcode) => record(barcode)),
  ]);
  await app.launch();
  await app.start(at ?? '');
  await app.play([`scan ${code}⏎`]);
  const { lastLocation } = (await openStocktake()).settings.get();
  expect([app.path(), lastLocation?.toUpperCase()]).toEqual(
    shelf ? ['/scan', code.toUpperCase()] : ['/quantity', at?.toUpperCase()],
  );
});

describe('sightings.json', () => {
  /** A tap crosses from the screen a frame late, so Cancel can miss one read, which crosses late too. */
  const CROSSING_MS = 70;

  function boundsFor(where) {
    const frame = scanFrame(phone.screen);
    const middle = frame.y + frame.height / 2 - 20;
    const origin = { inside: [145, middle], outside: [145, 60], 'off-screen': [500, middle] }[
      where
    ];
    return origin && { origin: { x: origin[0], y: origin[1] }, size: { width: 100, height: 40 } };
  }

  // Android shows all of its picture, so nothing that it reads is off the screen.
  const possible = sightings.filter(
    ({ seen }) => isPictureCropped() || !seen.some(({ where }) => where === 'off-screen'),
  );

  test.each(possible)('$name', async ({ seen, closed = [], opens }) => {
    await startCounting();
    const { session } = await openStocktake();
    const start = performance.now();
    const opened = new Map();
    session.layers.subscribe(() => {
      const { serial, label } = session.layers.get().at(-1)?.open ?? {};
      if (label && !opened.has(serial)) opened.set(serial, [label.barcode, performance.now()]);
    });
    for (const { code, from, to, where, every = 50 } of seen) {
      const read = { type: code.startsWith('http') ? 'qr' : 'ean13', data: code };
      for (let time = from; time <= to; time += every) {
        const cornerPoints = [{ x: time, y: 0 }];
        setTimeout(
          () => phone.camera.read({ ...read, cornerPoints, bounds: boundsFor(where) }),
          time,
        );
      }
    }
    for (const time of closed) {
      await app.wait(start + time - performance.now());
      await app.tap('Cancel', 0);
    }
    await app.wait(start + 10_000 - performance.now());

    expect([...opened.values()].map(([code]) => code)).toEqual(opens.map(({ code }) => code));
    [...opened.values()].forEach(([, time], i) =>
      expect(time - start).toBeLessThanOrEqual(opens[i].by + CROSSING_MS),
    );
  });
});
