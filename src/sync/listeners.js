import { createBackoff } from './backoff';

const EXPECTED_ERROR_CODES = ['offline', 'storageFailed', 'syncRefused', 'unauthenticated'];

export const FIRST_RESPONSE_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_TIMEOUT_MS = 600_000;

/**
 * A Firestore listener ends at its first error, and reports nothing if the server never answers it. This registry
 * subscribes again in both cases, with backoff. `onRecovery` is called when a failed listener is up to date again.
 */
export function createListenerRegistry({ onRecovery }) {
    const listeners = new Set();

    /**
     * `subscribe(onSnapshot, onError)` starts a database listener and returns its unsubscribe function.
     * `handleSnapshot` receives one snapshot at a time. If it rejects, the later snapshots are discarded and the
     * listener restarts, because a snapshot holds only the changes since the one before.
     */
    function listen({ subscribe, handleSnapshot, handleError }) {
        const backoff = createBackoff(connect);
        let connection = null;
        let hasFailed = false;
        let responseTimeoutMs = FIRST_RESPONSE_TIMEOUT_MS;
        let responseTimer;

        /** The timeout doubles, so that a large first snapshot on a slow network is not interrupted for ever. */
        function handleResponseTimeout() {
            responseTimeoutMs = Math.min(responseTimeoutMs * 2, MAX_RESPONSE_TIMEOUT_MS);
            disconnect();
            connect();
        }

        function disconnect() {
            clearTimeout(responseTimer);
            connection?.unsubscribe();
            connection = null;
        }

        function connect() {
            if (connection) {
                return;
            }
            const current = { tail: Promise.resolve() };
            const fail = (error) => {
                if (connection === current) {
                    hasFailed = true;
                    disconnect();
                    backoff.schedule();
                    handleError?.(error);
                    if (!EXPECTED_ERROR_CODES.includes(error.code)) {
                        console.warn('A database listener failed', error.cause ?? error);
                    }
                }
            };
            const processSnapshot = async (snapshot) => {
                if (connection === current) {
                    await handleSnapshot(snapshot);
                }
                if (connection === current && !snapshot.isFromCache && hasFailed) {
                    hasFailed = false;
                    backoff.reset();
                    onRecovery();
                }
            };
            connection = current;
            responseTimer = setTimeout(handleResponseTimeout, responseTimeoutMs);
            current.unsubscribe = subscribe((snapshot) => {
                if (connection === current && !snapshot.isFromCache) {
                    clearTimeout(responseTimer);
                }
                current.tail = current.tail.then(() => processSnapshot(snapshot)).catch(fail);
            }, fail);
        }

        function stop() {
            disconnect();
            backoff.reset();
            listeners.delete(listener);
        }

        const listener = { connect, stop, hasFailed: () => hasFailed };
        listeners.add(listener);
        connect();
        return stop;
    }

    return {
        listen,
        hasFailed: () => [...listeners].some((listener) => listener.hasFailed()),
        restartFailed: () => listeners.forEach((listener) => listener.connect()),
        stopAll: () => listeners.forEach((listener) => listener.stop()),
    };
}
