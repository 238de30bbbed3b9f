import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildClockIn, buildRotationBlock, buildShift, buildVacationDay } from '../../../../dev/testing/factories';
import { advanceTime, press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { toLocalDate } from '../../../domain/dates';

async function swipe(translationX) {
    await act(async () =>
        fireGestureHandler(getByGestureTestId('horizontal-swipe'), [{ state: State.END, translationX }]),
    );
}

test('shows the empty text without shifts', async () => {
    await renderApp();

    expect(screen.getByText('No shifts yet — tap + to add')).toBeOnTheScreen();
});

test('shows the rotation that contains today', async () => {
    await renderApp({ rotationBlocks: [buildRotationBlock({ department: 'Pediatrics' })] });

    expect(screen.getByLabelText('Rotations, Pediatrics, Week 2 of 13')).toBeOnTheScreen();
});

test('shows "No rotation set" before the first block', async () => {
    await renderApp({ rotationBlocks: [buildRotationBlock({ startDate: '2027-04-01' })] });

    expect(screen.getByLabelText('Rotations, No rotation set, Surgery from 1 Apr')).toBeOnTheScreen();
});

test('shows the current and the next shift in the duty bar', async () => {
    await renderApp({ shifts: [buildShift(), buildShift({ type: 'night', date: '2027-03-11' })] });

    expect(screen.getByLabelText('On duty until 20:00, Next: Night, tomorrow 20:00')).toBeOnTheScreen();
});

test('keeps a cancelled shift out of the grid', async () => {
    await renderApp({ shifts: [buildShift({ date: '2027-03-12', status: 'cancelled' })] });

    expect(screen.getByLabelText('Friday 12 March')).toHaveTextContent('12');
});

test('shows both letters and a warning for shifts that overlap after a sync', async () => {
    await renderApp({ shifts: [buildShift(), buildShift({ type: 'dayWork', start: '10:00' })] });

    expect(screen.getByLabelText('Wednesday 10 March, Today, Day, Day work, Shifts clash')).toHaveTextContent('10DDW');
});

test('marks a vacation day with its letter', async () => {
    await renderApp({ vacationDays: [buildVacationDay({ date: '2027-03-15' })] });

    expect(screen.getByLabelText('Monday 15 March, Vacation')).toHaveTextContent('15V');
});

test("ticks a night's morning clock-in on the night's date", async () => {
    await renderApp({
        shifts: [buildShift({ type: 'night', date: '2027-03-08' })],
        clockIns: [buildClockIn({ date: '2027-03-08', slot: 'evening' }), buildClockIn({ date: '2027-03-09' })],
    });

    expect(screen.getByLabelText('Monday 8 March, Night, 2 clock-ins')).toBeOnTheScreen();
});

test('adds the year to the title outside the current year', async () => {
    await renderApp({ now: toLocalDate('2027-12-31') });

    await press('Next month');

    expect(screen.getByRole('heading', { name: 'Jan 2028' })).toBeOnTheScreen();
});

test('returns to the current month with Today', async () => {
    await renderApp();
    await press('Previous month');

    await press('Today');

    expect(screen.getByRole('heading', { name: 'March' })).toBeOnTheScreen();
});

test.each([
    ['en', 'April'],
    ['ar', 'فبراير'],
])('follows the reading direction of %s on a swipe to the left', async (deviceLanguage, expectedTitle) => {
    await renderApp({ deviceLanguage });

    await swipe(-100);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('lists the week with times and departments', async () => {
    await renderApp({ shifts: [buildShift({ type: 'night', date: '2027-03-12' })] });

    await press('Week', 'radio');

    expect(screen.getByRole('heading', { name: '6–12 Mar' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Friday 12 March, Night · 20:00–08:00, Surgery')).toBeOnTheScreen();
});

test('remembers the week view across a restart', async () => {
    const app = await renderApp();
    await press('Week', 'radio');

    await app.restart();

    expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
});

test('moves today when the app resumes after midnight', async () => {
    const app = await renderApp({ now: toLocalDate('2027-03-31', '23:59') });

    jest.setSystemTime(toLocalDate('2027-04-01', '00:01'));
    await act(async () => app.services.appState.resume());

    expect(screen.getByLabelText('Thursday 1 April, Today')).toBeOnTheScreen();
});

test('moves today at midnight while the app is open', async () => {
    await renderApp({ now: toLocalDate('2027-03-10', '23:59') });

    await advanceTime(60_000);

    expect(screen.getByLabelText('Thursday 11 March, Today')).toBeOnTheScreen();
});

test('draws the stored shifts while the server does not answer', async () => {
    await renderApp({ shifts: [buildShift()], isHanging: true });

    expect(screen.getByLabelText('Wednesday 10 March, Today, Day')).toBeOnTheScreen();
});

test('shows the offline banner until the connection returns', async () => {
    const app = await renderApp({ isOnline: false });
    expect(screen.getByText('Offline — changes will sync')).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.queryByText('Offline — changes will sync')).toBeNull();
});

test('syncs a shift that was added offline, after a restart and a reconnection', async () => {
    const app = await renderApp({ isOnline: false });
    await press('Add shift');
    await press('Save shift');
    await app.restart();
    expect(app.listSyncedRecords('shifts')).toEqual([]);

    await app.setOnline(true);

    expect(app.listSyncedRecords('shifts')).toMatchObject([{ date: '2027-03-10', type: 'day' }]);
});

test("includes a refusal in the label of the agenda's row", async () => {
    const app = await renderApp({ preferences: { calendarView: 'week' } });
    app.backend.refuseWrites(true);

    await press('Add shift');
    await press('Save shift');

    expect(screen.getByLabelText(/^Wednesday 10 March, Day.*the server did not accept it\.$/)).toBeOnTheScreen();
});

test("opens today's week after a step to a shorter month and back", async () => {
    await renderApp({ now: toLocalDate('2027-01-31') });
    await press('Next month');
    await press('Previous month');

    await press('Week', 'radio');

    expect(screen.getByRole('heading', { name: '30 Jan – 5 Feb' })).toBeOnTheScreen();
});
