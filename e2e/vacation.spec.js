import { toLocalDate } from '../src/domain/dates';
import { t } from '../src/i18n';
import { press } from './support/controls';
import { createIntern, expect, test } from './support/emulatorTest';
import { pressDays } from './support/monthGrid';

const NOW = toLocalDate('2027-03-10');

test('a three-day range leaves 7 of 10 days, also on a second device', async ({ openDevice }) => {
    const user = await createIntern({ profile: { vacationAllowance: { year1: 10, year2: 10 } } });
    const page = await openDevice({ user, now: NOW });
    await press(page, t('common.tabs.Vacation'), 'tab');

    await press(page, t('vacation.add'));
    await pressDays(page, '2027-03', [15, 17]);
    await press(page, t('vacation.save', { count: 3 }));

    await expect(page.getByLabel(/^7 days remaining, Used 3, Allowance 10/)).toBeVisible();
    const secondPage = await openDevice({ user, now: NOW });
    await press(secondPage, t('common.tabs.Vacation'), 'tab');
    await expect(secondPage.getByLabel(/^7 days remaining/)).toBeVisible();
});
