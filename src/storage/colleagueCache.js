import { buildKey } from './keys';
import { removeValues, writeValues } from './values';

function buildValuesByKey(userId, { group, colleagueShifts, colleaguesUpdatedAt }) {
    const pairs = [
        [buildKey(userId, 'group'), group],
        ...Object.entries(colleagueShifts).map(([date, shifts]) => [buildKey(userId, 'colleagueShifts', date), shifts]),
        [buildKey(userId, 'colleaguesUpdatedAt'), colleaguesUpdatedAt],
    ];
    return new Map(pairs.filter(([, value]) => value !== null));
}

/**
 * Returns a function that makes storage equal to `{ group, colleagueShifts, colleaguesUpdatedAt }`. It compares by
 * identity with what is stored, starting from `storedCache`, so one colleague's edit rewrites one date.
 */
export function createColleagueCacheWriter(storage, userId, storedCache) {
    let storedValues = buildValuesByKey(userId, storedCache);

    return async function writeColleagueCache(cache) {
        const values = buildValuesByKey(userId, cache);
        const removedKeys = [...storedValues.keys()].filter((key) => !values.has(key));
        const changedPairs = [...values].filter(([key, value]) => storedValues.get(key) !== value);
        // Until the write succeeds, these keys may exist with any content.
        changedPairs.forEach(([key]) => storedValues.set(key, undefined));
        await removeValues(storage, removedKeys);
        await writeValues(storage, changedPairs);
        storedValues = values;
    };
}
