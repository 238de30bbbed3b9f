import { buildProfile, buildShift, buildVacationDay, buildVacationDays } from '../../../dev/testing/factories';
import {
    getVacationBalance,
    getVacationRangeError,
    groupVacationEntries,
    isShiftOnDates,
    previewVacation,
} from '../vacation';

const profile = buildProfile({ internshipStart: '2027-03-01', vacationAllowance: { year1: 10, year2: 15 } });

describe('getVacationBalance', () => {
    test('subtracts the used days from the allowance', () => {
        const balance = getVacationBalance(profile, buildVacationDays('2027-03-15', '2027-03-17'), 1);

        expect(balance).toEqual({ allowance: 10, usedCount: 3, remainingCount: 7 });
    });

    test('is negative beyond the allowance', () => {
        expect(getVacationBalance(profile, buildVacationDays('2027-03-01', '2027-03-12'), 1).remainingCount).toBe(-2);
    });

    test('carries nothing over to year 2', () => {
        const balance = getVacationBalance(profile, buildVacationDays('2027-03-15', '2027-03-17'), 2);

        expect(balance).toEqual({ allowance: 15, usedCount: 0, remainingCount: 15 });
    });

    test('derives the year from the current start date, not from the record', () => {
        const days = [buildVacationDay({ date: '2027-03-15', internshipYear: 1 })];

        expect(getVacationBalance({ ...profile, internshipStart: '2026-03-01' }, days, 2).usedCount).toBe(1);
    });

    test('counts a date after the second twelve months in year 2', () => {
        expect(getVacationBalance(profile, [buildVacationDay({ date: '2029-06-01' })], 2).usedCount).toBe(1);
    });
});

describe('groupVacationEntries', () => {
    test('joins consecutive days with one note across a month end', () => {
        const days = buildVacationDays('2027-03-30', '2027-04-02', { note: 'Aswan' });

        expect(groupVacationEntries(days)).toEqual([
            { startDate: '2027-03-30', endDate: '2027-04-02', note: 'Aswan', days },
        ]);
    });

    test('splits at a gap', () => {
        const days = [buildVacationDay({ date: '2027-03-17' }), buildVacationDay({ date: '2027-03-15' })];

        expect(groupVacationEntries(days).map((entry) => entry.startDate)).toEqual(['2027-03-15', '2027-03-17']);
    });

    test('splits where the note changes', () => {
        const days = [buildVacationDay({ date: '2027-03-15', note: 'Exam' }), buildVacationDay({ date: '2027-03-16' })];

        expect(groupVacationEntries(days).map((entry) => entry.note)).toEqual(['Exam', '']);
    });
});

describe('getVacationRangeError', () => {
    test.each([
        ['2027-03-15', '2027-03-14', 'endsBeforeStart'],
        ['2027-02-28', '2027-03-02', 'beforeInternship'],
        ['2027-03-01', '2027-05-30', 'tooLong'],
        ['2027-03-01', '2027-05-29', null],
        ['2027-03-01', '2027-03-01', null],
    ])('maps %s to %s to %s', (startDate, endDate, expectedError) => {
        expect(getVacationRangeError({ startDate, endDate }, '2027-03-01')).toBe(expectedError);
    });
});

describe('isShiftOnDates', () => {
    test.each([
        ['a shift on the date', { date: '2027-03-15' }, true],
        ['a night that runs into the date', { date: '2027-03-14', type: 'night' }, true],
        ['a day shift on the day before', { date: '2027-03-14' }, false],
        ['a shift that ends at midnight before the date', { date: '2027-03-14', start: '16:00', end: '00:00' }, false],
        ['a cancelled shift on the date', { date: '2027-03-15', status: 'cancelled' }, false],
    ])('classifies %s', (_, fields, expectedResult) => {
        expect(isShiftOnDates(buildShift(fields), ['2027-03-15'])).toBe(expectedResult);
    });
});

describe('previewVacation', () => {
    const range = { startDate: '2027-03-15', endDate: '2027-03-17' };

    test('charges each year for its own days', () => {
        const yearEndRange = { startDate: '2028-02-28', endDate: '2028-03-02' };

        expect(previewVacation({ range: yearEndRange, vacationDays: [], profile }).balances).toMatchObject([
            { internshipYear: 1, chargedCount: 2, remainingCount: 8 },
            { internshipYear: 2, chargedCount: 2, remainingCount: 13 },
        ]);
    });

    test('does not charge a taken date twice', () => {
        const vacationDays = [buildVacationDay({ date: '2027-03-16' })];

        expect(previewVacation({ range, vacationDays, profile })).toMatchObject({
            takenDays: vacationDays,
            chargedDates: ['2027-03-15', '2027-03-17'],
            balances: [{ chargedCount: 2, remainingCount: 7 }],
        });
    });

    test('lists an excluded date without charging it', () => {
        expect(previewVacation({ range, excludedDates: ['2027-03-15'], vacationDays: [], profile })).toMatchObject({
            availableDates: ['2027-03-15', '2027-03-16', '2027-03-17'],
            chargedDates: ['2027-03-16', '2027-03-17'],
        });
    });
});
