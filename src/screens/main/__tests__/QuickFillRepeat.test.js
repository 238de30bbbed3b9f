import { screen } from '@testing-library/react-native';

import { buildRotationBlock, buildShift } from '../../../../dev/testing/factories';
import { pickValue, press, pressDays } from '../../../../dev/testing/interactions';
import { listShiftSummaries, openQuickFill } from '../../../../dev/testing/quickFillSteps';

/** Selects the cycle D, N, off, off on 22–25 March. */
async function selectCycle(options) {
    const app = await openQuickFill(options);
    await pressDays('2027-03-22');
    await press('Night', 'radio');
    await pressDays('2027-03-23');
    await press('Repeat');
    await pressDays('2027-03-22', '2027-03-25');
    return app;
}

test('spells out the selected cycle', async () => {
    await selectCycle();

    expect(screen.getByText('22–25 Mar · 4 days')).toBeOnTheScreen();
    expect(screen.getByText('D, N, off, off')).toBeOnTheScreen();
});

test('continues a cycle to the end of the rotation', async () => {
    const app = await selectCycle({ rotationBlocks: [buildRotationBlock({ endDate: '2027-04-03' })] });
    await press('Repeat until…');

    await press(/^The end of the rotation/);
    await press('Save 7 shifts');

    expect(listShiftSummaries(app).slice(2)).toEqual([
        '2027-03-26 day',
        '2027-03-27 night',
        '2027-03-30 day',
        '2027-03-31 night',
        '2027-04-03 day',
    ]);
});

test('continues a cycle to a picked date', async () => {
    const app = await selectCycle();
    await press('Repeat until…');

    await pickValue(/^Another date/, '2027-03-26');
    await press('Save 3 shifts');

    expect(listShiftSummaries(app).at(-1)).toBe('2027-03-26 day');
});

test('does not offer the end of the rotation without one', async () => {
    await selectCycle();

    await press('Repeat until…');

    expect(screen.getByText('The end of the month')).toBeOnTheScreen();
    expect(screen.queryByText('The end of the rotation')).not.toBeOnTheScreen();
});

test('reverts a repeat in one step', async () => {
    await selectCycle();
    await press('Repeat until…');
    await press(/^The end of the month/);

    await press('Undo the last step');

    expect(screen.getByLabelText('Save 2 shifts')).toBeOnTheScreen();
});

test('repeats a week that was saved earlier', async () => {
    await openQuickFill({ shifts: [buildShift({ date: '2027-03-15', type: 'night' })] });
    await press('Repeat');
    await pressDays('2027-03-13', '2027-03-19');
    await press('Repeat until…');

    await press(/^The end of the month/);

    expect(screen.getByLabelText('Monday 22 March, Night, New: Night')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save 2 shifts')).toBeOnTheScreen();
});

test('refuses to repeat days without shifts', async () => {
    await openQuickFill();
    await press('Repeat');

    await pressDays('2027-03-13', '2027-03-19');

    expect(screen.getByText('These days have no shifts to repeat.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Repeat until…')).toBeDisabled();
});

test('keeps the days when Repeat is cancelled', async () => {
    await selectCycle();

    await press('Cancel');

    expect(screen.getByLabelText('Save 2 shifts')).toBeOnTheScreen();
});
