import { buildRotationBlock, buildShift } from '../../dev/testing/factories';
import { t } from '../../src/i18n';
import { getDayCell, pickValue, press, startsWith, typeText } from '../support/controls';
import { TODAY, buildEmptyScenario, buildSeedScenario, test } from '../support/screenshotTest';

const LONG_DEPARTMENT = 'Paediatric Cardiothoracic Intensive Care';

test('full calendar', async ({ page, openScenario, capture }) => {
    await openScenario();
    await capture('01-month');
    await press(page, t('calendar.views.week'), 'radio');
    await capture('02-week');
    await getDayCell(page, TODAY).click();
    await capture('03-day');
    await press(page, t('common.edit'));
    await capture('04-editor');
    await press(page, startsWith(t('shifts.department')));
    await capture('05-department');
    await press(page, t('common.cancel'));
    await press(page, t('common.delete'));
    await capture('06-delete');
    await press(page, t('shifts.deleteShift'));
    await capture('07-undo');
});

test('editor errors', async ({ page, openScenario, capture }) => {
    await openScenario();
    await press(page, t('shifts.add'));
    await press(page, t('common.shiftTypes.dayWork'), 'radio');
    await pickValue(page, startsWith(t('shifts.start')), '10:00');
    await capture('08-editor-overlap');
    await typeText(page, t('shifts.note'), 'Hand over the labour ward. '.repeat(8));
    await page.getByText(t('validation.noteLength')).scrollIntoViewIfNeeded();
    await capture('09-editor-note');
    await press(page, t('common.close'));
    await capture('10-discard');
});

test('empty calendar', async ({ page, openScenario, capture }) => {
    await openScenario(buildEmptyScenario());
    await capture('11-empty-month');
    await press(page, t('calendar.views.week'), 'radio');
    await capture('12-empty-week');
    await getDayCell(page, TODAY).click();
    await capture('13-empty-day');
});

test('offline with a group', async ({ page, openScenario, capture }) => {
    await openScenario(buildSeedScenario());
    await press(page, t('calendar.views.week'), 'radio');
    await page.evaluate(() => window.wardiya.services.network.setOnline(false));
    await capture('14-offline-week');
    await press(page, t('common.previousWeek'));
    await capture('15-offline-not-loaded');
});

test('long texts, overlapping shifts and a refused record', async ({ page, openScenario, capture }) => {
    const { userId } = buildSeedScenario();
    const fields = { userId, date: TODAY, department: LONG_DEPARTMENT };
    const shifts = [
        buildShift({ ...fields, type: 'dayWork', note: 'Check the potassium of bed 4 before the round. '.repeat(4) }),
        buildShift({ ...fields, type: 'night', start: '13:00' }),
    ];
    const block = buildRotationBlock({ ...fields, startDate: '2026-12-01', endDate: '2027-02-01' });
    await openScenario(buildEmptyScenario({ shifts, rotationBlocks: [block] }));
    await capture('16-long-month');
    await getDayCell(page, TODAY).click();
    await capture('17-long-day');
    await page.evaluate(() => window.wardiya.backend.refuseWrites(true));
    await page
        .getByRole('button', { name: t('shifts.cancelShift') })
        .first()
        .click();
    await capture('18-refused');
});
