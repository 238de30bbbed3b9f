import { t } from '../../src/i18n';
import { formatDepartment } from '../../src/i18n/format';
import { getControl, press, startsWith, typeText } from '../support/controls';
import { buildSeedScenario, test } from '../support/screenshotTest';

function chooseProgramme(page, programme) {
    return press(page, startsWith(t(`onboarding.programmes.${programme}`)), 'radio');
}

test('onboarding', async ({ page, openScenario, capture }) => {
    await openScenario({ ...buildSeedScenario(), documents: {} });
    await getControl(page, t('common.continue')).waitFor();
    await capture('01-name');
    await press(page, t('common.continue'));
    await capture('02-name-error');
    await typeText(page, t('onboarding.name'), 'Salma Hassan');
    await press(page, t('common.continue'));

    const allowanceLabel = t('onboarding.allowanceOfYear', { year: 1 });
    await typeText(page, allowanceLabel, '75');
    await press(page, t('common.continue'));
    await capture('03-internship-errors');
    await typeText(page, allowanceLabel, '10');
    await chooseProgramme(page, 'other');
    await press(page, t('common.continue'));
    await capture('04-no-template');
    await press(page, t('common.back'));
    await chooseProgramme(page, 'kasrAini');
    await capture('05-internship');
    await press(page, '2', 'radio');
    await capture('06-move-start');
    await press(page, t('common.cancel'));

    await press(page, t('common.continue'));
    await capture('07-rotations');
    await press(page, startsWith(t('onboarding.firstDepartment')));
    await capture('08-first-department');
    await press(page, formatDepartment('Pediatrics'), 'radio');
    await capture('09-reordered');
    await press(page, t('common.back'));
    await chooseProgramme(page, 'ainShams');
    await press(page, t('common.continue'));
    await capture('10-rebuild');
});
