import { getRotationYear } from '../../domain/rotations';

/** Returns `{ key, block, isFirst, isLast }` for each block, preceded by a `{ key, year }` heading for each year. */
export function buildListItems(blocks, internshipStart) {
    const boundaryIndex = blocks.findIndex((block) => getRotationYear(block, internshipStart) === 2);
    const yearOneCount = boundaryIndex === -1 ? blocks.length : boundaryIndex;
    return [...buildYearItems(1, blocks.slice(0, yearOneCount)), ...buildYearItems(2, blocks.slice(yearOneCount))];
}

function buildYearItems(year, blocks) {
    const blockItems = blocks.map((block, index) => ({
        key: block.id,
        block,
        isFirst: index === 0,
        isLast: index === blocks.length - 1,
    }));
    return blocks.length === 0 ? [] : [{ key: `year-${year}`, year }, ...blockItems];
}
