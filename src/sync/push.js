import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import { AppError } from '../domain/errors';
import { buildSharedShift } from '../domain/sharedShifts';
import { createBackoff } from './backoff';
import { isLocalRecordNewer, parseRemoteRecord } from './merge';

// The SDK overlaps the transactions' reads but sends their commits one at a time, so more would only wait.
export const PUSH_CONCURRENCY = 4;
export const PUSH_TIMEOUT_MS = 15_000;

function writeSharedShift(transaction, shift) {
    const sharedShift = buildSharedShift(shift);
    if (sharedShift) {
        transaction.set('sharedShifts', shift.id, sharedShift);
    } else {
        transaction.delete('sharedShifts', shift.id);
    }
}

/** Writes `record` unless the server's copy wins. Resolves to the version that the server holds afterwards. */
function pushRecord(database, { collection, record }) {
    return database.runTransaction(async (transaction) => {
        const remoteDocument = await transaction.get(collection, record.id);
        if (!isLocalRecordNewer(record, remoteDocument)) {
            const remoteRecord = parseRemoteRecord(collection, remoteDocument);
            if (!remoteRecord) {
                throw new AppError('syncRefused');
            }
            return remoteRecord;
        }
        const document = collection === 'profiles' ? { ...record, groupId: remoteDocument?.groupId ?? null } : record;
        transaction.setRecord(collection, document);
        if (collection === 'shifts') {
            writeSharedShift(transaction, record);
        }
        return document;
    });
}

/**
 * Pushes the pending records in rounds, one round at a time. `onResponse(hasResponded)` reports after each round
 * whether the server answered.
 */
export function createPusher({ database, network, repository, onResponse }) {
    const limit = pLimit(PUSH_CONCURRENCY);
    const backoff = createBackoff(requestPush);
    let isRunning = false;
    let isRequested = false;
    let isStopped = false;

    async function pushEntry({ collection, record }, errorCodes) {
        // The entry may have been edited or merged while it waited for its turn.
        const entry = repository.getEntry(collection, record.id);
        if (isStopped || errorCodes.has('offline') || !entry.isPending) {
            return;
        }
        try {
            const serverRecord = await pTimeout(pushRecord(database, entry), {
                milliseconds: PUSH_TIMEOUT_MS,
                message: new AppError('offline'),
            });
            await repository.mergeRecords(collection, [serverRecord], 'push');
        } catch (error) {
            if (error.code === 'syncRefused') {
                repository.setSyncError(entry, error.code);
            } else {
                errorCodes.add(error.code);
            }
        }
    }

    async function runRound() {
        const errorCodes = new Set();
        await limit.map(repository.listPendingEntries(), (entry) => pushEntry(entry, errorCodes));
        if (isStopped) {
            return;
        }
        if (errorCodes.size > 0) {
            backoff.schedule();
        } else {
            backoff.reset();
        }
        onResponse(!errorCodes.has('offline'));
    }

    async function requestPush() {
        isRequested = true;
        if (isRunning) {
            return;
        }
        isRunning = true;
        try {
            while (isRequested && !isStopped && network.isOnline()) {
                isRequested = false;
                await runRound();
            }
        } finally {
            isRunning = false;
        }
    }

    function stop() {
        isStopped = true;
        backoff.reset();
    }

    return { requestPush, stop };
}
