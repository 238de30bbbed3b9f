import { listDatesInRange, toLocalDate } from '../../src/domain/dates';
import { PROFILE_DEFAULTS } from '../../src/domain/profile';
import { getClockInId, getVacationDayId } from '../../src/domain/recordSchemas';
import { DEFAULT_SHIFT_TIMES, isOvernight } from '../../src/domain/shifts';

export const TEST_USER_ID = 'user-1';
export const TEST_DATE = '2027-03-10';

const RECORD_FIELDS = { userId: TEST_USER_ID, updatedAt: 1, deleted: false };

let nextId = 1;

export function buildProfile({ userId = TEST_USER_ID, ...fields } = {}) {
    return {
        ...RECORD_FIELDS,
        ...PROFILE_DEFAULTS,
        id: userId,
        userId,
        displayName: 'Salma Hassan',
        programme: 'kasrAini',
        internshipStart: '2027-03-01',
        currentYear: 1,
        createdAt: 1,
        ...fields,
    };
}

export function buildShift({ type = 'day', ...fields } = {}) {
    const shift = {
        ...RECORD_FIELDS,
        id: `shift-${nextId++}`,
        date: TEST_DATE,
        type,
        ...DEFAULT_SHIFT_TIMES[type],
        department: 'Surgery',
        note: '',
        reminderMin: null,
        status: 'scheduled',
        ...fields,
    };
    return { ...shift, endsNextDay: isOvernight(shift) };
}

export function buildClockIn({ userId = TEST_USER_ID, date = TEST_DATE, slot = 'morning', time, ...fields } = {}) {
    return {
        ...RECORD_FIELDS,
        id: getClockInId(userId, date, slot),
        userId,
        date,
        slot,
        loggedAt: toLocalDate(date, time ?? (slot === 'morning' ? '08:00' : '20:00')).getTime(),
        manual: false,
        ...fields,
    };
}

export function buildVacationDay({ userId = TEST_USER_ID, date = TEST_DATE, ...fields } = {}) {
    return {
        ...RECORD_FIELDS,
        id: getVacationDayId(userId, date),
        userId,
        date,
        internshipYear: 1,
        note: '',
        ...fields,
    };
}

export function buildVacationDays(startDate, endDate, fields) {
    return listDatesInRange({ startDate, endDate }).map((date) => buildVacationDay({ date, ...fields }));
}

export function buildRotationBlock(fields) {
    return {
        ...RECORD_FIELDS,
        id: `block-${nextId++}`,
        department: 'Surgery',
        startDate: '2027-03-01',
        endDate: '2027-05-30',
        order: 0,
        source: 'template',
        ...fields,
    };
}
