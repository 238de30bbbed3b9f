import { memo } from 'react';

import { findEndedShift, getClockInTime, groupActiveShiftsByDate } from '../../domain/attendance';
import { addDaysToDate } from '../../domain/dates';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useClockInCommands } from '../../hooks/useClockInCommands';
import { useSyncErrorText } from '../../hooks/useSyncErrorText';
import { useRecordsInRange } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatDate, formatRelativeDate, formatShiftType, joinDetails, joinList } from '../../i18n/format';
import Badge from '../common/Badge';
import GroupedListItem from '../common/GroupedListItem';
import Row from '../common/Row';
import SyncError from '../common/SyncError';
import SwipeToDelete from './SwipeToDelete';
import { SLOT_ICONS } from './slotIcons';

function formatLogDate(date, today) {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return isCurrentYear ? formatRelativeDate(date, today) : formatDate(date, 'dayMonthYear');
}

function ClockInRow({ clockIn, isFirst, isLast }) {
    const today = useToday();
    const commands = useClockInCommands();
    const { run } = useAction((command) => command(clockIn));
    const shifts = useRecordsInRange('shifts', { startDate: addDaysToDate(clockIn.date, -1), endDate: clockIn.date });
    const syncErrorText = useSyncErrorText([clockIn.id]);
    const endedShift = findEndedShift(clockIn, groupActiveShiftsByDate(shifts));
    const title = joinDetails(t(`common.slots.${clockIn.slot}`), getClockInTime(clockIn));
    const subtitle = joinDetails(
        formatLogDate(clockIn.date, today),
        endedShift && t('attendance.endOfShift', { type: formatShiftType(endedShift.type) }),
    );
    const label = joinList([title, subtitle, clockIn.manual && t('common.edited'), syncErrorText]);

    const handleDelete = () => run(commands.deleteWithUndo);

    return (
        <GroupedListItem isFirst={isFirst} isLast={isLast}>
            <SwipeToDelete onDelete={handleDelete}>
                <Row
                    icon={SLOT_ICONS[clockIn.slot]}
                    title={title}
                    subtitle={subtitle}
                    label={label}
                    badge={clockIn.manual && <Badge label={t('common.edited')} />}
                    onPress={() => run(commands.openMenu)}
                    accessibilityActions={[{ name: 'delete', label: t('attendance.delete') }]}
                    onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && handleDelete()}
                >
                    <SyncError recordIds={[clockIn.id]} />
                </Row>
            </SwipeToDelete>
        </GroupedListItem>
    );
}

export default memo(ClockInRow);
