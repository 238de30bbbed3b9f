const MAX_CACHE_SIZE = 5000;

/** A roster repeats a few names, labels and dates thousands of times. Callers must not mutate a cached result. */
export function memoize(compute) {
    const results = new Map();
    return (argument) => {
        if (!results.has(argument)) {
            if (results.size >= MAX_CACHE_SIZE) {
                results.clear();
            }
            results.set(argument, compute(argument));
        }
        return results.get(argument);
    };
}
