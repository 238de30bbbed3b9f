import { t } from '../i18n';
import { formatDepartment, formatShiftType, formatTimeRange, joinDetails } from '../i18n/format';

function buildShiftContent({ shift }) {
    const lead = t(`reminders.notification.leads.${shift.reminderMin}`);
    return {
        channelId: 'shifts',
        title: t(`reminders.notification.shiftTitle.${shift.type}`, { lead }),
        body: joinDetails(formatTimeRange(shift), formatDepartment(shift.department)),
        data: { screen: 'DayDetail', date: shift.date },
    };
}

function buildClockInContent({ kind, shift, slot }) {
    const time = kind === 'shiftStart' ? shift.start : shift.end;
    return {
        channelId: 'clockIns',
        title: t(`reminders.notification.clockInTitle.${slot}`),
        body: joinDetails(
            t(`reminders.notification.${kind}`, { type: formatShiftType(shift.type), time }),
            formatDepartment(shift.department),
        ),
        data: { screen: 'Attendance' },
    };
}

/** Converts a planned reminder to the input of `notifications.schedule`. A lock screen shows it, so it has no note. */
export function buildNotification(reminder) {
    return {
        id: `${reminder.kind}:${reminder.shiftId}`,
        triggerAt: reminder.triggerAt.getTime(),
        ...(reminder.kind === 'shift' ? buildShiftContent(reminder) : buildClockInContent(reminder)),
    };
}
