import Papa from 'papaparse';

import { AppError } from '../errors';
import { MAX_ROW_COUNT, assertReadableFile } from './limits';
import { readWorkbook } from './readWorkbook';
import { cleanRows } from './table';

function decodeText(bytes) {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch (error) {
        throw new AppError('rosterNotUtf8', {}, { cause: error });
    }
}

function parseDelimitedText(text) {
    // Papa Parse takes one kind of line end for the whole text.
    const { data: rows } = Papa.parse(text.replace(/\r\n?/g, '\n'), { skipEmptyLines: 'greedy' });
    if (rows.length > MAX_ROW_COUNT) {
        throw new AppError('rosterTooManyRows');
    }
    return rows;
}

function listNonEmptySheets(sheets) {
    const nonEmptySheets = sheets
        .map(({ name, rows }) => ({ name, rows: cleanRows(rows) }))
        .filter(({ rows }) => rows.length > 0);
    if (nonEmptySheets.length === 0) {
        throw new AppError('rosterEmpty');
    }
    return nonEmptySheets;
}

/** Returns pasted or decoded `text` as one unnamed sheet, in the form that `readRosterSheets` resolves to. */
export function readTextSheets(text) {
    assertReadableFile({ fileName: '', byteCount: text.length });
    return listNonEmptySheets([{ name: null, rows: parseDelimitedText(text) }]);
}

/** Resolves to the file's non-empty sheets as `[{ name, rows }]`, or rejects with an `AppError` that names the cause. */
export async function readRosterSheets(bytes, fileName) {
    const byteArray = new Uint8Array(bytes);
    assertReadableFile({ fileName, byteCount: byteArray.length });
    const isWorkbook = /\.xls[xm]$/i.test(fileName) && byteArray.length > 0;
    return isWorkbook ? listNonEmptySheets(await readWorkbook(byteArray)) : readTextSheets(decodeText(byteArray));
}

/** Resolves to the rows of the file's table. Of several sheets, that is the one with most cells. */
export async function readRosterRows(bytes, fileName) {
    const sheets = await readRosterSheets(bytes, fileName);
    const countCells = ({ rows }) => rows.flat().filter(Boolean).length;
    return sheets.reduce((largest, sheet) => (countCells(sheet) > countCells(largest) ? sheet : largest)).rows;
}
