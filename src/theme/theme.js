import { DARK_COLORS, LIGHT_COLORS } from './palette';

export const MIN_TARGET_SIZE = 44;

const LATIN_TEXT_VARIANTS = {
    defaults: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21, color: 'textPrimary' },
    hero: { fontFamily: 'Newsreader_600SemiBold', fontSize: 44, lineHeight: 48 },
    display: { fontFamily: 'Newsreader_600SemiBold', fontSize: 32, lineHeight: 38 },
    title: { fontFamily: 'Newsreader_600SemiBold', fontSize: 22, lineHeight: 28 },
    body: {},
    bodyStrong: { fontFamily: 'Inter_600SemiBold' },
    control: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
    caption: { fontSize: 13, lineHeight: 18, color: 'textSecondary' },
    label: {
        fontFamily: 'Inter_600SemiBold',
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.6,
        textTransform: 'uppercase',
        color: 'textSecondary',
    },
    chip: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
};

// Arabic marks need taller lines, and letter spacing would break the joins between letters.
const ARABIC_TEXT_VARIANTS = {
    defaults: { fontFamily: 'IBMPlexSansArabic_400Regular', fontSize: 15, lineHeight: 24, color: 'textPrimary' },
    hero: { fontFamily: 'IBMPlexSansArabic_600SemiBold', fontSize: 38, lineHeight: 58 },
    display: { fontFamily: 'IBMPlexSansArabic_600SemiBold', fontSize: 28, lineHeight: 44 },
    title: { fontFamily: 'IBMPlexSansArabic_600SemiBold', fontSize: 20, lineHeight: 32 },
    body: {},
    bodyStrong: { fontFamily: 'IBMPlexSansArabic_600SemiBold' },
    control: { fontFamily: 'IBMPlexSansArabic_600SemiBold', fontSize: 14, lineHeight: 22 },
    caption: { fontSize: 13, lineHeight: 21, color: 'textSecondary' },
    label: { fontFamily: 'IBMPlexSansArabic_600SemiBold', fontSize: 13, lineHeight: 20, color: 'textSecondary' },
    chip: { fontFamily: 'IBMPlexSansArabic_600SemiBold', fontSize: 11, lineHeight: 18 },
};

/** Returns the Restyle theme for `colorScheme` ('light' or 'dark') and `language` ('en' or 'ar'). */
export function createAppTheme(colorScheme, language) {
    return {
        colorScheme,
        colors: colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS,
        spacing: { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 },
        borderRadii: { chip: 7, field: 12, control: 16, card: 20, sheet: 28, full: 999 },
        textVariants: language === 'ar' ? ARABIC_TEXT_VARIANTS : LATIN_TEXT_VARIANTS,
    };
}
