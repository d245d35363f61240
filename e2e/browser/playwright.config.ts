import { defineConfig } from '@playwright/test';

import { findChromium } from '../../scripts/findChromium';

// Not the default ports, so the tests can run beside `npm run dev`.
const METRO_PORT = '8091';
const API_PORT = '3091';
const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  reporter: 'list',
  forbidOnly: true,
  workers: 1,
  // The first page load waits for Metro to build the bundle.
  timeout: 600_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev',
    cwd: '../..',
    url: PREVIEW_URL,
    timeout: 180_000,
    env: {
      RCT_METRO_PORT: METRO_PORT,
      PORT: API_PORT,
      BROWSER: 'none',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
});
