import { createColleagueSync } from './colleagues';
import { createListenerRegistry } from './listeners';
import { startPull } from './pull';
import { createPusher } from './push';

export const CONNECTION_TIMEOUT_MS = 10_000;
export const RECONNECT_DELAY_MS = 15_000;

/** Decides when to push and when to reconnect, and derives the store's `isOffline` and `lastSyncedAt`. */
export function createSyncEngine({ services, saveLastSyncedAt, ...context }) {
    const { database, network, appState } = services;
    const { store, repository, getNow } = context;
    const listeners = createListenerRegistry({ onRecovery: publishStatus });
    const pusher = createPusher({ database, network, repository, onResponse: handlePushResponse });
    const colleagueSync = createColleagueSync({ ...context, database, listen: listeners.listen });
    /** `'connecting'`, `'connected'` or `'unresponsive'`. */
    let pullStatus = 'connecting';
    let isPushUnresponsive = false;
    let isStopped = false;
    let connectionTimer;
    let unsubscribeFunctions = [];

    function publishStatus() {
        const isOffline = !network.isOnline() || pullStatus === 'unresponsive' || isPushUnresponsive;
        const isPulling = pullStatus === 'connected' && !listeners.hasFailed();
        const isSynced = !isOffline && isPulling && store.getState().pendingCount === 0;
        store.setState({ isOffline, ...(isSynced && { lastSyncedAt: getNow() }) });
    }

    /** Not called for each push, so that an edit writes nothing but its record. */
    function persistLastSyncedAt() {
        const { lastSyncedAt } = store.getState();
        if (lastSyncedAt !== null) {
            // The value is only informative, so a failed write is not reported.
            saveLastSyncedAt(lastSyncedAt).catch(() => {});
        }
    }

    function handlePushResponse(hasResponded) {
        isPushUnresponsive = !hasResponded;
        publishStatus();
    }

    function handlePullResponse(hasResponded) {
        if (isStopped) {
            return;
        }
        const hasConnected = hasResponded && pullStatus !== 'connected';
        clearTimeout(connectionTimer);
        pullStatus = hasResponded ? 'connected' : 'unresponsive';
        if (!hasResponded && network.isOnline()) {
            // After some stream errors the SDK waits a full minute before its next attempt.
            connectionTimer = setTimeout(() => database.reconnect(), RECONNECT_DELAY_MS);
        }
        publishStatus();
        if (hasConnected) {
            persistLastSyncedAt();
            pusher.requestPush();
        }
    }

    function waitForConnection() {
        pullStatus = 'connecting';
        clearTimeout(connectionTimer);
        connectionTimer = setTimeout(() => handlePullResponse(false), CONNECTION_TIMEOUT_MS);
    }

    function retry() {
        if (isStopped) {
            return;
        }
        if (network.isOnline()) {
            if (pullStatus === 'unresponsive') {
                // The offline banner stays until the server answers. The profile check shows its progress instead.
                if (!store.getState().profile) {
                    waitForConnection();
                }
                // The SDK does not observe React Native's network, and would back off for up to a minute.
                database.reconnect();
            }
            listeners.restartFailed();
            pusher.requestPush();
        }
        publishStatus();
    }

    function handleNetworkChange() {
        pullStatus = 'unresponsive';
        retry();
    }

    function handleForeground() {
        colleagueSync.refreshQueries();
        retry();
    }

    function handleBackground() {
        publishStatus();
        persistLastSyncedAt();
    }

    function start() {
        unsubscribeFunctions = [
            repository.subscribeToSaves(pusher.requestPush),
            network.subscribe(handleNetworkChange),
            appState.onForeground(handleForeground),
            appState.onBackground(handleBackground),
        ];
        waitForConnection();
        startPull({ ...context, database, listen: listeners.listen, onResponse: handlePullResponse });
        colleagueSync.start();
        retry();
    }

    function stop() {
        isStopped = true;
        clearTimeout(connectionTimer);
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        colleagueSync.stop();
        pusher.stop();
        listeners.stopAll();
    }

    return { start, stop, retry, watchColleagues: colleagueSync.watchColleagues };
}
