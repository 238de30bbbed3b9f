import { act } from '@testing-library/react-native';

import { buildShift } from '../../../../dev/testing/factories';
import { advanceTime, press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import DayNumber from '../DayNumber';

// Each DayCell renders one DayNumber, so the calls list the cells that rendered.
jest.mock('../DayNumber', () => ({ __esModule: true, default: jest.fn(() => null) }));

const SHIFTS = ['2027-03-02', '2027-03-04', '2027-03-20'].map((date) => buildShift({ date }));

function listRenderedDates() {
    return DayNumber.mock.calls.map(([props]) => props.date);
}

test('renders only the cell of a saved shift again', async () => {
    await renderApp({ shifts: SHIFTS });
    await press('Add shift');
    DayNumber.mockClear();

    await press('Save shift');

    expect(listRenderedDates()).toEqual(['2027-03-10']);
});

test('renders only the cell that another device changed again', async () => {
    const app = await renderApp({ shifts: SHIFTS });
    DayNumber.mockClear();

    await act(async () => app.backend.seedDocuments({ shifts: [{ ...SHIFTS[1], type: 'dayWork', updatedAt: 2 }] }));
    await advanceTime();

    expect(listRenderedDates()).toEqual(['2027-03-04']);
});
