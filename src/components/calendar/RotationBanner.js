import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { findNextRotationBlock, findRotationBlock, getRotationProgress } from '../../domain/rotations';
import { useToday } from '../../hooks/useClock';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatDepartment, formatInlineDate, joinDetails, joinList } from '../../i18n/format';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import Box from '../common/Box';
import Icon from '../common/Icon';
import ProgressBar from '../common/ProgressBar';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export default function RotationBanner() {
    const navigation = useNavigation();
    const today = useToday();
    const blocks = useUserState((state) => state.rotationBlocks);
    const isCompact = useIsShortWindow();

    const block = findRotationBlock(blocks, today);
    const nextBlock = findNextRotationBlock(blocks, today);
    const progress = block && getRotationProgress(block, today);
    const title = block ? formatDepartment(block.department) : t('calendar.noRotation');
    const weekText = progress && t('calendar.rotationWeek', progress);
    const nextText =
        nextBlock &&
        t('calendar.nextRotation', {
            department: formatDepartment(nextBlock.department),
            date: formatInlineDate(nextBlock.startDate, 'dayMonth'),
        });
    const subtitle = joinDetails(weekText, nextText) || t('calendar.addRotations');

    return (
        <Touchable
            label={joinList([t('calendar.rotations'), title, subtitle])}
            onPress={() => navigation.navigate('Rotations')}
            minHeight={MIN_TARGET_SIZE}
            justifyContent="center"
            gap="s"
            paddingHorizontal="l"
            paddingVertical={isCompact ? 'xs' : 'm'}
            borderRadius={isCompact ? 'control' : 'card'}
            backgroundColor="inverseSurface"
        >
            <Box flexDirection="row" alignItems="center" gap="s">
                <Box flex={1}>
                    <Text variant="title" color="onInverse" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                        {title}
                    </Text>
                    {!isCompact && (
                        <Text variant="caption" color="onInverseSecondary" maxFontSizeMultiplier={1.5}>
                            {subtitle}
                        </Text>
                    )}
                </Box>
                {isCompact && progress && (
                    <Text variant="caption" color="onInverseSecondary" maxFontSizeMultiplier={1.3}>
                        {weekText}
                    </Text>
                )}
                <Icon icon={ChevronRight} color="onInverse" isDirectional />
            </Box>
            {!isCompact && (
                <ProgressBar ratio={progress?.ratio ?? 0} color="inverseAccent" trackColor="inverseTrack" height={4} />
            )}
        </Touchable>
    );
}
