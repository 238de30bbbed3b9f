import { findClockIn, findEndedShift, groupActiveShiftsByDate } from '../../domain/attendance';
import { addDaysToDate, getDayRange } from '../../domain/dates';
import { CLOCK_IN_SLOTS } from '../../domain/recordSchemas';
import { useAction } from '../../hooks/useAction';
import { useAttendanceSummary } from '../../hooks/useAttendance';
import { useToday } from '../../hooks/useClock';
import { useClockInCommands } from '../../hooks/useClockInCommands';
import { useRecordsAroundRange } from '../../hooks/useRecordsAroundRange';
import { t } from '../../i18n';
import Box from '../common/Box';
import SyncError from '../common/SyncError';
import Text from '../common/Text';
import DayClockInTile from './DayClockInTile';

/** The picker's initial time for a slot that no shift opens or closes. */
const DEFAULT_SLOT_TIMES = { morning: '08:00', evening: '20:00' };

/** Both slots of `date`. Today's log at the current time, and a past date's ask for the time. */
export default function DayClockIns({ date }) {
    const today = useToday();
    const commands = useClockInCommands();
    const { shifts, clockIns } = useRecordsAroundRange(getDayRange(date));
    // The previous date's overnight shift closes on this date.
    const { missedSlots } = useAttendanceSummary({ startDate: addDaysToDate(date, -1), endDate: date });
    const dayClockIns = clockIns.filter((clockIn) => clockIn.date === date);
    const shiftsByDate = groupActiveShiftsByDate(shifts);

    const { run } = useAction(({ slot, clockIn, missedSlot }) => {
        if (clockIn) {
            return commands.openMenu(clockIn);
        }
        if (date === today) {
            return commands.logNow(slot);
        }
        return commands.pickTimeAndLog({ date, slot, time: missedSlot?.time ?? DEFAULT_SLOT_TIMES[slot] });
    });

    if (date > today) {
        return (
            <Text variant="caption" paddingHorizontal="xs">
                {t('attendance.futureDate')}
            </Text>
        );
    }
    return (
        <Box>
            <Box flexDirection="row" gap="m">
                {CLOCK_IN_SLOTS.map((slot) => {
                    const clockIn = findClockIn(clockIns, { date, slot });
                    const missedSlot = missedSlots.find((missed) => missed.date === date && missed.slot === slot);
                    return (
                        <DayClockInTile
                            key={slot}
                            slot={slot}
                            clockIn={clockIn}
                            endedShift={clockIn && findEndedShift(clockIn, shiftsByDate)}
                            isMissed={Boolean(missedSlot)}
                            onPress={() => run({ slot, clockIn, missedSlot })}
                        />
                    );
                })}
            </Box>
            <SyncError recordIds={dayClockIns.map(({ id }) => id)} />
        </Box>
    );
}
