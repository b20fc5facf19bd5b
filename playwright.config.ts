import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const PORT = 5174;
const VITE_OPTIONS =
  '--config dev/preview/vite.config.mts --outDir ../../node_modules/.cache/preview';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    // Every time on screen is Hyderabad's, whatever the phone's zone.
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: {
    // A development build keeps React's warnings, and loads much faster than the dev server.
    command: `vite build ${VITE_OPTIONS} --mode development --emptyOutDir --logLevel error && vite preview ${VITE_OPTIONS} --host 127.0.0.1 --port ${PORT}`,
    env: { NODE_ENV: 'development' },
    url: `http://127.0.0.1:${PORT}`,
    timeout: 180_000,
  },
});
