import { getClockInTime } from '../domain/attendance';
import { toDateKey, toTimeKey } from '../domain/dates';
import { isActiveShift } from '../domain/shifts';
import { getLanguage, isRightToLeft, t } from '../i18n';
import {
    formatDate,
    formatDepartment,
    formatHours,
    formatMonth,
    formatPercentage,
    formatShiftType,
    formatTimeRange,
    joinDetails,
} from '../i18n/format';
import { html } from './html';
import { buildReportData } from './reportData';
import { REPORT_STYLES } from './reportStyles';

function renderFigures({ stats, attendance, vacationDayCount }) {
    const figures = [
        [t('stats.totalShifts'), stats.totalCount],
        [t('sharing.report.hours'), formatHours(stats.totalHours)],
        [t('sharing.report.clockIns'), t('attendance.totals', attendance)],
        [t('attendance.missed'), attendance.missedSlots.length],
        [t('stats.attendanceRate'), attendance.rate === null ? '–' : formatPercentage(attendance.rate)],
        [t('sharing.report.vacationDays'), vacationDayCount],
    ];
    return figures.map(
        ([title, value]) =>
            html`<div>
                <dt>${title}</dt>
                <dd>${value}</dd>
            </div>`,
    );
}

function renderShift(shift) {
    const summary = html`<b class="type">${formatShiftType(shift.type)}</b> ${formatTimeRange(shift)}`;
    if (!isActiveShift(shift)) {
        return html`<p><s>${summary}</s> <small>${t('shifts.cancelled')}</small></p>`;
    }
    const department = shift.department && html` · <bdi>${formatDepartment(shift.department)}</bdi>`;
    return html`<p>${summary}${department}</p>`;
}

function renderSlot({ clockIn, endedShift, isMissed }) {
    if (!clockIn) {
        return html`<td>${isMissed && html`<b class="missed">${t('attendance.missedSlot')}</b>`}</td>`;
    }
    const flag = clockIn.manual && html` <small class="flag">${t('common.edited')}</small>`;
    const details =
        endedShift && html` <small>${t('attendance.endOfShift', { type: formatShiftType(endedShift.type) })}</small>`;
    return html`<td>${getClockInTime(clockIn)}${flag}${details}</td>`;
}

function renderRow({ date, shifts, isVacation, slots }) {
    const vacation = isVacation && html`<p><b class="vacation">${formatShiftType('vacation')}</b></p>`;
    return html`<tr class="${!shifts.some(isActiveShift) && 'off'}">
        <td>${formatDate(date)}</td>
        <td>${vacation}${shifts.map(renderShift)}</td>
        ${slots.map(renderSlot)}
    </tr>`;
}

/** Returns the month's report as an HTML page for printing to A4. `input` is that of `buildReportData`. */
export function buildReportHtml({ displayName, ...input }) {
    const reportData = buildReportData(input);
    const title = t('sharing.report.title');
    const month = formatMonth(input.monthKey);
    const createdAt = { date: formatDate(toDateKey(input.now), 'dayMonthYear'), time: toTimeKey(input.now) };

    return html`<!doctype html>
        <html lang="${getLanguage()}" dir="${isRightToLeft() ? 'rtl' : 'ltr'}">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>${joinDetails(title, month)}</title>
                ${REPORT_STYLES}
            </head>
            <body>
                <header>
                    <div>
                        <h1>${title}</h1>
                        <h2>
                            <b><bdi>${displayName}</bdi></b> · ${month}
                        </h2>
                    </div>
                    <p class="stamp">${t('sharing.report.selfRecorded')}</p>
                </header>
                <dl>${renderFigures(reportData)}</dl>
                <table>
                    <thead>
                        <tr>
                            <th style="width: 17%">${t('shifts.date')}</th>
                            <th>${t('sharing.report.shift')}</th>
                            <th style="width: 25%">${t('attendance.slotNames.morning')}</th>
                            <th style="width: 17%">${t('attendance.slotNames.evening')}</th>
                        </tr>
                    </thead>
                    <tbody>
                        ${reportData.rows.map(renderRow)}
                    </tbody>
                </table>
                <footer>
                    <p>${t('sharing.report.disclaimer')}</p>
                    <p>${t('sharing.report.legend')}</p>
                    <p>${t('sharing.report.createdAt', createdAt)}</p>
                </footer>
            </body>
        </html>`.toString();
}
