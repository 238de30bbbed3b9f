import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { t } from '../../i18n';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import Box from '../common/Box';
import IconButton from '../common/IconButton';
import OfflineBanner from '../common/OfflineBanner';
import Screen from '../common/Screen';
import Text from '../common/Text';

const STEP_NUMBERS = [1, 2, 3];

/** A Screen whose header shows the progress through onboarding. */
export default function StepScreen({ stepNumber, ...screenProps }) {
    const navigation = useNavigation();
    const header = (
        <>
            <Box
                flexDirection="row"
                alignItems="center"
                gap="m"
                minHeight={MIN_TARGET_SIZE}
                marginHorizontal="l"
                marginVertical="s"
            >
                {stepNumber > 1 && (
                    <IconButton
                        icon={ChevronLeft}
                        isDirectional
                        label={t('common.back')}
                        onPress={() => navigation.goBack()}
                    />
                )}
                <Box aria-hidden flex={1} flexDirection="row" gap="xs" paddingStart={stepNumber > 1 ? 'none' : 'xs'}>
                    {STEP_NUMBERS.map((number) => (
                        <Box
                            key={number}
                            flex={1}
                            height={4}
                            borderRadius="full"
                            backgroundColor={number <= stepNumber ? 'selected' : 'border'}
                        />
                    ))}
                </Box>
                <Text variant="caption">
                    {t('onboarding.progress', { stepNumber, stepCount: STEP_NUMBERS.length })}
                </Text>
            </Box>
            <OfflineBanner />
        </>
    );

    return <Screen header={header} {...screenProps} />;
}
