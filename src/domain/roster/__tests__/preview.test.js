import { buildProfile, buildRotationBlock, buildShift, buildVacationDay } from '../../../../dev/testing/factories';
import { NOT_A_SHIFT, buildPreviewItems, listSelectedItems, listUnknownLabels } from '../preview';

const DATE = '2027-03-10';

function buildEntry(fields) {
    return { name: 'Mona', date: DATE, type: 'day', label: 'D', hours: null, ...fields };
}

function buildItems(options) {
    return buildPreviewItems({
        entries: [buildEntry()],
        labelTypes: {},
        profile: buildProfile(),
        rotationBlocks: [],
        savedShifts: [],
        vacationDays: [],
        ...options,
    });
}

describe('buildPreviewItems', () => {
    test('fills a new shift from the profile and the rotation', () => {
        expect(buildItems({ rotationBlocks: [buildRotationBlock({ department: 'Pediatrics' })] })).toMatchObject([
            { status: 'new', shift: { start: '08:00', end: '20:00', department: 'Pediatrics', reminderMin: 60 } },
        ]);
    });

    test('prefers the hours that the roster gives', () => {
        const hours = { start: '09:00', end: '21:00' };

        expect(buildItems({ entries: [buildEntry({ hours })] })).toMatchObject([{ shift: hours }]);
    });

    test('reads ambiguous hours by the type that the user chose for their label', () => {
        const entries = [buildEntry({ type: null, label: 'On call 10-8' })];

        expect(buildItems({ entries, labelTypes: { 'on call 10 8': 'night' } })).toMatchObject([
            { shift: { type: 'night', start: '22:00', end: '08:00' } },
        ]);
    });

    test('lists a repeated entry once', () => {
        expect(buildItems({ entries: [buildEntry(), buildEntry({ label: 'Day' })] })).toHaveLength(1);
    });

    test.each([
        ['alreadyAdded', 'the same shift', {}],
        ['alreadyAdded', 'the same shift with edited times', { start: '09:00' }],
        ['clash', 'another type', { type: 'dayWork' }],
        ['clash', 'a late night from the day before', { type: 'night', date: '2027-03-09', end: '09:00' }],
        ['cancelled', 'the same shift, cancelled', { status: 'cancelled' }],
        ['new', 'a night on the same date', { type: 'night' }],
    ])('gives status %s beside %s', (status, _, fields) => {
        expect(buildItems({ savedShifts: [buildShift(fields)] })).toMatchObject([{ status }]);
    });

    test('treats changed hours in the roster as a clash', () => {
        const savedShift = buildShift();
        const entries = [buildEntry({ hours: { start: '09:00', end: '21:00' } })];

        expect(buildItems({ entries, savedShifts: [savedShift] })).toMatchObject([
            { status: 'clash', replacedShifts: [savedShift] },
        ]);
    });

    test('flags a shift on a vacation day', () => {
        expect(buildItems({ vacationDays: [buildVacationDay()] })).toMatchObject([{ status: 'vacation' }]);
    });

    test('flags a night that runs into a vacation day', () => {
        const entries = [buildEntry({ type: 'night', date: '2027-03-09' })];

        expect(buildItems({ entries, vacationDays: [buildVacationDay()] })).toMatchObject([{ status: 'vacation' }]);
    });

    test('does not flag a shift that ends at 00:00 before a vacation day', () => {
        const entries = [buildEntry({ date: '2027-03-09', hours: { start: '16:00', end: '00:00' } })];

        expect(buildItems({ entries, vacationDays: [buildVacationDay()] })).toMatchObject([{ status: 'new' }]);
    });

    test.each([
        [{}, []],
        [{ er: NOT_A_SHIFT }, []],
        [{ er: 'night' }, ['night']],
    ])('with labelTypes %j, gives an unknown label the types %j', (labelTypes, types) => {
        const items = buildItems({ entries: [buildEntry({ type: null, label: 'ER' })], labelTypes });

        expect(items.map((item) => item.shift.type)).toEqual(types);
    });
});

describe('listSelectedItems', () => {
    const items = buildItems({ entries: [buildEntry(), buildEntry({ type: 'dayWork' })] });
    const [dayItem, dayWorkItem] = items;

    test('selects only the first of two overlapping entries', () => {
        expect(listSelectedItems(items, new Map())).toEqual([dayItem]);
    });

    test('drops an item that overlaps a chosen one', () => {
        expect(listSelectedItems(items, new Map([[dayWorkItem.key, true]]))).toEqual([dayWorkItem]);
    });

    test('drops a deselected item', () => {
        expect(listSelectedItems(items, new Map([[dayItem.key, false]]))).toEqual([]);
    });
});

test('listUnknownLabels groups the spellings of a label', () => {
    const entries = [
        buildEntry({ type: null, label: 'ER' }),
        buildEntry({ type: null, label: 'er', date: '2027-03-02' }),
        buildEntry(),
    ];

    expect(listUnknownLabels(entries, { er: 'day' })).toEqual([
        { key: 'er', label: 'ER', dates: ['2027-03-02', DATE], type: 'day' },
    ]);
});
