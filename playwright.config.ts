import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 4173;

// Set PREVIEW_URL to use a running `npm run dev` in place of a fresh build.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: '100%',
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    {
      name: 'bench',
      testDir: 'bench/screens',
      testMatch: 'run.ts',
      timeout: 300_000,
    },
  ],
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    timezoneId: 'Asia/Tokyo',
    launchOptions: {
      args: ['--disable-gpu'],
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `vite build -c dev/vite.config.mts -l error && vite preview -c dev/vite.config.mts --port ${PORT} --strictPort`,
        port: PORT,
        timeout: 300_000,
      },
});
