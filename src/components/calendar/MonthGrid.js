import { useTheme } from '@shopify/restyle';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthWeeks, getWeekRange, listDatesInRange } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useUserState } from '../../hooks/useUserStore';
import Card from '../common/Card';
import HorizontalSwipe from '../common/HorizontalSwipe';
import DayCell from './DayCell';
import WeekdayName from './WeekdayName';

const styles = StyleSheet.create({
    container: { flexGrow: 1 },
    header: { flexDirection: 'row', paddingVertical: 7 },
    compactHeader: { paddingVertical: 2 },
    row: { flexGrow: 1, flexDirection: 'row', borderTopWidth: 1 },
    column: { flex: 1 },
});

/**
 * A month whose rows share the free height. `getCellProps(date)` returns DayCell's props. Keep the identity of
 * `onDayPress` stable, or every cell renders again. A swipe calls `onStep` with -1 or 1.
 */
export default function MonthGrid({ monthKey, getCellProps, onDayPress, onStep }) {
    const { colors } = useTheme();
    const today = useToday();
    const isCompact = useIsShortWindow();
    const firstDayOfWeek = useUserState((state) => state.profile.firstDayOfWeek);
    const weeks = useMemo(() => getMonthWeeks(monthKey, firstDayOfWeek), [monthKey, firstDayOfWeek]);
    const headerDates = useMemo(() => listDatesInRange(getWeekRange(today, firstDayOfWeek)), [today, firstDayOfWeek]);

    // Cells are keyed by position, so a month change updates them instead of mounting new ones.
    return (
        <HorizontalSwipe onStep={onStep} style={styles.container}>
            <Card flexGrow={1} padding="xs">
                <View aria-hidden style={[styles.header, isCompact && styles.compactHeader]}>
                    {headerDates.map((date) => (
                        <WeekdayName key={date} date={date} style={styles.column} />
                    ))}
                </View>
                {weeks.map((week, rowIndex) => (
                    <View key={rowIndex} style={[styles.row, { borderColor: colors.border }]}>
                        {week.map((date, columnIndex) =>
                            date ? (
                                <DayCell
                                    key={columnIndex}
                                    date={date}
                                    isToday={date === today}
                                    isCompact={isCompact}
                                    onPress={onDayPress}
                                    {...getCellProps(date)}
                                />
                            ) : (
                                <View key={columnIndex} style={styles.column} />
                            ),
                        )}
                    </View>
                ))}
            </Card>
        </HorizontalSwipe>
    );
}
