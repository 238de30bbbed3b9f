import * as z from 'zod';

import { DEVICE_KEYS } from './keys';
import { languageSchema, userSchema } from './schemas';
import { readValue, removeValues, writeValue } from './values';

export async function readLanguage(storage) {
    return (await readValue(storage, DEVICE_KEYS.language, languageSchema)) ?? 'system';
}

export function writeLanguage(storage, language) {
    return writeValue(storage, DEVICE_KEYS.language, languageSchema.parse(language));
}

/** Returns the `{ id, email }` of the user who was signed in when the app last ran, or `null`. */
export async function readSignedInUser(storage) {
    return (await readValue(storage, DEVICE_KEYS.user, userSchema)) ?? null;
}

export function writeSignedInUser(storage, user) {
    return user ? writeValue(storage, DEVICE_KEYS.user, user) : removeValues(storage, [DEVICE_KEYS.user]);
}

/** Returns the id of this installation, which the first call creates. */
export async function getInstallationId(storage, createUuid) {
    const storedId = await readValue(storage, DEVICE_KEYS.installationId, z.string());
    if (storedId) {
        return storedId;
    }
    const installationId = createUuid();
    await writeValue(storage, DEVICE_KEYS.installationId, installationId);
    return installationId;
}
