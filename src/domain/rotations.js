import { sortByKey } from './collections';
import { DAYS_PER_WEEK, countDaysBetween, countDaysInRange, isDateInRange } from './dates';

export function sortRotationBlocks(blocks) {
    return sortByKey(blocks, (block) => block.startDate);
}

/** Blocks from two offline devices can overlap after a sync. The one that started last is then current. */
export function findRotationBlock(blocks, date) {
    return sortRotationBlocks(blocks.filter((block) => isDateInRange(date, block))).at(-1);
}

export function findNextRotationBlock(blocks, date) {
    return sortRotationBlocks(blocks.filter((block) => block.startDate > date)).at(0);
}

export function getDepartmentOnDate(blocks, date) {
    return findRotationBlock(blocks, date)?.department ?? '';
}

/** `date` must be inside `block`. A partial last week counts as a week. */
export function getRotationProgress(block, date) {
    const dayCount = countDaysInRange(block);
    const dayNumber = countDaysBetween(block.startDate, date) + 1;
    return {
        weekNumber: Math.ceil(dayNumber / DAYS_PER_WEEK),
        weekCount: Math.ceil(dayCount / DAYS_PER_WEEK),
        remainingDayCount: dayCount - dayNumber,
        ratio: dayNumber / dayCount,
    };
}
