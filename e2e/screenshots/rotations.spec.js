import { expect } from '@playwright/test';

import { buildRotationBlock } from '../../dev/testing/factories';
import { t } from '../../src/i18n';
import { formatDepartment } from '../../src/i18n/format';
import { getControl, pickValue, press, startsWith } from '../support/controls';
import { buildEmptyScenario, buildSeedScenario, test } from '../support/screenshotTest';

const LONG_DEPARTMENT = 'Paediatric Cardiothoracic Intensive Care';
const HOLD_TIME_MS = 500;

function openRotations(page) {
    return press(page, startsWith(t('calendar.rotations')));
}

function getHandle(page, department) {
    return getControl(page, t('rotations.menu', { department: formatDepartment(department) }));
}

test('list, drag and editor', async ({ page, openScenario, capture }) => {
    await openScenario();
    await openRotations(page);
    await capture('01-list');
    await getHandle(page, 'Surgery').click();
    await capture('02-menu');
    await press(page, t('common.cancel'));

    const target = await getHandle(page, 'Pediatrics').boundingBox();
    await getHandle(page, 'Surgery').hover();
    await page.mouse.down();
    await page.waitForTimeout(HOLD_TIME_MS);
    await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2 + 10, { steps: 12 });
    await capture('03-dragging');
    await page.mouse.up();
    await expect(page.getByText(t('rotations.moved', { department: formatDepartment('Surgery') }))).toBeVisible();
    await capture('04-moved');
    await press(page, t('common.undo'));

    await press(page, startsWith(formatDepartment('OB-GYN')));
    await press(page, t('rotations.extend'));
    await capture('05-editor-overlap');
    await press(page, t('rotations.save'));
    await capture('06-move-later');
});

test('empty list and a new block', async ({ page, openScenario, capture }) => {
    await openScenario(buildEmptyScenario());
    await openRotations(page);
    await capture('07-empty');
    await press(page, t('rotations.add'));
    await pickValue(page, startsWith(t('rotations.endDate')), '2026-01-01');
    await press(page, t('rotations.save'));
    await capture('08-editor-errors');
    await press(page, t('rotations.chooseDepartment'));
    await capture('09-departments');
});

test('long texts, overlapping blocks, a refused record and a gap', async ({ page, openScenario, capture }) => {
    const { userId } = buildSeedScenario();
    const rotationBlocks = [
        { department: 'Surgery', startDate: '2026-10-01', endDate: '2026-12-10' },
        { department: LONG_DEPARTMENT, startDate: '2026-12-01', endDate: '2027-02-01', source: 'manual' },
        { department: 'Emergency', startDate: '2027-03-01', endDate: '2027-05-02' },
    ].map((fields, order) => buildRotationBlock({ ...fields, userId, order }));
    await openScenario(buildEmptyScenario({ rotationBlocks }));
    await openRotations(page);
    await capture('10-long-overlap');
    await page.evaluate(() => window.wardiya.backend.refuseWrites(true));
    await getHandle(page, 'Emergency').click();
    await press(page, t('rotations.moveEarlier'));
    await capture('11-refused');
    await getHandle(page, 'Emergency').click();
    await press(page, t('rotations.delete'));
    await page.evaluate(() => window.wardiya.services.network.setOnline(false));
    await capture('12-offline-gap');
});

test('profile', async ({ page, openScenario, capture }) => {
    await openScenario();
    await press(page, t('common.settings'));
    await press(page, /Salma Hassan/);
    await capture('13-profile');
    await press(page, startsWith(t('onboarding.programmes.ainShams')), 'radio');
    await press(page, t('onboarding.profile.save'));
    await capture('14-rebuild');
});
