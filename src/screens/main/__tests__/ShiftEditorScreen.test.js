import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildRotationBlock, buildShift, buildVacationDay } from '../../../../dev/testing/factories';
import { advanceTime, pickValue, press, typeText } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openNewShift(options) {
    const app = await renderApp(options);
    await press('Add shift');
    return app;
}

async function openSavedShift(shift) {
    const app = await renderApp({ shifts: [shift] });
    await press(/^Wednesday 10 March/);
    await press('Edit');
    return app;
}

test('shows the chip N after a Night shift is saved', async () => {
    await openNewShift();

    await press('Night', 'radio');
    await press('Save shift');

    expect(screen.getByLabelText('Wednesday 10 March, Today, Night')).toHaveTextContent('10N');
});

test('saves the default times, the default reminder and the current department', async () => {
    const app = await openNewShift({ rotationBlocks: [buildRotationBlock({ department: 'Pediatrics' })] });

    await press('Night', 'radio');
    await press('Save shift');

    expect(app.listSyncedRecords('shifts')).toMatchObject([
        {
            date: '2027-03-10',
            start: '20:00',
            end: '08:00',
            endsNextDay: true,
            department: 'Pediatrics',
            reminderMin: 60,
        },
    ]);
});

test('refuses an overlapping shift and names the saved one', async () => {
    const app = await openNewShift({ shifts: [buildShift({ type: 'day' })] });

    await press('Day work', 'radio');
    await pickValue(/^Starts/, '10:00');
    await press('Save shift');

    expect(screen.getByText('Clashes with your Day shift')).toBeOnTheScreen();
    expect(screen.getByText('Not saved. It clashes with your Day shift on Wed 10 Mar, 08:00–20:00.')).toBeOnTheScreen();
    expect(app.listSyncedRecords('shifts')).toHaveLength(1);
});

test('reports no overlap of a new shift with itself while the editor closes', async () => {
    await openNewShift();
    AccessibilityInfo.announceForAccessibility.mockClear();

    await press('Save shift');

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(expect.stringContaining('Clashes'));
});

test('opens on the first type that fits the date', async () => {
    await openNewShift({ shifts: [buildShift({ type: 'day' })] });

    expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
});

test('takes the department of the picked date', async () => {
    const nextBlock = buildRotationBlock({ department: 'Pediatrics', startDate: '2027-05-31', endDate: '2027-08-29' });
    await openNewShift({ rotationBlocks: [buildRotationBlock(), nextBlock] });

    await pickValue(/^Date/, '2027-06-02');

    expect(screen.getByLabelText('Department, Pediatrics')).toBeOnTheScreen();
});

test('saves a typed department', async () => {
    const app = await openNewShift({ rotationBlocks: [buildRotationBlock()] });

    await press(/^Department/);
    await press('Another department', 'radio');
    await typeText('Department', ' Burns unit ');
    await press('Save shift');

    expect(app.listSyncedRecords('shifts')).toMatchObject([{ department: 'Burns unit' }]);
});

test('keeps a note of 201 characters in its field, with the limit beside it', async () => {
    const app = await openNewShift();

    await typeText('Note', 'x'.repeat(201));
    await press('Save shift');

    expect(screen.getByText('Keep the note to 200 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(201));
    expect(app.listSyncedRecords('shifts')).toEqual([]);
});

test('shows a failed storage write and stays open', async () => {
    const app = await openNewShift();
    app.services.storage.failWrites(true);

    await press('Save shift');

    expect(screen.getByText(/^Not saved\. Free some space/)).toBeOnTheScreen();
    expect(screen.getByText('New shift')).toBeOnTheScreen();
});

test('saves once on a double tap', async () => {
    const app = await openNewShift();
    const saveButton = screen.getByLabelText('Save shift');

    await act(async () => {
        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(app.listSyncedRecords('shifts')).toHaveLength(1);
    expect(screen.queryByText(/^Not saved/)).toBeNull();
});

test('asks before discarding a change', async () => {
    await openNewShift();
    await typeText('Note', 'Hand over bed 4');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hand over bed 4');
});

test('closes without asking when nothing changed', async () => {
    await openNewShift();

    await press('Close');

    expect(screen.queryByText('New shift')).toBeNull();
});

test('warns about a shift on a vacation day', async () => {
    await openNewShift({ vacationDays: [buildVacationDay()] });

    expect(screen.getByText(/^Wed 10 Mar is one of your vacation days/)).toBeOnTheScreen();
});

test('does not warn about a shift that ends at 00:00 before a vacation day', async () => {
    await openNewShift({ vacationDays: [buildVacationDay({ date: '2027-03-11' })] });

    await pickValue(/^Ends/, '00:00');

    expect(screen.queryByText(/is one of your vacation days/)).toBeNull();
});

test('updates the edited shift under its id', async () => {
    const shift = buildShift();
    const app = await openSavedShift(shift);

    await pickValue(/^Ends/, '18:30');
    await press('Save shift');

    expect(app.listSyncedRecords('shifts')).toMatchObject([{ id: shift.id, end: '18:30' }]);
});

test('deletes the edited shift after confirmation', async () => {
    const app = await openSavedShift(buildShift());

    await press('Delete');
    await press('Delete shift');

    expect(app.listSyncedRecords('shifts')).toEqual([]);
    expect(screen.queryByText('Edit shift')).toBeNull();
});
