import { defineConfig } from '@playwright/test';
import { CHROMIUM_OPTIONS } from './tests/helpers/chromium';

const PORT = 5183;

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_OPTIONS,
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  // Without --force, an outdated dependency cache makes Vite reload pages during a test.
  webServer: { command: `npm run preview -- --force --port ${PORT}`, port: PORT },
});
