import { getDayRange } from '../../domain/dates';
import { getInternshipYear } from '../../domain/internship';
import { selectRecordsInRange } from '../selectors';

function toDeletion(day) {
    return { collection: 'vacationDays', record: { ...day, deleted: true } };
}

/** An unedited `note` gives way to the stored one, which a sync may have changed since `replacedDays` were read. */
function resolveNote(vacationDays, replacedDays, note) {
    const [storedDay] = replacedDays.flatMap(({ date }) => selectRecordsInRange(vacationDays, getDayRange(date)));
    return storedDay && note === replacedDays[0].note ? storedDay.note : note;
}

/**
 * Saves a vacation day on each of `dates`, deletes the other `replacedDays` and cancels `cancelledShifts`, as one batch
 * with one `undo`. A date that belongs to another entry keeps its note.
 */
export function saveVacation(userStore, { dates, note, replacedDays = [], cancelledShifts = [] }) {
    return userStore.saveRecords(({ profile, shifts, vacationDays }) => {
        const isTaken = (date) =>
            selectRecordsInRange(vacationDays, getDayRange(date)).length > 0 &&
            !replacedDays.some((day) => day.date === date);
        const savedNote = resolveNote(vacationDays, replacedDays, note);
        const additions = dates
            .filter((date) => !isTaken(date))
            .map((date) => ({
                collection: 'vacationDays',
                record: { date, note: savedNote, internshipYear: getInternshipYear(date, profile.internshipStart) },
            }));
        const deletions = replacedDays.filter((day) => !dates.includes(day.date)).map(toDeletion);
        // The stored version is cancelled, because a sync may have edited or deleted the shift since it was listed.
        const cancellations = cancelledShifts
            .flatMap(({ id, date }) =>
                selectRecordsInRange(shifts, getDayRange(date)).filter((shift) => shift.id === id),
            )
            .map((shift) => ({ collection: 'shifts', record: { ...shift, status: 'cancelled' } }));
        return [...additions, ...deletions, ...cancellations];
    });
}

export function deleteVacation(userStore, days) {
    return userStore.saveRecords(days.map(toDeletion));
}
