// A snapshot is the JSON that the app hands to the widget: the upcoming shifts, with every text already translated
// because the widget runs without the app's language setting. It holds no note.
import { addDaysToDate, toDateKey } from '../domain/dates';
import { isActiveShift } from '../domain/shifts';
import { isRightToLeft, t } from '../i18n';
import { formatDate, formatDepartment, formatShiftType, formatTimeRange } from '../i18n/format';

/** The number of days after today for which the widget stays correct with the app closed. */
const WIDGET_DAY_COUNT = 30;

function buildSnapshotShift({ date, type, start, end, department }) {
    const title = formatShiftType(type);
    const formattedDate = formatDate(date);
    return {
        date,
        start,
        end,
        card: {
            type,
            title,
            chipLabel: t(`common.chips.${type}`),
            times: formatTimeRange({ start, end }),
            department: formatDepartment(department),
        },
        nextHeading: t('widget.nextHeading', { date: formattedDate }),
        nextSummary: t('widget.nextSummary', { type: title, date: formattedDate }),
    };
}

/** `shifts` are sorted and start no earlier than yesterday, whose night may still be in progress. */
export function buildWidgetSnapshot(shifts, now) {
    const endDate = addDaysToDate(toDateKey(now), WIDGET_DAY_COUNT);
    const activeShifts = shifts.filter(isActiveShift);
    const coveredCount = activeShifts.filter((shift) => shift.date <= endDate).length;
    return {
        isRightToLeft: isRightToLeft(),
        endDate,
        // The first shift after endDate is the "next" of the last covered days.
        shifts: activeShifts.slice(0, coveredCount + 1).map(buildSnapshotShift),
        labels: {
            today: t('common.today'),
            offToday: t('widget.offToday'),
            next: t('widget.next'),
            noNextShift: t('widget.noNextShift'),
            expired: t('widget.expired'),
        },
    };
}

export function buildSignedOutSnapshot() {
    return { isRightToLeft: isRightToLeft(), message: t('widget.signedOut') };
}
