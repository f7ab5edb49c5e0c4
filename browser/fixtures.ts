import { test as base, expect } from '@playwright/test';

import { launchOptions } from './support/chromium';
import { Counter, equip, PHONE } from './support/counter';
import { serve } from './support/server';

export { expect };

export const EAN = { bcid: 'ean13', text: '5012345678900' };
export const OTHER_EAN = { bcid: 'ean13', text: '4006381333931' };

export const WARNING_PULSES = 3;

/** Every test fails if the app asks for anything beyond its own server, logs or throws. */
export const test = base.extend({
  launchOptions: [launchOptions(), { scope: 'worker' }],
  viewport: PHONE,
  permissions: ['camera'],
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, provide) => {
      const server = await serve(process.env.WEB_BUILD);
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.origin),
  context: async ({ context, server }, provide) => {
    const breaches = [];
    await context.route(
      (url) => url.origin !== server.origin,
      (route) => {
        breaches.push(route.request().url());
        return route.abort();
      },
    );
    await context.routeWebSocket(/./, (socket) => breaches.push(socket.url()));
    context.on('weberror', (error) => breaches.push(error.error().stack));
    context.on('console', (message) => {
      if (/\d{12}|Aisle|Backroom/.test(message.text())) breaches.push(message.text());
    });
    await equip(context);
    await provide(context);
    expect(breaches).toEqual([]);
  },
  counter: ({ page }, provide) => provide(new Counter(page)),
});

/** Each row as its barcode, location and quantity. */
export async function expectRows(counter, rows) {
  const read = async () =>
    (await counter.rows.allInnerTexts()).map((text) => {
      const [barcode, location, , quantity] = text.split('\n');
      return [barcode, location, Number(quantity)];
    });
  await expect.poll(read).toEqual(rows);
}
