import { useTheme } from '@shopify/restyle';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarInset } from '../hooks/useTabBarInset';

const DUTY_BAR_HEIGHT = 64;
const FOOTER_HEIGHT = 76;
const SHIFT_TYPE_PICKER_HEIGHT = 94;

/** Returns the lowest position at which a toast leaves the route's pinned controls uncovered. */
export function useToastOffset(routeName) {
    const { spacing } = useTheme();
    const tabBarInset = useTabBarInset();
    const screenEdgeOffset = useSafeAreaInsets().bottom + spacing.s;

    switch (routeName) {
        case 'Calendar':
            return tabBarInset + DUTY_BAR_HEIGHT;
        case 'Attendance':
        case 'Stats':
        case 'Vacation':
            return tabBarInset;
        case 'DayDetail':
        case 'GroupSettings':
        case 'Rotations':
        case 'Settings':
            return screenEdgeOffset;
        case 'QuickFill':
            return screenEdgeOffset + FOOTER_HEIGHT + SHIFT_TYPE_PICKER_HEIGHT;
        default:
            return screenEdgeOffset + FOOTER_HEIGHT;
    }
}
