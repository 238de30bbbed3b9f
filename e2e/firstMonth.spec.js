import { createUniqueEmail, getAdminAuth, readUserDocuments } from '../dev/emulators/admin';
import { toLocalDate } from '../src/domain/dates';
import { t } from '../src/i18n';
import { formatDepartment } from '../src/i18n/format';
import { getControl, getDayCell, press, startsWith, typeText } from './support/controls';
import { expect, test } from './support/emulatorTest';
import { pressDays } from './support/monthGrid';
import { openImport } from './support/rosterImport';

const ROSTERS = { 'en-GB': '2/3 Day\n4/3 Night\n9/3 Day work', 'ar-EG': '٢/٣ نهاري\n٤/٣ سهر\n٩/٣ صباحي' };

function openTab(page, routeName) {
    return press(page, t(`common.tabs.${routeName}`), 'tab');
}

async function signUp(page, email) {
    await press(page, new RegExp(t('auth.createAccount.title')));
    await typeText(page, t('auth.email'), email);
    await typeText(page, t('auth.password'), 'a-long-password');
    await press(page, t('auth.createAccount.submit'));
    await typeText(page, t('onboarding.name'), 'سلمى حسن');
    await press(page, t('common.continue'));
    await press(page, startsWith(t('onboarding.programmes.ainShams')), 'radio');
    await press(page, t('common.continue'));
    await press(page, t('onboarding.finish'));
}

async function importRoster(page, text) {
    await openImport(page);
    await typeText(page, t('roster.textLabel'), text);
    await press(page, t('roster.readText'));
    await press(page, t('roster.add', { count: 3 }));
}

async function logClockIn(page, slot, date, time) {
    await page.clock.setSystemTime(toLocalDate(date, time));
    await page.reload();
    await openTab(page, 'Attendance');
    await press(page, t(`attendance.logSlot.${slot}`));
    await page.getByText(t(`attendance.loggedToast.${slot}`, { time })).waitFor();
}

for (const [locale, rosterText] of Object.entries(ROSTERS)) {
    test(`a new intern's first weeks in ${locale}`, async ({ openDevice }) => {
        test.slow();
        const email = createUniqueEmail();
        const page = await openDevice({ locale, now: toLocalDate('2027-03-01') });

        await test.step('sign up', async () => {
            await signUp(page, email);
            await expect(getControl(page, new RegExp(formatDepartment('Internal Medicine')))).toBeVisible();
        });

        await test.step('import a roster', async () => {
            await importRoster(page, rosterText);
            await expect(getDayCell(page, '2027-03-04')).toContainText(t('common.chips.night'));
        });

        await test.step('clock in around a night, after missing a day', async () => {
            await logClockIn(page, 'evening', '2027-03-04', '19:50');
            await logClockIn(page, 'morning', '2027-03-05', '08:05');
            await expect(page.getByText(t('attendance.missedCount', { count: 2 })).first()).toBeVisible();
        });

        await test.step('read the stats', async () => {
            await openTab(page, 'Stats');
            await expect(page.getByText(t('stats.dueSoFar', { loggedSlotCount: 2, count: 4 }))).toBeVisible();
        });

        await test.step('take leave', async () => {
            await openTab(page, 'Vacation');
            await press(page, t('vacation.add'));
            await pressDays(page, '2027-03', [20, 21]);
            await press(page, t('vacation.save', { count: 2 }));
            await expect(page.getByLabel(startsWith(`8 ${t('vacation.remainingUnit', { count: 8 })}`))).toBeVisible();
        });

        await test.step('create a group', async () => {
            await openTab(page, 'Calendar');
            await press(page, t('calendar.group'));
            await press(page, t('group.create'));
            await typeText(page, t('group.name'), 'Ward 9');
            await press(page, t('group.createConfirm'));
            await expect(getControl(page, t('group.share'))).toBeVisible({ timeout: 30_000 });
            await press(page, t('common.back'));
        });

        await test.step('swap the first two rotations', async () => {
            await press(page, startsWith(t('calendar.rotations')));
            await press(page, t('rotations.menu', { department: formatDepartment('Surgery') }));
            await press(page, t('rotations.moveEarlier'));
            await press(page, t('common.back'));
            await expect(getControl(page, startsWith(t('calendar.rotations')))).toContainText(
                formatDepartment('Surgery'),
            );
        });

        await test.step('find the records on the server', async () => {
            const { uid } = await getAdminAuth().getUserByEmail(email);
            const collections = ['rotationBlocks', 'shifts', 'clockIns', 'vacationDays'];
            const countRecords = () =>
                Promise.all(collections.map(async (name) => (await readUserDocuments(name, uid)).length));
            await expect.poll(countRecords).toEqual([10, 3, 2, 2]);
        });
    });
}
