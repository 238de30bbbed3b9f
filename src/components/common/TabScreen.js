import { useNavigation } from '@react-navigation/native';
import { useTheme } from '@shopify/restyle';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT, useTabBarInset, useTabBarOffset } from '../../hooks/useTabBarInset';
import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import Avatar from './Avatar';
import Box from './Box';
import OfflineBanner from './OfflineBanner';
import Text from './Text';
import Touchable from './Touchable';

// A longer title does not fit beside three buttons on a narrow phone.
const MAX_DISPLAY_TITLE_LENGTH = 10;

/** The frame of a tab. With `isScrollable={false}` the children bring their own list and `useTabBarInset` padding. */
export default function TabScreen({ title, actions, isScrollable = true, children }) {
    const navigation = useNavigation();
    const { spacing } = useTheme();
    const insets = useSafeAreaInsets();
    const tabBarInset = useTabBarInset();
    const tabBarOffset = useTabBarOffset();
    const displayName = useUserState((state) => state.profile.displayName);

    return (
        <Box flex={1} backgroundColor="background" style={{ paddingTop: insets.top }}>
            <Box flexDirection="row" alignItems="center" gap="s" paddingHorizontal="l" paddingVertical="s">
                <Text
                    variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
                    role="heading"
                    flex={1}
                    paddingStart="xs"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={1.15}
                >
                    {title}
                </Text>
                {actions}
                <Touchable label={t('common.settings')} onPress={() => navigation.navigate('Settings')}>
                    <Avatar name={displayName} />
                </Touchable>
            </Box>
            <OfflineBanner />
            {isScrollable ? (
                <ScrollView
                    contentContainerStyle={{ gap: spacing.m, paddingHorizontal: spacing.l, paddingBottom: tabBarInset }}
                >
                    {children}
                </ScrollView>
            ) : (
                children
            )}
            {/* Hides the scrolled content that would otherwise reappear below the floating tab bar. */}
            <Box
                position="absolute"
                start={0}
                end={0}
                bottom={0}
                height={tabBarOffset + TAB_BAR_HEIGHT / 2}
                backgroundColor="background"
            />
        </Box>
    );
}
