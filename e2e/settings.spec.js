import { randomUUID } from 'node:crypto';

import { getAdminAuth, readUserDocuments } from '../dev/emulators/admin';
import { buildSharedShiftDocument } from '../dev/seed/serverDocuments';
import { buildClockIn, buildRotationBlock, buildShift, buildVacationDay } from '../dev/testing/factories';
import { getMonthKey, toDateKey } from '../src/domain/dates';
import { RECORD_SCHEMAS } from '../src/domain/recordSchemas';
import { SHIFT_TYPES } from '../src/domain/shifts';
import { t } from '../src/i18n';
import { formatDate } from '../src/i18n/format';
import { getControl, press, startsWith } from './support/controls';
import { createIntern, expect, test } from './support/emulatorTest';

const TAB_NAMES = ['Calendar', 'Attendance', 'Stats', 'Vacation'];
const USER_COLLECTIONS = [...Object.keys(RECORD_SCHEMAS), 'sharedShifts', 'deviceTokens'];
const MONTH_KEY = getMonthKey(toDateKey(new Date()));
const DATES_BY_TYPE = { day: `${MONTH_KEY}-10`, night: `${MONTH_KEY}-12`, dayWork: `${MONTH_KEY}-14` };
const MAX_DARK_BRIGHTNESS = 0.3;

function buildDocuments(userId) {
    const shifts = SHIFT_TYPES.map((type) => buildShift({ id: randomUUID(), userId, type, date: DATES_BY_TYPE[type] }));
    return {
        shifts,
        sharedShifts: shifts.map(buildSharedShiftDocument),
        clockIns: [buildClockIn({ userId })],
        vacationDays: [buildVacationDay({ userId, date: '2027-04-20' })],
        rotationBlocks: [buildRotationBlock({ id: randomUUID(), userId })],
    };
}

/** Resolves to the mean brightness, from 0 to 1, of the pixels on screen. */
async function measureBrightness(page) {
    const screenshot = await page.screenshot();
    return page.evaluate(async (base64) => {
        const image = new Image();
        image.src = `data:image/png;base64,${base64}`;
        await image.decode();
        const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
        context.drawImage(image, 0, 0);
        const { data } = context.getImageData(0, 0, image.width, image.height);
        const colorValues = data.filter((_, index) => index % 4 !== 3);
        return colorValues.reduce((sum, value) => sum + value, 0) / colorValues.length / 255;
    }, screenshot.toString('base64'));
}

function readDeviceStorage(page) {
    return page.evaluate(() => JSON.stringify({ ...window.localStorage }));
}

async function selectDarkTheme(page) {
    await press(page, t('common.settings'));
    await press(page, t('settings.themes.dark'), 'radio');
    await press(page, t('common.back'));
}

async function deleteAccount(page) {
    await press(page, t('common.settings'));
    await press(page, t('account.deletion.title'));
    await press(page, t('account.deletion.submit'));
    await press(page, t('account.deletion.confirm'));
    await getControl(page, t('auth.signIn')).waitFor();
}

test('every tab renders dark', async ({ openDevice }) => {
    const page = await openDevice({ user: await createIntern({ buildDocuments }) });
    expect(await measureBrightness(page)).toBeGreaterThan(MAX_DARK_BRIGHTNESS);

    await selectDarkTheme(page);

    for (const tabName of TAB_NAMES) {
        await press(page, t(`common.tabs.${tabName}`), 'tab');
        await expect(getControl(page, t(`common.tabs.${tabName}`), 'tab')).toHaveAttribute('aria-selected', 'true');
        expect(await measureBrightness(page), tabName).toBeLessThan(MAX_DARK_BRIGHTNESS);
    }
});

test('shift types stay readable by label in the dark theme', async ({ openDevice }) => {
    const page = await openDevice({ user: await createIntern({ buildDocuments }) });

    await selectDarkTheme(page);

    for (const [type, date] of Object.entries(DATES_BY_TYPE)) {
        const dayCell = getControl(page, startsWith(formatDate(date, 'long')));
        await expect(dayCell.getByText(t(`common.chips.${type}`), { exact: true })).toBeVisible();
    }
});

test('account deletion leaves nothing on the server', async ({ openDevice }) => {
    const user = await createIntern({ buildDocuments });

    await deleteAccount(await openDevice({ user }));

    for (const collectionName of USER_COLLECTIONS) {
        expect(await readUserDocuments(collectionName, user.id), collectionName).toEqual([]);
    }
    await expect(getAdminAuth().getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('account deletion leaves nothing in the storage of the device', async ({ openDevice }) => {
    const user = await createIntern({ buildDocuments });
    const page = await openDevice({ user });
    await expect.poll(() => readDeviceStorage(page)).toContain(`${user.id}/records/shifts`);

    await deleteAccount(page);

    await expect.poll(() => readDeviceStorage(page)).not.toContain(user.id);
});

test('account deletion signs out and clears a second device', async ({ openDevice }) => {
    const user = await createIntern({ buildDocuments });
    const secondPage = await openDevice({ user });

    await deleteAccount(await openDevice({ user }));

    await expect(getControl(secondPage, t('auth.signIn'))).toBeVisible();
    await expect.poll(() => readDeviceStorage(secondPage)).not.toContain(user.id);
});
