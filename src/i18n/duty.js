import { addDaysToDate } from '../domain/dates';
import { getShiftStatus, isShiftInProgress } from '../domain/shifts';
import { formatDate, formatShiftType } from './format';
import { t } from './index';

export function formatTodayShift(shift, now) {
    if (!shift) {
        return t('calendar.duty.off');
    }
    if (isShiftInProgress(shift, now)) {
        return t('calendar.duty.inProgress', { time: shift.end });
    }
    return getShiftStatus(shift, now) === 'completed'
        ? t('calendar.duty.completed')
        : t('calendar.duty.upcoming', { type: formatShiftType(shift.type), time: shift.start });
}

export function formatNextShift(shift, today) {
    if (!shift) {
        return t('calendar.duty.noNext');
    }
    const key = { [today]: 'nextToday', [addDaysToDate(today, 1)]: 'nextTomorrow' }[shift.date] ?? 'nextOnDate';
    return t(`calendar.duty.${key}`, {
        type: formatShiftType(shift.type),
        date: formatDate(shift.date),
        time: shift.start,
    });
}
