// `npm run screenshots -- --project=demo-light-en-390 --project='extreme-*'`
import { defineConfig } from '@playwright/test';

import browserConfig from '../../playwright.config';

const DATA_SET_NAMES = ['empty', 'demo', 'extreme'];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LANGUAGES = ['en', 'tr'];
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

export default defineConfig({
  testMatch: 'capture-screens.ts',
  globalSetup: ['../browser/global-setup.ts', './global-setup.ts'],
  fullyParallel: true,
  reporter: 'list',
  timeout: 900_000,
  use: browserConfig.use,
  projects: DATA_SET_NAMES.flatMap((dataSetName) =>
    COLOR_SCHEMES.flatMap((colorScheme) =>
      LANGUAGES.flatMap((locale) =>
        VIEWPORTS.map((viewport) => ({
          name: [dataSetName, colorScheme, locale, viewport.width].join('-'),
          metadata: { dataSetName },
          use: { colorScheme, locale, viewport, contextOptions: { reducedMotion: 'reduce' } },
        })),
      ),
    ),
  ),
});
