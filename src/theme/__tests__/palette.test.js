import { DARK_COLORS, LIGHT_COLORS, TONES } from '../palette';

const PAGE_FOREGROUNDS = ['textPrimary', 'textSecondary', 'primary', 'success', 'danger', 'onVacation'];
const COLOR_PAIRS = [
    ...['background', 'surface', 'surfaceInset'].flatMap((background) =>
        PAGE_FOREGROUNDS.map((foreground) => [foreground, background]),
    ),
    ...['onInverse', 'onInverseSecondary', 'inverseAccent'].map((foreground) => [foreground, 'inverseSurface']),
    ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
    ['onPrimary', 'primary'],
    ['onSelected', 'selected'],
    ['surface', 'danger'],
    ['textPrimary', 'primaryContainer'],
];

/** WCAG 2 relative luminance of a '#RRGGBB' colour. */
function getLuminance(color) {
    const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
        const channel = parseInt(hex, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
    const luminances = colors.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has a contrast ratio of 21', () => {
    expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('both themes define the same tokens', () => {
    expect(Object.keys(DARK_COLORS)).toEqual(Object.keys(LIGHT_COLORS));
});

describe.each([
    ['light', LIGHT_COLORS],
    ['dark', DARK_COLORS],
])('%s theme', (themeName, colors) => {
    test.each(COLOR_PAIRS)('%s on %s has a contrast ratio of at least 4.5', (foreground, background) => {
        expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    });
});
