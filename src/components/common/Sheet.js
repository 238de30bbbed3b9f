import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { useTheme } from '@shopify/restyle';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../i18n';
import Box from './Box';

// The library's own background and handle carry English accessibility labels.
function Background({ style }) {
    return (
        <Box
            borderTopStartRadius="sheet"
            borderTopEndRadius="sheet"
            borderTopWidth={1}
            borderColor="border"
            backgroundColor="background"
            style={style}
        />
    );
}

function Handle() {
    return (
        <Box alignItems="center" paddingVertical="m">
            <Box width={40} height={4} borderRadius="full" backgroundColor="textSecondary" opacity={0.4} />
        </Box>
    );
}

function Backdrop(props) {
    const { close } = useBottomSheet();
    const closeSheet = () => close();

    // The library's own button always has an English hint, and VoiceOver activates it by tapping its centre, which a
    // tall sheet covers with other controls. `onAccessibilityTap` replaces that tap.
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            pressBehavior="none"
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
        >
            <Pressable
                role="button"
                aria-label={t('common.close')}
                onPress={closeSheet}
                onAccessibilityTap={closeSheet}
                style={StyleSheet.absoluteFill}
            />
        </BottomSheetBackdrop>
    );
}

/** A bottom sheet as tall as its content, for a transparent route, which Android's back button therefore closes. */
export default function Sheet({ onClose, children }) {
    const { spacing } = useTheme();
    const insets = useSafeAreaInsets();

    return (
        <BottomSheet
            // By default the whole sheet is one accessibility element, which hides its controls from VoiceOver.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            topInset={insets.top + spacing.xxl}
            onClose={onClose}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
        >
            <BottomSheetScrollView
                onAccessibilityEscape={onClose}
                contentContainerStyle={{
                    gap: spacing.m,
                    paddingHorizontal: spacing.l,
                    paddingBottom: insets.bottom + spacing.l,
                }}
            >
                {children}
            </BottomSheetScrollView>
        </BottomSheet>
    );
}
