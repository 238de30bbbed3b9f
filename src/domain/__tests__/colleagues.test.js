import { buildShift } from '../../../dev/testing/factories';
import { groupColleaguesOnDuty } from '../colleagues';

const DATE = '2027-03-10';
const MEMBERS = ['Omar', 'Nour', 'Karim'].map((name) => ({ id: name, displayName: name }));

function listNames(shifts) {
    return groupColleaguesOnDuty({ members: MEMBERS, shifts, date: DATE }).entries.map((entry) => entry.names);
}

test('joins colleagues with the same shift in one entry', () => {
    expect(listNames([buildShift({ userId: 'Omar' }), buildShift({ userId: 'Nour' })])).toEqual([['Omar', 'Nour']]);
});

test('lists the night that ends on the date, then the shifts of the date by type', () => {
    const shifts = [
        buildShift({ userId: 'Omar', type: 'night' }),
        buildShift({ userId: 'Nour', type: 'day' }),
        buildShift({ userId: 'Karim', type: 'night', date: '2027-03-09' }),
    ];

    expect(listNames(shifts)).toEqual([['Karim'], ['Nour'], ['Omar']]);
});

test("excludes the previous date's Day shift", () => {
    expect(listNames([buildShift({ userId: 'Omar', date: '2027-03-09' })])).toEqual([]);
});

test("excludes the previous date's shift that ends at 00:00", () => {
    expect(listNames([buildShift({ userId: 'Omar', date: '2027-03-09', start: '16:00', end: '00:00' })])).toEqual([]);
});

test('counts a colleague with two shifts once', () => {
    const shifts = [buildShift({ userId: 'Omar', type: 'day' }), buildShift({ userId: 'Omar', type: 'night' })];

    expect(groupColleaguesOnDuty({ members: MEMBERS, shifts, date: DATE }).colleagueCount).toBe(1);
});
