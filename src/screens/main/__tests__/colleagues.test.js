import { act, screen } from '@testing-library/react-native';

import { buildShift } from '../../../../dev/testing/factories';
import { buildGroupOptions } from '../../../../dev/testing/groupFixtures';
import { advanceTime, press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const WEEK_VIEW = { calendarView: 'week' };

function renderGroupApp(options) {
    return renderApp({ ...buildGroupOptions(), shifts: [buildShift({ userId: 'omar', type: 'night' })], ...options });
}

test("shows a colleague's shift in the week grid", async () => {
    await renderGroupApp({ preferences: WEEK_VIEW });

    expect(screen.getByLabelText('Omar, Wednesday 10 March, Night')).toHaveTextContent('N');
});

test('lists colleagues on duty in Day detail', async () => {
    await renderGroupApp();

    await press(/^Wednesday 10 March/);

    expect(screen.getByLabelText('Night, Omar, 20:00–08:00 · Surgery')).toBeOnTheScreen();
});

test('lists a colleague whose night ends that morning', async () => {
    await renderGroupApp();

    await press(/^Thursday 11 March/);

    expect(screen.getByText('Overnight, until 08:00 · Surgery')).toBeOnTheScreen();
});

test("adds a colleague's new shift to the open day", async () => {
    const app = await renderGroupApp();
    await press(/^Wednesday 10 March/);

    await act(async () => app.backend.seedDocuments({ shifts: [buildShift({ userId: 'nour' })] }));
    await advanceTime();

    expect(screen.getByText('On duty · 2 colleagues')).toBeOnTheScreen();
});

test('shows the cached week and its time after an offline restart', async () => {
    const app = await renderGroupApp({ preferences: WEEK_VIEW });
    await app.setOnline(false);

    await app.restart();

    expect(screen.getByLabelText('Omar, Wednesday 10 March, Night')).toBeOnTheScreen();
    expect(screen.getByText('Surgery Unit 2 · updated at 12:00')).toBeOnTheScreen();
});

test('does not show colleagues as off on dates that were never loaded', async () => {
    const app = await renderGroupApp({ preferences: WEEK_VIEW });
    await app.setOnline(false);

    await press('Previous week');

    expect(screen.getByText(/not on this phone yet/)).toBeOnTheScreen();
    expect(screen.queryByText('Omar')).toBeNull();
});

test('removes a hidden member from the week grid', async () => {
    await renderGroupApp({ preferences: WEEK_VIEW });

    await press('Group');
    await press(/^Omar/, 'switch');
    await press('Back');

    expect(screen.queryByText('Omar')).toBeNull();
    expect(screen.getByText('Nour')).toBeOnTheScreen();
});

test('hides the members on leaving the group', async () => {
    await renderGroupApp({ preferences: WEEK_VIEW });

    await press('Group');
    await press('Leave group');
    await press('Leave group');
    await press('Back');

    expect(screen.queryByText('Omar')).toBeNull();
});

test('renders only the first rows of a group of 120', async () => {
    const names = Array.from({ length: 119 }, (_, index) => [`member-${index}`, `Member ${index}`]);

    await renderApp({ ...buildGroupOptions({ colleagues: Object.fromEntries(names) }), preferences: WEEK_VIEW });

    expect(screen.getAllByText(/^Member \d+$/).length).toBeLessThan(20);
});
