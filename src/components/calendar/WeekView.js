import { useTheme } from '@shopify/restyle';
import { useMemo } from 'react';
import { FlatList } from 'react-native';

import { groupShiftsByUser } from '../../domain/colleagues';
import { listDatesInRange } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useColleagues } from '../../hooks/useColleagues';
import { useDaySummaries } from '../../hooks/useDaySummaries';
import { t } from '../../i18n';
import Box from '../common/Box';
import HorizontalSwipe from '../common/HorizontalSwipe';
import SectionLabel from '../common/SectionLabel';
import ColleagueStatus from './ColleagueStatus';
import ColleagueWeekRow from './ColleagueWeekRow';
import WeekAgenda from './WeekAgenda';
import WeekGridHeader from './WeekGridHeader';

const OWN_ROW = { id: 'ownRow' };
// FlatList counts ListHeaderComponent as index 0.
const STICKY_INDEXES = [1];

/** People by days when the user is in a group, then the user's own week as an agenda. */
export default function WeekView({ header, startDate, endDate, onDayPress, onStep }) {
    const { spacing } = useTheme();
    const today = useToday();
    const dates = useMemo(() => listDatesInRange({ startDate, endDate }), [startDate, endDate]);
    const summaries = useDaySummaries({ startDate, endDate });
    const { group, members, shifts, isLoaded } = useColleagues({ startDate, endDate });
    const shiftsByUser = useMemo(() => groupShiftsByUser(shifts), [shifts]);
    const rows = group ? [OWN_ROW, ...(isLoaded ? members : [])] : [];

    function renderRow({ item, index }) {
        const rowProps = { dates, today, isLast: index === rows.length - 1, onDayPress };
        return item === OWN_ROW ? (
            <WeekGridHeader summaries={summaries} {...rowProps} />
        ) : (
            <ColleagueWeekRow name={item.displayName} shifts={shiftsByUser.get(item.id)} {...rowProps} />
        );
    }

    const footer = (
        <Box gap="m" paddingTop={group ? 'm' : 'none'}>
            {group && <ColleagueStatus groupName={group.name} isLoaded={isLoaded} />}
            {group && <SectionLabel title={t('calendar.yourWeek')} />}
            <WeekAgenda dates={dates} today={today} summaries={summaries} onDayPress={onDayPress} />
        </Box>
    );

    return (
        <HorizontalSwipe onStep={onStep} style={{ flex: 1 }}>
            <FlatList
                data={rows}
                renderItem={renderRow}
                ListHeaderComponent={header}
                ListFooterComponent={footer}
                stickyHeaderIndices={group ? STICKY_INDEXES : undefined}
                // Android's default clipping detaches sticky rows.
                removeClippedSubviews={false}
                windowSize={5}
                contentContainerStyle={{ paddingHorizontal: spacing.l }}
            />
        </HorizontalSwipe>
    );
}
