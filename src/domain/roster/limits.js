import { AppError } from '../errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 2 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = 5000;

const ERROR_CODES_BY_EXTENSION = [
    [/\.pdf$/i, 'rosterIsPdf'],
    [/\.(jpe?g|png|heic|heif|webp|gif)$/i, 'rosterIsPhoto'],
    [/\.xls$/i, 'rosterIsLegacyWorkbook'],
    [/\.(docx?|ods|odt|numbers|pages|pptx?|rtf|xlsb|zip)$/i, 'rosterUnsupported'],
];

/** Throws an `AppError` when the name or the size rules a file out. The type is first, since it says more. */
export function assertReadableFile({ fileName, byteCount }) {
    const [, code] = ERROR_CODES_BY_EXTENSION.find(([pattern]) => pattern.test(fileName)) ?? [];
    if (code) {
        throw new AppError(code);
    }
    if (byteCount > MAX_FILE_BYTES) {
        throw new AppError('rosterTooLarge');
    }
}
