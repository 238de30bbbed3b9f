import { createObservable } from './observable';

export function createFakeNetwork({ isOnline = true } = {}) {
    const { get, set, subscribe } = createObservable(isOnline);
    return { isOnline: get, setOnline: set, subscribe };
}
