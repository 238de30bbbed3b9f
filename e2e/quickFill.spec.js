import { toLocalDate } from '../src/domain/dates';
import { t } from '../src/i18n';
import { getControl, press } from './support/controls';
import { createIntern, expect, test } from './support/emulatorTest';
import { pressDays } from './support/monthGrid';
import { startTapCounter } from './support/tapCounter';

const MAX_TAP_COUNT = 25;

test('enters 20 shifts of three types from the Calendar in at most 25 taps', async ({ openDevice }) => {
    // A new user's count is the highest, because the first save also offers reminders.
    const notifications = { permission: 'undetermined' };
    const page = await openDevice({ user: await createIntern(), now: toLocalDate('2027-03-10'), notifications });
    await page.setViewportSize({ width: 360, height: 640 });
    const getTapCount = await startTapCounter(page);

    await press(page, t('calendar.quickFill'));
    await getControl(page, t('quickFill.repeat')).waitFor();
    await pressDays(page, '2027-03', [1, 4, 8, 13, 17, 22, 27]);
    await press(page, t('common.shiftTypes.night'), 'radio');
    await pressDays(page, '2027-03', [2, 6, 11, 15, 20, 24, 29]);
    await press(page, t('common.shiftTypes.dayWork'), 'radio');
    await pressDays(page, '2027-03', [3, 9, 14, 18, 23, 31]);
    await press(page, t('quickFill.save', { count: 20 }));
    await press(page, t('reminders.offer.accept'));

    await expect(getControl(page, / March, Day$/)).toHaveCount(7);
    await expect(getControl(page, / March, Night$/)).toHaveCount(7);
    await expect(getControl(page, / March, Day work$/)).toHaveCount(6);
    expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
