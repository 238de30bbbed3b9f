import { act, screen } from '@testing-library/react-native';

import { buildShift } from '../../../../dev/testing/factories';
import { advanceTime, openTab, press, pressDays } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { toLocalDate } from '../../../domain/dates';

/** Leaves the app on `tabName` at 23:59 on 31 March, and resumes it two minutes later. */
async function resumeAfterMidnight(tabName, options) {
    const app = await renderApp({ now: toLocalDate('2027-03-31', '23:59'), ...options });
    await openTab(tabName);
    jest.setSystemTime(toLocalDate('2027-04-01', '00:01'));
    await act(async () => app.services.appState.resume());
    await advanceTime();
}

test('Attendance shows the new date', async () => {
    await resumeAfterMidnight('Attendance');

    expect(screen.getByText('Today, Thu 1 Apr')).toBeOnTheScreen();
});

test('Stats shows the new month', async () => {
    await resumeAfterMidnight('Stats', { shifts: [buildShift({ date: '2027-03-31' })] });

    expect(screen.getByText('No shifts this month')).toBeOnTheScreen();
});

test('Vacation shows the new internship year', async () => {
    await resumeAfterMidnight('Vacation', { profile: { internshipStart: '2026-04-01' } });

    expect(screen.getByRole('radio', { name: 'Year 2' })).toBeChecked();
});

test('Vacation shows the new internship year after days were added in the old one', async () => {
    const app = await renderApp({ now: toLocalDate('2027-03-31'), profile: { internshipStart: '2026-04-01' } });
    await openTab('Vacation');
    await press('Add days');
    await pressDays('2027-03-31');
    await press('Save 1 day');

    jest.setSystemTime(toLocalDate('2027-04-01', '00:01'));
    await act(async () => app.services.appState.resume());
    await advanceTime();

    expect(screen.getByRole('radio', { name: 'Year 2' })).toBeChecked();
});
