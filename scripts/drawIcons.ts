import { chromium } from '@playwright/test';

import { launchOptions } from '../browser/support/chromium';

const BLUE = '#1F5FDC';
const SIZE = 1024;

/** A barcode whose bars are a tally: four strokes and the fifth across them, in a scan frame. */
const MARK = `
  <g fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round">
    <path d="M-50-26v-12a10 10 0 0 1 10-10h12M50-26v-12a10 10 0 0 0-10-10H28
             M-50 26v12a10 10 0 0 0 10 10h12M50 26v12a10 10 0 0 1-10 10H28"/>
  </g>
  <path fill="#fff" d="M-28-27h11v54h-11zM-10-27h5v54h-5zM2-27h13v54H2zM22-27h6v54h-6z"/>
  <path d="M-37 15 37-15" stroke="#FFD15C" stroke-width="7" stroke-linecap="round"/>`;

/** `span` is the picture's width in the mark's units. Android crops its icons to the middle 61%. */
const PICTURES = [
  { path: 'assets/icon.png', span: 150, ground: BLUE },
  { path: 'assets/mark.png', span: 230, ground: 'transparent' },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const { path, span, ground } of PICTURES) {
    const viewBox = `${-span / 2} ${-span / 2} ${span} ${span}`;
    await page.setContent(
      `<body style="margin:0;background:${ground}"><svg style="display:block" viewBox="${viewBox}">${MARK}</svg>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void main();
