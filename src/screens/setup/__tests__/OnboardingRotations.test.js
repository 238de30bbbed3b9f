import { screen } from '@testing-library/react-native';

import { buildRotationBlock } from '../../../../dev/testing/factories';
import { pickValue, press, typeText } from '../../../../dev/testing/interactions';
import { openRotationsStep } from '../../../../dev/testing/onboardingSteps';
import { listSyncedBlocks } from '../../../../dev/testing/rotationFixtures';

async function chooseFirstDepartment(department) {
    await press(/^Start with/);
    await press(department, 'radio');
}

async function changeStartDate(date) {
    await press('Back');
    await pickValue(/^Start date/, date);
    await press('Continue');
}

test('calls the template a typical plan', async () => {
    await openRotationsStep();

    expect(screen.getByText('This is a typical plan to check against your official schedule.')).toBeOnTheScreen();
});

test('saves the template and shows the current block on the Calendar', async () => {
    const app = await openRotationsStep();

    await press('Open my calendar');

    expect(listSyncedBlocks(app).map((block) => block.source)).toEqual(Array(10).fill('template'));
    expect(screen.getByLabelText(/^Rotations, Internal Medicine, Week 2 of 13/)).toBeOnTheScreen();
});

test('starts with the chosen department', async () => {
    const app = await openRotationsStep();

    await chooseFirstDepartment('Pediatrics');
    await press('Open my calendar');

    expect(listSyncedBlocks(app).slice(0, 2)).toMatchObject([
        { department: 'Pediatrics', startDate: '2027-03-01' },
        { department: 'Internal Medicine', startDate: '2027-05-31' },
    ]);
});

test('writes nothing before the last step is confirmed', async () => {
    const app = await openRotationsStep();

    await chooseFirstDepartment('Pediatrics');

    expect(app.backend.getDocuments('rotationBlocks')).toEqual([]);
});

test('saves a block that was edited in the draft', async () => {
    const app = await openRotationsStep();

    await press(/^Surgery,/);
    await typeText('Department', 'Urology');
    await press('Save rotation');
    await press('Open my calendar');

    expect(listSyncedBlocks(app)[1]).toMatchObject({ department: 'Urology', source: 'manual' });
});

test('restores a deleted draft block on Undo', async () => {
    await openRotationsStep();
    await press('Move or delete Surgery');
    await press('Delete rotation');

    await press('Undo');

    expect(screen.getByLabelText(/^Surgery, 31 May/)).toBeOnTheScreen();
});

test('finishes without blocks for another programme', async () => {
    await openRotationsStep({ programme: /^Other/ });

    await press('Open my calendar');

    expect(screen.getByText('No rotation set')).toBeOnTheScreen();
});

test('adds a block for another programme', async () => {
    const app = await openRotationsStep({ programme: /^Other/ });

    await press('Add rotation');
    await typeText('Department', 'Urology');
    await press('Save rotation');
    await press('Open my calendar');

    expect(listSyncedBlocks(app)).toMatchObject([{ department: 'Urology', startDate: '2027-03-01' }]);
});

test('rebuilds an unedited draft from a new start date without asking', async () => {
    await openRotationsStep();

    await changeStartDate('2027-02-01');

    expect(screen.getByLabelText(/^Internal Medicine, 1 Feb – 2 May/)).toBeOnTheScreen();
});

test('keeps an edited draft after a step back and forward', async () => {
    await openRotationsStep();
    await chooseFirstDepartment('Surgery');

    await press('Back');
    await press('Continue');

    expect(screen.getByLabelText('Start with, Surgery')).toBeOnTheScreen();
});

test.each([
    ['Keep my rotations', /^Surgery, 1 Mar/],
    ['Rebuild rotations', /^Internal Medicine, 1 Feb/],
])('follows "%s" when the start date of an edited draft changes', async (choice, expectedLabel) => {
    await openRotationsStep();
    await chooseFirstDepartment('Surgery');
    await changeStartDate('2027-02-01');

    await press(choice);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('replaces the blocks of an interrupted attempt', async () => {
    const leftoverBlock = buildRotationBlock({ department: 'Urology' });
    const app = await openRotationsStep({ rotationBlocks: [leftoverBlock] });

    await press('Open my calendar');

    expect(listSyncedBlocks(app)).toHaveLength(10);
    expect(app.backend.getDocuments('rotationBlocks')).toContainEqual(
        expect.objectContaining({ id: leftoverBlock.id, deleted: true }),
    );
});

test('writes the profile after every block', async () => {
    const app = await openRotationsStep();
    await app.setOnline(false);
    const writtenKinds = [];
    app.services.storage.failWrites((_, value) => {
        writtenKinds.push(...(value?.match(/displayName|startDate/) ?? []));
        return false;
    });

    await press('Open my calendar');

    expect(writtenKinds).toEqual([...Array(10).fill('startDate'), 'displayName']);
});

test('stays on the last step and says so when storage fails', async () => {
    const app = await openRotationsStep();
    app.services.storage.failWrites(true);

    await press('Open my calendar');

    expect(screen.getByText('Not saved. Free some space on your phone and try again.')).toBeOnTheScreen();
    expect(screen.getByText('Your rotations')).toBeOnTheScreen();
});
