// Each edit takes all of a user's blocks, sorted by start date, and returns the new list in the same form.
import { pickChangedFields, sortByKey } from './collections';
import { DAYS_PER_WEEK, addDaysToDate, countDaysBetween, countDaysInRange } from './dates';
import { AppError } from './errors';
import { findOverlappingBlock, sortRotationBlocks } from './rotations';

const NEW_BLOCK_WEEKS = 4;
const EDITABLE_FIELDS = ['department', 'startDate', 'endDate'];

function moveBlock(block, startDate) {
    if (startDate === block.startDate) {
        return block;
    }
    return { ...block, startDate, endDate: addDaysToDate(startDate, countDaysInRange(block) - 1), source: 'manual' };
}

/** Reuses the existing `order` values, so that a block whose position is unchanged is not written again. */
function sortAndAssignOrder(blocks) {
    const orders = sortByKey(blocks, (block) => block.order).map((block) => block.order);
    return sortRotationBlocks(blocks).map((block, index) => ({ ...block, order: orders[index] }));
}

/** Lays the blocks from `fromIndex` to `toIndex` end to end, from the earliest of their start dates. */
export function reorderRotationBlocks(blocks, fromIndex, toIndex) {
    const firstIndex = Math.min(fromIndex, toIndex);
    const lastIndex = Math.max(fromIndex, toIndex);
    const reorderedBlocks = blocks.filter((_, index) => index !== fromIndex);
    reorderedBlocks.splice(toIndex, 0, blocks[fromIndex]);

    let nextStartDate = blocks[firstIndex].startDate;
    for (let index = firstIndex; index <= lastIndex; index++) {
        reorderedBlocks[index] = moveBlock(reorderedBlocks[index], nextStartDate);
        nextStartDate = addDaysToDate(reorderedBlocks[index].endDate, 1);
    }
    return sortAndAssignOrder(reorderedBlocks);
}

/**
 * Returns `null` if `block` overlaps no other block, or else `{ overlappingBlock, moveDayCount }`. Moving the later
 * blocks by `moveDayCount` removes the overlap. It is `null` when `overlappingBlock` starts before `block`.
 */
export function findRotationOverlap(block, blocks) {
    const overlappingBlock = findOverlappingBlock(block, blocks);
    if (!overlappingBlock) {
        return null;
    }
    const isLater = overlappingBlock.startDate >= block.startDate;
    const moveDayCount = isLater ? countDaysBetween(overlappingBlock.startDate, block.endDate) + 1 : null;
    return { overlappingBlock, moveDayCount };
}

/**
 * Adds `block`, or replaces the block with its id, after moving the blocks that start on or after its start date by
 * `moveDayCount`. Throws the AppError 'rotationOverlap' if it then overlaps another block.
 */
export function upsertRotationBlock(blocks, block, moveDayCount = 0) {
    const previousBlock = blocks.find(({ id }) => id === block.id);
    const otherBlocks = blocks
        .filter((other) => other !== previousBlock)
        .map((other) =>
            other.startDate >= block.startDate ? moveBlock(other, addDaysToDate(other.startDate, moveDayCount)) : other,
        );
    if (findOverlappingBlock(block, otherBlocks)) {
        throw new AppError('rotationOverlap');
    }
    const isUnchanged = EDITABLE_FIELDS.every((name) => block[name] === previousBlock?.[name]);
    const order = previousBlock?.order ?? Math.max(-1, ...blocks.map((other) => other.order)) + 1;
    return sortAndAssignOrder([...otherBlocks, isUnchanged ? previousBlock : { ...block, order, source: 'manual' }]);
}

/** Returns the block of `blocks` with the `values` that differ from `initialBlock`, which keeps a synced edit. */
export function mergeRotationEdit(blocks, initialBlock, values) {
    const storedBlock = blocks.find(({ id }) => id === initialBlock.id) ?? initialBlock;
    const changedFields = pickChangedFields(values, initialBlock);
    // A start from one edit and an end from another could make a range that nobody entered.
    const range = { startDate: values.startDate, endDate: values.endDate };
    const hasRangeChanged = Object.keys(range).some((name) => name in changedFields);
    return { ...storedBlock, ...changedFields, ...(hasRangeChanged && range) };
}

export function removeRotationBlock(blocks, blockId) {
    return blocks.filter(({ id }) => id !== blockId);
}

/** Returns the first gap since `internshipStart`, or else four weeks after the last block. */
export function suggestRotationRange(blocks, internshipStart) {
    let startDate = internshipStart;
    for (const block of blocks) {
        if (block.startDate > startDate) {
            return { startDate, endDate: addDaysToDate(block.startDate, -1) };
        }
        if (block.endDate >= startDate) {
            startDate = addDaysToDate(block.endDate, 1);
        }
    }
    return { startDate, endDate: addDaysToDate(startDate, NEW_BLOCK_WEEKS * DAYS_PER_WEEK - 1) };
}
