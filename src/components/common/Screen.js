import { useTheme } from '@shopify/restyle';
import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Box from './Box';

/**
 * Safe areas, a fixed `header`, scrolling content, and a `footer` that stays above the keyboard.
 * With `isScrollable={false}` the children bring their own list and padding.
 */
export default function Screen({ header, footer, isScrollable = true, children }) {
    const { spacing } = useTheme();
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    const contentStyle = {
        flexGrow: 1,
        gap: spacing.m,
        paddingTop: spacing.xs,
        paddingHorizontal: spacing.l,
        paddingBottom: spacing.l + (footer ? 0 : insets.bottom),
    };

    return (
        <Box flex={1} backgroundColor="background" style={{ paddingTop: insets.top }}>
            {header}
            {isScrollable ? (
                <KeyboardAwareScrollView
                    bottomOffset={footerHeight + spacing.xxl}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={contentStyle}
                >
                    {children}
                </KeyboardAwareScrollView>
            ) : (
                <Box flex={1}>{children}</Box>
            )}
            {footer && (
                <KeyboardStickyView offset={{ opened: insets.bottom }}>
                    <Box
                        gap="s"
                        paddingHorizontal="l"
                        paddingTop="m"
                        borderTopWidth={1}
                        borderColor="border"
                        backgroundColor="surface"
                        style={{ paddingBottom: insets.bottom + spacing.m }}
                        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                    >
                        {footer}
                    </Box>
                </KeyboardStickyView>
            )}
        </Box>
    );
}
