import * as z from 'zod';

import { sortShifts } from '../domain/shifts';
import { DEVICE_KEYS, filterKeys, getRecordKey } from './keys';
import { ENTRY_SCHEMAS, languageSchema, userSchema } from './schemas';
import { parseValue, readTexts, readValue, removeValues, writeValue } from './values';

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

/** For a headless task such as the Android widget's: writes nothing and starts no sync. */
export async function readSignedInData(storage) {
    const [user, language] = await Promise.all([readSignedInUser(storage), readLanguage(storage)]);
    if (!user) {
        return { user, language, profile: null, shifts: [] };
    }
    const profileEntry = await readValue(storage, getRecordKey(user.id, 'profiles', user.id), ENTRY_SCHEMAS.profiles);
    const shiftKeys = filterKeys(await storage.getAllKeys(), user.id, 'records', 'shifts');
    const shifts = (await readTexts(storage, shiftKeys))
        .map(([, text]) => parseValue(text, ENTRY_SCHEMAS.shifts)?.record)
        .filter((shift) => shift && !shift.deleted);
    return { user, language, profile: profileEntry?.record ?? null, shifts: sortShifts(shifts) };
}
