import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';

import { findOverlappingShift, getShiftStatus, isActiveShift, isShiftInProgress } from '../../domain/shifts';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useClock';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useShiftCommands } from '../../hooks/useShiftCommands';
import { t } from '../../i18n';
import { formatDepartment, formatShiftType, formatTimeRange, isolateText, joinDetails } from '../../i18n/format';
import Badge from '../common/Badge';
import Box from '../common/Box';
import Button from '../common/Button';
import Card from '../common/Card';
import Divider from '../common/Divider';
import SyncError from '../common/SyncError';
import Text from '../common/Text';
import OverlapNotice from './OverlapNotice';
import ShiftChip from './ShiftChip';

const ACTION_PROPS = { isCompact: true, variant: 'text', paddingHorizontal: 'xs' };

function StatusBadge({ shift }) {
    const now = useNow();
    if (isShiftInProgress(shift, now)) {
        return <Badge tone="info" label={t('common.now')} />;
    }
    return {
        scheduled: null,
        completed: <Badge tone="success" icon={Check} label={t('shifts.completed')} />,
        cancelled: <Badge icon={Ban} label={t('shifts.cancelled')} />,
    }[getShiftStatus(shift, now)];
}

export default function ShiftCard({ shift, nearbyShifts, onEditPress }) {
    const commands = useShiftCommands(shift);
    const { run } = useAction((command) => command());
    const runOnce = useDoubleTapGuard();
    const isActive = isActiveShift(shift);
    const overlappingShift = findOverlappingShift(shift, nearbyShifts);
    const subtitle = joinDetails(
        formatDepartment(shift.department),
        isActive &&
            shift.reminderMin &&
            t('shifts.reminderBefore', { lead: t(`common.reminderLeads.${shift.reminderMin}`) }),
    );

    return (
        <Card gap="m" paddingBottom="xs">
            <Box flexDirection="row" alignItems="center" gap="m">
                <ShiftChip type={shift.type} isTile />
                <Box flex={1}>
                    <Box
                        flexDirection="row"
                        flexWrap="wrap"
                        alignItems="center"
                        justifyContent="space-between"
                        gap="xs"
                    >
                        <Text
                            variant="bodyStrong"
                            flexShrink={1}
                            textDecorationLine={isActive ? 'none' : 'line-through'}
                        >
                            {joinDetails(formatShiftType(shift.type), formatTimeRange(shift))}
                        </Text>
                        <StatusBadge shift={shift} />
                    </Box>
                    {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
                </Box>
            </Box>
            {Boolean(shift.note) && <Text color="textSecondary">{isolateText(shift.note)}</Text>}
            {overlappingShift && <OverlapNotice overlappingShift={overlappingShift} />}
            <SyncError recordIds={[shift.id]} />
            <Box>
                <Divider marginBottom="xs" />
                <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between">
                    <Button {...ACTION_PROPS} icon={Pencil} label={t('common.edit')} onPress={onEditPress} />
                    <Button
                        {...ACTION_PROPS}
                        icon={isActive ? Ban : RotateCcw}
                        label={t(isActive ? 'shifts.cancelShift' : 'shifts.restoreShift')}
                        onPress={() =>
                            runOnce(() => run(isActive ? commands.cancelWithUndo : commands.restoreWithUndo))
                        }
                    />
                    <Button
                        {...ACTION_PROPS}
                        variant="dangerText"
                        icon={Trash}
                        label={t('common.delete')}
                        onPress={() => run(commands.confirmAndDelete)}
                    />
                </Box>
            </Box>
        </Card>
    );
}
