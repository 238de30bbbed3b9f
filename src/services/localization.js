import { getLocales } from 'expo-localization';

export function createLocalization() {
    return { getLanguages: () => getLocales().map((locale) => locale.languageCode) };
}
