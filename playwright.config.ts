import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PORT = 5173;

function findChromium(): string {
  try {
    return (
      process.env.CHROMIUM_PATH ?? execSync('command -v chromium || command -v chromium-browser').toString().trim()
    );
  } catch {
    throw new Error('chromium must be on PATH, or CHROMIUM_PATH must name its executable');
  }
}

export default defineConfig({
  testDir: 'test/flows',
  outputDir: process.env.FLOW_OUTPUT_DIRECTORY ?? 'test-results',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 412, height: 915 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: { command: `npm run dev -- --port ${PORT} --strictPort`, port: PORT, reuseExistingServer: true },
});
