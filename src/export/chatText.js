import { isActiveShift, sortShifts } from '../domain/shifts';
import { t } from '../i18n';
import {
    formatDate,
    formatDepartment,
    formatMonth,
    formatShiftType,
    formatTimeRange,
    joinDetails,
} from '../i18n/format';

function formatShiftLine(shift) {
    return joinDetails(
        formatDate(shift.date),
        formatShiftType(shift.type),
        formatTimeRange(shift),
        formatDepartment(shift.department),
    );
}

/** Returns a heading and one line for each shift that is not cancelled. */
export function buildChatText({ shifts, displayName, monthKey }) {
    const heading = t('sharing.chatHeading', { name: displayName, month: formatMonth(monthKey) });
    return [heading, '', ...sortShifts(shifts.filter(isActiveShift)).map(formatShiftLine)].join('\n');
}
