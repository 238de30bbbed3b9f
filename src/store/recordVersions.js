import { isDeepEqual } from '../domain/collections';
import { AppError } from '../domain/errors';
import { getClockInId, getVacationDayId, RECORD_SCHEMAS } from '../domain/recordSchemas';

/** A derived id always follows the fields, because the security rules refuse one that does not match them. */
export function resolveRecordId({ collection, record }, userId, createUuid) {
    switch (collection) {
        case 'profiles':
            return userId;
        case 'clockIns':
            return getClockInId(userId, record.date, record.slot);
        case 'vacationDays':
            return getVacationDayId(userId, record.date);
        default:
            return record.id ?? createUuid();
    }
}

/** Returns the validated version that follows `previousRecord`, or `previousRecord` itself if no field differs. */
export function buildNextVersion(collection, fields, previousRecord, now) {
    const { data: record, error } = RECORD_SCHEMAS[collection].safeParse({
        ...fields,
        deleted: fields.deleted ?? false,
        // An edit must win over the version that it was made from, even on a slow clock.
        updatedAt: Math.max(now, (previousRecord?.updatedAt ?? 0) + 1),
        ...(fields.deleted && { note: '' }),
        ...(collection === 'profiles' && { groupId: previousRecord?.groupId ?? null }),
    });
    if (error) {
        throw new AppError('invalidArgument', { collection, field: error.issues[0].path.join('.') }, { cause: error });
    }
    const isUnchanged = isDeepEqual({ ...record, updatedAt: previousRecord?.updatedAt }, previousRecord);
    return isUnchanged ? previousRecord : record;
}

/** Returns the change that reverts a save: the previous version, or a tombstone for a new record. */
export function buildUndoChange({ collection, record, previousRecord }) {
    return { collection, record: previousRecord ?? { ...record, deleted: true } };
}
