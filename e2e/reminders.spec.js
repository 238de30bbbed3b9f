import { readUserDocuments } from '../dev/emulators/admin';
import { FAKE_PUSH_TOKEN } from '../dev/standIns/push';
import { toLocalDate } from '../src/domain/dates';
import { getControl, press, startsWith } from './support/controls';
import { createIntern, expect, test } from './support/emulatorTest';

const TODAY = '2027-03-10';
const TODAY_LABEL = 'Wednesday 10 March';

const getRegion = (page, name) => getControl(page, name, 'region');
const toggleHomeScreen = (page) => press(page, 'Home screen preview');
const advanceClockTo = (page, time) => page.clock.pauseAt(toLocalDate(TODAY, time));

/** The profile's default reminder is one hour, so the reminder is due at 19:00. */
async function openWithNightShift(openDevice) {
    const page = await openDevice({ user: await createIntern(), now: toLocalDate(TODAY, '18:00') });
    await press(page, 'Add shift');
    await press(page, 'Night', 'radio');
    await press(page, 'Save shift');
    await expect(getControl(page, startsWith(TODAY_LABEL))).toHaveText('10N');
    return page;
}

test("the widget shows a new Night shift as today's", async ({ openDevice }) => {
    const page = await openWithNightShift(openDevice);

    await toggleHomeScreen(page);

    await expect(getRegion(page, 'Small widget')).toHaveText(/^TODAYNNight20:00–08:00/);
});

test('the notification appears one hour before the start', async ({ openDevice }) => {
    const page = await openWithNightShift(openDevice);
    await toggleHomeScreen(page);
    await advanceClockTo(page, '18:59');
    await expect(getRegion(page, 'Delivered notifications')).toHaveText('No reminder has fired.');

    await page.clock.runFor('01:01');

    await expect(getRegion(page, 'Delivered notifications')).toHaveText('Night shift in 1 hour20:00–08:00');
});

test('a deleted shift has no notification', async ({ openDevice }) => {
    const page = await openWithNightShift(openDevice);
    await press(page, startsWith(TODAY_LABEL));
    await press(page, 'Edit');
    await press(page, 'Delete');
    await press(page, 'Delete shift');
    await page.getByText('Shift deleted').waitFor();
    await toggleHomeScreen(page);

    await advanceClockTo(page, '19:01');

    await expect(getRegion(page, 'Pending notifications')).toHaveText('0 pending');
    await expect(getRegion(page, 'Delivered notifications')).toHaveText('No reminder has fired.');
});

test('a tapped notification opens its day', async ({ openDevice }) => {
    const page = await openWithNightShift(openDevice);
    await toggleHomeScreen(page);
    await page.clock.fastForward('01:00:00');

    await press(page, startsWith('Night shift in 1 hour'));

    await expect(getControl(page, TODAY_LABEL, 'heading')).toBeVisible();
});

test('the device token is stored from sign-in to sign-out', async ({ openDevice }) => {
    const user = await createIntern();
    const listTokens = async () => (await readUserDocuments('deviceTokens', user.id)).map(({ token }) => token);
    const page = await openDevice({ user });
    await expect.poll(listTokens).toEqual([FAKE_PUSH_TOKEN]);

    await press(page, 'Settings');
    await press(page, 'Sign out');
    await getControl(page.getByRole('dialog'), 'Sign out').click();

    await expect.poll(listTokens).toEqual([]);
});
