import { useTheme } from '@shopify/restyle';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the `contentContainerStyle` of a list that fills a pushed screen without a footer. */
export function useListContentStyle() {
    const { spacing } = useTheme();
    const insets = useSafeAreaInsets();
    return { paddingTop: spacing.xs, paddingHorizontal: spacing.l, paddingBottom: insets.bottom + spacing.l };
}
