// Usage: npm run screenshots [-- <spec filter> --project <variant>]. Arguments go to Playwright.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const { SCREENSHOT_DIRECTORY } = require('../../e2e/support/screenshotVariants');
const { findChromium } = require('./chromium');
const { SetupError, buildToolEnvironment, runCommand, runScript } = require('./processes');

const DEFAULT_PORT_OFFSET = '40';
const IMAGES_PER_SHEET = 10;
const SHEET_STYLE = `body { margin: 0; padding: 12px; width: max-content; display: grid; gap: 12px; background: #8b847b;
    grid-template-columns: repeat(5, auto); font: 14px sans-serif; color: white } figure { margin: 0 }
    img { display: block; width: 360px; margin-top: 4px; border-radius: 16px }`;

function listDirectories(directory) {
    return fs
        .readdirSync(directory, { withFileTypes: true })
        .filter((entry) => entry.isDirectory())
        .map(({ name }) => name);
}

function buildFigure(imagePath) {
    const source = `data:image/png;base64,${fs.readFileSync(imagePath, 'base64')}`;
    return `<figure>${path.basename(imagePath, '.png')}<img src="${source}"></figure>`;
}

/** Writes `<area>-<variant>-<n>.png` beside the variant directories. */
async function writeContactSheets() {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage();
    for (const variant of listDirectories(SCREENSHOT_DIRECTORY)) {
        for (const area of listDirectories(path.join(SCREENSHOT_DIRECTORY, variant))) {
            const directory = path.join(SCREENSHOT_DIRECTORY, variant, area);
            const figures = fs.readdirSync(directory).map((name) => buildFigure(path.join(directory, name)));
            for (let sheetNumber = 1; figures.length > 0; sheetNumber++) {
                await page.setContent(`<style>${SHEET_STYLE}</style>${figures.splice(0, IMAGES_PER_SHEET).join('')}`);
                const sheetPath = path.join(SCREENSHOT_DIRECTORY, `${area}-${variant}-${sheetNumber}.png`);
                await page.locator('body').screenshot({ path: sheetPath });
            }
        }
    }
    await browser.close();
}

runScript(async (signal) => {
    if (!findChromium()) {
        throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    }
    fs.rmSync(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
    fs.mkdirSync(SCREENSHOT_DIRECTORY);
    const extraArguments = process.argv.slice(2);
    const hasProject = extraArguments.some((argument) => argument.startsWith('--project'));
    const exitCode = await runCommand(
        ['playwright', 'test', ...extraArguments, ...(hasProject ? [] : ['--project=*-*'])],
        {
            env: { WARDIYA_PORT_OFFSET: DEFAULT_PORT_OFFSET, ...buildToolEnvironment() },
            signal,
        },
    );
    await writeContactSheets();
    console.log(`Screenshots and contact sheets are in ${SCREENSHOT_DIRECTORY}`);
    return exitCode;
});
