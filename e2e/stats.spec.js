import { readFile } from 'node:fs/promises';

import { buildShift } from '../dev/testing/factories';
import { toLocalDate } from '../src/domain/dates';
import { getControl, press, startsWith } from './support/controls';
import { createIntern, expect, test } from './support/emulatorTest';

const SHIFTS = [
    { date: '2027-03-02', type: 'day' },
    { date: '2027-03-04', type: 'day' },
    { date: '2027-03-15', type: 'night' },
    { date: '2027-03-18', type: 'dayWork', status: 'cancelled' },
];

async function openStats(openDevice) {
    const user = await createIntern({
        buildDocuments: (userId) => ({
            shifts: SHIFTS.map((fields) => buildShift({ ...fields, userId, id: `${userId}-${fields.date}` })),
        }),
    });
    const page = await openDevice({ user, now: toLocalDate('2027-03-10') });
    await press(page, 'Stats', 'tab');
    await getControl(page, startsWith('Total shifts'), 'group').waitFor();
    return page;
}

test('the total is 3 and the breakdown 2/1/0', async ({ openDevice }) => {
    const page = await openStats(openDevice);

    await expect(getControl(page, startsWith('Total shifts'), 'group')).toHaveText('3Total shifts · 36 h');
    await expect(getControl(page, /shifts?, \d+ h$/, 'img')).toHaveText(['2Day24 h', '1Night12 h', '0Day work0 h']);
});

test('exports the month as a calendar file', async ({ openDevice }) => {
    const page = await openStats(openDevice);
    const downloadPromise = page.waitForEvent('download');

    await press(page, 'Export');
    await press(page, startsWith('Calendar file'));

    const download = await downloadPromise;
    const content = await readFile(await download.path(), 'utf8');
    expect(content.match(/^SUMMARY:.*/gm)).toEqual([
        'SUMMARY:Day shift · Surgery',
        'SUMMARY:Day shift · Surgery',
        'SUMMARY:Night shift · Surgery',
    ]);
});
