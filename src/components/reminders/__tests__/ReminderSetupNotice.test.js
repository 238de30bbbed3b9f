import { screen } from '@testing-library/react-native';

import { buildShift } from '../../../../dev/testing/factories';
import { press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const SETUP_NOTICE = 'Reminders are not on for this phone yet.';

function openCalendar({ permission = 'undetermined', ...shiftFields } = {}) {
    const shift = buildShift({ date: '2027-03-12', reminderMin: 60, ...shiftFields });
    return renderApp({ shifts: [shift], notifications: { permission } });
}

test('leads to scheduled reminders for shifts that were saved on another phone', async () => {
    const { services } = await openCalendar();

    await press('Set up reminders');
    await press('Turn on reminders');

    expect(services.notifications.store.getState().scheduled).toMatchObject([{ title: 'Day shift in 1 hour' }]);
});

test('disappears once the offer is declined', async () => {
    await openCalendar();
    expect(screen.getByText(SETUP_NOTICE)).toBeOnTheScreen();

    await press('Set up reminders');
    await press('Not now');

    expect(screen.queryByText(SETUP_NOTICE)).toBeNull();
});

test.each([{ permission: 'granted' }, { reminderMin: null }, { status: 'cancelled' }, { date: '2027-03-02' }])(
    'is absent with %j',
    async (options) => {
        await openCalendar(options);

        expect(screen.queryByText(SETUP_NOTICE)).toBeNull();
    },
);
