import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';

import { useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import Box from './Box';
import IconButton from './IconButton';
import OfflineBanner from './OfflineBanner';
import Screen from './Screen';
import Text from './Text';

/** A Screen with a back button and a title. An editor (`isModal`) has a close button instead. */
export default function StackScreen({ title, actions, isModal = false, ...screenProps }) {
    const navigation = useNavigation();
    const hasUserStore = Boolean(useUserStore());
    const header = (
        <>
            <Box flexDirection="row" alignItems="center" gap="m" paddingHorizontal="l" paddingVertical="s">
                <IconButton
                    icon={isModal ? X : ChevronLeft}
                    isDirectional
                    label={t(isModal ? 'common.close' : 'common.back')}
                    onPress={() => navigation.goBack()}
                />
                <Text variant="title" role="heading" flex={1} numberOfLines={2} maxFontSizeMultiplier={1.4}>
                    {title}
                </Text>
                {actions}
            </Box>
            {hasUserStore && <OfflineBanner />}
        </>
    );

    return <Screen header={header} {...screenProps} />;
}
