import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';

import { addDaysToDate, toDateKey } from '../../domain/dates';
import { getWidgetState } from '../../domain/shifts';
import { useNow } from '../../hooks/useClock';
import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatNextShift, formatTodayShift } from '../../i18n/duty';
import { joinList } from '../../i18n/format';
import { selectRecordsFrom } from '../../store/selectors';
import Box from '../common/Box';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import ShiftChip from '../shifts/ShiftChip';

export default function DutyBar({ onDayPress, onAddPress }) {
    const now = useNow();
    const today = toDateKey(now);
    const shifts = useUserState((state) => selectRecordsFrom(state.shifts, addDaysToDate(today, -1)));
    const hasShifts = useUserState((state) =>
        Object.values(state.shifts).some((monthShifts) => monthShifts.length > 0),
    );
    const { todayShift, nextShift } = getWidgetState(shifts, now);
    const title = hasShifts ? formatTodayShift(todayShift, now) : t('calendar.empty');
    const subtitle = hasShifts && formatNextShift(nextShift, today);

    return (
        <Box flexDirection="row" alignItems="center" gap="s" paddingHorizontal="l" paddingTop="s">
            <Touchable
                label={joinList([title, subtitle])}
                onPress={hasShifts ? () => onDayPress((todayShift ?? nextShift)?.date ?? today) : onAddPress}
                flex={1}
                minHeight={56}
                flexDirection="row"
                alignItems="center"
                gap="s"
                paddingHorizontal="m"
                paddingVertical="xs"
                borderRadius="sheet"
                borderWidth={1}
                borderColor="border"
                backgroundColor="surface"
            >
                {todayShift ? <ShiftChip type={todayShift.type} /> : <Icon icon={hasShifts ? Coffee : CalendarPlus} />}
                <Box flex={1}>
                    <Text variant={hasShifts ? 'control' : 'body'} fontSize={14} maxFontSizeMultiplier={1.3}>
                        {title}
                    </Text>
                    {hasShifts && (
                        <Text variant="caption" fontSize={12} maxFontSizeMultiplier={1.3}>
                            {subtitle}
                        </Text>
                    )}
                </Box>
            </Touchable>
            <IconButton variant="primary" size={56} icon={Plus} label={t('shifts.add')} onPress={onAddPress} />
        </Box>
    );
}
