import { toWesternDigits } from '../digits';
import { memoize } from './memoize';

// Control characters, and the zero-width and direction marks that chat apps put around numbers and Arabic text.
const INVISIBLE_PATTERN = /[\u0000-\u0008\u000e-\u001f\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// Latin accents, Arabic vowel marks and hamzas (which NFKD separates from their letters), and the tatweel.
const MARK_PATTERN = /[\u0300-\u036f\u064b-\u065f\u0670\u0640]/g;
const ARABIC_VARIANTS = { ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', ٱ: 'ا' };

/** Returns `text` for display, with single spaces and no invisible characters. Line breaks are kept. */
export function cleanText(text) {
    return text
        .replace(INVISIBLE_PATTERN, '')
        .replace(/\s+/g, (whitespace) => (/[\r\n]/.test(whitespace) ? '\n' : ' '))
        .trim();
}

/** Returns `text` for comparison: one line in lower case, with one form of each digit, dash and Arabic letter. */
export function normalizeText(text) {
    return toWesternDigits(cleanText(text).normalize('NFKD'))
        .toLowerCase()
        .replace(MARK_PATTERN, '')
        .replace(/[ةىیکٱ]/g, (letter) => ARABIC_VARIANTS[letter])
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/\n/g, ' ');
}

/** Returns the normalized runs of letters and digits in `text`. */
export const listWords = memoize((text) => normalizeText(text).match(/[\p{L}\d]+/gu) ?? []);

export function hasLetter(text) {
    return /\p{L}/u.test(text);
}

/** Returns `word` without the Arabic definite article, so that one vocabulary entry matches both forms. */
export function removeArticle(word) {
    return word.replace(/^ال(?=.{3})/, '');
}

/** Returns a `Map` from each normalized word of the space-separated `wordLists` to the index of its list. */
export function indexWords(wordLists) {
    return new Map(
        wordLists.flatMap((wordList, index) => listWords(wordList).map((word) => [removeArticle(word), index])),
    );
}
