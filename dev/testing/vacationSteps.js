import { t } from '../../src/i18n';
import { openTab } from './interactions';
import { renderApp } from './renderApp';

export async function openVacationTab(options) {
    const app = await renderApp(options);
    await openTab(t('common.tabs.Vacation'));
    return app;
}

export function listVacationDates(app) {
    return app
        .listSyncedRecords('vacationDays')
        .map((day) => day.date)
        .sort();
}
