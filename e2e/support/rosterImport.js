import { t } from '../../src/i18n';
import { press } from './controls';

/** Presses "Choose a file" and answers the browser's file chooser. `content` is the file's bytes or its text. */
export async function chooseFile(page, name, content) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, t('roster.chooseFile'))]);
    await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function openImport(page) {
    await press(page, t('calendar.quickFill'));
    await press(page, t('quickFill.import'));
}
