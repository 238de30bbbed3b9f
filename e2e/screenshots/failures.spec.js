import { t } from '../../src/i18n';
import { getControl, press, typeText } from '../support/controls';
import { buildEmptyScenario, buildSeedScenario, test } from '../support/screenshotTest';

const USER = { id: 'intern', email: 'salma@example.com', password: 'screenshot-password' };

test('unreadable storage', async ({ page, openScenario, capture }) => {
    await openScenario({ users: [USER] });
    await typeText(page, t('auth.email'), USER.email);
    await typeText(page, t('auth.password'), USER.password);
    await page.evaluate(() => {
        window.wardiya.services.storage.getAllKeys = () => Promise.reject(new Error('Read failed'));
    });
    await press(page, t('auth.signIn'));
    await page.getByText(t('auth.profileCheck.storage.title')).waitFor();
    await capture('01-unreadable-storage');
});

test('full storage', async ({ page, openScenario, capture }) => {
    await openScenario(buildEmptyScenario());
    await press(page, t('shifts.add'));
    await page.evaluate(() => window.wardiya.services.storage.failWrites(true));
    await press(page, t('shifts.save'));
    await page.getByText(t('errors.storageFailed')).waitFor();
    await capture('02-full-storage');
});

test('too many requests', async ({ page, openScenario, capture }) => {
    await openScenario({ users: [USER] });
    await typeText(page, t('auth.email'), USER.email);
    await press(page, t('auth.methods.code'), 'radio');
    await page.evaluate(() => window.wardiya.backend.refuseCallable('requestCode', 'tooManyRequests'));
    await press(page, t('auth.code.send'));
    await page.getByText(t('errors.tooManyRequests')).waitFor();
    await capture('03-too-many-requests');
});

test('account deletion that the server has not answered', async ({ page, openScenario, capture }) => {
    await openScenario();
    await press(page, t('common.settings'));
    await press(page, t('account.deletion.title'));
    await press(page, t('account.deletion.submit'));
    await page.evaluate(() => window.wardiya.backend.setHanging(true));
    await press(page, t('account.deletion.confirm'));
    await getControl(page, t('account.deletion.inProgress')).waitFor();
    await capture('04-deleting');
});

test('group that the server has not sent', async ({ page, openScenario, capture }) => {
    await openScenario({ ...buildSeedScenario(), isHanging: true });
    await press(page, t('calendar.group'));
    await capture('05-group-loading');
});

test('render error', async ({ page, openScenario, capture }) => {
    await openScenario();
    await getControl(page, t('common.settings')).waitFor();
    // Settings reads this stand-in's property as it renders.
    await page.evaluate(() => {
        Object.defineProperty(window.wardiya.services.appInfo, 'version', {
            get() {
                throw new Error('appInfo.version is unreadable');
            },
        });
    });
    await press(page, t('common.settings'));
    await page.getByText(t('common.crash.message')).waitFor();
    await capture('06-render-error');
});
