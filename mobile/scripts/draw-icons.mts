// Redraws assets/images from the mark. Run: npx tsx mobile/scripts/draw-icons.mts <path to a Chromium>
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { logo } from '../constants/logo';
import { palettes } from '../constants/theme';

const { primary, onPrimary } = palettes.light;

const mark = `
  <mask id="cut">
    <path d="${logo.page}" fill="white"/>
    <path d="${logo.fold}${logo.route}" fill="none" stroke="black" stroke-width="${logo.strokeWidth}"/>
    ${logo.stops.map(({ cx, cy, r }) => `<circle cx="${cx}" cy="${cy}" r="${r}"/>`).join('')}
  </mask>
  <rect width="100" height="100" fill="${onPrimary}" mask="url(#cut)"/>`;
const onTile = (corner: number): string =>
  `<rect width="100" height="100" rx="${corner}" fill="${primary}"/>${mark}`;

const images = [
  { name: 'icon', pixels: 1024, margin: 0, drawing: onTile(0) },
  { name: 'splash', pixels: 512, margin: 0, drawing: onTile(logo.cornerRadius) },
  { name: 'favicon', pixels: 48, margin: 0, drawing: onTile(logo.cornerRadius) },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', pixels: 1024, margin: 25, drawing: mark },
  { name: 'notification-icon', pixels: 96, margin: -14, drawing: mark },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { name, pixels, margin, drawing } of images) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  const side = 100 + 2 * margin;
  await page.setContent(
    `<svg style="position:fixed;inset:0" viewBox="${-margin} ${-margin} ${side} ${side}">${drawing}</svg>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(`../assets/images/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
