import { createUniqueEmail, createUser, getAdminAuth, writeDocuments } from '../dev/emulators/admin';
import { readLatestCode } from '../dev/emulators/mailbox';
import { buildProfile } from '../dev/testing/factories';
import { t } from '../src/i18n';
import { getControl, press, typeText } from './support/controls';
import { createIntern, expect, signIn, test } from './support/emulatorTest';

function getCalendarTab(page) {
    return getControl(page, t('common.tabs.Calendar'), 'tab');
}

/** Resolves to the code in the e-mail that the SMTP sink received. */
async function requestCode(page, email) {
    await typeText(page, t('auth.email'), email);
    await press(page, t('auth.methods.code'), 'radio');
    await press(page, t('auth.code.send'));
    await getControl(page, t('auth.code.label'), 'textbox').waitFor();
    return readLatestCode(email);
}

test('keeps a password session across a reload', async ({ openDevice }) => {
    const page = await openDevice({ user: await createIntern() });

    await page.reload();

    await expect(getCalendarTab(page)).toBeVisible();
});

test('reports a wrong password and keeps the address', async ({ openDevice }) => {
    const { email } = await createIntern();
    const page = await openDevice();

    await signIn(page, { email, password: 'another-password' });

    await expect(page.getByText(t('errors.wrongPassword'))).toBeVisible();
    await expect(getControl(page, t('auth.email'), 'textbox')).toHaveValue(email);
});

test('creates an account and opens onboarding', async ({ openDevice }) => {
    const email = createUniqueEmail();
    const page = await openDevice();

    await press(page, t('auth.createAccount.title'));
    await getControl(page, t('auth.createAccount.submit')).waitFor();
    await typeText(page, t('auth.email'), email);
    await typeText(page, t('auth.password'), 'long-password');
    await press(page, t('auth.createAccount.submit'));

    await expect(page.getByText(t('onboarding.nameHint'))).toBeVisible();
    expect(await getAdminAuth().getUserByEmail(email)).toMatchObject({ email });
});

test('signs in with the e-mailed code', async ({ openDevice }) => {
    const { email } = await createIntern();
    const page = await openDevice();
    const code = await requestCode(page, email);

    await page.keyboard.type(code);

    await expect(getCalendarTab(page)).toBeVisible();
});

test('reports a wrong code', async ({ openDevice }) => {
    const page = await openDevice();
    const code = await requestCode(page, createUniqueEmail());

    await typeText(page, t('auth.code.label'), code === '000000' ? '111111' : '000000');

    await expect(page.getByText(t('errors.wrongCode'))).toBeVisible();
});

test('accepts the password set after a code sign-in to a never-verified account', async ({ openDevice }) => {
    const { id, email } = await createUser({ emailVerified: false });
    await writeDocuments({ profiles: [buildProfile({ userId: id })] });
    const firstPage = await openDevice();
    await typeText(firstPage, t('auth.code.label'), await requestCode(firstPage, email));
    await typeText(firstPage, t('auth.password'), 'new-password');
    await press(firstPage, t('auth.setPassword.submit'));
    await getCalendarTab(firstPage).waitFor();

    const secondPage = await openDevice();
    await signIn(secondPage, { email, password: 'new-password' });

    await expect(getCalendarTab(secondPage)).toBeVisible();
});
