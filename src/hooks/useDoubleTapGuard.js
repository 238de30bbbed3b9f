import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns `runOnce(handler)`, which ignores the second tap of a double tap. It is for controls whose action puts
 * another control under the finger, and finishes before that tap arrives.
 */
export function useDoubleTapGuard() {
    const lastTapAtRef = useRef(-Infinity);

    return function runOnce(handler) {
        const tapAt = Date.now();
        if (Math.abs(tapAt - lastTapAtRef.current) >= DOUBLE_TAP_INTERVAL_MS) {
            lastTapAtRef.current = tapAt;
            handler();
        }
    };
}
