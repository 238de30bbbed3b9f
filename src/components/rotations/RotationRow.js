import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { findOverlappingBlock, findRotationBlock, getRotationStatus } from '../../domain/rotations';
import { useToday } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useSyncErrorText } from '../../hooks/useSyncErrorText';
import { t } from '../../i18n';
import { formatDateRange, formatDepartment, joinDetails, joinList } from '../../i18n/format';
import { formatRotationLength } from '../../i18n/rotationFormat';
import Badge from '../common/Badge';
import Box from '../common/Box';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import SyncError from '../common/SyncError';
import Text from '../common/Text';

const HANDLE_DRAG_DELAY_MS = 200;
// A badge is no taller than the title's line, so that it does not change the row's height.
const BADGE_STYLE = { paddingHorizontal: 8, paddingVertical: 2 };
const STATUS_ICONS = {
    completed: { icon: CircleCheck, color: 'success' },
    inProgress: { icon: CircleDot, color: 'textPrimary' },
    upcoming: { icon: CircleDashed, color: 'textSecondary' },
};

/** Holding the row or its handle starts a drag. Pressing the handle opens the menu, which needs no gesture. */
export default function RotationRow({ block, blocks, onPress, onMenuPress }) {
    const { haptics } = useServices();
    const today = useToday();
    const startDrag = useReorderableDrag();
    const isDragged = useIsActive();
    const syncErrorText = useSyncErrorText([block.id]);

    const department = formatDepartment(block.department);
    const dates = formatDateRange(block);
    const length = formatRotationLength(block);
    const status = getRotationStatus(block, today);
    const isCurrent = block === findRotationBlock(blocks, today);
    const isEdited = block.source === 'manual';
    const overlappingBlock = findOverlappingBlock(block, blocks);
    const overlapText =
        overlappingBlock && t('rotations.overlap', { department: formatDepartment(overlappingBlock.department) });
    const label = joinList([
        department,
        dates,
        length,
        isCurrent ? t('common.now') : t(`rotations.statuses.${status}`),
        isEdited && t('common.edited'),
        overlapText,
        syncErrorText,
    ]);

    function handleLongPress() {
        haptics.playSelection();
        startDrag();
    }

    return (
        <Box
            flexDirection="row"
            alignItems="center"
            paddingEnd="xs"
            backgroundColor={isDragged ? 'primaryContainer' : 'surface'}
        >
            <Row
                label={label}
                leading={<Icon {...STATUS_ICONS[status]} />}
                hasChevron={false}
                onPress={onPress}
                onLongPress={handleLongPress}
                flex={1}
                paddingEnd="none"
            >
                <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s" rowGap="xs">
                    <Text variant="bodyStrong" flexShrink={1}>
                        {department}
                    </Text>
                    {isCurrent && <Badge label={t('common.now')} tone="info" style={BADGE_STYLE} />}
                    {isEdited && <Badge label={t('common.edited')} style={BADGE_STYLE} />}
                </Box>
                <Text variant="caption">{joinDetails(dates, length)}</Text>
                {overlappingBlock && (
                    <Box flexDirection="row" alignItems="center" gap="s" marginTop="xs">
                        <Icon icon={TriangleAlert} size={16} color="danger" />
                        <Text variant="caption" color="danger" flex={1}>
                            {overlapText}
                        </Text>
                    </Box>
                )}
                <SyncError recordIds={[block.id]} />
            </Row>
            <IconButton
                variant="plain"
                icon={GripVertical}
                label={t('rotations.menu', { department })}
                onPress={onMenuPress}
                onLongPress={handleLongPress}
                delayLongPress={HANDLE_DRAG_DELAY_MS}
            />
        </Box>
    );
}
