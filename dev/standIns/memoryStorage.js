/** The part of the AsyncStorage API that the app uses. Like iOS, `multiSet` keeps what it wrote before a failure. */
export function createMemoryStorage(initialItems = {}) {
    const items = new Map(Object.entries(initialItems));
    let writes = [];
    let shouldFailWrite = () => false;

    function writeItem(key, value) {
        if (shouldFailWrite(key, value)) {
            throw new Error(`Storage is full; key ${key} was not written`);
        }
        items.set(key, value);
        writes.push({ key, value });
    }

    return {
        getAllKeys: async () => [...items.keys()],
        getItem: async (key) => items.get(key) ?? null,
        multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
        setItem: async (key, value) => writeItem(key, value),
        multiSet: async (pairs) => pairs.forEach(([key, value]) => writeItem(key, value)),
        removeItem: async (key) => void items.delete(key),
        multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),

        /** `condition` is a boolean or a predicate of `(key, value)`. Removals always succeed. */
        failWrites(condition = true) {
            shouldFailWrite = typeof condition === 'function' ? condition : () => condition;
        },
        getItems: () => Object.fromEntries(items),
        /** Returns the `{ key, value }` writes since the previous call. */
        takeWrites() {
            const takenWrites = writes;
            writes = [];
            return takenWrites;
        },
    };
}
