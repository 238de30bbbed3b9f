import { buildProfile, buildRotationBlock, buildShift, buildVacationDay } from '../../../dev/testing/factories';
import { getPattern, planQuickFill, repeatPattern, toggleDraft } from '../quickFill';
import { DEFAULT_SHIFT_TIMES } from '../shifts';

const DAY_DRAFT = { date: '2027-03-15', type: 'day' };
const NIGHT_DRAFT = { date: '2027-03-15', type: 'night' };

function buildPlan(drafts, options) {
    const defaults = { savedShifts: [], vacationDays: [], profile: buildProfile(), rotationBlocks: [] };
    return planQuickFill({ drafts, ...defaults, ...options });
}

describe('toggleDraft', () => {
    test('adds a draft to an empty date', () => {
        expect(toggleDraft([], DAY_DRAFT)).toEqual([DAY_DRAFT]);
    });

    test('removes a draft of the same type', () => {
        expect(toggleDraft([DAY_DRAFT], { ...DAY_DRAFT })).toEqual([]);
    });

    test('replaces a draft of another type', () => {
        expect(toggleDraft([DAY_DRAFT], NIGHT_DRAFT)).toEqual([NIGHT_DRAFT]);
    });
});

describe('getPattern', () => {
    const range = { startDate: '2027-03-15', endDate: '2027-03-16' };

    test('lists every type of a date and an empty array for a day off', () => {
        expect(getPattern([buildShift(DAY_DRAFT), NIGHT_DRAFT], range)).toEqual([['day', 'night'], []]);
    });

    test('treats a cancelled shift as a day off', () => {
        expect(getPattern([buildShift({ ...DAY_DRAFT, status: 'cancelled' })], range)).toEqual([[], []]);
    });
});

describe('repeatPattern', () => {
    const pattern = [['day'], ['night'], [], []];

    test('keeps the cycle across the summer-time change and the month end', () => {
        expect(repeatPattern([], { pattern, patternEndDate: '2027-04-28', untilDate: '2027-05-03' })).toEqual([
            { date: '2027-04-29', type: 'day' },
            { date: '2027-04-30', type: 'night' },
            { date: '2027-05-03', type: 'day' },
        ]);
    });

    test('clears a draft on a day off of the cycle', () => {
        const drafts = repeatPattern([DAY_DRAFT], { pattern, patternEndDate: '2027-03-12', untilDate: '2027-03-16' });

        expect(drafts.map((draft) => draft.date)).toEqual(['2027-03-13', '2027-03-14']);
    });

    test('keeps a draft after untilDate', () => {
        const drafts = repeatPattern([DAY_DRAFT], { pattern, patternEndDate: '2027-03-12', untilDate: '2027-03-14' });

        expect(drafts).toContainEqual(DAY_DRAFT);
    });
});

describe('planQuickFill', () => {
    test('gives each shift the department of its own date', () => {
        const rotationBlocks = [
            buildRotationBlock({ department: 'Surgery', endDate: '2027-03-15' }),
            buildRotationBlock({ department: 'Pediatrics', startDate: '2027-03-16' }),
        ];

        const { shifts } = buildPlan([DAY_DRAFT, { date: '2027-03-16', type: 'day' }], { rotationBlocks });

        expect(shifts.map((shift) => shift.department)).toEqual(['Surgery', 'Pediatrics']);
    });

    test('ignores a draft that is already saved', () => {
        const plan = buildPlan([DAY_DRAFT], { savedShifts: [buildShift(DAY_DRAFT)] });

        expect(plan).toEqual({ shifts: [], overlaps: [], vacationShifts: [] });
    });

    test('accepts a draft over a cancelled shift', () => {
        const savedShifts = [buildShift({ ...DAY_DRAFT, status: 'cancelled' })];

        expect(buildPlan([DAY_DRAFT], { savedShifts }).shifts).toMatchObject([DAY_DRAFT]);
    });

    test('accepts a night after a saved day shift', () => {
        expect(buildPlan([NIGHT_DRAFT], { savedShifts: [buildShift(DAY_DRAFT)] }).shifts).toMatchObject([NIGHT_DRAFT]);
    });

    test('reports an overlap with the saved night of the day before', () => {
        const night = buildShift({ date: '2027-03-14', type: 'night', end: '09:00' });

        expect(buildPlan([DAY_DRAFT], { savedShifts: [night] })).toMatchObject({
            shifts: [],
            overlaps: [{ shift: DAY_DRAFT, overlappingShift: night }],
        });
    });

    test('keeps the earlier of two drafts that overlap', () => {
        const defaultShiftTimes = { ...DEFAULT_SHIFT_TIMES, night: { start: '21:00', end: '09:00' } };
        const earlierDraft = { date: '2027-03-14', type: 'night' };

        expect(buildPlan([DAY_DRAFT, earlierDraft], { profile: buildProfile({ defaultShiftTimes }) })).toMatchObject({
            shifts: [earlierDraft],
            overlaps: [{ shift: DAY_DRAFT }],
        });
    });

    test('flags a night that runs into a vacation day', () => {
        const vacationDays = [buildVacationDay({ date: '2027-03-16' })];

        expect(buildPlan([NIGHT_DRAFT], { vacationDays }).vacationShifts).toMatchObject([NIGHT_DRAFT]);
    });
});
