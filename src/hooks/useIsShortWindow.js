import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 780;

/** Returns whether the window is too short for a six-week month and its controls at their regular sizes. */
export function useIsShortWindow() {
    return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
