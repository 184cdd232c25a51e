// Renders the app's icons from assets/mark.svg: `npm run render:icons`.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { findChromiumPath } from '../dev/chromium.ts';

const ICONS = [
  { name: 'icon', size: 1024, markScale: 0.64, background: '#324A35' },
  // Android masks an adaptive icon to its central two thirds.
  { name: 'adaptive-icon', size: 1024, markScale: 0.46 },
  { name: 'monochrome-icon', size: 1024, markScale: 0.46, isWhite: true },
  { name: 'splash-icon', size: 1024, markScale: 0.7 },
  { name: 'notification-icon', size: 96, markScale: 0.9, isWhite: true },
];

const mark = readFileSync('assets/mark.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromiumPath() });
for (const { name, size, markScale, background, isWhite } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background ?? 'none'} }
    svg { width: ${markScale * 100}% }
    ${isWhite ? 'path { stroke: white }' : ''}
  </style>${mark}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: !background });
}
await browser.close();
