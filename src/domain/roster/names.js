import { CROSS_MARK_PATTERN, isShiftLabel, parseLabels } from './labels';
import { memoize } from './memoize';
import { cleanText, hasLetter, listWords } from './text';

const TITLE_PATTERN = /(?<=^|[\s,،;؛/+&|(-])(?:dr|doctor|prof|د|(?:ال)?دكتور[ةه]?|ط|(?:ال)?طبيب[ةه]?)[./\\: ]+/gi;
const SEPARATOR_PATTERN = /[\n,،;؛/\\+&|]| [-–] | و | and /i;

export function removeTitles(text) {
    return text.replace(TITLE_PATTERN, '');
}

function listNameWords(name) {
    return listWords(removeTitles(cleanText(name)));
}

/** Spellings that differ by case, spaces, punctuation, a title or Arabic letter variants have the same key. */
export function getNameKey(name) {
    const key = listNameWords(name).join('');
    return CROSS_MARK_PATTERN.test(name) ? `${key} crossed out` : key;
}

/** A cell of names may say "off" or "X" where nobody is on duty. */
const isName = memoize((text) => hasLetter(text) && parseLabels(text).length > 0);

/** The name ليلى is also the label of a night, so the `cells` under such a heading show which of the two it is. */
export function hasMostlyLabels(cells) {
    const dutyCells = cells.filter(isName);
    return dutyCells.filter(isShiftLabel).length * 2 > dutyCells.length;
}

/** Returns the names in a cell that lists several people. A title starts a new name. */
export function splitNames(cell) {
    return cell
        .replace(TITLE_PATTERN, ',')
        .split(SEPARATOR_PATTERN)
        .map((name) => name.trim())
        .filter(isName);
}

/** Returns the element of `names` that matches the earliest of `candidates`, or `null`. */
export function findOwnName(names, candidates) {
    const namesByKey = new Map(names.map((name) => [getNameKey(name), name]));
    const matches = candidates.filter(Boolean).map((candidate) => namesByKey.get(getNameKey(candidate)));
    return matches.find(Boolean) ?? null;
}

function isAbbreviationOf(shortWords, fullWords) {
    const matchesWord = (word) =>
        fullWords.some((fullWord) =>
            // Arabic attaches "and" to the next name, and a single letter is an initial.
            word.length === 1 ? fullWord.startsWith(word) : fullWord === word || fullWord === `و${word}`,
        );
    // In an Egyptian name the later words are the father's and grandfather's, so "Hassan" is not "Salma Hassan".
    const isOtherFirstName =
        shortWords.length === 1 && shortWords[0] !== fullWords[0] && !fullWords.includes(`و${shortWords[0]}`);
    return !isOtherFirstName && shortWords.every(matchesWord);
}

/** Returns the other `names` that may be the same person as `name`, such as "Salma H." or "Salma Hassan (ER)". */
export function listSimilarNames(names, name) {
    const words = listNameWords(name);
    return names.filter((otherName) => {
        const otherWords = listNameWords(otherName);
        return otherName !== name && (isAbbreviationOf(otherWords, words) || isAbbreviationOf(words, otherWords));
    });
}
