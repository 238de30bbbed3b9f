import { sortByKey } from './collections';
import { DAYS_PER_WEEK, addDaysToDate, countDaysBetween, countDaysInRange, isDateInRange } from './dates';
import { getInternshipYear } from './internship';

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

/** Returns the earliest other block that shares a date with `block`. */
export function findOverlappingBlock(block, blocks) {
    return sortRotationBlocks(blocks).find(
        (other) => other.id !== block.id && other.startDate <= block.endDate && block.startDate <= other.endDate,
    );
}

export function getRotationStatus(block, today) {
    if (block.endDate < today) {
        return 'completed';
    }
    return block.startDate > today ? 'upcoming' : 'inProgress';
}

/** The middle date decides, because 52 weeks end before twelve months do and the next block starts in year 1. */
export function getRotationYear(block, internshipStart) {
    return getInternshipYear(addDaysToDate(block.startDate, Math.floor(countDaysInRange(block) / 2)), internshipStart);
}
