import { CardStyleInterpolators } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import ScreenErrorBoundary from '../components/common/ScreenErrorBoundary';

/** The sheet draws its own scrim and animates itself. */
export const SHEET_OPTIONS = {
    presentation: 'transparentModal',
    animation: 'none',
    cardStyleInterpolator: CardStyleInterpolators.forNoAnimation,
};

/** Returns the options of pushed screens and of editors, which slide up and close only through their button. */
export function useStackOptions() {
    const isMotionReduced = useReducedMotion();
    return {
        screenOptions: { headerShown: false, cardStyle: { flex: 1 }, animation: isMotionReduced ? 'none' : 'default' },
        editorOptions: { animation: isMotionReduced ? 'none' : 'slide_from_bottom', gestureEnabled: false },
    };
}

/** A navigator's `screenLayout`: gives each screen its own error boundary. */
export function renderScreenLayout({ navigation, children }) {
    return (
        <ScreenErrorBoundary onBackPress={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
            {children}
        </ScreenErrorBoundary>
    );
}
