// Renders the PNG files in assets/ from assets/mark.svg and the markup below: `node dev/assets/renderAssets.js`.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const { findChromium } = require('../scripts/chromium');

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');
const INVERSE_SURFACE = '#221913';
const MARK_SVG = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
const WHITE_MARK_SVG = MARK_SVG.replace(/fill="#\w+"/g, 'fill="#FFFFFF"');

function buildFontFace(family, fontModule) {
    const fontData = fs.readFileSync(require.resolve(`@expo-google-fonts/${fontModule}`), 'base64');
    return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${fontData}); }`;
}

const STYLES = `
    ${buildFontFace('Serif600', 'newsreader/600SemiBold/Newsreader_600SemiBold.ttf')}
    ${buildFontFace('Sans400', 'inter/400Regular/Inter_400Regular.ttf')}
    ${buildFontFace('Sans600', 'inter/600SemiBold/Inter_600SemiBold.ttf')}
    * { box-sizing: border-box; margin: 0; }
    .tile { display: grid; place-items: center; height: 100vh; }
    .widget { display: flex; gap: 16px; height: 100vh; padding: 14px; border-radius: 24px; background: #FFFDF9; }
    .column { display: flex; flex: 1; flex-direction: column; justify-content: space-between; }
    .column + .column { padding-left: 16px; border-left: 1px solid #E2D8C5; }
    .row { display: flex; align-items: center; justify-content: space-between; }
    .label { font: 11px/16px Sans600; color: #5E5143; text-transform: uppercase; }
    .title { font: 22px/28px Serif600; color: #1F1812; }
    .times { font: 14px/20px Sans600; color: #1F1812; }
    .caption { font: 12px/18px Sans400; color: #5E5143; }
    .footer { padding-top: 7px; border-top: 1px solid #E2D8C5; }
    .chip { width: 34px; border-radius: 7px; font: 11px/22px Sans600; text-align: center; }
    .day { background: #F9E3B3; color: #714400; }
    .night { background: #343A6E; color: #F4F2FF; }`;

function buildTile({ svg = MARK_SVG, markPercent, background = 'none', radiusPercent = 0 }) {
    return `<div class="tile" style="background: ${background}; border-radius: ${radiusPercent}%">
        <div style="width: ${markPercent}vw; height: ${markPercent}vw">${svg}</div>
    </div>`;
}

function buildCard(title, times) {
    return `<div><p class="title">${title}</p><p class="times">${times}</p><p class="caption">Surgery</p></div>`;
}

const SMALL_WIDGET = `<div class="widget"><div class="column">
    <div class="row"><p class="label">Today</p><p class="chip day">D</p></div>
    ${buildCard('Day', '08:00–20:00')}
    <p class="caption footer">Next: Night, Thu 14 Jan</p>
</div></div>`;

const MEDIUM_WIDGET = `<div class="widget">
    <div class="column"><p class="label">Today</p><p class="chip day">D</p>${buildCard('Day', '08:00–20:00')}</div>
    <div class="column">
        <p class="label">Next · Thu 14 Jan</p><p class="chip night">N</p>${buildCard('Night', '20:00–08:00')}
    </div>
</div>`;

// Android masks an adaptive icon to its central 61%, and a splash icon to a circle.
const IMAGES = [
    { name: 'icon', width: 1024, html: buildTile({ markPercent: 62, background: INVERSE_SURFACE }), isOpaque: true },
    { name: 'adaptive-icon', width: 1024, html: buildTile({ markPercent: 42 }) },
    { name: 'monochrome-icon', width: 1024, html: buildTile({ svg: WHITE_MARK_SVG, markPercent: 42 }) },
    { name: 'notification-icon', width: 96, html: buildTile({ svg: WHITE_MARK_SVG, markPercent: 88 }) },
    {
        name: 'splash-icon',
        width: 1024,
        html: buildTile({ markPercent: 62, background: INVERSE_SURFACE, radiusPercent: 26 }),
    },
    { name: 'widget-preview-small', width: 168, scale: 3, html: SMALL_WIDGET },
    { name: 'widget-preview-medium', width: 352, height: 168, scale: 3, html: MEDIUM_WIDGET },
];

async function renderAssets() {
    const browser = await chromium.launch({ executablePath: findChromium() });
    for (const { name, width, height = width, scale = 1, html, isOpaque = false } of IMAGES) {
        const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: scale });
        await page.setContent(`<style>${STYLES}</style>${html}`);
        await page.evaluate('document.fonts.ready');
        await page.screenshot({ path: path.join(ASSETS_DIRECTORY, `${name}.png`), omitBackground: !isOpaque });
    }
    await browser.close();
}

renderAssets();
