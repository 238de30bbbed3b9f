import { useTheme } from '@shopify/restyle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { formatDate, formatShiftType, joinList } from '../../i18n/format';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import ClockInTicks from './ClockInTicks';
import DayNumber from './DayNumber';
import GridChip from './GridChip';

const styles = StyleSheet.create({
    cell: { flex: 1, minHeight: 56, alignItems: 'center', paddingTop: 1 },
    compactCell: { minHeight: MIN_TARGET_SIZE },
    cellWithoutNumber: { paddingTop: 14 },
    selection: { position: 'absolute', top: 1, bottom: 1, start: 1, end: 1, borderWidth: 1, borderRadius: 10 },
    compactSelection: { top: 0, bottom: 0 },
    marks: { height: 9, flexDirection: 'row', alignItems: 'center' },
    pressed: { opacity: 0.5 },
});

/** Returns the props that show a day's summary. They are primitives, so that an unchanged cell does not render again. */
export function getDayCellProps({ shifts, isVacation, clockInCount, hasOverlap }) {
    const chipTypes = [...shifts.map((shift) => shift.type), ...(isVacation ? ['vacation'] : [])].join(',');
    return { chipTypes, clockInCount, warning: hasOverlap ? t('calendar.shiftsClash') : undefined };
}

/** `warning` draws a warning icon and is read aloud. `description` is only read aloud. */
function DayCell({
    date,
    chipTypes = '',
    clockInCount = 0,
    warning,
    description,
    isToday = false,
    isSelected,
    isCompact = false,
    hasNumber = true,
    onPress,
}) {
    const { colors } = useTheme();
    const label = joinList([
        formatDate(date, 'long'),
        isToday && t('common.today'),
        ...(chipTypes ? chipTypes.split(',').map(formatShiftType) : []),
        clockInCount > 0 && t('calendar.clockInCount', { count: clockInCount }),
        warning,
        description,
    ]);
    const ticks = clockInCount > 0 && <ClockInTicks count={clockInCount} size={isCompact ? 9 : 11} />;
    const selectionColors = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onPress(date)}
            style={({ pressed }) => [
                styles.cell,
                isCompact && styles.compactCell,
                !hasNumber && styles.cellWithoutNumber,
                pressed && styles.pressed,
            ]}
        >
            {isSelected && <View style={[styles.selection, isCompact && styles.compactSelection, selectionColors]} />}
            {hasNumber && <DayNumber date={date} isToday={isToday} isCompact={isCompact} />}
            {Boolean(chipTypes) && <GridChip chipTypes={chipTypes} isInset={isSelected} isCompact={isCompact} />}
            {warning ? (
                <View style={styles.marks}>
                    <TriangleAlert size={isCompact ? 8 : 10} strokeWidth={2.6} color={colors.danger} />
                    {ticks}
                </View>
            ) : (
                ticks
            )}
        </Pressable>
    );
}

export default memo(DayCell);
