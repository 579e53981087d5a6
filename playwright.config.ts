import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const EXPORT_PORT = 8090;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories
      .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
      .find(existsSync);
  if (executablePath === undefined) {
    throw new Error('No chromium executable is on PATH. Set CHROMIUM_PATH to its location.');
  }
  return executablePath;
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: process.env.APP_URL ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '**/*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '**/*.screens.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'bench', testDir: 'bench/app', testMatch: '**/*.bench.ts', timeout: 600_000 },
  ],
  // With APP_URL, the tests run against a dev server that is up already.
  webServer: process.env.APP_URL
    ? undefined
    : {
        command: `expo export --platform web dev && expo serve dev/dist --port ${EXPORT_PORT}`,
        port: EXPORT_PORT,
        timeout: 600_000,
      },
});
