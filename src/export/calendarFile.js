// ical-generator calls `crypto.randomUUID`, which src/services/webCrypto.js provides on Hermes.
import { ICalCalendar } from 'ical-generator';

import { sortByKey } from '../domain/collections';
import { addDaysToDate } from '../domain/dates';
import { getShiftInterval, isActiveShift } from '../domain/shifts';
import { getLanguage, t } from '../i18n';
import { formatDepartment, formatShiftType, joinDetails } from '../i18n/format';

const MINUTE_MS = 60_000;

/** The library writes instants in UTC, so the file needs no time zone definition. */
function buildShiftEvent(shift) {
    return {
        id: `${shift.id}@wardiya`,
        summary: joinDetails(t(`sharing.shiftNames.${shift.type}`), formatDepartment(shift.department)),
        ...getShiftInterval(shift),
    };
}

/** Returns one all-day event for each run of consecutive days. An all-day event's `end` is exclusive. */
function buildVacationEvents(vacationDays) {
    const events = [];
    for (const { id, date } of sortByKey(vacationDays, (vacationDay) => vacationDay.date)) {
        const end = addDaysToDate(date, 1);
        if (events.at(-1)?.end === date) {
            events.at(-1).end = end;
        } else {
            events.push({ id: `${id}@wardiya`, summary: formatShiftType('vacation'), allDay: true, start: date, end });
        }
    }
    return events;
}

/** Returns the text of an .ics file, without cancelled shifts or notes. */
export function buildCalendarFile({ shifts, vacationDays, now }) {
    // A calendar replaces an imported event that has the same UID only if the new SEQUENCE is higher.
    const sequence = Math.floor(now.getTime() / MINUTE_MS);
    const events = [...shifts.filter(isActiveShift).map(buildShiftEvent), ...buildVacationEvents(vacationDays)];
    const calendar = new ICalCalendar({
        name: t('common.appName'),
        prodId: { company: 'Wardiya', product: 'Wardiya', language: getLanguage() },
        events: events.map((event) => ({ ...event, sequence, stamp: now })),
    });
    return calendar.toString();
}
