const { defineConfig } = require('@playwright/test');

const { getPorts } = require('./dev/ports');
const { findChromium } = require('./dev/scripts/chromium');
const { SCREENSHOT_VARIANTS } = require('./e2e/support/screenshotVariants');

// Specs build dates in Node and compare them with the page's, so both use one time zone.
process.env.TZ = 'Africa/Cairo';

const { web: webPort } = getPorts(process.env.WARDIYA_PORT_OFFSET);

module.exports = defineConfig({
    timeout: 90_000,
    expect: { timeout: 15_000 },
    fullyParallel: true,
    workers: 2,
    reporter: 'list',
    use: {
        baseURL: `http://127.0.0.1:${webPort}`,
        viewport: { width: 390, height: 844 },
        timezoneId: process.env.TZ,
        locale: 'en-GB',
        hasTouch: true,
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
    },
    webServer: { command: 'node dev/scripts/servePreview.js', port: webPort, timeout: 600_000 },
    projects: [
        {
            name: 'e2e',
            testDir: 'e2e',
            testIgnore: 'screenshots/**',
            use: { contextOptions: { reducedMotion: 'reduce' } },
        },
        ...SCREENSHOT_VARIANTS.map(({ name, ...use }) => ({ name, testDir: 'e2e/screenshots', use })),
    ],
});
