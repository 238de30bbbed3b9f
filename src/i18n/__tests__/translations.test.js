import fs from 'node:fs';
import path from 'node:path';

import { arabicTranslations } from '../ar';
import { englishTranslations } from '../en';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(node, prefix = '') {
    return Object.entries(node).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
    );
}

function listBaseKeys(entries) {
    return [...new Set(entries.map(([key]) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

/** A plural form may spell its count as a word, so `count` is left out. */
function listPlaceholders(text) {
    const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
    return [...new Set(names)].filter((name) => name !== 'count').sort();
}

function listCapturesInSource(pattern) {
    return fs
        .readdirSync(SOURCE_DIRECTORY, { recursive: true })
        .filter((filePath) => filePath.endsWith('.js') && !filePath.includes('__tests__'))
        .flatMap((filePath) => [...fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8').matchAll(pattern)])
        .map((match) => match[1]);
}

const englishEntries = listEntries(englishTranslations);
const arabicEntries = listEntries(arabicTranslations);
const englishKeys = listBaseKeys(englishEntries);

test('both languages have the same keys', () => {
    expect(listBaseKeys(arabicEntries)).toEqual(englishKeys);
});

test('each Arabic text has the placeholders of its English text', () => {
    const englishTexts = new Map(englishEntries);
    const mismatchedEntries = arabicEntries.filter(([key, text]) => {
        const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
        return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });

    expect(mismatchedEntries).toEqual([]);
});

test.each([
    ['en', englishEntries],
    ['ar', arabicEntries],
])('each plural has every form of the language %s', (language, entries) => {
    const keys = new Set(entries.map(([key]) => key));
    const pluralKeys = listBaseKeys(englishEntries.filter(([key]) => PLURAL_SUFFIX.test(key)));
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

    const expectedKeys = pluralKeys.flatMap((key) => pluralCategories.map((category) => `${key}_${category}`));

    expect(expectedKeys.filter((key) => !keys.has(key))).toEqual([]);
});

test('each key that the source spells out has a translation', () => {
    const areaNames = Object.keys(englishTranslations).join('|');

    const usedKeys = listCapturesInSource(new RegExp(`'((?:${areaNames})\\.[\\w.]+)'`, 'g'));

    expect(usedKeys.length).toBeGreaterThan(100);
    expect(usedKeys.filter((key) => !englishKeys.includes(key))).toEqual([]);
});

test('each AppError code has a message', () => {
    const codes = listCapturesInSource(/new AppError\('(\w+)'/g);

    expect(codes.filter((code) => !englishKeys.includes(`errors.${code}`))).toEqual([]);
});
