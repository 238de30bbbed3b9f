import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRotationBlock } from '../../../../dev/testing/factories';
import { advanceTime, press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { buildTemplateBlocks, listSyncedBlocks } from '../../../../dev/testing/rotationFixtures';

async function openRotations(options) {
    const app = await renderApp({ rotationBlocks: buildTemplateBlocks(), ...options });
    await press(/^Rotations,/);
    return app;
}

/** `from` and `to` are list indexes, which count the year headings. */
async function dropItem(from, to) {
    await act(async () => {
        fireEvent(screen.getByTestId('rotation-list'), 'reorder', { from, to });
    });
    await advanceTime();
}

const listDepartments = (app) => listSyncedBlocks(app).map((block) => block.department);

test('shows the week and the remaining days of the current block', async () => {
    await openRotations();

    expect(screen.getByText('Now · Week 2 of 13')).toBeOnTheScreen();
    expect(screen.getByText('81 days left · ends Sun 30 May')).toBeOnTheScreen();
});

test('says that the current block ends today on its last day', async () => {
    await openRotations({ now: new Date(2027, 4, 30, 12) });

    expect(screen.getByText('Ends today')).toBeOnTheScreen();
});

test('shows "No rotation set" and the next block before the start', async () => {
    await openRotations({ now: new Date(2027, 1, 20, 12) });

    expect(screen.getByText('No rotation set')).toBeOnTheScreen();
    expect(screen.getByText('Internal Medicine starts Mon 1 Mar')).toBeOnTheScreen();
});

test('lists the blocks under their years', async () => {
    await openRotations();

    const texts = screen.getAllByText(/^(Year \d|OB-GYN|Emergency)$/).map((element) => element.props.children);

    expect(texts).toEqual(['Year 1', 'OB-GYN', 'Year 2', 'Emergency']);
});

test('names the state of each block in its label', async () => {
    await openRotations({ now: new Date(2027, 5, 10, 12) });

    expect(screen.getByLabelText('Internal Medicine, 1 Mar – 30 May, 13 weeks, Completed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Surgery, 31 May – 29 Aug, 13 weeks, Now')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pediatrics, 30 Aug – 28 Nov, 13 weeks, Upcoming')).toBeOnTheScreen();
});

test('flags both blocks of an overlap, and the later one is current', async () => {
    const laterBlock = buildRotationBlock({ department: 'Urology', startDate: '2027-03-05', endDate: '2027-03-20' });
    await openRotations({ rotationBlocks: [buildRotationBlock({ department: 'Surgery' }), laterBlock] });

    expect(screen.getByLabelText(/^Surgery,.*In progress, Overlaps Urology$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Urology,.*2 weeks, 2 days, Now, Overlaps Surgery$/)).toBeOnTheScreen();
});

test.each([
    ['Move earlier', ['Surgery', 'Internal Medicine', 'Pediatrics']],
    ['Move later', ['Internal Medicine', 'Pediatrics', 'Surgery']],
])('reorders with "%s"', async (choice, expectedDepartments) => {
    const app = await openRotations();

    await press('Move or delete Surgery');
    await press(choice);

    expect(listDepartments(app).slice(0, 3)).toEqual(expectedDepartments);
});

test('does not offer to move the first block earlier', async () => {
    await openRotations();

    await press('Move or delete Internal Medicine');

    expect(screen.queryByLabelText('Move earlier')).toBeNull();
});

test('writes and marks as edited only the blocks that moved', async () => {
    const app = await openRotations();

    await press('Move or delete Surgery');
    await press('Move later');

    expect(listSyncedBlocks(app).filter((block) => block.updatedAt > 1)).toHaveLength(2);
    expect(screen.getAllByText('Edited')).toHaveLength(2);
});

test('reorders a block that is dropped in the other year', async () => {
    const app = await openRotations();

    await dropItem(4, 6);

    expect(listDepartments(app).slice(3, 6)).toEqual(['Emergency', 'OB-GYN', 'Anesthesia and ICU']);
});

test('changes nothing when a block is dropped across a heading only', async () => {
    const app = await openRotations();

    await dropItem(1, 0);

    expect(listSyncedBlocks(app).filter((block) => block.updatedAt > 1)).toEqual([]);
});

test('restores the order and says so when a drop cannot be stored', async () => {
    const app = await openRotations();
    app.services.storage.failWrites(true);

    await dropItem(1, 2);

    expect(screen.getAllByLabelText(/^Move or delete/)[0]).toHaveAccessibleName('Move or delete Internal Medicine');
    expect(screen.getByText('Not saved. Free some space on your phone and try again.')).toBeOnTheScreen();
});

test('deletes a block from its menu', async () => {
    const app = await openRotations();

    await press('Move or delete Surgery');
    await press('Delete rotation');

    expect(listDepartments(app).slice(0, 2)).toEqual(['Internal Medicine', 'Pediatrics']);
});

test('restores a deleted block on Undo', async () => {
    const app = await openRotations();
    await press('Move or delete Surgery');
    await press('Delete rotation');

    await press('Undo');

    expect(listSyncedBlocks(app)[1]).toMatchObject({ department: 'Surgery', source: 'template' });
});

test('shows the error on the blocks that the server refuses', async () => {
    const app = await openRotations();
    app.backend.refuseWrites(true);

    await press('Move or delete Surgery');
    await press('Move later');

    expect(screen.getAllByText('Saved on this phone, but the server did not accept it.')).toHaveLength(2);
});

test('fills an empty list from the template', async () => {
    const app = await openRotations({ rotationBlocks: [] });

    await press('Use the typical plan');

    expect(listSyncedBlocks(app)).toHaveLength(10);
});

test('offers no template in the empty state of another programme', async () => {
    await openRotations({ rotationBlocks: [], profile: { programme: 'other' } });

    expect(screen.getByText('No rotations yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Use the typical plan')).toBeNull();
});
