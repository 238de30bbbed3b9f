import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Repeats `assertion` until it passes, and throws its last error after `timeoutMs`. */
export async function waitUntil(assertion, timeoutMs = 30_000) {
    const deadline = Date.now() + timeoutMs;
    for (;;) {
        try {
            return await assertion();
        } catch (error) {
            if (Date.now() > deadline) {
                throw error;
            }
            await sleep(POLL_INTERVAL_MS);
        }
    }
}
