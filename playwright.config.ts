import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/find-chromium';

const PREVIEW_URL = 'http://localhost:8081';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic'],
      env: { ...process.env, FONTCONFIG_FILE: path.resolve('dev/fonts.conf') },
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'test/e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
    env: { BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
