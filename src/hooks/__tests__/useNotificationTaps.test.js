import { act, screen } from '@testing-library/react-native';

import { buildShift } from '../../../dev/testing/factories';
import { advanceTime, press } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const SHIFT = buildShift({ date: '2027-03-12', reminderMin: 60 });
const ATTENDANCE_NOTIFICATION = { data: { screen: 'Attendance' } };

const getFirstScheduled = (app) => app.services.notifications.store.getState().scheduled[0];

async function tapNotification(app, notification) {
    await act(async () => app.services.notifications.tap(notification));
    await advanceTime();
}

async function launchFromNotification(app, notification) {
    screen.unmount();
    app.services.notifications.tap(notification);
    await app.restart();
    await advanceTime();
}

test("a shift reminder opens the shift's day", async () => {
    const app = await renderApp({ shifts: [SHIFT] });

    await tapNotification(app, getFirstScheduled(app));

    expect(screen.getByText('Friday 12 March')).toBeOnTheScreen();
});

test("a shift reminder opens the shift's day from a cold start", async () => {
    const app = await renderApp({ shifts: [SHIFT] });

    await launchFromNotification(app, getFirstScheduled(app));

    expect(screen.getByText('Friday 12 March')).toBeOnTheScreen();
});

test('a clock-in reminder opens Attendance from a pushed screen', async () => {
    const app = await renderApp();
    await press('Add shift');

    await tapNotification(app, ATTENDANCE_NOTIFICATION);

    expect(screen.getByRole('tab', { name: 'Attendance' })).toBeSelected();
});

test('a clock-in reminder opens Attendance from a cold start', async () => {
    const app = await renderApp();

    await launchFromNotification(app, ATTENDANCE_NOTIFICATION);

    expect(screen.getByRole('tab', { name: 'Attendance' })).toBeSelected();
});

test('a notification without data stays on the Calendar', async () => {
    const app = await renderApp();

    await tapNotification(app, {});

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});
