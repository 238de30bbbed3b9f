import { act, screen } from '@testing-library/react-native';

import { buildRotationBlock, buildShift, buildVacationDay } from '../../../../dev/testing/factories';
import { advanceTime, pickValue, press, pressDays, typeText } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { listVacationDates, openVacationTab } from '../../../../dev/testing/vacationSteps';
import { DEFAULT_SHIFT_TIMES } from '../../../domain/shifts';

/** Sets `fields` on the only record of `collection` on the server, as another phone's push does. */
async function editRemotely(app, collection, fields) {
    const [{ syncedAt, ...record }] = app.listSyncedRecords(collection);
    await act(async () =>
        app.backend.seedDocuments({ [collection]: [{ ...record, ...fields, updatedAt: Date.now() }] }),
    );
    await advanceTime();
}

describe('the Shift editor', () => {
    async function openSavedShift() {
        const app = await renderApp({ shifts: [buildShift()] });
        await press(/^Wednesday 10 March/);
        await press('Edit');
        return app;
    }

    test.each([{ status: 'cancelled' }, { note: 'Swapped with Omar' }])(
        'keeps %j from another phone',
        async (fields) => {
            const app = await openSavedShift();
            await pickValue(/^Ends/, '18:30');
            await editRemotely(app, 'shifts', fields);

            await press('Save shift');

            expect(app.listSyncedRecords('shifts')).toMatchObject([{ ...fields, end: '18:30' }]);
        },
    );

    test('saves the type and both times together when one of them was edited', async () => {
        const app = await openSavedShift();
        await pickValue(/^Ends/, '18:30');
        await editRemotely(app, 'shifts', { type: 'night', ...DEFAULT_SHIFT_TIMES.night, endsNextDay: true });

        await press('Save shift');

        expect(app.listSyncedRecords('shifts')).toMatchObject([{ type: 'day', start: '08:00', end: '18:30' }]);
    });
});

describe('the Rotation editor', () => {
    async function openSavedBlock() {
        const app = await renderApp({ rotationBlocks: [buildRotationBlock()] });
        await press(/^Rotations,/);
        await press(/^Surgery,/);
        return app;
    }

    test('keeps the dates from another phone', async () => {
        const range = { startDate: '2027-05-31', endDate: '2027-08-29' };
        const app = await openSavedBlock();
        await typeText('Department', 'Urology');
        await editRemotely(app, 'rotationBlocks', range);

        await press('Save rotation');

        expect(app.listSyncedRecords('rotationBlocks')).toMatchObject([{ department: 'Urology', ...range }]);
    });

    test('keeps the department from another phone', async () => {
        const app = await openSavedBlock();
        await pickValue(/^Last day/, '2027-06-06');
        await editRemotely(app, 'rotationBlocks', { department: 'Urology' });

        await press('Save rotation');

        expect(app.listSyncedRecords('rotationBlocks')).toMatchObject([
            { department: 'Urology', endDate: '2027-06-06' },
        ]);
    });
});

test('the Vacation editor keeps a note from another phone', async () => {
    const note = 'Approved by Dr Hany';
    const app = await openVacationTab({ vacationDays: [buildVacationDay({ date: '2027-03-15' })] });
    await press(/^15 March/);
    await pickValue(/^Last day/, '2027-03-16');
    await editRemotely(app, 'vacationDays', { note });

    await press('Save 2 days');

    expect(app.listSyncedRecords('vacationDays')).toMatchObject([{ note }, { note }]);
});

test('the Vacation editor charges a day that another phone has removed', async () => {
    const app = await openVacationTab({ vacationDays: [buildVacationDay({ date: '2027-03-15' })] });
    await press('Add days');
    await pressDays('2027-03-15', '2027-03-16');
    await editRemotely(app, 'vacationDays', { deleted: true });

    await press(/^Save/);

    expect(listVacationDates(app)).toEqual(['2027-03-15', '2027-03-16']);
});

test('the Vacation editor counts a day from another phone in the new balance', async () => {
    const app = await openVacationTab();
    await press('Add days');
    await pressDays('2027-03-15');

    await act(async () => app.backend.seedDocuments({ vacationDays: [buildVacationDay({ date: '2027-03-20' })] }));
    await advanceTime();

    expect(screen.getByLabelText(/New balance 8$/)).toBeOnTheScreen();
});

test('the Profile screen keeps an allowance from another phone', async () => {
    const vacationAllowance = { year1: 21, year2: 10 };
    const app = await renderApp();
    await press('Settings');
    await press(/^Salma Hassan/);
    await typeText('Your name', 'Salma H.');
    await editRemotely(app, 'profiles', { vacationAllowance });

    await press('Save profile');

    expect(app.listSyncedRecords('profiles')).toMatchObject([{ displayName: 'Salma H.', vacationAllowance }]);
});

test("the Profile screen keeps the other year's allowance from another phone", async () => {
    const app = await renderApp();
    await press('Settings');
    await press(/^Salma Hassan/);
    await typeText('Year 1 vacation days', '15');
    await editRemotely(app, 'profiles', { vacationAllowance: { year1: 10, year2: 21 } });

    await press('Save profile');

    expect(app.listSyncedRecords('profiles')).toMatchObject([{ vacationAllowance: { year1: 15, year2: 21 } }]);
});

test("the shift times screen keeps another type's times from another phone", async () => {
    const night = { start: '21:00', end: '09:00' };
    const app = await renderApp();
    await press('Settings');
    await press('Shift times');
    await pickValue('Day, Starts, 08:00', '07:30');
    await editRemotely(app, 'profiles', { defaultShiftTimes: { ...DEFAULT_SHIFT_TIMES, night } });

    await press('Save');

    expect(app.listSyncedRecords('profiles')).toMatchObject([
        { defaultShiftTimes: { day: { start: '07:30' }, night } },
    ]);
});
