import { useTheme } from '@shopify/restyle';
import { ScrollView } from 'react-native';

import { getMonthRange } from '../../domain/dates';
import { useDaySummaries } from '../../hooks/useDaySummaries';
import { getDayCellProps } from './DayCell';
import MonthGrid from './MonthGrid';

export default function MonthView({ header, monthKey, onDayPress, onStep }) {
    const { spacing } = useTheme();
    const summaries = useDaySummaries(getMonthRange(monthKey));

    return (
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: spacing.l }}>
            {header}
            <MonthGrid
                monthKey={monthKey}
                getCellProps={(date) => getDayCellProps(summaries.get(date))}
                onDayPress={onDayPress}
                onStep={onStep}
            />
        </ScrollView>
    );
}
