import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';

import { t } from '../../i18n';
import { formatInlineDate, formatPercentage, joinList } from '../../i18n/format';
import Badge from '../common/Badge';
import Box from '../common/Box';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Text from '../common/Text';
import ProgressRing from './ProgressRing';

function getBadgeProps(missedSlots) {
    if (missedSlots.length === 0) {
        return { tone: 'success', icon: CircleCheck, label: t('attendance.noneMissed') };
    }
    const [{ slot, date }] = missedSlots;
    const label =
        missedSlots.length === 1
            ? t(`stats.missedSlot.${slot}`, { date: formatInlineDate(date) })
            : t('attendance.missedCount', { count: missedSlots.length });
    return { tone: 'danger', icon: CircleAlert, label };
}

/** `summary` is the result of `useAttendanceSummary`. */
export default function AttendanceRateCard({ summary: { rate, loggedSlotCount, dueSlotCount, missedSlots } }) {
    const hasRate = rate !== null;
    const title = t('stats.attendanceRate');
    const percentage = hasRate && formatPercentage(rate);
    const details = hasRate ? t('stats.dueSoFar', { loggedSlotCount, count: dueSlotCount }) : t('stats.noneDue');
    const badgeProps = hasRate ? getBadgeProps(missedSlots) : undefined;

    return (
        <Card
            accessible
            role="group"
            aria-label={joinList([title, percentage, details, badgeProps?.label])}
            flexDirection="row"
            alignItems="center"
            gap="l"
        >
            <ProgressRing ratio={rate ?? 0}>
                {hasRate ? (
                    <Text variant="title" maxFontSizeMultiplier={1.1}>
                        {percentage}
                    </Text>
                ) : (
                    <Icon icon={FingerprintPattern} size={26} color="textSecondary" />
                )}
            </ProgressRing>
            <Box flex={1} alignItems="flex-start">
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="caption">{details}</Text>
                {badgeProps && <Badge {...badgeProps} maxWidth="100%" marginTop="s" />}
            </Box>
        </Card>
    );
}
