import { toLocalDate } from '../src/domain/dates';
import { t } from '../src/i18n';
import { getDayCells, press } from './support/controls';
import { createIntern, expect, test } from './support/emulatorTest';

// With weeks that start on Saturday, January 2027 has six rows.
const NOW = toLocalDate('2027-01-13');
const LAST_DATE = '2027-01-31';

let page;

test.beforeEach(async ({ openDevice }) => {
    page = await openDevice({ user: await createIntern(), now: NOW });
    await page.setViewportSize({ width: 360, height: 640 });
});

test('the Calendar shows a six-week month without scrolling', async () => {
    await expect(getDayCells(page, LAST_DATE)).toBeInViewport({ ratio: 1 });
});

test('Quick fill shows a six-week month without scrolling', async () => {
    await press(page, t('calendar.quickFill'));
    await page.getByText(t('calendar.quickFill'), { exact: true }).waitFor();

    await expect(getDayCells(page, LAST_DATE).last()).toBeInViewport({ ratio: 1 });
});
