import * as Clipboard from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';

/** Stands in for src/services/files.js in a browser, where expo-file-system is not available. */
export function createBrowserFileService() {
    return {
        async pickDocument(assertReadable) {
            const { canceled, assets } = await getDocumentAsync({ base64: false });
            if (canceled) {
                return null;
            }
            const [{ file }] = assets;
            assertReadable({ fileName: file.name, byteCount: file.size });
            return { fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
        },
        readClipboardText: () => Clipboard.getStringAsync(),
    };
}
