import { useMemo, useState } from 'react';

import { getAttendanceRate, getAttendanceTotals } from '../domain/attendance';
import { useToday } from './useClock';
import { useRecordsAroundRange } from './useRecordsAroundRange';
import { useUserState } from './useUserStore';

// Two months, because the latest may hold a single clock-in.
const INITIAL_MONTH_COUNT = 2;

/** Returns the fields of `getAttendanceTotals` and `getAttendanceRate` for a range. */
export function useAttendanceSummary({ startDate, endDate }) {
    const today = useToday();
    const records = useRecordsAroundRange({ startDate, endDate });
    return useMemo(() => {
        const input = { ...records, startDate, endDate, today };
        return { ...getAttendanceTotals(input), ...getAttendanceRate(input) };
    }, [records, startDate, endDate, today]);
}

/** Returns the clock-ins of the latest months that have any, newest first. `loadOlderMonth` appends one more month. */
export function useClockInLog() {
    const monthIndex = useUserState((state) => state.clockIns);
    const [monthCount, setMonthCount] = useState(INITIAL_MONTH_COUNT);
    const clockIns = useMemo(
        () =>
            Object.keys(monthIndex)
                .sort()
                .slice(-monthCount)
                .flatMap((monthKey) => monthIndex[monthKey])
                .reverse(),
        [monthIndex, monthCount],
    );

    function loadOlderMonth() {
        if (monthCount < Object.keys(monthIndex).length) {
            setMonthCount(monthCount + 1);
        }
    }

    return { clockIns, loadOlderMonth };
}
