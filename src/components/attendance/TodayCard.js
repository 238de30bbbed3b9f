import Coffee from 'lucide-react-native/icons/coffee';

import { findClockIn } from '../../domain/attendance';
import { getDayRange, toDateKey, toTimeKey } from '../../domain/dates';
import { CLOCK_IN_SLOTS } from '../../domain/recordSchemas';
import { getShiftEndDate, getWidgetState, isActiveShift } from '../../domain/shifts';
import { useNow } from '../../hooks/useClock';
import { useRecordsAroundRange } from '../../hooks/useRecordsAroundRange';
import { t } from '../../i18n';
import { formatDepartment, formatInlineDate, formatShiftType, formatTimeRange, joinDetails } from '../../i18n/format';
import Box from '../common/Box';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Text from '../common/Text';
import ShiftChip from '../shifts/ShiftChip';
import ClockInButton from './ClockInButton';

/** Last night's shift stays on the card after it ends, because its closing clock-in is logged today. */
function findDisplayedShift(shifts, now) {
    const endsToday = (shift) => isActiveShift(shift) && getShiftEndDate(shift) === toDateKey(now);
    return getWidgetState(shifts, now).todayShift ?? shifts.find(endsToday);
}

function formatShift(shift, today) {
    const type = formatShiftType(shift.type);
    return joinDetails(
        shift.date === today ? type : t('attendance.fromYesterday', { type }),
        formatTimeRange(shift),
        formatDepartment(shift.department),
    );
}

function DayTile({ type }) {
    if (type) {
        return <ShiftChip type={type} isTile />;
    }
    return (
        <Box padding="m" borderRadius="field" backgroundColor="surfaceInset">
            <Icon icon={Coffee} size={22} color="textSecondary" />
        </Box>
    );
}

export default function TodayCard() {
    const now = useNow();
    const today = toDateKey(now);
    const { shifts, clockIns, vacationDays } = useRecordsAroundRange(getDayRange(today));
    const shift = findDisplayedShift(shifts, now);
    const isVacation = vacationDays.some(({ date }) => date === today);
    const offDutyText = isVacation ? formatShiftType('vacation') : t('attendance.noShiftToday');
    const isMorningDue = toTimeKey(now) < '12:00' && !findClockIn(clockIns, { date: today, slot: 'morning' });
    const primarySlot = isMorningDue ? 'morning' : 'evening';

    return (
        <Card gap="s">
            <Box flexDirection="row" alignItems="center" gap="m" marginBottom="xs">
                <DayTile type={shift?.type ?? (isVacation ? 'vacation' : undefined)} />
                <Box flex={1}>
                    <Text variant="bodyStrong">{t('attendance.todayTitle', { date: formatInlineDate(today) })}</Text>
                    <Text variant="caption">{shift ? formatShift(shift, today) : offDutyText}</Text>
                </Box>
            </Box>
            {CLOCK_IN_SLOTS.map((slot) => (
                <ClockInButton
                    key={slot}
                    slot={slot}
                    clockIn={findClockIn(clockIns, { date: today, slot })}
                    isPrimary={slot === primarySlot}
                />
            ))}
        </Card>
    );
}
