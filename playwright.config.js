const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./test/support/findChromium');

const PORT = Number(process.env.PREVIEW_PORT ?? 8321);

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://localhost:${PORT} dev/dist`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
  },
});
