import { getMonthRange, groupByDate, isDateInRange } from '../../domain/dates';
import { sortShifts } from '../../domain/shifts';
import { useDaySummaries } from '../../hooks/useDaySummaries';
import { t } from '../../i18n';
import { formatShiftType, joinList } from '../../i18n/format';
import { getDayCellProps } from '../calendar/DayCell';
import MonthGrid from '../calendar/MonthGrid';
import Box from '../common/Box';

function getWarning({ overlaps, vacationShifts }, date) {
    if (overlaps.some(({ shift }) => shift.date === date)) {
        return t('quickFill.cell.overlap');
    }
    return vacationShifts.some((shift) => shift.date === date) ? t('quickFill.cell.vacation') : undefined;
}

function describeCell(newShifts, savedShifts) {
    if (newShifts.length > 0) {
        return t('quickFill.cell.new', { types: joinList(newShifts.map((shift) => formatShiftType(shift.type))) });
    }
    return savedShifts.length > 0 ? t('quickFill.cell.saved') : undefined;
}

/** The outline marks the days with a new shift or, while `isRepeating`, the days of `patternRange`. */
export default function QuickFillGrid({ monthKey, plan, isRepeating, patternRange, onDayPress, onStep }) {
    const summaries = useDaySummaries(getMonthRange(monthKey));
    const newShiftsByDate = groupByDate([...plan.shifts, ...plan.overlaps.map(({ shift }) => shift)]);

    function getCellProps(date) {
        const summary = summaries.get(date);
        const newShifts = newShiftsByDate.get(date) ?? [];
        const { chipTypes, warning } = getDayCellProps({
            ...summary,
            shifts: sortShifts([...summary.shifts, ...newShifts]),
        });
        return {
            chipTypes,
            warning: getWarning(plan, date) ?? warning,
            description: describeCell(newShifts, summary.shifts),
            isSelected: isRepeating ? Boolean(patternRange) && isDateInRange(date, patternRange) : newShifts.length > 0,
        };
    }

    // The Box stops the rows from sharing the free height, so a notice below never moves a day under the finger.
    return (
        <Box>
            <MonthGrid monthKey={monthKey} getCellProps={getCellProps} onDayPress={onDayPress} onStep={onStep} />
        </Box>
    );
}
