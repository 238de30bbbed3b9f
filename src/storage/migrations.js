import * as z from 'zod';

import { DEVICE_KEYS } from './keys';
import { ignoreStorageError, readValue, writeValue } from './values';

/**
 * Index 0 converts format version 1 to 2, and so on. Each is `async (storage) => {}` and must be idempotent,
 * because the process can end before the new version number is stored.
 */
const MIGRATIONS = [];

export async function migrateStorage(storage, migrations = MIGRATIONS) {
    const currentVersion = migrations.length + 1;
    const storedVersion = await readValue(storage, DEVICE_KEYS.formatVersion, z.int().positive());
    if (storedVersion > currentVersion) {
        throw new RangeError(`formatVersion must be at most ${currentVersion}; received ${storedVersion}`);
    }
    if (storedVersion === undefined) {
        // A missing version reads as 1, so a full storage does not have to prevent the start.
        await writeValue(storage, DEVICE_KEYS.formatVersion, 1).catch(ignoreStorageError);
    }
    for (let version = storedVersion ?? 1; version < currentVersion; version++) {
        await migrations[version - 1](storage);
        await writeValue(storage, DEVICE_KEYS.formatVersion, version + 1);
    }
}
