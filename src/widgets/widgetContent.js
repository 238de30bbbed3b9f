import { startOfDay } from 'date-fns/startOfDay';

import { addDaysToDate, listDatesInRange, toDateKey, toLocalDate } from '../domain/dates';
import { getShiftInterval, getWidgetState } from '../domain/shifts';

/** Only yesterday's shifts, today's and the first later one can be shown. This keeps a timeline fast to build. */
function selectCandidateShifts(shifts, today) {
    const yesterday = addDaysToDate(today, -1);
    const currentShifts = shifts.filter(({ date }) => date === yesterday || date === today);
    return [...currentShifts, ...shifts.filter(({ date }) => date > today).slice(0, 1)];
}

/**
 * Returns what both layouts draw at `now`: `{ message }`, or the columns `{ today, next }`, each of which has a
 * `heading` and either a `card` or an `emptyText`. It holds no `null`, which iOS cannot store in the app group.
 */
export function getWidgetContent(snapshot, now) {
    const { isRightToLeft, message, endDate, shifts, labels } = snapshot;
    if (message) {
        return { isRightToLeft, message, accessibilityLabel: message };
    }
    if (toDateKey(now) > endDate) {
        return { isRightToLeft, message: labels.expired, accessibilityLabel: labels.expired };
    }
    const { todayShift, nextShift } = getWidgetState(selectCandidateShifts(shifts, toDateKey(now)), now);
    const today = todayShift
        ? { heading: labels.today, card: todayShift.card }
        : { heading: labels.today, emptyText: labels.offToday };
    const next = nextShift
        ? { heading: nextShift.nextHeading, card: nextShift.card, summary: nextShift.nextSummary }
        : { heading: labels.next, emptyText: labels.noNextShift, summary: labels.noNextShift };
    const todayParts = today.card
        ? [today.heading, today.card.title, today.card.times, today.card.department]
        : [today.emptyText];
    const accessibilityLabel = [...todayParts, next.summary].filter(Boolean).join('. ');
    return { isRightToLeft, today, next, accessibilityLabel };
}

/** The content can change only at midnight and when a shift starts or ends. */
function listChangeInstants({ endDate, shifts }, now) {
    const midnights = listDatesInRange({ startDate: toDateKey(now), endDate: addDaysToDate(endDate, 1) }).map((date) =>
        startOfDay(toLocalDate(date)),
    );
    const shiftBoundaries = shifts.map(getShiftInterval).flatMap(({ start, end }) => [start, end]);
    return [...midnights, ...shiftBoundaries].filter((instant) => instant > now).sort((a, b) => a - b);
}

/** Returns `[{ date, content }]`: an entry for `now`, then one for each later change of content. */
export function buildWidgetTimeline(snapshot, now) {
    const instants = snapshot.message ? [now] : [now, ...listChangeInstants(snapshot, now)];
    const entries = instants.map((date) => ({ date, content: getWidgetContent(snapshot, date) }));
    const serializedContents = entries.map((entry) => JSON.stringify(entry.content));
    return entries.filter((_, index) => serializedContents[index] !== serializedContents[index - 1]);
}
