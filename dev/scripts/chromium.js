const { findExecutable } = require('./prerequisites');

/** Returns the path in CHROMIUM_PATH or of a Chromium on PATH, or `undefined`. */
function findChromium() {
    return process.env.CHROMIUM_PATH ?? findExecutable(['chromium', 'chromium-browser', 'google-chrome']);
}

module.exports = { findChromium };
