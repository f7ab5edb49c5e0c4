import { screen } from 'expo-router/testing-library';

import * as app from './counter';

const count = (barcode, location, quantity) => ({ barcode, format: 'code128', location, quantity });

export async function launchWithThree(...more) {
  await app.seed([
    count('LOOSE', null, 1),
    count('007', 'Backroom', 4),
    count('007', 'Aisle 3', 12),
    ...more.map((values) => count(...values)),
  ]);
  await app.launch();
}

export async function filterTo(name) {
  await app.tap('All locations');
  await app.press(screen.getAllByRole('button', { name })[0]);
}
