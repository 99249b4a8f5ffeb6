import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: '*.test.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // Every worker runs a stack of its own, with Java and a dozen Node processes.
  workers: Math.min(3, Math.ceil(availableParallelism() / 2)),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'functions', testDir: 'test/functions' },
    { name: 'rules', testDir: 'test/rules' },
    { name: 'e2e', testDir: 'test/e2e' },
  ],
});
