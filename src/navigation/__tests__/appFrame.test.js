import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildShift } from '../../../dev/testing/factories';
import { advanceTime, openTab, press, typeText } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import * as stats from '../../domain/stats';

afterEach(() => jest.restoreAllMocks());

test("closes a dialog, and nothing else, on Android's back button", async () => {
    const app = await renderApp();
    await press('Add shift');
    await press(/^Date/);

    await act(async () => app.services.backButton.press());

    expect(screen.queryByLabelText('Done')).toBeNull();
    expect(screen.getByText('New shift')).toBeOnTheScreen();
});

test('announces the error of a field', async () => {
    await renderApp();
    await press('Add shift');

    await typeText('Note', 'x'.repeat(201));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Keep the note to 200 characters.');
});

describe('a toast', () => {
    beforeEach(async () => {
        await renderApp({ shifts: [buildShift()] });
        await press(/^Wednesday 10 March/);
        await press('Cancel shift');
    });

    test('is announced', () => {
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Shift cancelled');
    });

    test('disappears after eight seconds', async () => {
        await advanceTime(8000);

        expect(screen.queryByText('Shift cancelled')).toBeNull();
    });
});

test("contains a screen's render error, without its technical text", async () => {
    await renderApp();
    console.error.mockImplementation(() => {});
    jest.spyOn(stats, 'getMonthlyStats').mockImplementation(() => {
        throw new TypeError('shifts is undefined');
    });

    await openTab('Stats');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(/undefined/)).toBeNull();
    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeOnTheScreen();
});
