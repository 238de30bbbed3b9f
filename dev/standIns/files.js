/** Stands in for src/services/files.js. With no document set, the picker behaves as if the user cancelled. */
export function createFakeFileService() {
    let pickedDocument = null;
    let clipboardText = '';
    return {
        async pickDocument(assertReadable) {
            if (pickedDocument) {
                assertReadable({ fileName: pickedDocument.fileName, byteCount: pickedDocument.bytes.length });
            }
            return pickedDocument;
        },
        readClipboardText: async () => clipboardText,

        // The rest is for tests.
        setPickedDocument(document) {
            pickedDocument = document;
        },
        setClipboardText(text) {
            clipboardText = text;
        },
    };
}
