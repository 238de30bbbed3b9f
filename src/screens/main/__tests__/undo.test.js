import { screen } from '@testing-library/react-native';

import { buildRotationBlock, buildShift } from '../../../../dev/testing/factories';
import { pickValue, press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

test('schedules a cancelled shift again', async () => {
    const app = await renderApp({ shifts: [buildShift()] });
    await press(/^Wednesday 10 March/);
    await press('Cancel shift');

    await press('Undo');

    expect(app.listSyncedRecords('shifts')).toMatchObject([{ status: 'scheduled' }]);
});

test('says why it does not revert a profile that has changed again', async () => {
    await renderApp({ rotationBlocks: [buildRotationBlock()] });
    await press('Settings');
    await press(/^Salma Hassan/);
    await pickValue(/^Start date/, '2027-02-01');
    await press('Save profile');
    await press('Rebuild rotations');
    await press('Dark', 'radio');

    await press('Undo');

    expect(screen.getByText('Not undone. That would erase a newer change.')).toBeOnTheScreen();
});
