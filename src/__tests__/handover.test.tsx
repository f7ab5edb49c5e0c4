import { openStocktake } from '@/services/stocktake';
import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';

const everyMs = (last) => [...Array(last + 1).keys()];

let session;
const onSheet = () => {
  const { open, waiting } = session.layers.get().at(-1);
  return [open?.label.barcode, open?.text, waiting, phone.strayKeys];
};

beforeEach(async () => {
  await app.launch();
  await app.start();
  await app.play(['scan FIRST⏎']);
  ({ session } = await openStocktake());
});

test.each(['Done', 'Enter', 'Cancel'])(
  'a scan that starts 0 to 300 ms after %s arrives whole',
  async (name) => {
    const [digit, ending] = [app.button('4'), name !== 'Enter' && app.button(name)];
    for (const ms of everyMs(300)) {
      await app.press(digit, 50);
      await (ending ? app.press(ending, ms) : app.play(['keys ⏎'], ms));
      await app.play([`scan 4${ms}-X⏎`], 50);
      expect([ms, ...onSheet()]).toEqual([ms, `4${ms}-X`, '', [], []]);
    }
  },
);

test('so does one that a handheld adds all at once', async () => {
  const [digit, done] = [app.button('4'), app.button('Done')];
  for (const ms of everyMs(100)) {
    await app.press(digit, 50);
    await app.press(done, ms);
    phone.focus.insert(`SKU-${ms}\r`);
    await app.wait();
    expect([ms, ...onSheet()]).toEqual([ms, `SKU-${ms}`, '', [], []]);
  }
});

test('and one that starts a moment after the Location prompt closes', async () => {
  for (const ms of [80, 120, 160, 200]) {
    await app.tap('Change Location', 700);
    await app.tap('Cancel', ms);
    await app.play([`scan SKU-${ms}⏎`], 100);
    expect([ms, ...onSheet()]).toEqual([ms, `SKU-${ms}`, '', [], []]);
  }
});
