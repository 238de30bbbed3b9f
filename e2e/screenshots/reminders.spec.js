import { t } from '../../src/i18n';
import { press, startsWith } from '../support/controls';
import { buildEmptyScenario, buildSeedScenario, test } from '../support/screenshotTest';

const SIDE_BY_SIDE_VIEWPORT = { width: 860, height: 844 };

test('permission offer', async ({ page, openScenario, capture }) => {
    await openScenario({
        ...buildEmptyScenario(),
        notifications: { permission: 'undetermined', promptResult: 'denied' },
    });
    await press(page, t('shifts.add'));
    await press(page, t('shifts.save'));
    await capture('01-offer');
    await press(page, t('reminders.offer.accept'));
    await press(page, t('shifts.add'));
    await press(page, t('common.shiftTypes.night'), 'radio');
    await page.getByText(t('reminders.openSettings')).scrollIntoViewIfNeeded();
    await capture('02-editor-denied');
});

test('a new phone', async ({ openScenario, capture }) => {
    await openScenario({ ...buildSeedScenario(), notifications: { permission: 'undetermined' } });
    await capture('10-new-phone');
});

test('settings', async ({ page, openScenario, capture }) => {
    await openScenario({ ...buildSeedScenario(), notifications: { hasExactAlarmSetting: true } });
    await press(page, t('common.settings'));
    await press(page, startsWith(t('reminders.settings.clockIns')), 'switch');
    await capture('03-settings');
    await press(page, startsWith(t('reminders.settings.defaultReminder')));
    await capture('04-default-reminder');
    await press(page, t('common.cancel'));
    await page.evaluate(() => window.wardiya.services.notifications.setPermission('denied'));
    await capture('05-settings-denied');
});

test.describe('home screen preview', () => {
    test.use({ viewport: SIDE_BY_SIDE_VIEWPORT });

    test('on duty', async ({ page, openScenario, capture }) => {
        await openScenario();
        await capture('06-widgets');
        await page.clock.fastForward('34:00:00');
        await capture('07-fired-reminder');
    });

    test('off today', async ({ openScenario, capture }) => {
        await openScenario(buildEmptyScenario());
        await capture('08-widgets-off');
    });

    test('signed out', async ({ openScenario, capture }) => {
        await openScenario({ userId: null });
        await capture('09-widgets-signed-out');
    });
});
