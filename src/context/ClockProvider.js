import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { useServices } from '../hooks/useServices';
import { ClockContext } from './contexts';

const MINUTE_MS = 60_000;

/** Publishes the time at each minute boundary and on return to the foreground, since timers pause in the background. */
export default function ClockProvider({ children }) {
    const { appState } = useServices();
    const [clockStore] = useState(() => createStore(() => ({ now: new Date() })));

    useEffect(() => {
        let timer;
        function scheduleUpdate() {
            clearTimeout(timer);
            timer = setTimeout(updateClock, MINUTE_MS - (Date.now() % MINUTE_MS));
        }
        function updateClock() {
            clockStore.setState({ now: new Date() });
            scheduleUpdate();
        }

        scheduleUpdate();
        const unsubscribe = appState.onForeground(updateClock);
        return () => {
            clearTimeout(timer);
            unsubscribe();
        };
    }, [appState, clockStore]);

    return <ClockContext value={clockStore}>{children}</ClockContext>;
}
