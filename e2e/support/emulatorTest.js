import { test as baseTest, expect } from '@playwright/test';

import { createUser, writeDocuments } from '../../dev/emulators/admin';
import { buildProfile } from '../../dev/testing/factories';
import { t } from '../../src/i18n';
import { loadApp } from './browserApp';
import { getControl, press, typeText } from './controls';

export { expect };

/** Creates an account with a profile. `buildDocuments(userId)` returns its other documents by collection. */
export async function createIntern({ profile, buildDocuments } = {}) {
    const user = await createUser();
    await writeDocuments({ profiles: [buildProfile({ userId: user.id, ...profile })], ...buildDocuments?.(user.id) });
    return user;
}

export async function signIn(page, { email, password }) {
    await typeText(page, t('auth.email'), email);
    await typeText(page, t('auth.password'), password);
    await press(page, t('auth.signIn'));
}

/**
 * Adds `openDevice({ user, now, locale, notifications })`, which opens the app on the emulators in a browser context
 * of its own and returns the page. With `user` it signs in and waits for the Calendar. `now` starts the page's clock
 * at that instant, after which `page.clock` controls it.
 */
export const test = baseTest.extend({
    async openDevice({ browser }, provide) {
        const contexts = [];
        const pageErrors = [];
        await provide(async ({ user, now, locale = 'en-GB', ...options } = {}) => {
            const context = await browser.newContext({ locale });
            contexts.push(context);
            const page = await context.newPage();
            page.on('pageerror', (error) => pageErrors.push(error.message));
            if (now) {
                await page.clock.install({ time: now });
            }
            await loadApp(page, { locale, portOffset: process.env.WARDIYA_PORT_OFFSET, ...options });
            if (user) {
                await signIn(page, user);
                await getControl(page, t('common.tabs.Calendar'), 'tab').waitFor();
            }
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
        expect(pageErrors).toEqual([]);
    },
});
