import { buildClockIn, buildShift } from '../dev/testing/factories';
import { toLocalDate } from '../src/domain/dates';
import { t } from '../src/i18n';
import { getControl, press, startsWith } from './support/controls';
import { createIntern, expect, test } from './support/emulatorTest';
import { startSwipe } from './support/swipe';

const TODAY = '2027-03-10';
const NOW = toLocalDate(TODAY, '11:00');

async function openAttendance(openDevice, { buildDocuments, locale }) {
    const page = await openDevice({ user: await createIntern({ buildDocuments }), now: NOW, locale });
    await press(page, t('common.tabs.Attendance'), 'tab');
    return page;
}

function getMorningRows(page) {
    return getControl(page, startsWith(`${t('common.slots.morning')} ·`));
}

test('a second morning clock-in asks to replace the first', async ({ openDevice }) => {
    const page = await openAttendance(openDevice, {
        buildDocuments: (userId) => ({ shifts: [buildShift({ userId, id: `${userId}-1`, date: TODAY })] }),
    });

    await press(page, 'Log morning clock-in');
    await expect(getMorningRows(page)).toHaveCount(1);
    await page.clock.setSystemTime(toLocalDate(TODAY, '11:20'));
    await press(page, startsWith('Log morning clock-in'));
    await expect(getControl(page, 'Replace morning clock-in?', 'dialog')).toBeVisible();
    await press(page, 'Replace with the time now');

    await expect(getMorningRows(page)).toHaveText([/11:20/]);
});

test('three shift days and four clock-ins show 4 of 6', async ({ openDevice }) => {
    const page = await openAttendance(openDevice, {
        buildDocuments: (userId) => ({
            shifts: ['2027-03-07', '2027-03-08', '2027-03-11'].map((date) =>
                buildShift({ userId, id: `${userId}-${date}`, date }),
            ),
            clockIns: ['2027-03-07', '2027-03-08'].flatMap((date) =>
                ['morning', 'evening'].map((slot) => buildClockIn({ userId, date, slot })),
            ),
        }),
    });

    await expect(getControl(page, startsWith('This week'), 'group')).toContainText('4 of 6');
});

for (const locale of ['en-GB', 'ar-EG']) {
    test(`a swipe deletes a clock-in and Undo restores it in ${locale}`, async ({ openDevice }) => {
        const page = await openAttendance(openDevice, {
            locale,
            buildDocuments: (userId) => ({ clockIns: [buildClockIn({ userId, date: '2027-03-08' })] }),
        });

        const endSwipe = await startSwipe(page, getMorningRows(page));
        await endSwipe();
        await expect(page.getByText(t('attendance.emptyTitle'))).toBeVisible();
        await press(page, t('common.undo'));

        await expect(getMorningRows(page)).toHaveCount(1);
    });
}
