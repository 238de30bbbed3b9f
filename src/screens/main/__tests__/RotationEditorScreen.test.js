import { screen } from '@testing-library/react-native';

import { pickValue, press, typeText } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { buildTemplateBlocks, listSyncedBlocks } from '../../../../dev/testing/rotationFixtures';

/** Opens the editor from the button `name`, with the template's first three blocks saved. */
async function openEditor(name) {
    const app = await renderApp({ rotationBlocks: buildTemplateBlocks().slice(0, 3) });
    await press(/^Rotations,/);
    await press(name);
    return app;
}

test('adds a block of four weeks after the last one', async () => {
    const app = await openEditor('Add rotation');

    await typeText('Department', ' Urology ');
    await press('Save rotation');

    expect(listSyncedBlocks(app)[3]).toMatchObject({
        department: 'Urology',
        startDate: '2027-11-29',
        endDate: '2027-12-26',
        order: 3,
        source: 'manual',
    });
});

test('fills the department from the list', async () => {
    await openEditor('Add rotation');

    await press('Choose a department');
    await press('Psychiatry', 'radio');

    expect(screen.getByDisplayValue('Psychiatry')).toBeOnTheScreen();
});

test.each([
    ['', 'Enter a department.'],
    ['a'.repeat(41), 'Keep the department to 40 characters.'],
])('refuses the department "%s"', async (department, expectedMessage) => {
    const app = await openEditor(/^Surgery,/);

    await typeText('Department', department);
    await press('Save rotation');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listSyncedBlocks(app)[1].department).toBe('Surgery');
});

test('refuses a last day before the first day', async () => {
    const app = await openEditor(/^Surgery,/);

    await pickValue(/^Last day/, '2027-05-01');
    await press('Save rotation');

    expect(screen.getByText('The last day is before the first day.')).toBeOnTheScreen();
    expect(listSyncedBlocks(app)[1].endDate).toBe('2027-08-29');
});

test('keeps the length when the first day moves past the last day', async () => {
    await openEditor('Add rotation');

    await pickValue(/^First day/, '2028-02-01');

    expect(screen.getByLabelText('Last day, 28 Feb 2028')).toBeOnTheScreen();
});

test('marks a shortened template block as edited', async () => {
    await openEditor(/^Surgery,/);

    await press('Shorten by a week');
    await press('Save rotation');

    expect(screen.getByLabelText('Surgery, 31 May – 22 Aug, 12 weeks, Upcoming, Edited')).toBeOnTheScreen();
});

test('moves the later blocks by the days needed when the offer is accepted', async () => {
    const app = await openEditor(/^Internal Medicine,/);
    await press('Extend by a week');
    await press('Save rotation');
    expect(screen.getByText('Move later rotations by 7 days?')).toBeOnTheScreen();

    await press('Move and save');

    expect(listSyncedBlocks(app)).toMatchObject([
        { startDate: '2027-03-01', endDate: '2027-06-06' },
        { startDate: '2027-06-07', endDate: '2027-09-05' },
        { startDate: '2027-09-06', endDate: '2027-12-05' },
    ]);
});

test('saves nothing when the offer is declined', async () => {
    const app = await openEditor(/^Internal Medicine,/);
    await press('Extend by a week');
    await press('Save rotation');

    await press('Cancel');

    expect(screen.getByText('Overlaps Surgery')).toBeOnTheScreen();
    expect(listSyncedBlocks(app)[0].endDate).toBe('2027-05-30');
});

test('refuses an overlap with an earlier block and names it', async () => {
    const app = await openEditor(/^Surgery,/);

    await pickValue(/^First day/, '2027-05-30');
    await press('Save rotation');

    expect(screen.getByText('Overlaps Internal Medicine')).toBeOnTheScreen();
    expect(screen.getByText('Not saved. These dates overlap another rotation.')).toBeOnTheScreen();
    expect(listSyncedBlocks(app)[1].startDate).toBe('2027-05-31');
});

test('deletes the block and returns to the list', async () => {
    await openEditor(/^Surgery,/);

    await press('Delete rotation');

    expect(screen.getByText('Surgery deleted')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Move or delete/)).toHaveLength(2);
});

test('asks before discarding changes', async () => {
    await openEditor(/^Surgery,/);
    await press('Shorten by a week');

    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the typed department when storage fails', async () => {
    const app = await openEditor('Add rotation');
    await typeText('Department', 'Urology');
    app.services.storage.failWrites(true);

    await press('Save rotation');

    expect(screen.getByText('Not saved. Free some space on your phone and try again.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Urology')).toBeOnTheScreen();
});

test('shows a template department in Arabic and stores its English name', async () => {
    const app = await renderApp({ rotationBlocks: buildTemplateBlocks().slice(0, 2), deviceLanguage: 'ar' });
    await press(/^الراوندات/);
    await press(/^الجراحة،/);
    expect(screen.getByDisplayValue('الجراحة')).toBeOnTheScreen();

    await press('مد المدة أسبوعًا');
    await press('حفظ الراوند');

    expect(listSyncedBlocks(app)[1]).toMatchObject({ department: 'Surgery', endDate: '2027-09-05' });
});
