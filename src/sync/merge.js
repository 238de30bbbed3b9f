import { isDeepEqual } from '../domain/collections';
import { RECORD_SCHEMAS } from '../domain/recordSchemas';

/** The one conflict rule, for push and pull: the later `updatedAt` wins, and on a tie the server's copy. */
export function isLocalRecordNewer(localRecord, remoteRecord) {
    return !remoteRecord || localRecord.updatedAt > remoteRecord.updatedAt;
}

/** Returns the record in a Firestore `document`, or `undefined` if this version of the app cannot read it. */
export function parseRemoteRecord(collection, document) {
    return RECORD_SCHEMAS[collection].safeParse(document).data;
}

/**
 * Returns the entry that results from the server's `record`: `localEntry` itself if nothing changes. A record with
 * unchanged content keeps its identity, so an acknowledgement renders nothing again.
 */
export function mergeRemoteRecord(localEntry, { collection, record: remoteRecord, source }) {
    if (!localEntry) {
        return { collection, record: remoteRecord, isPending: false };
    }
    const isLocalNewer = isLocalRecordNewer(localEntry.record, remoteRecord);
    const isPending = isLocalNewer && localEntry.isPending;
    let record = isLocalNewer ? localEntry.record : remoteRecord;
    if (collection === 'profiles') {
        // The server changes groupId without updatedAt. Only the listener reports it in order: a push's can be stale.
        record = { ...record, groupId: (source === 'pull' ? remoteRecord : localEntry.record).groupId };
    }
    if (!isDeepEqual(record, localEntry.record)) {
        return { collection, record, isPending };
    }
    return isPending === localEntry.isPending ? localEntry : { ...localEntry, isPending };
}
