import { account } from './account';
import { attendance } from './attendance';
import { auth } from './auth';
import { calendar } from './calendar';
import { common } from './common';
import { departments } from './departments';
import { errors } from './errors';
import { sharing } from './sharing';
import { group } from './group';
import { onboarding } from './onboarding';
import { quickFill } from './quickFill';
import { reminders } from './reminders';
import { roster } from './roster';
import { rotations } from './rotations';
import { settings } from './settings';
import { shifts } from './shifts';
import { stats } from './stats';
import { vacation } from './vacation';
import { validation } from './validation';
import { widget } from './widget';

export const englishTranslations = {
    account,
    attendance,
    auth,
    calendar,
    common,
    departments,
    errors,
    sharing,
    group,
    onboarding,
    quickFill,
    reminders,
    roster,
    rotations,
    settings,
    shifts,
    stats,
    vacation,
    validation,
    widget,
};
