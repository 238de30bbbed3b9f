import { RECORD_SCHEMAS } from '../../src/domain/recordSchemas';
import { writeLanguage, writeSignedInUser } from '../../src/storage/deviceStorage';
import { createUserStorage } from '../../src/storage/userStorage';

function buildEntries(recordsByCollection, isPending) {
    return Object.entries(recordsByCollection)
        .filter(([collection]) => collection in RECORD_SCHEMAS)
        .flatMap(([collection, records]) =>
            records.map((record) => ({ collection, record: RECORD_SCHEMAS[collection].parse(record), isPending })),
        );
}

/**
 * Fills `storage` like that of a device on which `user` is signed in and has synced `records`. `records` and
 * `pendingRecords` have the shape that `seedDocuments` takes; other users' records and other collections are left
 * out. Without `cursor`, the first pull reads the whole history.
 */
export async function seedStorage(storage, { user, records = {}, pendingRecords = {}, preferences, language, cursor }) {
    const userStorage = createUserStorage(storage, user.id);
    const entries = [...buildEntries(records, false), ...buildEntries(pendingRecords, true)];
    await writeSignedInUser(storage, { id: user.id, email: user.email ?? null });
    await userStorage.writeEntries(entries.filter(({ record }) => record.userId === user.id));
    if (preferences) {
        await userStorage.writePreferences(preferences);
    }
    if (language) {
        await writeLanguage(storage, language);
    }
    if (cursor) {
        const collections = Object.keys(RECORD_SCHEMAS).filter((collection) => collection !== 'profiles');
        await Promise.all(collections.map((collection) => userStorage.writeCursor(collection, cursor)));
    }
}
