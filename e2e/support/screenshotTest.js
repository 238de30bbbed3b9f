import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';

import { buildSeedData } from '../../dev/seed/buildSeedData';
import { toLocalDate } from '../../src/domain/dates';
import { loadApp } from './browserApp';
import { SCREENSHOT_DIRECTORY } from './screenshotVariants';

export const TODAY = '2027-01-13';
const NOW = toLocalDate(TODAY, '09:41');

const ANIMATION_TIME_MS = 700;

/** The seeded intern's `{ users, documents, userId }`, on TODAY. */
export function buildSeedScenario() {
    const { users, documents } = buildSeedData(NOW);
    return { users, documents, userId: users[0].id };
}

/** The seeded intern with only a profile, plus `records` by collection, which become theirs. */
export function buildEmptyScenario({ profile, ...records } = {}) {
    const { users, documents, userId } = buildSeedScenario();
    const seededProfile = documents.profiles.find(({ id }) => id === userId);
    return { users, userId, documents: { profiles: [{ ...seededProfile, groupId: null, ...profile }], ...records } };
}

async function emulateSafeAreas(page) {
    const insets = page.viewportSize().height < 700 ? { top: 24, bottom: 0 } : { top: 47, bottom: 34 };
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Adds `openScenario(scenario)`, which takes `createScenario`'s options, and `capture(name)`. */
export const test = baseTest.extend({
    async openScenario({ page, locale }, provide) {
        const pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error.message));
        await emulateSafeAreas(page);
        await page.clock.setSystemTime(NOW);
        await provide((scenario = buildSeedScenario()) => loadApp(page, { locale, scenario }));
        expect(pageErrors).toEqual([]);
    },
    async capture({ page }, provide, { project, file }) {
        const directory = path.join(SCREENSHOT_DIRECTORY, project.name, path.basename(file, '.spec.js'));
        await provide(async (name) => {
            await page.waitForFunction(() => document.body.innerText.trim() !== '');
            await page.waitForTimeout(ANIMATION_TIME_MS);
            await page.screenshot({ path: path.join(directory, `${name}.png`) });
        });
    },
});
