import { buildShift } from '../dev/testing/factories';
import { toDateKey } from '../src/domain/dates';
import { t } from '../src/i18n';
import { formatDate } from '../src/i18n/format';
import { addShift, getControl, getTodayCell, pickValue, press, startsWith } from './support/controls';
import { createIntern, expect, test } from './support/emulatorTest';

test('a Night shift added to an empty calendar shows the chip N', async ({ openDevice }) => {
    const page = await openDevice({ user: await createIntern() });
    await expect(page.getByText('No shifts yet — tap + to add')).toBeVisible();

    await addShift(page, 'night');

    await expect(getTodayCell(page).getByText('N', { exact: true })).toBeVisible();
});

test('Day work inside a Day shift is refused with the clash message', async ({ openDevice }) => {
    const today = toDateKey(new Date());
    const user = await createIntern({
        buildDocuments: (userId) => ({ shifts: [buildShift({ userId, id: `${userId}-day`, date: today })] }),
    });
    const page = await openDevice({ user });
    await getTodayCell(page).getByText('D', { exact: true }).waitFor();

    await press(page, t('shifts.add'));
    await press(page, 'Day work', 'radio');
    await pickValue(page, startsWith('Starts'), '10:00');
    await press(page, 'Save shift');

    await expect(
        page.getByText(`Not saved. It clashes with your Day shift on ${formatDate(today)}, 08:00–20:00.`),
    ).toBeVisible();
    await expect(getControl(page, 'New shift', 'heading')).toBeVisible();
});

test('a shift added offline reaches a second device after reconnection', async ({ openDevice }) => {
    const user = await createIntern();
    const firstPage = await openDevice({ user });
    const secondPage = await openDevice({ user });
    const secondChip = getTodayCell(secondPage).getByText('N', { exact: true });

    await firstPage.context().setOffline(true);
    await addShift(firstPage, 'night');
    await expect(firstPage.getByText('Offline — changes will sync').first()).toBeVisible();
    await expect(getTodayCell(firstPage).getByText('N', { exact: true })).toBeVisible();
    await expect(secondChip).toBeHidden();
    await firstPage.context().setOffline(false);

    await expect(secondChip).toBeVisible();
    await expect(firstPage.getByText('Offline — changes will sync')).toBeHidden();
});

test('a tap above Day detail closes it', async ({ openDevice }) => {
    const page = await openDevice({ user: await createIntern() });
    await getTodayCell(page).click();
    const emptyRow = page.getByText('No shift on this day');
    await emptyRow.click({ trial: true });

    await page.touchscreen.tap(195, 100);

    await expect(emptyRow).toHaveCount(0);
});
