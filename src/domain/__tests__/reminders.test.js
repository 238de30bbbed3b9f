import fc from 'fast-check';

import { buildClockIn, buildShift, buildVacationDay } from '../../../dev/testing/factories';
import { addDaysToDate, toDateKey, toLocalDate, toTimeKey } from '../dates';
import { planClockInReminders, planReminders, planShiftReminders } from '../reminders';
import { REMINDER_MINUTES, SHIFT_TYPES } from '../shifts';

const NOW = toLocalDate('2027-03-09', '12:00');

function formatTrigger({ triggerAt }) {
    return `${toDateKey(triggerAt)} ${toTimeKey(triggerAt)}`;
}

function buildDailyShifts(shiftCount) {
    return Array.from({ length: shiftCount }, (_, index) =>
        buildShift({ date: addDaysToDate('2027-03-10', index), reminderMin: 60 }),
    );
}

function planSlots(records) {
    const reminders = planClockInReminders({ clockIns: [], vacationDays: [], ...records }, NOW);
    return reminders.map((reminder) => `${formatTrigger(reminder)} ${reminder.slot}`);
}

describe('planShiftReminders', () => {
    test.each([
        [30, '2027-03-10 07:30'],
        [60, '2027-03-10 07:00'],
        [120, '2027-03-10 06:00'],
        [720, '2027-03-09 20:00'],
    ])('triggers %i minutes before an 08:00 start', (reminderMin, expectedTrigger) => {
        const reminders = planShiftReminders([buildShift({ date: '2027-03-10', reminderMin })], NOW);

        expect(reminders.map(formatTrigger)).toEqual([expectedTrigger]);
    });

    test('plans nothing for a shift without a reminder', () => {
        expect(planShiftReminders([buildShift({ reminderMin: null })], NOW)).toEqual([]);
    });

    test('plans nothing for a cancelled shift', () => {
        expect(planShiftReminders([buildShift({ reminderMin: 60, status: 'cancelled' })], NOW)).toEqual([]);
    });

    test.each(['12:30', '13:00'])('plans nothing when the trigger of a %s start is not after now', (start) => {
        expect(planShiftReminders([buildShift({ date: '2027-03-09', start, reminderMin: 60 })], NOW)).toEqual([]);
    });

    test('keeps the soonest 60 of 100 shifts', () => {
        const shifts = buildDailyShifts(100);

        const reminders = planShiftReminders([...shifts].reverse(), NOW);

        expect(reminders.map(({ shiftId }) => shiftId)).toEqual(shifts.slice(0, 60).map(({ id }) => id));
    });

    test('returns future triggers in ascending order for any shifts', () => {
        const shiftArbitrary = fc
            .record({
                date: fc.integer({ min: -5, max: 300 }).map((dayCount) => addDaysToDate('2027-03-09', dayCount)),
                type: fc.constantFrom(...SHIFT_TYPES),
                reminderMin: fc.constantFrom(null, ...REMINDER_MINUTES),
            })
            .map(buildShift);

        fc.assert(
            fc.property(fc.array(shiftArbitrary, { maxLength: 100 }), (shifts) => {
                const instants = planShiftReminders(shifts, NOW).map(({ triggerAt }) => triggerAt.getTime());

                expect(instants).toEqual(instants.filter((instant) => instant > NOW).sort((a, b) => a - b));
            }),
        );
    });
});

describe('planClockInReminders', () => {
    test.each([
        ['08:00', '20:00', ['2027-03-10 08:00 morning', '2027-03-10 20:00 evening']],
        ['08:00', '11:00', ['2027-03-10 08:00 morning', '2027-03-10 11:00 evening']],
        ['12:00', '20:00', ['2027-03-10 12:00 evening', '2027-03-10 20:00 evening']],
        ['20:00', '08:00', ['2027-03-10 20:00 evening', '2027-03-11 08:00 morning']],
        ['08:00', '08:00', ['2027-03-10 08:00 morning', '2027-03-11 08:00 morning']],
    ])('assigns the slots of a %s–%s shift', (start, end, expectedSlots) => {
        expect(planSlots({ shifts: [buildShift({ start, end })] })).toEqual(expectedSlots);
    });

    test('skips a slot that is logged', () => {
        const slots = planSlots({ shifts: [buildShift()], clockIns: [buildClockIn({ slot: 'morning' })] });

        expect(slots).toEqual(['2027-03-10 20:00 evening']);
    });

    test("skips a night's end when the next morning is logged", () => {
        const clockIns = [buildClockIn({ date: '2027-03-11', slot: 'morning' })];

        expect(planSlots({ shifts: [buildShift({ type: 'night' })], clockIns })).toEqual(['2027-03-10 20:00 evening']);
    });

    test('plans only the end of a shift in progress', () => {
        expect(planSlots({ shifts: [buildShift({ date: '2027-03-09' })] })).toEqual(['2027-03-09 20:00 evening']);
    });

    test('plans one reminder where a shift starts as another ends', () => {
        const shifts = [buildShift({ type: 'night' }), buildShift({ date: '2027-03-11', type: 'dayWork' })];

        expect(planSlots({ shifts })).toEqual([
            '2027-03-10 20:00 evening',
            '2027-03-11 08:00 morning',
            '2027-03-11 14:00 evening',
        ]);
    });

    test('skips a cancelled shift', () => {
        expect(planSlots({ shifts: [buildShift({ status: 'cancelled' })] })).toEqual([]);
    });

    test('skips a shift on a vacation day', () => {
        expect(planSlots({ shifts: [buildShift()], vacationDays: [buildVacationDay()] })).toEqual([]);
    });
});

describe('planReminders', () => {
    const records = { shifts: buildDailyShifts(100), clockIns: [], vacationDays: [] };

    test('plans no clock-in reminder until they are enabled', () => {
        const reminders = planReminders({ ...records, clockInRemindersEnabled: false }, NOW);

        expect(new Set(reminders.map(({ kind }) => kind))).toEqual(new Set(['shift']));
    });

    test('limits both kinds together to the soonest 60', () => {
        const reminders = planReminders({ ...records, clockInRemindersEnabled: true }, NOW);

        expect(reminders).toHaveLength(60);
        expect(formatTrigger(reminders.at(-1))).toBe('2027-03-29 20:00');
    });
});
