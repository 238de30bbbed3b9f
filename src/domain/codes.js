import { toWesternDigits } from './digits';

export const CODE_LENGTH = 6;

/**
 * Returns the code that a field holds after its text changes from `previousCode` to `text`. A whole code that is
 * pasted or autofilled after `previousCode` replaces it.
 */
export function parseCodeInput(text, { previousCode, isNumeric }) {
    const characters = toWesternDigits(text)
        .toUpperCase()
        .replace(isNumeric ? /\D/g : /[^A-Z\d]/g, '');
    const appendedCharacters = characters.startsWith(previousCode) ? characters.slice(previousCode.length) : '';
    return (appendedCharacters.length >= CODE_LENGTH ? appendedCharacters : characters).slice(0, CODE_LENGTH);
}
