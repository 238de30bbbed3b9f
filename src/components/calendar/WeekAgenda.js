import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useSyncErrorText } from '../../hooks/useSyncErrorText';
import { t } from '../../i18n';
import {
    formatDate,
    formatDepartment,
    formatShiftType,
    formatTimeRange,
    joinDetails,
    joinList,
} from '../../i18n/format';
import Badge from '../common/Badge';
import Box from '../common/Box';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import SyncError from '../common/SyncError';
import Text from '../common/Text';
import ShiftChip from '../shifts/ShiftChip';
import ClockInTicks from './ClockInTicks';
import DayNumber from './DayNumber';
import WeekdayName from './WeekdayName';

function listLines({ shifts, isVacation }) {
    const shiftLines = shifts.map((shift) => ({
        key: shift.id,
        type: shift.type,
        title: joinDetails(formatShiftType(shift.type), formatTimeRange(shift)),
        subtitle: formatDepartment(shift.department),
    }));
    const vacationLines = isVacation ? [{ key: 'vacation', type: 'vacation', title: formatShiftType('vacation') }] : [];
    return [...shiftLines, ...vacationLines];
}

function AgendaRow({ date, summary, isToday, onPress }) {
    const lines = listLines(summary);
    const shiftIds = summary.shifts.map((shift) => shift.id);
    const syncErrorText = useSyncErrorText(shiftIds);
    const label = joinList([
        formatDate(date, 'long'),
        ...(lines.length > 0 ? lines.flatMap((line) => [line.title, line.subtitle]) : [t('calendar.off')]),
        summary.clockInCount > 0 && t('calendar.clockInCount', { count: summary.clockInCount }),
        summary.hasOverlap && t('calendar.shiftsClash'),
        syncErrorText,
    ]);
    const dateColumn = (
        <Box width={38} alignItems="center">
            <WeekdayName date={date} />
            <DayNumber date={date} isToday={isToday} />
        </Box>
    );

    return (
        <Row
            label={label}
            leading={dateColumn}
            trailing={<ClockInTicks count={summary.clockInCount} size={13} />}
            hasChevron={false}
            paddingHorizontal="m"
            onPress={onPress}
        >
            <Box gap="xs">
                {lines.length === 0 && <Text color="textSecondary">{t('calendar.off')}</Text>}
                {lines.map((line) => (
                    <Box key={line.key} flexDirection="row" alignItems="center" gap="m">
                        <ShiftChip type={line.type} />
                        <Box flex={1}>
                            <Text variant="control">{line.title}</Text>
                            {Boolean(line.subtitle) && <Text variant="caption">{line.subtitle}</Text>}
                        </Box>
                    </Box>
                ))}
                {summary.hasOverlap && (
                    <Badge
                        tone="danger"
                        icon={TriangleAlert}
                        label={t('calendar.shiftsClash')}
                        alignSelf="flex-start"
                    />
                )}
            </Box>
            <SyncError recordIds={shiftIds} />
        </Row>
    );
}

export default function WeekAgenda({ dates, today, summaries, onDayPress }) {
    return (
        <RowGroup>
            {dates.map((date) => (
                <AgendaRow
                    key={date}
                    date={date}
                    summary={summaries.get(date)}
                    isToday={date === today}
                    onPress={() => onDayPress(date)}
                />
            ))}
        </RowGroup>
    );
}
