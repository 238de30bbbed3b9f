import { useMemo } from 'react';

import { buildDaySummaries } from '../domain/daySummaries';
import { useRecordsAroundRange } from './useRecordsAroundRange';

export function useDaySummaries({ startDate, endDate }) {
    const records = useRecordsAroundRange({ startDate, endDate });
    return useMemo(() => buildDaySummaries(records, { startDate, endDate }), [records, startDate, endDate]);
}
