import { updateRotationBlocks } from '../store/actions/rotationActions';
import { useUserState, useUserStore } from './useUserStore';

/**
 * Returns the saved rotations as the `plan` that the rotation list and editor take:
 * `{ blocks, internshipStart, updateBlocks }`. `updateBlocks((blocks) => newBlocks)` resolves `{ undo }`.
 */
export function useRotationPlan() {
    const userStore = useUserStore();
    const blocks = useUserState((state) => state.rotationBlocks);
    const internshipStart = useUserState((state) => state.profile.internshipStart);
    return { blocks, internshipStart, updateBlocks: (editBlocks) => updateRotationBlocks(userStore, editBlocks) };
}
