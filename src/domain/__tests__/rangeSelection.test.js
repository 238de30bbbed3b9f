import { extendRangeSelection } from '../rangeSelection';

function selectDates(...dates) {
    return dates.reduce(extendRangeSelection, null);
}

test('selects one day on the first press', () => {
    expect(selectDates('2027-03-10')).toEqual({ startDate: '2027-03-10', endDate: '2027-03-10', isComplete: false });
});

test('sets the end on the second press', () => {
    const selection = selectDates('2027-03-10', '2027-03-12');

    expect(selection).toEqual({ startDate: '2027-03-10', endDate: '2027-03-12', isComplete: true });
});

test('restarts from a date before the start', () => {
    expect(selectDates('2027-03-10', '2027-03-08')).toEqual(selectDates('2027-03-08'));
});

test('restarts on the third press', () => {
    expect(selectDates('2027-03-10', '2027-03-12', '2027-03-20')).toEqual(selectDates('2027-03-20'));
});
