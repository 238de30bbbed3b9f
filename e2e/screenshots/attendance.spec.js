import { buildClockIn, buildShift } from '../../dev/testing/factories';
import { t } from '../../src/i18n';
import { formatDate } from '../../src/i18n/format';
import { getControl, pickValue, press, startsWith } from '../support/controls';
import { buildEmptyScenario, buildSeedScenario, test } from '../support/screenshotTest';
import { startSwipe } from '../support/swipe';

function openAttendance(page) {
    return press(page, t('common.tabs.Attendance'), 'tab');
}

test('full attendance', async ({ page, openScenario, capture }) => {
    await openScenario();
    await openAttendance(page);
    await capture('01-today');
    await press(page, startsWith(t('attendance.logSlot.morning')));
    await capture('02-replace');
    await pickValue(page, t('attendance.editTime'), '11:30');
    await capture('03-future-time');
    await press(page, t('common.cancel'));

    const row = getControl(page, startsWith(`${t('common.slots.evening')} ·`)).first();
    const endSwipe = await startSwipe(page, row);
    await capture('04-swipe');
    await endSwipe();
    await getControl(page, t('common.undo')).waitFor();
    await capture('05-deleted');
    await row.click();
    await capture('06-menu');
});

test('empty attendance', async ({ page, openScenario, capture }) => {
    await openScenario(buildEmptyScenario());
    await openAttendance(page);
    await capture('07-empty');
});

test('missed slots, long texts and a refused clock-in', async ({ page, openScenario, capture }) => {
    const { userId } = buildSeedScenario();
    const fields = { userId, type: 'night', department: 'Paediatric Cardiothoracic Intensive Care' };
    const shifts = ['2027-01-04', '2027-01-10', '2027-01-12'].map((date) => buildShift({ ...fields, date }));
    const clockIns = [buildClockIn({ userId, date: '2027-01-11', time: '08:10', manual: true })];
    await openScenario(buildEmptyScenario({ shifts, clockIns }));
    await openAttendance(page);
    await page.evaluate(() => window.wardiya.backend.refuseWrites(true));
    await press(page, t('attendance.logSlot.morning'));
    await press(page, t('common.previousWeek'));
    await press(page, t('common.previousWeek'));
    await capture('08-refused');
    await page.getByTestId('clock-in-log').evaluate((list) => list.scrollBy(0, list.scrollHeight));
    await capture('09-missed');
    await press(page, t('common.tabs.Calendar'), 'tab');
    await press(page, startsWith(formatDate('2027-01-11', 'long')));
    await capture('10-day-detail');
});
