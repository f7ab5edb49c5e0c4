import { createLabelPicker } from '@/core/labelPicker';
import { cases } from '@/testing/cases/sightings.json';
import { createManualClock } from '@/testing/manualClock';

const A = '5012345678900';
const B = '4006381333931';
const MISREAD = '5012345678955';
const LONG = `https://example.com/${'x'.repeat(70)}`;

function play({ seen, closed = [], moved = [] }) {
  const clock = createManualClock();
  const choices = [];
  const picker = createLabelPicker(clock, (reading) => {
    choices.push({ code: reading.value?.barcode ?? 'refused', at: clock.now() });
    if (reading.ok) picker.pause(reading.value.barcode);
  });
  for (let time = 0; time <= 10_000; time += 50) {
    if (closed.includes(time)) picker.resume();
    if (moved.includes(time)) picker.forget();
    for (const { code, from, to, where = 'unknown', every = 50 } of seen) {
      if (time >= from && time <= to && (time - from) % every === 0) {
        picker.see({ type: 'qr', data: code }, where);
      }
    }
    clock.advance(50);
  }
  return choices;
}

const seen = (code, from, to, more) => ({ code, from, to, ...more });
const opens = (...pairs) => pairs.map(([code, by]) => ({ code, by }));

const moreCases = [
  {
    name: 'a misread of the counted label, after Done',
    seen: [seen(A, 0, 5000), seen(MISREAD, 3000, 3000)],
    closed: [2000],
    opens: opens([A, 150]),
  },
  {
    name: 'a neighbour that was passed over waits until the counted label has gone',
    seen: [seen(A, 0, 4000), seen(B, 50, 8000, { every: 100 })],
    closed: [2000],
    opens: opens([A, 150], [B, 5100]),
  },
  {
    name: 'the next label comes in while the counted one is still in view',
    seen: [seen(A, 0, 5000), seen(B, 3000, 5000)],
    closed: [2000],
    opens: opens([A, 150], [B, 3150]),
  },
  {
    name: 'the next label was found while the sheet was open',
    seen: [seen(A, 0, 500), seen(B, 1000, 5000)],
    closed: [2000],
    opens: opens([A, 150], [B, 2150]),
  },
  {
    name: 'the label leaves the view during typing, and is back before Done',
    seen: [seen(A, 0, 200), seen(A, 3500, 9000)],
    closed: [4000],
    opens: opens([A, 150]),
  },
  {
    name: 'one label in two spellings',
    seen: [seen('036000291452', 0, 1000), seen('0036000291452', 1100, 5000)],
    closed: [900],
    opens: opens(['036000291452', 150]),
  },
  {
    name: 'throttled events, out of step',
    seen: [seen(A, 0, 9000, { every: 650 }), seen('https://a.example', 300, 9000, { every: 650 })],
    closed: [2000],
    opens: opens([A, 150]),
  },
  {
    name: 'a change of location lifts the wait',
    seen: [seen(A, 0, 5000)],
    closed: [1000],
    moved: [2000],
    opens: opens([A, 150], [A, 2150]),
  },
  {
    name: 'a change of location from the sheet does not reopen it after Done',
    seen: [seen(A, 0, 5000)],
    moved: [1000],
    closed: [2000],
    opens: opens([A, 150]),
  },
  {
    name: 'a refused code gets one message',
    seen: [seen(LONG, 0, 9000)],
    opens: opens(['refused', 150]),
  },
  {
    name: 'a refused code beside a product code gets none',
    seen: [seen(LONG, 0, 5000), seen(A, 0, 5000)],
    closed: [2000],
    opens: opens([A, 150]),
  },
];

test.each([...cases, ...moreCases])('$name', (scene) => {
  const choices = play(scene);
  expect(choices.map((c) => c.code)).toEqual(scene.opens.map((o) => o.code));
  choices.forEach(({ at }, i) => expect(at).toBeLessThanOrEqual(scene.opens[i].by));
});
