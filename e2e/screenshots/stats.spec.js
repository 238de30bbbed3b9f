import { buildShift } from '../../dev/testing/factories';
import { t } from '../../src/i18n';
import { press } from '../support/controls';
import { buildEmptyScenario, buildSeedScenario, test } from '../support/screenshotTest';

test('full stats', async ({ page, openScenario, capture }) => {
    await openScenario();
    await press(page, t('common.tabs.Stats'), 'tab');
    await capture('01-month');
    await page.mouse.move(180, 300);
    await page.mouse.wheel(0, 600);
    await capture('02-rate');
    await press(page, t('sharing.export'));
    await capture('03-export');
});

test('an empty month and a future month', async ({ page, openScenario, capture }) => {
    const { userId } = buildSeedScenario();
    const shifts = [1, 2, 3, 4, 5, 6].map((day) =>
        buildShift({ userId, date: `2027-02-0${day}`, type: day === 6 ? 'night' : 'day' }),
    );
    await openScenario(buildEmptyScenario({ shifts }));
    await press(page, t('common.tabs.Stats'), 'tab');
    await capture('04-empty');
    await press(page, t('common.nextMonth'));
    await capture('05-future-month');
});
