// Draws the app's icons and splash images into assets/.
import { chromium } from 'playwright-core';
import { PALETTES } from '../theme/colors.js';
import { findChromium } from './chromium.js';
import { inProject } from './lib/commands.js';

const { light, dark } = PALETTES;

// An open book, around the origin and 96 wide. The right page has three lines cut out of it.
const PAGE = 'M3 -24C14 -33 31 -35 45 -31Q48 -30 48 -27V23Q48 27 44 26C30 23 15 25 3 34Z';
const LINES = [-15, -3, 9].map((y) => `M13 ${y}q12 -6 26 -4v5q-14 -2 -26 4Z`).join('');

const book = (colour, scale) =>
  `<g fill="${colour}" fill-rule="evenodd" transform="scale(${scale})">
    <path d="${PAGE}" transform="scale(-1 1)"/><path d="${PAGE}${LINES}"/>
  </g>`;

const emblem = ({ primary, onPrimary }, radius, scale = 0.6) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${primary}"/>
  ${book(onPrimary, scale)}`;

// Android crops an adaptive icon to its middle two thirds, and a splash image to a circle.
const IMAGES = {
  icon: [1024, emblem(light, 0)],
  'adaptive-icon': [432, book(light.onPrimary, 0.42)],
  favicon: [96, emblem(light, 22, 0.76)],
  splash: [480, emblem(light, 27)],
  'splash-dark': [480, emblem(dark, 27)],
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const [name, [size, shapes]] of Object.entries(IMAGES)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${shapes}</svg>`,
  );
  await page.screenshot({ path: inProject('assets', `${name}.png`), omitBackground: true });
}
await browser.close();
