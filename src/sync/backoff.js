export const INITIAL_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 60_000;

/** Schedules `retry` after a delay that doubles with each `schedule` since the last `reset`. */
export function createBackoff(retry) {
    let retryDelayMs = INITIAL_RETRY_DELAY_MS;
    let timer;

    return {
        schedule() {
            clearTimeout(timer);
            timer = setTimeout(retry, retryDelayMs);
            retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        },
        reset() {
            clearTimeout(timer);
            retryDelayMs = INITIAL_RETRY_DELAY_MS;
        },
    };
}
