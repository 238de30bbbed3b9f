import TreePalm from 'lucide-react-native/icons/tree-palm';

import { t } from '../../i18n';
import { formatInlineDate, formatShiftReference, formatShiftType, joinList } from '../../i18n/format';
import Notice from '../common/Notice';

const MAX_LISTED_OVERLAPS = 3;

function describeOverlaps(overlaps) {
    const lines = overlaps.slice(0, MAX_LISTED_OVERLAPS).map(({ shift, overlappingShift }) =>
        t('quickFill.overlapDetail', {
            type: formatShiftType(shift.type),
            date: formatInlineDate(shift.date),
            overlappingShift: formatShiftReference(overlappingShift),
        }),
    );
    const otherDates = overlaps.slice(MAX_LISTED_OVERLAPS).map(({ shift }) => formatInlineDate(shift.date, 'dayMonth'));
    const lastLine = otherDates.length > 0 && t('quickFill.otherOverlaps', { dates: joinList(otherDates) });
    return [...lines, lastLine].filter(Boolean).join('\n');
}

/** Explains the flagged cells of every month. `onClear` receives the new shifts to remove. */
export default function QuickFillNotices({ plan: { overlaps, vacationShifts }, onClear }) {
    return (
        <>
            {overlaps.length > 0 && (
                <Notice
                    tone="danger"
                    message={describeOverlaps(overlaps)}
                    action={{
                        label: t('quickFill.clearOverlaps'),
                        onPress: () => onClear(overlaps.map(({ shift }) => shift)),
                    }}
                />
            )}
            {vacationShifts.length > 0 && (
                <Notice
                    tone="warning"
                    icon={TreePalm}
                    message={t('quickFill.vacationDetail', {
                        dates: joinList(vacationShifts.map((shift) => formatInlineDate(shift.date))),
                    })}
                    action={{ label: t('quickFill.clearVacation'), onPress: () => onClear(vacationShifts) }}
                />
            )}
        </>
    );
}
