import { toDateKey } from '../../domain/dates';
import { getInternshipYear } from '../../domain/internship';

/** Returns the `saveRecords` change for `profile`, with the stored `currentYear` brought up to date. */
export function toProfileChange(profile) {
    const currentYear = getInternshipYear(toDateKey(new Date()), profile.internshipStart);
    return { collection: 'profiles', record: { ...profile, currentYear } };
}

export function updateProfile(userStore, fields) {
    return userStore.saveRecords((state) => [toProfileChange({ ...state.profile, ...fields })]);
}
