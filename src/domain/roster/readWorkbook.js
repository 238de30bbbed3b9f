import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { AppError } from '../errors';
import { MAX_ROW_COUNT, MAX_UNPACKED_BYTES } from './limits';

// The address of a cell that has content: a formatted but empty cell is a self-closing tag.
const CELL_ADDRESS_PATTERN = /<(?:\w+:)?c [^<>]{0,100}?\br="([A-Z]+)(\d+)"[^<>]{0,100}(?<!\/)>/g;
const MAX_COLUMN_LETTER_COUNT = 2;

/** The sizes are summed from the archive's directory, so an oversized entry is refused before it is inflated. */
function unpackXmlFiles(bytes) {
    let unpackedByteCount = 0;
    return unzipSync(bytes, {
        filter: ({ name, originalSize }) => {
            unpackedByteCount += originalSize;
            if (unpackedByteCount > MAX_UNPACKED_BYTES) {
                throw new AppError('rosterTooLarge');
            }
            return /\.(xml|rels)$/.test(name);
        },
    });
}

/** read-excel-file pads a sheet to a rectangle, so one distant cell would allocate millions of empty ones. */
function assertSheetSize(sheetBytes) {
    for (const [, columnLetters, rowNumber] of strFromU8(sheetBytes).matchAll(CELL_ADDRESS_PATTERN)) {
        if (Number(rowNumber) > MAX_ROW_COUNT) {
            throw new AppError('rosterTooManyRows');
        }
        if (columnLetters.length > MAX_COLUMN_LETTER_COUNT) {
            throw new AppError('rosterTooLarge');
        }
    }
}

/** Returns a promise of `[{ name, rows }]`, one for each sheet of an .xlsx file. */
export async function readWorkbook(bytes) {
    try {
        const files = unpackXmlFiles(bytes);
        Object.keys(files)
            .filter((path) => path.includes('worksheets/'))
            .forEach((path) => assertSheetSize(files[path]));
        // read-excel-file inflates an entry over 512 KB in a Worker, which Hermes lacks. Level 0 needs no inflating.
        const sheets = await readXlsxFile(zipSync(files, { level: 0 }));
        return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
    } catch (error) {
        throw error instanceof AppError ? error : new AppError('rosterWorkbookUnreadable', {}, { cause: error });
    }
}
