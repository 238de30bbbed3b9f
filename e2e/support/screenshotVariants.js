const path = require('node:path');

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const APPEARANCES = {
    light: { colorScheme: 'light', locale: 'en-GB' },
    dark: { colorScheme: 'dark', locale: 'en-GB' },
    arabic: { colorScheme: 'light', locale: 'ar-EG' },
};
const VIEWPORTS = {
    small: { width: 360, height: 640 },
    medium: { width: 390, height: 844 },
    large: { width: 430, height: 932 },
};

/** Each is a Playwright project, named `<appearance>-<size>`. */
const SCREENSHOT_VARIANTS = Object.entries(APPEARANCES).flatMap(([appearance, options]) =>
    Object.entries(VIEWPORTS).map(([size, viewport]) => ({ name: `${appearance}-${size}`, viewport, ...options })),
);

module.exports = { SCREENSHOT_DIRECTORY, SCREENSHOT_VARIANTS };
