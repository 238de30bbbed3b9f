// The limits of every own record, for forms, actions and storage. firestore.rules enforces the same limits.
// A custom issue message is a translation key, which a form shows beside its field.
import * as z from 'zod';

import { FIRST_DAYS_OF_WEEK } from './dates';
import { INTERNSHIP_YEARS, PROGRAMMES } from './internship';
import { REMINDER_MINUTES, SHIFT_TYPES } from './shifts';

export const MAX_NAME_LENGTH = 40;
export const MAX_DEPARTMENT_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
export const MAX_ALLOWANCE = 60;
export const THEMES = ['system', 'light', 'dark'];
export const CLOCK_IN_SLOTS = ['morning', 'evening'];

const dateSchema = z.iso.date('validation.date');
const timeSchema = z.iso.time({ precision: -1, error: 'validation.time' });
const instantSchema = z.int().nonnegative();
const internshipYearSchema = z.literal(INTERNSHIP_YEARS);
const reminderSchema = z.literal(REMINDER_MINUTES).nullable();
const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, 'validation.noteLength');
const departmentSchema = z.string().trim().max(MAX_DEPARTMENT_LENGTH, 'validation.departmentLength');
const allowanceSchema = z
    .int('validation.allowance')
    .min(0, 'validation.allowance')
    .max(MAX_ALLOWANCE, 'validation.allowance');

function createRecordSchema(fields) {
    return z.object({
        id: z.string().min(1),
        userId: z.string().min(1),
        updatedAt: instantSchema,
        deleted: z.boolean(),
        ...fields,
    });
}

export const profileSchema = createRecordSchema({
    displayName: z.string().trim().min(1, 'validation.nameRequired').max(MAX_NAME_LENGTH, 'validation.nameLength'),
    programme: z.enum(PROGRAMMES, 'validation.programmeRequired'),
    internshipStart: dateSchema,
    currentYear: internshipYearSchema,
    vacationAllowance: z.object({ year1: allowanceSchema, year2: allowanceSchema }),
    theme: z.enum(THEMES),
    defaultReminderMin: reminderSchema,
    groupId: z.string().nullable(),
    createdAt: instantSchema,
    firstDayOfWeek: z.enum(FIRST_DAYS_OF_WEEK),
    defaultShiftTimes: z.record(z.enum(SHIFT_TYPES), z.object({ start: timeSchema, end: timeSchema })),
    clockInRemindersEnabled: z.boolean(),
});

export const shiftSchema = createRecordSchema({
    date: dateSchema,
    type: z.enum(SHIFT_TYPES),
    start: timeSchema,
    end: timeSchema,
    endsNextDay: z.boolean(),
    department: departmentSchema,
    note: noteSchema,
    reminderMin: reminderSchema,
    status: z.enum(['scheduled', 'completed', 'cancelled']),
});

const clockInSchema = createRecordSchema({
    date: dateSchema,
    slot: z.enum(CLOCK_IN_SLOTS),
    loggedAt: instantSchema,
    manual: z.boolean(),
});

export const vacationDaySchema = createRecordSchema({
    date: dateSchema,
    internshipYear: internshipYearSchema,
    note: noteSchema,
});

export const rotationBlockSchema = createRecordSchema({
    department: departmentSchema.min(1, 'validation.departmentRequired'),
    startDate: dateSchema,
    endDate: dateSchema,
    order: z.int().nonnegative(),
    source: z.enum(['template', 'manual']),
});

/** Keyed by Firestore collection name. */
export const RECORD_SCHEMAS = {
    profiles: profileSchema,
    shifts: shiftSchema,
    clockIns: clockInSchema,
    vacationDays: vacationDaySchema,
    rotationBlocks: rotationBlockSchema,
};

// These ids are derived from the fields, so two offline devices that log the same slot or date write one record.
export function getClockInId(userId, date, slot) {
    return `${userId}_${date}_${slot}`;
}

export function getVacationDayId(userId, date) {
    return `${userId}_${date}`;
}
