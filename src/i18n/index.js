// Hermes has no Intl.PluralRules, which i18next needs for the six Arabic plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { arabicTranslations } from './ar';
import { englishTranslations } from './en';

export const LANGUAGES = ['en', 'ar'];

const i18n = createInstance({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    showSupportNotice: false,
    resources: { en: { translation: englishTranslations }, ar: { translation: arabicTranslations } },
});
i18n.init();

// A lookup in i18next resolves its options and fallbacks anew, and a month grid makes about a hundred.
const templateCache = new Map();

function getTemplate(key, count) {
    const cacheKey = `${i18n.language} ${key} ${count}`;
    if (!templateCache.has(cacheKey)) {
        templateCache.set(cacheKey, i18n.t(key, { count, skipInterpolation: true }));
    }
    return templateCache.get(cacheKey);
}

/**
 * Translates `key`. The language is set once per launch, because changing the layout direction reloads the app, so
 * components need no subscription. Never call this at module scope: the language is not set yet.
 */
export function t(key, values = {}) {
    const template = getTemplate(key, values.count);
    // One pass keeps users' text as text. i18next's interpolation would expand a placeholder inside a value.
    return template.replace(/{{(\w+)}}/g, (placeholder, name) => values[name] ?? '');
}

export function hasTranslation(key, values) {
    return i18n.exists(key, values);
}

/** Returns the current language's texts of one area, for keys that users' text selects. */
export function getTranslations(areaName) {
    return i18n.getResource(i18n.language, 'translation', areaName);
}

export function getLanguage() {
    return i18n.language;
}

export function setLanguage(language) {
    i18n.changeLanguage(language);
}

export function isRightToLeft() {
    return i18n.language === 'ar';
}

/** `languageSetting` is 'system' or one of LANGUAGES. `deviceLanguages` is in the user's order of preference. */
export function resolveLanguage(languageSetting, deviceLanguages) {
    return [languageSetting, ...deviceLanguages].find((language) => LANGUAGES.includes(language)) ?? 'en';
}
