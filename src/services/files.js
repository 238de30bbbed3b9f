import * as Clipboard from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { AppError } from '../domain/errors';

function throwUnreadable(error) {
    throw new AppError('fileUnreadable', {}, { cause: error });
}

export function createFileService() {
    return {
        /**
         * Resolves `{ fileName, bytes }`, or `null` when the user cancels. `assertReadable({ fileName, byteCount })`
         * runs before any byte is read, and refuses the file by throwing.
         */
        async pickDocument(assertReadable) {
            // Every type is offered, because chat apps mislabel types and a greyed-out PDF would explain nothing.
            const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true }).catch(throwUnreadable);
            if (canceled) {
                return null;
            }
            const [{ name: fileName, uri }] = assets;
            const cachedCopy = new File(uri);
            try {
                assertReadable({ fileName, byteCount: cachedCopy.size });
                return { fileName, bytes: await cachedCopy.bytes().catch(throwUnreadable) };
            } finally {
                // The copy holds other people's names and shifts.
                if (cachedCopy.exists) {
                    cachedCopy.delete();
                }
            }
        },

        /** Resolves an empty string when the clipboard has no text or the user denies access. */
        readClipboardText: () => Clipboard.getStringAsync(),
    };
}
