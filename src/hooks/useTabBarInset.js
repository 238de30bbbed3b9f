import { useTheme } from '@shopify/restyle';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 62;

/** Returns the distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset() {
    const { spacing } = useTheme();
    return Math.max(useSafeAreaInsets().bottom, spacing.s);
}

/** Returns the bottom padding that keeps content clear of the floating tab bar. */
export function useTabBarInset() {
    const { spacing } = useTheme();
    return useTabBarOffset() + TAB_BAR_HEIGHT + spacing.m;
}
