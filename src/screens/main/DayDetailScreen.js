import { useIsFocused } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';

import DayClockIns from '../../components/attendance/DayClockIns';
import DayColleagues from '../../components/calendar/DayColleagues';
import Box from '../../components/common/Box';
import IconButton from '../../components/common/IconButton';
import Row from '../../components/common/Row';
import RowGroup from '../../components/common/RowGroup';
import Sheet from '../../components/common/Sheet';
import SyncError from '../../components/common/SyncError';
import Text from '../../components/common/Text';
import ShiftCard from '../../components/shifts/ShiftCard';
import ShiftChip from '../../components/shifts/ShiftChip';
import { getDayRange } from '../../domain/dates';
import { getDepartmentOnDate } from '../../domain/rotations';
import { useToday } from '../../hooks/useClock';
import { useRecordsAroundRange } from '../../hooks/useRecordsAroundRange';
import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatDate, formatDepartment, formatShiftType, isolateText, joinDetails } from '../../i18n/format';

// With the sheet's own gap and padding, this keeps the clock-in tiles above a toast when they are the last row.
const TOAST_CLEARANCE = 40;

/** Route params: `{ date }`. */
export default function DayDetailScreen({ navigation, route }) {
    const { date } = route.params;
    const isFocused = useIsFocused();
    const [isClosed, setIsClosed] = useState(false);
    const today = useToday();
    const blocks = useUserState((state) => state.rotationBlocks);
    const hasGroup = useUserState((state) => Boolean(state.group));
    const { shifts, vacationDays } = useRecordsAroundRange(getDayRange(date));
    const dayShifts = shifts.filter((shift) => shift.date === date);
    const vacationDay = vacationDays.find((day) => day.date === date);
    const subtitle = joinDetails(
        date === today && t('common.today'),
        formatDepartment(getDepartmentOnDate(blocks, date)),
    );

    const handleAddPress = () => navigation.navigate('ShiftEditor', { date });

    // The sheet can finish closing after its route was removed, or covered by an editor. A covered route is removed
    // when it has focus again, or it would stay invisible over the tabs and block every touch.
    useEffect(() => {
        if (isClosed && isFocused) {
            navigation.goBack();
        }
    }, [isClosed, isFocused, navigation]);

    return (
        <Sheet onClose={() => setIsClosed(true)}>
            <Box flexDirection="row" alignItems="center" gap="m" paddingStart="xs">
                <Box flex={1}>
                    <Text variant="title" role="heading">
                        {formatDate(date, 'long')}
                    </Text>
                    {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
                </Box>
                <IconButton icon={Plus} label={t('shifts.add')} onPress={handleAddPress} />
            </Box>
            {vacationDay && (
                <RowGroup>
                    <Row
                        leading={<ShiftChip type="vacation" isTile />}
                        title={formatShiftType('vacation')}
                        subtitle={vacationDay.note ? isolateText(vacationDay.note) : t('calendar.dayOff')}
                        paddingVertical="m"
                    >
                        <SyncError recordIds={[vacationDay.id]} />
                    </Row>
                </RowGroup>
            )}
            {dayShifts.map((shift) => (
                <ShiftCard
                    key={shift.id}
                    shift={shift}
                    nearbyShifts={shifts}
                    onEditPress={() => navigation.navigate('ShiftEditor', { shift })}
                />
            ))}
            {dayShifts.length === 0 && !vacationDay && (
                <RowGroup>
                    <Row
                        icon={CalendarPlus}
                        title={t('calendar.noShift')}
                        subtitle={t('calendar.tapToAdd')}
                        paddingVertical="m"
                        onPress={handleAddPress}
                    />
                </RowGroup>
            )}
            <DayClockIns date={date} />
            {hasGroup ? <DayColleagues date={date} /> : <Box height={TOAST_CLEARANCE} />}
        </Sheet>
    );
}
