import { t } from '../../src/i18n';
import { getControl, press, typeText } from '../support/controls';
import { buildSeedScenario, test } from '../support/screenshotTest';

const USER = { id: 'intern', email: 'salma@example.com', password: 'screenshot-password', isVerified: false };
const SIGNED_OUT_SCENARIO = { users: [USER] };

test('password', async ({ page, openScenario, capture }) => {
    await openScenario(SIGNED_OUT_SCENARIO);
    await capture('01-sign-in');
    await press(page, t('auth.signIn'));
    await capture('02-field-errors');
    await typeText(page, t('auth.email'), USER.email);
    await typeText(page, t('auth.password'), 'another-password');
    await press(page, t('auth.signIn'));
    await capture('03-wrong-password');
    await press(page, t('auth.forgotPassword.title'));
    await capture('04-forgot-password');
    await press(page, t('auth.forgotPassword.submit'));
    await capture('05-link-sent');
    await press(page, t('auth.backToSignIn'));
    await press(page, t('auth.createAccount.title'));
    await capture('06-create-account');
    await typeText(page, t('auth.password'), 'another-password');
    await press(page, t('auth.showPassword'));
    await press(page, t('auth.createAccount.submit'));
    await capture('07-address-in-use');
});

test('e-mail code', async ({ page, openScenario, capture }) => {
    await openScenario({ ...SIGNED_OUT_SCENARIO, isOnline: false });
    await typeText(page, t('auth.email'), USER.email);
    await press(page, t('auth.methods.code'), 'radio');
    await press(page, t('auth.code.send'));
    await capture('08-no-network');
    await page.evaluate(() => window.wardiya.services.network.setOnline(true));
    await press(page, t('auth.code.send'));
    await typeText(page, t('auth.code.label'), '481');
    await capture('09-code');
    await typeText(page, t('auth.code.label'), '481902');
    await capture('10-wrong-code');
    const code = await page.evaluate((email) => window.wardiya.backend.getLatestCode(email), USER.email);
    await typeText(page, t('auth.code.label'), code);
    await capture('11-set-password');
});

test('profile check', async ({ page, openScenario, capture }) => {
    await openScenario({ ...buildSeedScenario(), documents: {}, isHanging: true });
    await capture('12-checking');
    await page.evaluate(() => window.wardiya.services.network.setOnline(false));
    await getControl(page, t('common.retry')).waitFor();
    await capture('13-retry');
});
