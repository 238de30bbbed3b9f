import { t } from '../../src/i18n';
import { press } from './interactions';
import { renderApp } from './renderApp';
import { encodeText } from './rosterFiles';

/** Takes `renderApp`'s options, and opens the Import screen from the Calendar. */
export async function openImport(options) {
    const app = await renderApp(options);
    await reopenImport();
    return app;
}

export async function reopenImport() {
    await press(t('calendar.quickFill'));
    await press(t('quickFill.import'));
}

/** `content` is the file's bytes or its text. */
export async function chooseFile(app, content, fileName = 'roster.csv') {
    const bytes = typeof content === 'string' ? encodeText(content) : content;
    app.services.files.setPickedDocument({ fileName, bytes });
    await press(t('roster.chooseFile'));
}

export async function importFile(content, options) {
    const app = await openImport(options);
    await chooseFile(app, content);
    return app;
}

/** Returns each synced shift as 'MM-DD type', in date order. */
export function listSavedShifts(app) {
    return app
        .listSyncedRecords('shifts')
        .map(({ date, type }) => `${date.slice(5)} ${type}`)
        .sort();
}
