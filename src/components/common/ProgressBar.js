import { useTheme } from '@shopify/restyle';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import Box from './Box';

/** Decorative: the figure beside it carries the value. `ratio` is clamped to 0–1. */
export default function ProgressBar({ ratio, color = 'success', trackColor = 'surfaceInset', height = 6, ...props }) {
    const { colors } = useTheme();
    const isMotionReduced = useReducedMotion();
    const fillStyle = {
        width: `${Math.min(Math.max(ratio, 0), 1) * 100}%`,
        height,
        borderRadius: height / 2,
        backgroundColor: colors[color],
        transitionProperty: 'width',
        transitionDuration: isMotionReduced ? 0 : 300,
    };

    return (
        <Box aria-hidden borderRadius="full" backgroundColor={trackColor} {...props}>
            <Animated.View style={fillStyle} />
        </Box>
    );
}
