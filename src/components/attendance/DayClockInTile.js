import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';

import { getClockInTime } from '../../domain/attendance';
import { t } from '../../i18n';
import { formatShiftType, joinDetails, joinList } from '../../i18n/format';
import Box from '../common/Box';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

function getAppearance({ clockIn, endedShift, isMissed }) {
    if (clockIn) {
        const details = joinDetails(
            clockIn.manual && t('common.edited'),
            endedShift && t('attendance.endOfShift', { type: formatShiftType(endedShift.type) }),
        );
        return { icon: CircleCheck, color: 'success', status: getClockInTime(clockIn), details };
    }
    return isMissed
        ? { icon: CircleAlert, color: 'danger', status: t('attendance.missedSlot'), details: t('attendance.tapToLog') }
        : { icon: CirclePlus, color: 'primary', status: t('attendance.log') };
}

export default function DayClockInTile({ slot, clockIn, endedShift, isMissed, onPress }) {
    const { icon, color, status, details } = getAppearance({ clockIn, endedShift, isMissed });
    const title = t(`attendance.slotNames.${slot}`);

    return (
        <Touchable
            label={joinList([title, status, details])}
            onPress={onPress}
            flex={1}
            paddingHorizontal="l"
            paddingVertical="m"
            borderRadius="card"
            borderWidth={1}
            borderColor="border"
            backgroundColor="surface"
        >
            <Text variant="caption">{title}</Text>
            <Box flexDirection="row" alignItems="center" gap="xs">
                <Icon icon={icon} size={18} color={color} />
                <Text variant="bodyStrong" color={color} flexShrink={1} isTabular>
                    {status}
                </Text>
            </Box>
            {Boolean(details) && <Text variant="caption">{details}</Text>}
        </Touchable>
    );
}
