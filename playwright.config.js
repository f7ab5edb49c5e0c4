const { defineConfig } = require('@playwright/test');

module.exports = defineConfig({
  testDir: 'browser',
  outputDir: 'test-results/browser',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { actionTimeout: 20_000 },
});
