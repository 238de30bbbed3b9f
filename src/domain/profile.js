import { DEFAULT_SHIFT_TIMES } from './shifts';

export const PROFILE_DEFAULTS = {
    vacationAllowance: { year1: 10, year2: 10 },
    theme: 'system',
    defaultReminderMin: 60,
    groupId: null,
    firstDayOfWeek: 'saturday',
    defaultShiftTimes: DEFAULT_SHIFT_TIMES,
    clockInRemindersEnabled: false,
};
