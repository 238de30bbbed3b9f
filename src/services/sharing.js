import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { AppError } from '../domain/errors';

const CALENDAR_TYPE = { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' };
const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

// A4, in points. `margins` applies on iOS and `textZoom` on Android, which reads the HTML's @page margin and would
// otherwise apply the system's font scale.
const PAGE_OPTIONS = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 }, textZoom: 100 };

async function runShareTask(task) {
    try {
        await task();
    } catch (error) {
        throw new AppError('shareFailed', {}, { cause: error });
    }
}

function getExportDirectory() {
    return new Directory(Paths.cache, 'exports');
}

function deleteExports() {
    const directory = getExportDirectory();
    if (directory.exists) {
        directory.delete();
    }
}

/** The receiving app can read a file after the share sheet closes, so it stays until the next export or sign-out. */
function prepareExportFile(fileName) {
    deleteExports();
    const directory = getExportDirectory();
    directory.create();
    return new File(directory, fileName);
}

/** Each `share` method opens the share sheet, resolves also when it is dismissed, and rejects with 'shareFailed'. */
export function createSharing() {
    return {
        deleteExports,

        shareText: (text) => runShareTask(() => Share.share({ message: text })),

        shareCalendar: ({ fileName, content }) =>
            runShareTask(async () => {
                const file = prepareExportFile(fileName);
                file.create();
                file.write(content);
                await shareAsync(file.uri, CALENDAR_TYPE);
            }),

        sharePdf: ({ fileName, html }) =>
            runShareTask(async () => {
                const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
                // The printed file has a random name, which the recipient would see.
                const file = prepareExportFile(fileName);
                await new File(uri).move(file);
                await shareAsync(file.uri, PDF_TYPE);
            }),
    };
}
