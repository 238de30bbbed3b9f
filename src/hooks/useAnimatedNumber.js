import { useEffect } from 'react';
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

const TIMING_CONFIG = { duration: 450, easing: Easing.out(Easing.cubic) };

/** Returns a shared value that animates from 0 to each new `target`, or equals it when motion is reduced. */
export function useAnimatedNumber(target) {
    const isMotionReduced = useReducedMotion();
    const sharedValue = useSharedValue(isMotionReduced ? target : 0);
    useEffect(() => {
        sharedValue.set(isMotionReduced ? target : withTiming(target, TIMING_CONFIG));
    }, [sharedValue, target, isMotionReduced]);
    return sharedValue;
}
