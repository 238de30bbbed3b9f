import { t } from '../../src/i18n';
import { formatShiftType, joinList } from '../../src/i18n/format';
import { getControl, pickValue, press, startsWith } from '../support/controls';
import { buildEmptyScenario, test } from '../support/screenshotTest';

function scrollToEnd(page) {
    return getControl(page, t('account.deletion.title')).scrollIntoViewIfNeeded();
}

test('settings and its pages', async ({ page, openScenario, capture }) => {
    await openScenario();
    await press(page, t('common.settings'));
    await capture('01-settings');
    await press(page, startsWith(t('settings.language')));
    await capture('02-language');
    await press(page, t('common.cancel'));
    await press(page, startsWith(t('settings.weekStart')));
    await capture('03-week-start');
    await press(page, t('common.cancel'));
    await press(page, t('settings.shiftTimes.title'));
    await pickValue(page, startsWith(joinList([formatShiftType('night'), t('shifts.start')])), '22:00');
    await capture('04-shift-times');
    await press(page, t('common.save'));
    await scrollToEnd(page);
    await capture('05-settings-end');
    await press(page, t('account.privacy.title'));
    await capture('06-privacy');
    await press(page, t('common.back'));
    await press(page, t('account.deletion.title'));
    await capture('07-delete-account');
    await press(page, t('account.deletion.submit'));
    await capture('08-delete-confirmation');
    await press(page, t('account.deletion.cancel'));
    await page.evaluate(() => window.wardiya.services.network.setOnline(false));
    await capture('09-delete-offline');
});

test('a long name, a refused change and no network', async ({ page, openScenario, capture }) => {
    await openScenario(buildEmptyScenario({ profile: { displayName: 'Abdelrahman Mohamed Abdelfattah Elsayed' } }));
    await press(page, t('common.settings'));
    await page.evaluate(() => window.wardiya.backend.refuseWrites(true));
    await press(page, startsWith(t('settings.weekStart')));
    await press(page, t('settings.weekdays.monday'), 'radio');
    await capture('10-refused-profile');
    await page.evaluate(() => window.wardiya.services.network.setOnline(false));
    await scrollToEnd(page);
    await capture('11-refused-offline');
    await press(page, t('account.signOut.action'));
    await capture('12-sign-out-pending');
});
