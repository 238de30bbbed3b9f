import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the whole seconds until `endTime` (epoch milliseconds). It reads the clock, as timers pause in the background. */
export function useCountdown(endTime) {
    const subscribe = useCallback(
        (listener) => {
            const intervalId = setInterval(() => {
                listener();
                if (Date.now() >= endTime) {
                    clearInterval(intervalId);
                }
            }, TICK_INTERVAL_MS);
            return () => clearInterval(intervalId);
        },
        [endTime],
    );
    return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((endTime - Date.now()) / 1000)));
}
