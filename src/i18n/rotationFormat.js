import { DAYS_PER_WEEK, countDaysInRange } from '../domain/dates';
import { listTemplateDepartments } from '../domain/rotationTemplates';
import { formatDepartment, joinList } from './format';
import { t } from './index';

/** Returns "13 weeks", "2 weeks, 3 days" or "5 days". */
export function formatRotationLength(range) {
    const totalDayCount = countDaysInRange(range);
    const weekCount = Math.floor(totalDayCount / DAYS_PER_WEEK);
    const dayCount = totalDayCount % DAYS_PER_WEEK;
    return joinList([
        weekCount > 0 && t('rotations.weekCount', { count: weekCount }),
        dayCount > 0 && t('common.dayCount', { count: dayCount }),
    ]);
}

/** The inverse of `formatDepartment`: returns the English name if `text` is a template department's translation. */
export function parseDepartment(text) {
    return listTemplateDepartments().find((department) => formatDepartment(department) === text) ?? text;
}
