import { toDateKey } from '../../src/domain/dates';
import { t } from '../../src/i18n';
import { formatDate, formatShiftType } from '../../src/i18n/format';

const PICKER_LABEL = /^(YYYY-MM-DD|HH:MM)$/;

/** Matches a label that begins with `text`, such as a row's title followed by its value. */
export function startsWith(text) {
    return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** `name` is the control's whole label or a pattern. */
export function getControl(page, name, role = 'button') {
    return page.getByRole(role, { name, exact: true });
}

export function press(page, name, role) {
    return getControl(page, name, role).click();
}

export function typeText(page, label, text) {
    return getControl(page, label, 'textbox').fill(text);
}

/** Presses the row `name`, and confirms `value` ('YYYY-MM-DD' or 'HH:mm') in the picker that opens. */
export async function pickValue(page, name, value) {
    await press(page, name);
    await typeText(page, PICKER_LABEL, value);
    await press(page, t('common.done'));
}

/** Matches the cell of `date` on each mounted month grid: the Calendar's first, and the top screen's last. */
export function getDayCells(page, date) {
    return getControl(page, startsWith(formatDate(date, 'long')));
}

export function getDayCell(page, date) {
    return getDayCells(page, date).first();
}

export function getTodayCell(page) {
    return getDayCell(page, toDateKey(new Date()));
}

/** Adds a shift for today from the Calendar. */
export async function addShift(page, type, { note = '' } = {}) {
    await press(page, t('shifts.add'));
    await press(page, formatShiftType(type), 'radio');
    await typeText(page, t('shifts.note'), note);
    await press(page, t('shifts.save'));
}
