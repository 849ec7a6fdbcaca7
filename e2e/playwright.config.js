import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const PREVIEW_PORT = 8099;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return executablePath;
}

// With E2E_APP_URL the tests use an app that is already being served, instead of the export in dev/dist.
const appUrl = process.env.E2E_APP_URL;

export default defineConfig({
  globalSetup: '../server/test/support/globalSetup.js',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: appUrl
    ? undefined
    : {
        command: `npx http-server dev/dist -a 127.0.0.1 -p ${PREVIEW_PORT} --silent --proxy "http://127.0.0.1:${PREVIEW_PORT}?"`,
        cwd: '..',
        port: PREVIEW_PORT,
      },
  use: {
    baseURL: appUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // A zone far from London exposes code that reads the phone's time zone.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'bench', testDir: 'bench', workers: 1 },
    { name: 'light', testDir: 'screenshots', use: { colorScheme: 'light' } },
    { name: 'dark', testDir: 'screenshots', use: { colorScheme: 'dark' } },
    { name: 'narrow', testDir: 'screenshots', use: { viewport: { width: 360, height: 740 } } },
  ],
});
