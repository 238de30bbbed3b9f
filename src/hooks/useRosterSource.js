import { useState } from 'react';

import { AppError } from '../domain/errors';
import { assertReadableFile } from '../domain/roster/limits';
import { detectRosterMonth, parseRoster } from '../domain/roster/parseRoster';
import { readRosterSheets, readTextSheets } from '../domain/roster/readRoster';
import { useAction } from './useAction';
import { useServices } from './useServices';

function describeSheet(sheet, { fileName, monthKey }) {
    const sheetMonthKey = detectRosterMonth(sheet, { fileName, monthKey });
    const { entries } = parseRoster(sheet.rows, { monthKey: sheetMonthKey });
    return { ...sheet, monthKey: sheetMonthKey, entryCount: entries.length };
}

/**
 * Reads a roster from a file, the clipboard or typed `text`. `source` is `null` until one is read, and then
 * `{ fileName, sheets: [{ name, rows, monthKey, entryCount }] }`; `fileName` is `null` for text.
 */
export function useRosterSource(monthKey) {
    const { files } = useServices();
    const [source, setSource] = useState(null);
    const [text, setText] = useState('');
    const [fileError, setFileError] = useState(null);
    const [textError, setTextError] = useState(null);

    function openSheets(sheets, fileName) {
        setFileError(null);
        setTextError(null);
        setSource({ fileName, sheets: sheets.map((sheet) => describeSheet(sheet, { fileName, monthKey })) });
    }

    const fileAction = useAction(
        async () => {
            const document = await files.pickDocument(assertReadableFile);
            if (document) {
                openSheets(await readRosterSheets(document.bytes, document.fileName), document.fileName);
            }
        },
        { onError: setFileError },
    );
    const textAction = useAction(() => openSheets(readTextSheets(text), null), { onError: setTextError });
    const clipboardAction = useAction(
        async () => {
            const clipboardText = await files.readClipboardText();
            if (!clipboardText.trim()) {
                throw new AppError('clipboardEmpty');
            }
            openSheets(readTextSheets(clipboardText), null);
            setText(clipboardText);
        },
        { onError: setTextError },
    );

    return {
        source,
        clearSource: () => setSource(null),
        text,
        changeText(newText) {
            setText(newText);
            setTextError(null);
        },
        fileError,
        textError,
        fileAction,
        textAction,
        clipboardAction,
    };
}
