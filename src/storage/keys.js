// A key is a path: `device/<name>` for the device's settings, `<userId>/<section>/<name…>` for a user's data.
const SEPARATOR = '/';

export const DEVICE_KEYS = {
    formatVersion: 'device/formatVersion',
    installationId: 'device/installationId',
    language: 'device/language',
    user: 'device/user',
    widgetSnapshot: 'device/widgetSnapshot',
};

export function buildKey(...segments) {
    return segments.join(SEPARATOR);
}

export function getRecordKey(userId, collection, id) {
    return buildKey(userId, 'records', collection, id);
}

export function getCursorKey(userId, collection) {
    return buildKey(userId, 'cursors', collection);
}

export function parseUserKey(key) {
    const [userId, section, name] = key.split(SEPARATOR);
    return { userId, section, name };
}

/** Returns the keys of `allKeys` that lie below the path `segments`. */
export function filterKeys(allKeys, ...segments) {
    const prefix = buildKey(...segments, '');
    return allKeys.filter((key) => key.startsWith(prefix));
}
