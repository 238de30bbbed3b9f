import fc from 'fast-check';

import { buildShift } from '../../../dev/testing/factories';
import { addDaysToDate, toLocalDate } from '../../domain/dates';
import { SHIFT_TYPES, sortShifts } from '../../domain/shifts';
import { buildWidgetTimeline, getWidgetContent } from '../widgetContent';
import { buildSignedOutSnapshot, buildWidgetSnapshot } from '../widgetSnapshot';

const NOW = toLocalDate('2027-03-14', '12:00');

function findEntryAt(timeline, instant) {
    return timeline.findLast((entry) => entry.date <= instant);
}

/** Returns what a timeline that was written at NOW shows at a later instant, with the app closed. */
function getContentAt(shifts, date, time) {
    const timeline = buildWidgetTimeline(buildWidgetSnapshot(shifts, NOW), NOW);
    return findEntryAt(timeline, toLocalDate(date, time)).content;
}

test("shows the previous date's night while it is in progress", () => {
    const { today } = getContentAt([buildShift({ date: '2027-03-14', type: 'night' })], '2027-03-15', '02:00');

    expect(today.card).toMatchObject({ title: 'Night', times: '20:00–08:00', department: 'Surgery' });
});

test('shows "Off today" once that night has ended', () => {
    const { today } = getContentAt([buildShift({ date: '2027-03-14', type: 'night' })], '2027-03-15', '08:00');

    expect(today.emptyText).toBe('Off today');
});

test('shows "Off today" after midnight', () => {
    const { today } = getContentAt([buildShift({ date: '2027-03-15' })], '2027-03-16', '00:01');

    expect(today.emptyText).toBe('Off today');
});

test('omits a cancelled shift', () => {
    const { today } = getContentAt([buildShift({ date: '2027-03-14', status: 'cancelled' })], '2027-03-14', '12:00');

    expect(today.emptyText).toBe('Off today');
});

test('shows a shift 30 days ahead on its date', () => {
    const { today } = getContentAt([buildShift({ date: '2027-04-13' })], '2027-04-13', '00:00');

    expect(today.card.title).toBe('Day');
});

test('names a next shift that is more than 30 days ahead', () => {
    const { next } = getContentAt([buildShift({ date: '2027-06-01' })], '2027-03-14', '12:00');

    expect(next.summary).toBe('Next: Day, Tue 1 Jun');
});

test('asks to open the app after the last covered date', () => {
    expect(getContentAt([], '2027-04-14', '00:00').message).toBe('Open the app to update');
});

test('has one timeline entry when signed out', () => {
    const timeline = buildWidgetTimeline(buildSignedOutSnapshot(), NOW);

    expect(timeline.map(({ content }) => content.message)).toEqual(['Sign in in the app']);
});

test('keeps notes out of the snapshot', () => {
    const snapshot = buildWidgetSnapshot([buildShift({ date: '2027-03-14', note: 'Bed 12' })], NOW);

    expect(JSON.stringify(snapshot)).not.toContain('Bed 12');
});

test('the iOS timeline equals the Android recomputation at any minute of the 30 days', () => {
    const shiftArbitrary = fc
        .record({
            date: fc.integer({ min: -1, max: 35 }).map((dayCount) => addDaysToDate('2027-03-14', dayCount)),
            type: fc.constantFrom(...SHIFT_TYPES),
        })
        .map(buildShift);

    fc.assert(
        fc.property(fc.array(shiftArbitrary), fc.nat(30 * 24 * 60), (shifts, minuteCount) => {
            const snapshot = buildWidgetSnapshot(sortShifts(shifts), NOW);
            const instant = new Date(NOW.getTime() + minuteCount * 60_000);

            const entry = findEntryAt(buildWidgetTimeline(snapshot, NOW), instant);

            expect(entry.content).toEqual(getWidgetContent(snapshot, instant));
        }),
    );
});
