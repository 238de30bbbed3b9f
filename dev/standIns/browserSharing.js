import { createFakeSharing } from './sharing';

function downloadFile(fileName, content, mimeType) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
    link.click();
}

/** Records each call and downloads what it shares. A page cannot write a PDF, so the report downloads as its HTML. */
export function createBrowserSharing() {
    const sharing = createFakeSharing();
    return {
        ...sharing,
        async shareText(text) {
            await sharing.shareText(text);
            downloadFile('message.txt', text, 'text/plain');
        },
        async shareCalendar({ fileName, content }) {
            await sharing.shareCalendar({ fileName, content });
            downloadFile(fileName, content, 'text/calendar');
        },
        async sharePdf({ fileName, html }) {
            await sharing.sharePdf({ fileName, html });
            downloadFile(`${fileName}.html`, html, 'text/html');
        },
    };
}
