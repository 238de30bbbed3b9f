import { toDateKey, toLocalDate } from '../../domain/dates';
import { AppError } from '../../domain/errors';

function saveClockIn(userStore, record) {
    return userStore.saveRecords([{ collection: 'clockIns', record }]);
}

/** Logs `slot` of `date` at the current time. The id derives from both, so this replaces an earlier log. */
export function logClockInNow(userStore, slot, date = toDateKey(new Date())) {
    return saveClockIn(userStore, { date, slot, loggedAt: Date.now(), manual: false });
}

/** Logs or replaces a slot at an entered `time`. Rejects with the AppError 'futureClockIn' if it has not passed. */
export async function logManualClockIn(userStore, { date, slot, time }) {
    const loggedAt = toLocalDate(date, time).getTime();
    if (loggedAt > Date.now()) {
        throw new AppError('futureClockIn');
    }
    return saveClockIn(userStore, { date, slot, loggedAt, manual: true });
}

export function deleteClockIn(userStore, clockIn) {
    return saveClockIn(userStore, { ...clockIn, deleted: true });
}
