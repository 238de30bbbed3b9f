import CircleCheck from 'lucide-react-native/icons/circle-check';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';

import { getClockInTime } from '../../domain/attendance';
import { useAction } from '../../hooks/useAction';
import { useClockInCommands } from '../../hooks/useClockInCommands';
import { t } from '../../i18n';
import { joinList } from '../../i18n/format';
import { TONES } from '../../theme/palette';
import Box from '../common/Box';
import Icon from '../common/Icon';
import SyncError from '../common/SyncError';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const PRIMARY_TONE = { background: 'primary', foreground: 'onPrimary' };

/** Logs today's `slot`. Once `clockIn` exists, a press offers to replace it. */
export default function ClockInButton({ slot, clockIn, isPrimary }) {
    const commands = useClockInCommands();
    const { run } = useAction(() => (clockIn ? commands.offerReplacement(clockIn) : commands.logNow(slot)));
    const unloggedTone = isPrimary ? PRIMARY_TONE : TONES.info;
    const { background, foreground } = clockIn ? TONES.success : unloggedTone;
    const title = t(`attendance.logSlot.${slot}`);
    const status = clockIn && t('attendance.loggedAt', { time: getClockInTime(clockIn) });

    return (
        <Box>
            <Touchable
                label={joinList([title, status])}
                onPress={run}
                minHeight={52}
                flexDirection="row"
                alignItems="center"
                gap="s"
                paddingHorizontal="m"
                paddingVertical="s"
                borderRadius="control"
                backgroundColor={background}
            >
                <Icon icon={clockIn ? CircleCheck : FingerprintPattern} color={foreground} />
                <Box
                    flex={1}
                    flexDirection="row"
                    flexWrap="wrap"
                    alignItems="center"
                    justifyContent="space-between"
                    columnGap="s"
                >
                    <Text variant="bodyStrong" color={foreground} flexShrink={1}>
                        {title}
                    </Text>
                    {clockIn && (
                        <Text variant="control" color={foreground} isTabular>
                            {status}
                        </Text>
                    )}
                </Box>
            </Touchable>
            {clockIn && <SyncError recordIds={[clockIn.id]} />}
        </Box>
    );
}
