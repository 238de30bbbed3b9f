import { splitIntoChunks } from '../domain/collections';
import { AppError } from '../domain/errors';

// AsyncStorage.multiGet deduplicates its keys in quadratic time, so a long history is read in batches.
const READ_BATCH_SIZE = 250;

/** Returns `undefined` if `text` is missing, is not JSON or does not match `schema`. */
export function parseValue(text, schema) {
    try {
        return schema.safeParse(JSON.parse(text)).data;
    } catch {
        return undefined;
    }
}

export async function readValue(storage, key, schema) {
    return parseValue(await storage.getItem(key), schema);
}

/** Returns `[key, text]` pairs. */
export async function readTexts(storage, keys) {
    const pairs = [];
    for (const batch of splitIntoChunks(keys, READ_BATCH_SIZE)) {
        pairs.push(...(await storage.multiGet(batch)));
    }
    return pairs;
}

function throwStorageError(cause) {
    throw new AppError('storageFailed', {}, { cause });
}

export function writeValue(storage, key, value) {
    return storage.setItem(key, JSON.stringify(value)).catch(throwStorageError);
}

/** Not atomic: after a rejection, storage may hold any subset of the `[key, value]` pairs. */
export async function writeValues(storage, pairs) {
    if (pairs.length > 0) {
        await storage.multiSet(pairs.map(([key, value]) => [key, JSON.stringify(value)])).catch(throwStorageError);
    }
}

export async function removeValues(storage, keys) {
    if (keys.length > 0) {
        await storage.multiRemove(keys).catch(throwStorageError);
    }
}

/** A rejection handler for a write whose loss is harmless, such as a cache's. Rethrows any other error. */
export function ignoreStorageError(error) {
    if (error.code !== 'storageFailed') {
        throw error;
    }
}
