const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./test/support/browser');

module.exports = defineConfig({
  timeout: 120_000,
  expect: {timeout: 15_000},
  // The tests share one database and one feed.
  workers: 1,
  reporter: 'list',
  globalTeardown: './test/browser/checkIndexes.js',
  use: {launchOptions, actionTimeout: 20_000},
  projects: [
    {name: 'browser', testDir: 'test/browser'},
    {name: 'tour', testDir: 'test/tour', timeout: 900_000},
  ],
});
