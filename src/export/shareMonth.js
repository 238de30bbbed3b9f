import { expandRange, getMonthRange } from '../domain/dates';
import { isActiveShift } from '../domain/shifts';
import { selectRecordsInRange } from '../store/selectors';
import { buildCalendarFile } from './calendarFile';
import { buildChatText } from './chatText';
import { buildReportHtml } from './reportHtml';

function selectRecords(state, range) {
    return {
        shifts: selectRecordsInRange(state.shifts, range),
        clockIns: selectRecordsInRange(state.clockIns, range),
        vacationDays: selectRecordsInRange(state.vacationDays, range),
    };
}

/** Returns those of 'pdf', 'calendar' and 'text' that would have content for the month. */
export function listExportFormats(state, monthKey) {
    const { shifts, clockIns, vacationDays } = selectRecords(state, getMonthRange(monthKey));
    const hasShifts = shifts.some(isActiveShift);
    const hasEvents = hasShifts || vacationDays.length > 0;
    return [(hasEvents || clockIns.length > 0) && 'pdf', hasEvents && 'calendar', hasShifts && 'text'].filter(Boolean);
}

/** Opens the share sheet with the month in `format`, which is one of `listExportFormats`. */
export function shareMonth({ store, services: { sharing } }, { monthKey, format }) {
    const state = store.getState();
    const monthRange = getMonthRange(monthKey);
    const { displayName } = state.profile;
    const now = new Date();

    switch (format) {
        case 'pdf': {
            const records = selectRecords(state, expandRange(monthRange, 1));
            const html = buildReportHtml({ ...records, displayName, monthKey, now });
            return sharing.sharePdf({ fileName: `wardiya-${monthKey}.pdf`, html });
        }
        case 'calendar': {
            const content = buildCalendarFile({ ...selectRecords(state, monthRange), now });
            return sharing.shareCalendar({ fileName: `wardiya-${monthKey}.ics`, content });
        }
        case 'text':
            return sharing.shareText(buildChatText({ ...selectRecords(state, monthRange), displayName, monthKey }));
        default:
            throw new RangeError(`format must be one of pdf, calendar, text; received ${format}`);
    }
}
