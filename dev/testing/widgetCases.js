import { toLocalDate } from '../../src/domain/dates';
import { setLanguage } from '../../src/i18n';
import { buildSignedOutSnapshot, buildWidgetSnapshot } from '../../src/widgets/widgetSnapshot';
import { buildShift } from './factories';

export const WIDGET_NOW = toLocalDate('2027-01-13', '09:41');

const DAY_SHIFT = buildShift({ date: '2027-01-13', department: 'OB-GYN' });
const NIGHT_SHIFT = buildShift({ date: '2027-01-14', type: 'night', department: 'OB-GYN' });
const SHIFTS_BY_STATE = {
    onDuty: [DAY_SHIFT, NIGHT_SHIFT],
    offToday: [NIGHT_SHIFT],
    noDepartment: [{ ...DAY_SHIFT, department: '' }],
    noShifts: [],
};

export function buildSnapshotForState(state, language = 'en') {
    setLanguage(language);
    const snapshot =
        state === 'signedOut' ? buildSignedOutSnapshot() : buildWidgetSnapshot(SHIFTS_BY_STATE[state], WIDGET_NOW);
    setLanguage('en');
    return snapshot;
}

const DAY_TIMES_AR = '\u206608:00–20:00\u2069';
const NIGHT_TIMES_AR = '\u206620:00–08:00\u2069';
const OB_GYN_AR = 'النساء والتوليد';

/** `[state, size, language, texts]`, with the texts from left to right and top to bottom, for both platforms. */
export const WIDGET_TEXT_CASES = [
    ['onDuty', 'small', 'en', ['TODAY', 'D', 'Day', '08:00–20:00', 'OB-GYN', 'Next: Night, Thu 14 Jan']],
    [
        'onDuty',
        'medium',
        'en',
        ['TODAY', 'D', 'Day', '08:00–20:00', 'OB-GYN', 'NEXT · THU 14 JAN', 'N', 'Night', '20:00–08:00', 'OB-GYN'],
    ],
    ['offToday', 'small', 'en', ['TODAY', 'Off today', 'Next: Night, Thu 14 Jan']],
    ['offToday', 'medium', 'en', ['TODAY', 'Off today', 'NEXT · THU 14 JAN', 'N', 'Night', '20:00–08:00', 'OB-GYN']],
    ['noDepartment', 'small', 'en', ['TODAY', 'D', 'Day', '08:00–20:00', 'No upcoming shifts']],
    ['noShifts', 'small', 'en', ['TODAY', 'Off today', 'No upcoming shifts']],
    ['noShifts', 'medium', 'en', ['TODAY', 'Off today', 'NEXT', 'No upcoming shifts']],
    ['signedOut', 'small', 'en', ['Sign in in the app']],
    ['signedOut', 'medium', 'en', ['Sign in in the app']],
    ['onDuty', 'small', 'ar', ['نهار', 'اليوم', 'نهار', DAY_TIMES_AR, OB_GYN_AR, 'التالية: ليل، الخميس 14 يناير']],
    [
        'offToday',
        'medium',
        'ar',
        ['التالية · الخميس 14 يناير', 'ليل', 'ليل', NIGHT_TIMES_AR, OB_GYN_AR, 'اليوم', 'راحة اليوم'],
    ],
    ['signedOut', 'small', 'ar', ['سجّل الدخول من التطبيق']],
];

/** `[colorScheme, { surface, title, chip }]` for the 'onDuty' state. */
export const WIDGET_COLOR_CASES = [
    ['light', { surface: '#FFFDF9', title: '#1F1812', chip: '#F9E3B3' }],
    ['dark', { surface: '#211B16', title: '#F5EEE2', chip: '#4A3714' }],
];
