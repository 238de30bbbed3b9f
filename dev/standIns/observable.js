/** Holds a value and calls the subscribers each time that it changes. */
export function createObservable(initialValue) {
    const listeners = new Set();
    let value = initialValue;

    return {
        get: () => value,
        set(nextValue) {
            if (nextValue !== value) {
                value = nextValue;
                [...listeners].forEach((listener) => listener(value));
            }
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
    };
}
