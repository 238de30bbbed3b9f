import { t } from '../../i18n';
import Box from '../common/Box';
import Divider from '../common/Divider';
import GroupedListItem from '../common/GroupedListItem';
import DayCell, { getDayCellProps } from './DayCell';
import DayNumber from './DayNumber';
import WeekGridRow from './WeekGridRow';
import WeekdayName from './WeekdayName';

/** The dates and the user's own row, which stay pinned while colleagues scroll. */
export default function WeekGridHeader({ dates, today, summaries, isLast, onDayPress }) {
    return (
        <Box backgroundColor="background">
            <GroupedListItem isFirst isLast={isLast}>
                <WeekGridRow
                    aria-hidden
                    dates={dates}
                    paddingTop="s"
                    paddingBottom="xs"
                    renderCell={(date) => (
                        <Box alignItems="center">
                            <WeekdayName date={date} />
                            <DayNumber date={date} isToday={date === today} />
                        </Box>
                    )}
                />
                <Divider marginHorizontal="s" />
                <WeekGridRow
                    name={t('calendar.you')}
                    isOwnRow
                    dates={dates}
                    today={today}
                    renderCell={(date) => (
                        <DayCell
                            date={date}
                            hasNumber={false}
                            isToday={date === today}
                            onPress={onDayPress}
                            {...getDayCellProps(summaries.get(date))}
                        />
                    )}
                />
            </GroupedListItem>
        </Box>
    );
}
