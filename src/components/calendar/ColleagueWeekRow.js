import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { groupByDate } from '../../domain/dates';
import { sortShifts } from '../../domain/shifts';
import { t } from '../../i18n';
import { formatDate, formatShiftType, joinList } from '../../i18n/format';
import GroupedListItem from '../common/GroupedListItem';
import GridChip from './GridChip';
import WeekGridRow from './WeekGridRow';

const styles = StyleSheet.create({ cell: { minHeight: 44, justifyContent: 'center' }, pressed: { opacity: 0.5 } });

function ColleagueWeekRow({ name, shifts = [], dates, today, isLast, onDayPress }) {
    const shiftsByDate = groupByDate(sortShifts(shifts));

    function renderCell(date) {
        const types = (shiftsByDate.get(date) ?? []).map((shift) => shift.type);
        const duties = types.length > 0 ? types.map(formatShiftType) : [t('calendar.off')];
        return (
            <Pressable
                role="button"
                aria-label={joinList([name, formatDate(date, 'long'), ...duties])}
                onPress={() => onDayPress(date)}
                style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
            >
                {types.length > 0 && <GridChip chipTypes={types.join(',')} />}
            </Pressable>
        );
    }

    return (
        <GroupedListItem isLast={isLast}>
            <WeekGridRow name={name} dates={dates} today={today} renderCell={renderCell} />
        </GroupedListItem>
    );
}

export default memo(ColleagueWeekRow);
