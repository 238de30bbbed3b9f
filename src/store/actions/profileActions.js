import { toDateKey } from '../../domain/dates';
import { getInternshipYear } from '../../domain/internship';
import { PROFILE_DEFAULTS } from '../../domain/profile';
import { buildRotationBlocks, getTemplateBlocks } from '../../domain/rotationTemplates';
import { toRotationChanges } from './rotationActions';

/** Returns the `saveRecords` change for `profile`, with the stored `currentYear` brought up to date. */
function toProfileChange(profile) {
    const currentYear = getInternshipYear(toDateKey(new Date()), profile.internshipStart);
    return { collection: 'profiles', record: { ...profile, currentYear } };
}

export function updateProfile(userStore, fields) {
    return userStore.saveRecords((state) => [toProfileChange({ ...state.profile, ...fields })]);
}

/** Updates the profile and replaces every rotation block with its programme's template, with one `undo`. */
export function updateProfileAndRebuildRotations(userStore, fields) {
    return userStore.saveRecords((state) => {
        const profile = { ...state.profile, ...fields };
        const blocks = buildRotationBlocks(getTemplateBlocks(profile.programme), profile.internshipStart);
        return [...toRotationChanges(state.rotationBlocks, blocks), toProfileChange(profile)];
    });
}

/**
 * The profile is written last because its presence ends onboarding. An interrupted attempt can therefore leave blocks
 * without a profile, and `blocks` replaces them.
 */
export function completeOnboarding(userStore, fields, blocks) {
    return userStore.saveRecords((state) => [
        ...toRotationChanges(state.rotationBlocks, blocks),
        toProfileChange({ ...PROFILE_DEFAULTS, ...fields, createdAt: Date.now() }),
    ]);
}
