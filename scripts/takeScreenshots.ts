import { chromium } from '@playwright/test';

import { launchOptions } from '../browser/support/chromium';
import { Counter, equip, PHONE, SMALL_PHONES } from '../browser/support/counter';
import { serve } from '../browser/support/server';
import { doubleText, LONG_PLACE, LONGEST, ORDINARY, tour } from '../browser/support/tour';

const TALL_PHONE = { viewport: PHONE, insets: { top: 44, bottom: 24 } };

const LOOKS = [
  { name: 'light', colorScheme: 'light', ...TALL_PHONE, item: ORDINARY },
  { name: 'dark', colorScheme: 'dark', ...TALL_PHONE, item: ORDINARY },
  { name: 'small-light', colorScheme: 'light', ...SMALL_PHONES[0], item: ORDINARY },
  { name: 'small-dark', colorScheme: 'dark', ...SMALL_PHONES[0], item: LONG_PLACE },
  { name: 'short-light', colorScheme: 'light', ...SMALL_PHONES[1], item: LONG_PLACE },
  { name: 'short-dark', colorScheme: 'dark', ...SMALL_PHONES[1], item: LONGEST },
  { name: 'large-text', colorScheme: 'light', ...SMALL_PHONES[0], item: LONGEST },
] as const;

const IN_DOCS = [
  ...['home', 'location', 'scanner', 'quantity'].map((stop) => `light-${stop}`),
  ...['scanner-shelf', 'recent-open'].map((stop) => `dark-${stop}`),
];

/** Takes the manual's pictures, and one of every screen in every look for checking by eye. */
async function main(): Promise<void> {
  const server = await serve();
  const browser = await chromium.launch(launchOptions());
  const asked = process.argv.slice(2);
  const looks = LOOKS.filter(({ name }) => asked.length === 0 || asked.includes(name));
  await Promise.all(
    looks.map(async ({ name, item, ...look }) => {
      const context = await browser.newContext({
        ...look,
        baseURL: server.origin,
        deviceScaleFactor: 1.5,
      });
      await equip(context);
      if (name === 'large-text') await context.addInitScript(doubleText);
      const page = await context.newPage();
      const counter = new Counter(page);
      await counter.setInsets(look.insets);
      await tour(counter, item, async (stop) => {
        const picture = `${name}-${stop}`;
        await page.waitForTimeout(200);
        await page.screenshot({ path: `test-results/screens/${picture}.png` });
        if (IN_DOCS.includes(picture)) await page.screenshot({ path: `docs/screens/${stop}.png` });
      });
      await context.close();
    }),
  );
  await browser.close();
  server.close();
}

void main();
