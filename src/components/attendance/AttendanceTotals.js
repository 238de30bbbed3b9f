import { useState } from 'react';

import { getSlotKey } from '../../domain/attendance';
import { sortByKey } from '../../domain/collections';
import {
    DAYS_PER_WEEK,
    addDaysToDate,
    addMonthsToMonthKey,
    getMonthKey,
    getMonthRange,
    getWeekRange,
} from '../../domain/dates';
import { useAttendanceSummary } from '../../hooks/useAttendance';
import { useToday } from '../../hooks/useClock';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useUserState } from '../../hooks/useUserStore';
import { formatDateRange, formatMonth } from '../../i18n/format';
import Box from '../common/Box';
import MissedSlots from './MissedSlots';
import TotalsCard from './TotalsCard';

/** Returns each slot once, newest first. */
function mergeSlots(slots) {
    const uniqueSlots = new Map(slots.map((slot) => [getSlotKey(slot), slot]));
    return sortByKey([...uniqueSlots.values()], ({ date, time }) => `${date} ${time}`).reverse();
}

/** No-break spaces keep each day beside its month, so a week across two months wraps only after the dash. */
function formatWeekLabel(weekRange) {
    return formatDateRange(weekRange).replace(/(\d) /g, '$1\u00a0');
}

/** The totals of a week and a month, each with its own arrows, above the slots missed in either. */
export default function AttendanceTotals() {
    const today = useToday();
    const isLargeText = useIsLargeText();
    const firstDayOfWeek = useUserState((state) => state.profile.firstDayOfWeek);
    const [weekOffset, setWeekOffset] = useState(0);
    const [monthOffset, setMonthOffset] = useState(0);
    const weekRange = getWeekRange(addDaysToDate(today, weekOffset * DAYS_PER_WEEK), firstDayOfWeek);
    const monthKey = addMonthsToMonthKey(getMonthKey(today), monthOffset);
    const weekSummary = useAttendanceSummary(weekRange);
    const monthSummary = useAttendanceSummary(getMonthRange(monthKey));
    const cardFlex = isLargeText ? undefined : 1;

    return (
        <>
            <Box flexDirection={isLargeText ? 'column' : 'row'} gap="m">
                <TotalsCard
                    unit="week"
                    flex={cardFlex}
                    periodLabel={formatWeekLabel(weekRange)}
                    isCurrent={weekOffset === 0}
                    summary={weekSummary}
                    onStep={(step) => setWeekOffset(weekOffset + step)}
                />
                <TotalsCard
                    unit="month"
                    flex={cardFlex}
                    periodLabel={formatMonth(monthKey, 'monthYearShort')}
                    isCurrent={monthOffset === 0}
                    summary={monthSummary}
                    onStep={(step) => setMonthOffset(monthOffset + step)}
                />
            </Box>
            <MissedSlots missedSlots={mergeSlots([...weekSummary.missedSlots, ...monthSummary.missedSlots])} />
        </>
    );
}
