import { findNextRotationBlock, findRotationBlock, getRotationProgress } from '../../domain/rotations';
import { useToday } from '../../hooks/useClock';
import { t } from '../../i18n';
import { formatDepartment, formatInlineDate, joinDetails } from '../../i18n/format';
import Card from '../common/Card';
import ProgressBar from '../common/ProgressBar';
import Text from '../common/Text';

function formatRemainingTime(block, { remainingDayCount }) {
    if (remainingDayCount === 0) {
        return t('rotations.endsToday');
    }
    return t('rotations.remainingDays', { count: remainingDayCount, date: formatInlineDate(block.endDate) });
}

function formatNextBlock(nextBlock) {
    if (!nextBlock) {
        return t('rotations.noneUpcoming');
    }
    return t('rotations.next', {
        department: formatDepartment(nextBlock.department),
        date: formatInlineDate(nextBlock.startDate),
    });
}

export default function CurrentRotationCard({ blocks }) {
    const today = useToday();
    const block = findRotationBlock(blocks, today);
    const progress = block && getRotationProgress(block, today);

    return (
        <Card isInverse accessible>
            <Text variant="label" color="onInverseSecondary">
                {joinDetails(t('common.now'), progress && t('calendar.rotationWeek', progress))}
            </Text>
            <Text variant="display" color="onInverse">
                {block ? formatDepartment(block.department) : t('calendar.noRotation')}
            </Text>
            <Text variant="caption" color="onInverseSecondary">
                {block ? formatRemainingTime(block, progress) : formatNextBlock(findNextRotationBlock(blocks, today))}
            </Text>
            {progress && (
                <ProgressBar
                    ratio={progress.ratio}
                    color="inverseAccent"
                    trackColor="inverseTrack"
                    height={4}
                    marginTop="m"
                />
            )}
        </Card>
    );
}
