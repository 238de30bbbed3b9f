/** Replaces Arabic-Indic (U+0660–0669) and Eastern Arabic-Indic (U+06F0–06F9) digits, which `Number` rejects. */
export function toWesternDigits(text) {
    return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns `NaN` unless `text`, without its outer spaces, is only digits. */
export function parseWholeNumber(text) {
    const digits = toWesternDigits(text).trim();
    return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
