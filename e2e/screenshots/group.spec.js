import { buildGroupDocuments } from '../../dev/testing/groupFixtures';
import { t } from '../../src/i18n';
import { press, startsWith, typeText } from '../support/controls';
import { buildEmptyScenario, buildSeedScenario, test } from '../support/screenshotTest';

test('owner', async ({ page, openScenario, capture }) => {
    await openScenario();
    await press(page, t('calendar.group'));
    await page.getByRole('switch').nth(2).click();
    await capture('01-members');
    await press(page, t('group.leave'));
    await capture('02-leave');
    await press(page, t('common.cancel'));
    await press(page, t('group.settings'));
    await capture('03-settings');
    await press(page, t('group.regenerate'));
    await capture('04-regenerate');
    await press(page, t('common.cancel'));
    await page
        .getByRole('button', { name: startsWith(t('group.remove')) })
        .first()
        .click();
    await capture('05-remove');
});

test('no group', async ({ page, openScenario, capture }) => {
    await openScenario(buildEmptyScenario());
    await press(page, t('calendar.group'));
    await capture('06-empty');
    await press(page, t('group.join'));
    await typeText(page, t('group.inviteCode'), 'ZX42QP');
    await press(page, t('group.joinConfirm'));
    await capture('07-wrong-code');
    await press(page, t('common.close'));
    await press(page, t('group.create'));
    await press(page, t('group.createConfirm'));
    await capture('08-name-missing');
});

test('member with long names', async ({ page, openScenario, capture }) => {
    const { userId } = buildSeedScenario();
    const names = {
        owner: 'Abdelrahman Mohamed Abdelaziz Elsharkawy',
        [userId]: 'Salma Hassan',
        member: 'نور الهدى عادل',
    };
    const { group } = buildGroupDocuments({ names, name: 'Cardiothoracic Surgery Unit 12' });
    await openScenario(buildEmptyScenario({ profile: { groupId: group.id }, groups: [group] }));
    await press(page, t('calendar.group'));
    await capture('09-member');
});

test('never loaded', async ({ page, openScenario, capture }) => {
    await openScenario({ ...buildSeedScenario(), isOnline: false });
    await press(page, t('calendar.group'));
    await capture('10-not-loaded');
});
