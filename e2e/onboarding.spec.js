import { createUser, readDocument, readUserDocuments } from '../dev/emulators/admin';
import { addDaysToDate, toDateKey } from '../src/domain/dates';
import { getTemplateBlocks } from '../src/domain/rotationTemplates';
import { t } from '../src/i18n';
import { getControl, pickValue, press, startsWith, typeText } from './support/controls';
import { expect, signIn, test } from './support/emulatorTest';

test('onboarding with Kasr Aini lists the template and shows the current block', async ({ openDevice }) => {
    // Day 101 of the internship is in week 2 of the second block.
    const internshipStart = addDaysToDate(toDateKey(new Date()), -100);
    const user = await createUser();
    const page = await openDevice();
    await signIn(page, user);

    await typeText(page, t('onboarding.name'), 'Salma Hassan');
    await press(page, t('common.continue'));
    await press(page, startsWith(t('onboarding.programmes.kasrAini')), 'radio');
    await pickValue(page, startsWith(t('onboarding.startDate')), internshipStart);
    await press(page, t('common.continue'));
    await press(page, t('onboarding.finish'));

    const banner = getControl(page, startsWith(t('calendar.rotations')));
    await expect(banner).toHaveAccessibleName(/^Rotations, Surgery, Week 2 of 13/);
    await banner.click();
    for (const { department } of getTemplateBlocks('kasrAini')) {
        await expect(getControl(page, startsWith(`${department},`))).toBeVisible();
    }
    await expect.poll(() => readUserDocuments('rotationBlocks', user.id)).toHaveLength(10);
    await expect
        .poll(() => readDocument('profiles', user.id))
        .toMatchObject({ programme: 'kasrAini', internshipStart });
});
