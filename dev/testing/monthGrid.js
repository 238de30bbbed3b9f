// Helpers for the screen tests that pick days on the month grid.
import { t } from '../../src/i18n';
import { formatDate } from '../../src/i18n/format';
import { openTab, press } from './interactions';
import { renderApp } from './renderApp';

export async function pressDays(...dates) {
    for (const date of dates) {
        await press(new RegExp(`^${formatDate(date, 'long')}`));
    }
}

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
