import {
    findRotationOverlap,
    removeRotationBlock,
    reorderRotationBlocks,
    upsertRotationBlock,
} from '../domain/rotationEdits';
import { t } from '../i18n';
import { formatDepartment } from '../i18n/format';
import { useDialog } from './useDialog';
import { useToast } from './useToast';

/** Returns the save, move and delete commands on the blocks of `plan`, each with its Undo toast. */
export function useRotationCommands(plan) {
    const dialog = useDialog();
    const toast = useToast();

    async function updateWithUndo(editBlocks, messageKey, block) {
        const { undo } = await plan.updateBlocks(editBlocks);
        toast.show(t(messageKey, { department: formatDepartment(block.department) }), { undo });
    }

    function confirmMovingLaterBlocks({ overlappingBlock, moveDayCount }) {
        return dialog.confirm({
            title: t('rotations.moveLaterBlocks.title', { count: moveDayCount }),
            message: t('rotations.moveLaterBlocks.message', {
                department: formatDepartment(overlappingBlock.department),
            }),
            confirmLabel: t('rotations.moveLaterBlocks.confirm'),
        });
    }

    /** Resolves whether `block` was saved. */
    async function saveBlock(block) {
        const overlap = findRotationOverlap(block, plan.blocks);
        const moveDayCount = overlap?.moveDayCount ?? 0;
        if (moveDayCount > 0 && !(await confirmMovingLaterBlocks(overlap))) {
            return false;
        }
        await updateWithUndo((blocks) => upsertRotationBlock(blocks, block, moveDayCount), 'rotations.saved', block);
        return true;
    }

    function moveBlock(block, toIndex) {
        function reorderBlocks(blocks) {
            const fromIndex = blocks.findIndex(({ id }) => id === block.id);
            // A sync can delete blocks while the menu is open.
            return fromIndex === -1
                ? blocks
                : reorderRotationBlocks(blocks, fromIndex, Math.min(toIndex, blocks.length - 1));
        }
        return updateWithUndo(reorderBlocks, 'rotations.moved', block);
    }

    function deleteBlock(block) {
        return updateWithUndo((blocks) => removeRotationBlock(blocks, block.id), 'rotations.deleted', block);
    }

    return { saveBlock, moveBlock, deleteBlock };
}
