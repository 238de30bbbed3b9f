import { buildRotationBlock, buildShift, buildVacationDay } from '../../dev/testing/factories';
import { t } from '../../src/i18n';
import { press, startsWith } from '../support/controls';
import { pressDays } from '../support/monthGrid';
import { buildEmptyScenario, buildSeedScenario, test } from '../support/screenshotTest';

function buildScenario() {
    const { userId } = buildSeedScenario();
    return buildEmptyScenario({
        shifts: [
            buildShift({ userId, date: '2027-01-02' }),
            buildShift({ userId, date: '2027-01-04', type: 'night' }),
            buildShift({ userId, date: '2027-01-17', type: 'dayWork' }),
        ],
        vacationDays: [buildVacationDay({ userId, date: '2027-01-25' })],
        rotationBlocks: [buildRotationBlock({ userId, startDate: '2026-11-29', endDate: '2027-02-27' })],
    });
}

test('filling and repeating', async ({ page, openScenario, capture }) => {
    await openScenario(buildScenario());
    await press(page, t('calendar.quickFill'));
    await capture('01-start');
    await pressDays(page, '2027-01', [9]);
    await press(page, t('common.shiftTypes.night'), 'radio');
    await pressDays(page, '2027-01', [10]);
    await capture('02-new-days');
    await press(page, t('quickFill.import'));
    await capture('03-import-unsaved');
    await press(page, t('common.cancel'));
    await press(page, t('quickFill.repeat'));
    await capture('04-repeat-empty');
    await pressDays(page, '2027-01', [9, 12]);
    await capture('05-repeat-pattern');
    await press(page, t('quickFill.repeatUntil'));
    await capture('06-repeat-until');
    await press(page, startsWith(t('quickFill.untilMonthEnd')));
    await capture('07-flagged-days');
    await page.getByText(t('quickFill.legend')).scrollIntoViewIfNeeded();
    await capture('08-notices');
    await press(page, t('quickFill.save', { count: 11 }));
    await capture('09-saved');
    await press(page, t('calendar.quickFill'));
    await pressDays(page, '2027-01', [2]);
    await capture('10-already-saved');
});
