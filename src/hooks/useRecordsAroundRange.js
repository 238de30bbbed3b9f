import { useMemo } from 'react';

import { expandRange } from '../domain/dates';
import { useRecordsInRange } from './useUserStore';

/** Returns `{ shifts, clockIns, vacationDays }` of `range` and one day on each side, which overnight shifts reach. */
export function useRecordsAroundRange(range) {
    const expandedRange = expandRange(range, 1);
    const shifts = useRecordsInRange('shifts', expandedRange);
    const clockIns = useRecordsInRange('clockIns', expandedRange);
    const vacationDays = useRecordsInRange('vacationDays', expandedRange);
    return useMemo(() => ({ shifts, clockIns, vacationDays }), [shifts, clockIns, vacationDays]);
}
