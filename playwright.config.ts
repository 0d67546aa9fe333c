import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './scripts/test-server.mjs',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  // Without a graphics card, the map is drawn on the processor.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-DE',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    // CI keeps only the end of its log, which should say what failed.
    screenshot: process.env.CI ? 'off' : 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
});
