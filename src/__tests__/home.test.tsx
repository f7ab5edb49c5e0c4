import * as app from '@/testing/app/counter';
import { pressKey } from '@/testing/app/native/textInput';

const { EAN } = app;

test('each empty state says its heading aloud', async () => {
  await app.launch();
  await app.goTo('Review');
  expect(app.spoken()).toEqual([
    'Ready for your first count',
    'No counts yet — tap Start Counting',
  ]);
});

test('the recent locations show their tallies, and a tap opens the prompt with that name', async () => {
  await app.launch();
  for (const [location, quantity] of [
    ['Backroom', 1200],
    ['Aisle 3', 1],
  ]) {
    await app.start(location);
    await app.scan();
    await app.finish(quantity);
    await app.tap('Close');
  }
  expect([app.shows('1 item · 1 unit'), app.shows('Ready for your first count')]).toEqual([
    true,
    false,
  ]);
  await app.tap('1 item · 1,200 units');
  expect([app.path(), app.field('Location').props.value]).toEqual(['/location', 'Backroom']);
  await app.play(['tap Cancel Start_Counting']);
  expect(app.field('Location').props.value).toBe('Aisle 3');
});

test('a scan says to start counting first, before a count and after one', async () => {
  await app.launch();
  for (const warnings of [1, 2]) {
    expect(app.shows(/Tap Start Counting first/)).toBe(false);
    await app.play([`scan ${EAN}⏎`]);
    expect([app.path(), app.shows(/Tap Start Counting first/), app.warnings()]).toEqual([
      '/',
      true,
      warnings,
    ]);
    await app.start();
    await app.tap('Close');
  }
});

app.on('android', () => {
  test('Tab reaches Start Counting, and Enter presses it', async () => {
    await app.launch();
    for (let tabs = 0; tabs < 3 && app.focused() !== 'Start Counting'; tabs++) {
      pressKey('\t');
      await app.wait(1000);
    }
    await app.play(['keys ⏎']);
    expect(app.path()).toBe('/location');
  });
});

test('the first location keeps its first character, though the clear button then appears', async () => {
  await app.launch();
  await app.start('A12');
  expect(app.button('A12, change')).toBeVisible();
});
