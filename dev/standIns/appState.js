import { createObservable } from './observable';

export function createFakeAppState() {
    const activity = createObservable(true);
    return {
        onForeground: (listener) => activity.subscribe((isActive) => isActive && listener()),
        onBackground: (listener) => activity.subscribe((isActive) => !isActive && listener()),
        setActive: activity.set,
        /** Sends the app to the background, unless it is there already, and brings it back. */
        resume() {
            activity.set(false);
            activity.set(true);
        },
    };
}
