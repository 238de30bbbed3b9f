import { groupVacationEntries } from '../../domain/vacation';
import { t } from '../../i18n';
import { formatDateRange, formatShiftReference, joinList } from '../../i18n/format';
import Notice from '../common/Notice';

const MAX_LISTED_SHIFTS = 3;

function describeShifts(shifts) {
    const lines = shifts.length <= MAX_LISTED_SHIFTS ? shifts.map(formatShiftReference) : [];
    return [...lines, t('vacation.shiftConflictHint')].join('\n');
}

export default function VacationWarnings({ preview: { takenDays, balances }, conflictingShifts }) {
    const takenDates = joinList(groupVacationEntries(takenDays).map((entry) => formatDateRange(entry)));
    return (
        <>
            {takenDays.length > 0 && (
                <Notice tone="warning" message={t('vacation.alreadyTaken', { dates: takenDates })} />
            )}
            {balances
                .filter(({ remainingCount }) => remainingCount < 0)
                .map(({ internshipYear, remainingCount }) => (
                    <Notice
                        key={internshipYear}
                        tone="warning"
                        message={t('vacation.overAllowance', { count: -remainingCount, year: internshipYear })}
                    />
                ))}
            {conflictingShifts.length > 0 && (
                <Notice
                    tone="warning"
                    title={t('vacation.shiftConflict', { count: conflictingShifts.length })}
                    message={describeShifts(conflictingShifts)}
                />
            )}
        </>
    );
}
