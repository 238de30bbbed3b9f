import { screen } from '@testing-library/react-native';

import { pickValue, press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { DEFAULT_SHIFT_TIMES } from '../../../domain/shifts';

async function openShiftTimes(options) {
    const app = await renderApp(options);
    await press('Settings');
    await press('Shift times');
    return app;
}

test('gives a new shift the saved times', async () => {
    await openShiftTimes();
    await pickValue('Day, Starts, 08:00', '09:00');
    await press('Save');
    await press('Back');

    await press('Add shift');

    expect(screen.getByLabelText('Starts, 09:00')).toBeOnTheScreen();
});

test('shows equal start and end times as 24 hours ending the next day', async () => {
    await openShiftTimes();

    await pickValue('Day, Ends, 20:00', '08:00');

    expect(screen.getByLabelText('Day, Ends next day, 08:00')).toBeOnTheScreen();
    expect(screen.getByText('24 h')).toBeOnTheScreen();
});

test('resets to the standard times', async () => {
    const defaultShiftTimes = { ...DEFAULT_SHIFT_TIMES, night: { start: '22:00', end: '07:00' } };
    const app = await openShiftTimes({ profile: { defaultShiftTimes } });

    await press('Reset to the standard times');
    await press('Save');

    expect(app.listSyncedRecords('profiles')[0].defaultShiftTimes.night).toEqual({ start: '20:00', end: '08:00' });
});

test('asks before discarding a changed time', async () => {
    await openShiftTimes();
    await pickValue('Day, Starts, 08:00', '09:00');

    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the changed time on screen when the storage write fails', async () => {
    const app = await openShiftTimes();
    await pickValue('Day, Starts, 08:00', '09:00');
    app.services.storage.failWrites();

    await press('Save');

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Day, Starts, 09:00')).toBeOnTheScreen();
});
