import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { webExportFolder } from './test/support/webExport';

// Picked here, in the runner, so that every worker inherits the same folder.
webExportFolder();

export default defineConfig({
  testMatch: '*.test.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  retries: process.env.CI ? 1 : 0,
  // Every worker runs a stack of its own, with Java and a dozen Node processes.
  workers: Math.min(3, Math.ceil(availableParallelism() / 2)),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'functions', testDir: 'test/functions' },
    { name: 'rules', testDir: 'test/rules' },
    { name: 'export', testDir: 'test/support', testMatch: 'export.setup.ts', timeout: 600_000 },
    {
      name: 'e2e',
      testDir: 'test/e2e',
      dependencies: ['export'],
      use: {
        viewport: { width: 390, height: 844 },
        locale: 'pt-PT',
        timezoneId: 'Europe/Lisbon',
        permissions: ['camera', 'microphone'],
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
      },
    },
  ],
});
