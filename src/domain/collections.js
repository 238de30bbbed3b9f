export function splitIntoChunks(items, chunkSize) {
    return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
        items.slice(index * chunkSize, (index + 1) * chunkSize),
    );
}

/** Returns a copy of `items` in ascending order of the string or number that `getSortKey` returns. */
export function sortByKey(items, getSortKey) {
    return items
        .map((item) => ({ item, sortKey: getSortKey(item) }))
        .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
        .map(({ item }) => item);
}

/** Compares two JSON values by content. */
export function isDeepEqual(a, b) {
    if (a === b) {
        return true;
    }
    if (!a || !b || typeof a !== 'object' || typeof b !== 'object') {
        return false;
    }
    const keys = Object.keys(a);
    return keys.length === Object.keys(b).length && keys.every((key) => isDeepEqual(a[key], b[key]));
}

/** Returns a `Map` from each key to its items, in input order. Hermes has no `Map.groupBy`. */
export function groupBy(items, getKey) {
    const itemsByKey = new Map();
    for (const item of items) {
        const key = getKey(item);
        if (!itemsByKey.has(key)) {
            itemsByKey.set(key, []);
        }
        itemsByKey.get(key).push(item);
    }
    return itemsByKey;
}

/** Returns the fields of `values` that differ from those of `initialValues`. */
export function pickChangedFields(values, initialValues) {
    return Object.fromEntries(
        Object.entries(values).filter(([name, value]) => !isDeepEqual(value, initialValues[name])),
    );
}
