import { t } from '../../src/i18n';
import { press } from './interactions';
import { renderApp } from './renderApp';

export async function openQuickFill(options) {
    const app = await renderApp(options);
    await press(t('calendar.quickFill'));
    return app;
}

/** Returns the synced shifts as sorted '<date> <type>' strings. */
export function listShiftSummaries(app) {
    return app
        .listSyncedRecords('shifts')
        .map(({ date, type }) => `${date} ${type}`)
        .sort();
}
