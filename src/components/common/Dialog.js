import { useTheme } from '@shopify/restyle';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { t } from '../../i18n';
import Box from './Box';
import Text from './Text';

/** A card over a scrim, at the bottom of the screen where a thumb reaches. Open one through `useDialog`. */
export default function Dialog({ title, message, footer, onDismiss, children }) {
    const { colors, spacing } = useTheme();
    const insets = useSafeAreaInsets();
    useBackButton(onDismiss);
    useAnnouncement(title);
    const overlayStyle = {
        justifyContent: 'flex-end',
        paddingHorizontal: spacing.s,
        paddingTop: insets.top + spacing.xxl,
        paddingBottom: insets.bottom + spacing.xs,
        backgroundColor: colors.scrim,
    };

    return (
        <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            entering={FadeIn.duration(120)}
            style={[StyleSheet.absoluteFill, overlayStyle]}
        >
            <Pressable aria-hidden aria-label={t('common.close')} onPress={onDismiss} style={StyleSheet.absoluteFill} />
            <Animated.View entering={FadeInDown.duration(180)} style={{ flexShrink: 1 }}>
                <Box
                    flexShrink={1}
                    gap="l"
                    padding="l"
                    paddingTop="xl"
                    borderRadius="sheet"
                    borderWidth={1}
                    borderColor="border"
                    backgroundColor="background"
                >
                    <ScrollView contentContainerStyle={{ gap: spacing.l }}>
                        <Box gap="xs" paddingHorizontal="xs">
                            <Text variant="title" role="heading">
                                {title}
                            </Text>
                            {Boolean(message) && <Text color="textSecondary">{message}</Text>}
                        </Box>
                        {children}
                    </ScrollView>
                    {footer && <Box gap="s">{footer}</Box>}
                </Box>
            </Animated.View>
        </Animated.View>
    );
}
