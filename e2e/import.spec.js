import { buildWorkbook } from '../dev/testing/rosterFiles';
import { toLocalDate } from '../src/domain/dates';
import { t } from '../src/i18n';
import { getControl, press } from './support/controls';
import { createIntern, expect, test } from './support/emulatorTest';
import { chooseFile, openImport } from './support/rosterImport';
import { startTapCounter } from './support/tapCounter';

const MAX_TAP_COUNT = 6;
// The page does not see the tap on the file in the system's picker.
const SYSTEM_PICKER_TAP_COUNT = 1;
const SHIFT_COUNT = 20;
const ROSTER_NAME = 'سلمى حسن';

const DAYS = Array.from({ length: 30 }, (_, index) => index + 1);
const WORKBOOK = buildWorkbook({
    Rota: [
        ['جدول الامتياز - أبريل 2027'],
        ['التاريخ', 'نهاري', 'سهر'],
        ...DAYS.map((day) => [day, day % 3 === 1 ? ROSTER_NAME : 'عمر فريد', day % 3 === 2 ? ROSTER_NAME : 'نور سامي']),
    ],
});

// A click is lost when its button moves between press and release, as it does while a screen slides in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function openCalendar(openDevice) {
    const user = await createIntern();
    return openDevice({ user, now: toLocalDate('2027-03-25') });
}

/** The roster spells the name in Arabic and the profile does not, so the app has to ask. */
async function importWorkbook(page) {
    await openImport(page);
    await chooseFile(page, 'roster.xlsx', WORKBOOK);
    await press(page, ROSTER_NAME, 'radio');
    await press(page, t('roster.add', { count: SHIFT_COUNT }));
    await expect(page.getByText(t('roster.added', { count: SHIFT_COUNT }))).toBeVisible();
}

test('a roster file takes at most six taps from the Calendar', async ({ openDevice }) => {
    const page = await openCalendar(openDevice);
    const getTapCount = await startTapCounter(page);

    await importWorkbook(page);

    await expect(getControl(page, /April, (Day|Night)$/)).toHaveCount(SHIFT_COUNT);
    expect((await getTapCount()) + SYSTEM_PICKER_TAP_COUNT).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('importing a file twice adds nothing', async ({ openDevice }) => {
    const page = await openCalendar(openDevice);
    await importWorkbook(page);

    await openImport(page);
    await chooseFile(page, 'roster.xlsx', WORKBOOK);
    await expect(page.getByText(t('roster.upToDate'))).toBeVisible();
    await press(page, t('roster.showCalendar'));

    await expect(getControl(page, /April, (Day|Night)$/)).toHaveCount(SHIFT_COUNT);
});
