import { buildShift, buildVacationDay } from '../../dev/testing/factories';
import { t } from '../../src/i18n';
import { formatDate, formatDateRange } from '../../src/i18n/format';
import { getControl, pickValue, press, startsWith, typeText } from '../support/controls';
import { pressDays } from '../support/monthGrid';
import { buildEmptyScenario, buildSeedScenario, test } from '../support/screenshotTest';

const LONG_NOTE = 'My cousin’s wedding in Alexandria, then the family visit to Mansoura. '.repeat(2).trim();

function openVacationTab(page) {
    return press(page, t('common.tabs.Vacation'), 'tab');
}

test('both years', async ({ page, openScenario, capture }) => {
    await openScenario();
    await openVacationTab(page);
    await capture('01-year-1');
    await press(page, t('common.internshipYear', { year: 2 }), 'radio');
    await capture('02-empty-year');
});

test('adding days with every warning', async ({ page, openScenario, capture }) => {
    const { userId } = buildSeedScenario();
    await openScenario(
        buildEmptyScenario({
            profile: { vacationAllowance: { year1: 4, year2: 10 } },
            shifts: [
                buildShift({ userId, date: '2027-01-16', type: 'night' }),
                buildShift({ userId, date: '2027-01-19' }),
            ],
            vacationDays: [buildVacationDay({ userId, date: '2027-01-23' })],
        }),
    );
    await openVacationTab(page);
    await press(page, t('vacation.add'));
    await capture('03-editor');
    await pressDays(page, '2027-01', [17, 23]);
    await capture('04-range');
    await typeText(page, t('vacation.note'), LONG_NOTE);
    await press(page, formatDate('2027-01-22'), 'checkbox');
    await page.getByText(t('vacation.untickHint')).scrollIntoViewIfNeeded();
    await capture('05-preview');
    await pickValue(page, startsWith(t('vacation.endDate')), '2027-01-10');
    await capture('06-refused-range');
    await pickValue(page, startsWith(t('vacation.endDate')), '2027-01-23');
    await press(page, t('vacation.save', { count: 5 }));
    await capture('07-cancel-shifts');
    await page.evaluate(() => window.wardiya.backend.refuseWrites(true));
    await press(page, t('vacation.saveAndCancel', { count: 2 }));
    await capture('08-negative');
    await page.getByText(t('errors.syncRefused')).evaluate((element) => element.scrollIntoView());
    await capture('09-refused-record');
    const title = formatDateRange({ startDate: '2027-01-17', endDate: '2027-01-21' }, 'dayMonthLong');
    await getControl(page, startsWith(title)).click();
    await press(page, t('vacation.remove'));
    await capture('10-remove');
});
