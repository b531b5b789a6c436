import { defineConfig } from '@playwright/test';
import flowConfig from '../../playwright.config';

// Writes build/screenshots/<viewport>/<name>.png: npm run screenshots [-- FILE --project 360x640]
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 412, height: 915 },
];

export default defineConfig({
  ...flowConfig,
  testDir: '.',
  testMatch: '*.scenario.ts',
  outputDir: '../../test-results/screenshots',
  projects: VIEWPORTS.map(viewport => ({ name: `${viewport.width}x${viewport.height}`, use: { viewport } })),
});
