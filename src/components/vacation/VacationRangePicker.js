import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import { addMonthsToMonthKey, getMonthKey, getMonthRange, isDateInRange } from '../../domain/dates';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDaySummaries } from '../../hooks/useDaySummaries';
import { usePicker } from '../../hooks/usePicker';
import { t } from '../../i18n';
import { formatDate, formatMonth } from '../../i18n/format';
import { getDayCellProps } from '../calendar/DayCell';
import MonthGrid from '../calendar/MonthGrid';
import Box from '../common/Box';
import PeriodStepper from '../common/PeriodStepper';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import Text from '../common/Text';

function getHintKey(range) {
    if (!range) {
        return 'vacation.pickFirstDay';
    }
    return range.isComplete ? 'vacation.reviewDays' : 'vacation.pickLastDay';
}

/** The month grid, and two rows for dates that are months away. `vacationForm` is the result of `useVacationForm`. */
export default function VacationRangePicker({ initialDate, vacationForm }) {
    const { range, preview, otherDays, conflictingShifts, selectDate, setRangeDate } = vacationForm;
    const { pickDate } = usePicker();
    const [monthKey, setMonthKey] = useState(getMonthKey(initialDate));
    const summaries = useDaySummaries(getMonthRange(monthKey));

    function getCellProps(date) {
        const isVacation = Boolean(preview?.chargedDates.includes(date)) || otherDays.some((day) => day.date === date);
        const hasConflict = conflictingShifts.some((shift) => shift.date === date);
        return {
            chipTypes: getDayCellProps({ ...summaries.get(date), isVacation }).chipTypes,
            warning: hasConflict ? t('vacation.shiftConflictCell') : undefined,
            isSelected: Boolean(range) && isDateInRange(date, range),
        };
    }

    function handleStep(step) {
        setMonthKey(addMonthsToMonthKey(monthKey, step));
    }

    async function handleRowPress(name) {
        const date = await pickDate({ title: t(`vacation.${name}`), value: range?.[name] ?? initialDate });
        if (date) {
            setRangeDate(name, date);
            setMonthKey(getMonthKey(date));
        }
    }

    useAnnouncement(formatMonth(monthKey));

    return (
        <>
            <Box gap="s">
                <PeriodStepper onStep={handleStep}>
                    <Box flex={1}>
                        <Text variant="bodyStrong" textAlign="center">
                            {formatMonth(monthKey)}
                        </Text>
                        <Text variant="caption" textAlign="center">
                            {t(getHintKey(range))}
                        </Text>
                    </Box>
                </PeriodStepper>
                <MonthGrid
                    monthKey={monthKey}
                    getCellProps={getCellProps}
                    onDayPress={selectDate}
                    onStep={handleStep}
                />
            </Box>
            <RowGroup>
                {['startDate', 'endDate'].map((name) => (
                    <Row
                        key={name}
                        icon={Calendar}
                        title={t(`vacation.${name}`)}
                        value={range ? formatDate(range[name]) : t('vacation.chooseDate')}
                        onPress={() => handleRowPress(name)}
                    />
                ))}
            </RowGroup>
        </>
    );
}
