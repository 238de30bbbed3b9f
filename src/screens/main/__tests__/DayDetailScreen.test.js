import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';

import { buildShift, buildVacationDay } from '../../../../dev/testing/factories';
import { advanceTime, doubleTap, press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openFriday(options) {
    const app = await renderApp(options);
    await press(/^Friday 12 March/);
    return app;
}

function buildFridayShift(fields) {
    return buildShift({ date: '2027-03-12', ...fields });
}

test('shows the times, department, reminder and note of a shift', async () => {
    await openFriday({ shifts: [buildFridayShift({ note: 'Bed 4', reminderMin: 60 })] });

    expect(screen.getByText('Day · 08:00–20:00')).toBeOnTheScreen();
    expect(screen.getByText('Surgery · reminder 1 h before')).toBeOnTheScreen();
    expect(screen.getByText('Bed 4')).toBeOnTheScreen();
});

test('marks a shift whose end has passed as completed', async () => {
    await renderApp({ shifts: [buildShift({ date: '2027-03-09' })] });

    await press(/^Tuesday 9 March/);

    expect(screen.getByText('Completed')).toBeOnTheScreen();
});

test("shows a vacation day's note", async () => {
    await openFriday({ vacationDays: [buildVacationDay({ date: '2027-03-12', note: 'Family wedding' })] });

    expect(screen.getByText('Family wedding')).toBeOnTheScreen();
});

test('opens the editor on the date of an empty day', async () => {
    await openFriday();

    await press(/^No shift on this day/);

    expect(screen.getByLabelText('Date, Fri 12 Mar')).toBeOnTheScreen();
});

test('lists a cancelled shift with the word "Cancelled"', async () => {
    const app = await openFriday({ shifts: [buildFridayShift()] });

    await press('Cancel shift');

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(app.listSyncedRecords('shifts')).toMatchObject([{ status: 'cancelled' }]);
});

test('keeps a shift cancelled after a double tap', async () => {
    const app = await openFriday({ shifts: [buildFridayShift()] });

    await doubleTap('Cancel shift', 'Restore shift');

    expect(app.listSyncedRecords('shifts')).toMatchObject([{ status: 'cancelled' }]);
});

test('restores a cancelled shift', async () => {
    const app = await openFriday({ shifts: [buildFridayShift({ status: 'cancelled' })] });

    await press('Restore shift');

    expect(app.listSyncedRecords('shifts')).toMatchObject([{ status: 'scheduled' }]);
});

test('refuses to restore a shift over another', async () => {
    await openFriday({ shifts: [buildFridayShift({ status: 'cancelled' }), buildFridayShift({ type: 'dayWork' })] });

    await press('Restore shift');

    expect(screen.getByText(/It clashes with your Day work shift on Fri 12 Mar/)).toBeOnTheScreen();
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test('brings a deleted shift back with its note on Undo', async () => {
    const app = await openFriday({ shifts: [buildFridayShift({ note: 'Bed 4' })] });
    await press('Delete');
    await press('Delete shift');
    expect(app.listSyncedRecords('shifts')).toEqual([]);

    await press('Undo');

    expect(app.listSyncedRecords('shifts')).toMatchObject([{ note: 'Bed 4' }]);
});

test('keeps the shift when the deletion is cancelled', async () => {
    const app = await openFriday({ shifts: [buildFridayShift()] });

    await press('Delete');
    await press('Cancel');

    expect(app.listSyncedRecords('shifts')).toHaveLength(1);
});

test('shows an error on a shift that the server refuses', async () => {
    const app = await openFriday({ shifts: [buildFridayShift()] });
    app.backend.refuseWrites(true);

    await press('Cancel shift');

    expect(screen.getByText('Saved on this phone, but the server did not accept it.')).toBeOnTheScreen();
});

/** The library calls `onClose` at the end of its closing animation, which its mock does not run. */
async function finishClosingSheet() {
    await act(async () => screen.UNSAFE_getByType(BottomSheet).props.onClose());
    await advanceTime();
}

test('returns to the Calendar when the sheet has closed', async () => {
    await openFriday();

    await finishClosingSheet();

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('returns to the Calendar from an editor that was opened while the sheet was closing', async () => {
    await openFriday();
    await press(/^No shift on this day/);
    await finishClosingSheet();

    await press('Save shift');

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});
