import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Returns whether the system's text size leaves too little width for texts that normally sit side by side. */
export function useIsLargeText() {
    return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
