import fc from 'fast-check';

import { buildRotationBlock } from '../../../dev/testing/factories';
import { addDaysToDate, countDaysInRange } from '../dates';
import {
    findRotationOverlap,
    removeRotationBlock,
    reorderRotationBlocks,
    suggestRotationRange,
    upsertRotationBlock,
} from '../rotationEdits';
import { findOverlappingBlock } from '../rotations';

const START_DATE = '2027-03-01';

/** Builds the blocks A, B, C… from `[{ gapDayCount, dayCount }]`. */
function buildBlocks(spans) {
    let endDate = addDaysToDate(START_DATE, -1);
    return spans.map(({ gapDayCount = 0, dayCount }, order) => {
        const startDate = addDaysToDate(endDate, gapDayCount + 1);
        endDate = addDaysToDate(startDate, dayCount - 1);
        const id = 'ABCDEFGH'[order];
        return buildRotationBlock({ id, department: id, startDate, endDate, order });
    });
}

const formatBlocks = (blocks) =>
    blocks.map(({ id, startDate, endDate }) => `${id} ${startDate.slice(5)} ${endDate.slice(5)}`);
const getLengthsById = (blocks) => Object.fromEntries(blocks.map((block) => [block.id, countDaysInRange(block)]));
const listOverlappingBlocks = (blocks) => blocks.filter((block) => findOverlappingBlock(block, blocks));

const BLOCKS = buildBlocks([{ dayCount: 7 }, { dayCount: 14 }, { dayCount: 3 }, { gapDayCount: 2, dayCount: 5 }]);

const planArbitrary = fc
    .array(fc.record({ gapDayCount: fc.nat(20), dayCount: fc.integer({ min: 1, max: 100 }) }), {
        minLength: 1,
        maxLength: 8,
    })
    .map(buildBlocks)
    .chain((blocks) =>
        fc.record({
            blocks: fc.constant(blocks),
            index: fc.nat(blocks.length - 1),
            toIndex: fc.nat(blocks.length - 1),
        }),
    );

describe('reorderRotationBlocks', () => {
    test('lays the affected blocks from the earliest of their start dates', () => {
        expect(formatBlocks(reorderRotationBlocks(BLOCKS, 2, 1))).toEqual([
            'A 03-01 03-07',
            'C 03-08 03-10',
            'B 03-11 03-24',
            'D 03-27 03-31',
        ]);
    });

    test('closes a gap between the affected blocks', () => {
        expect(formatBlocks(reorderRotationBlocks(BLOCKS, 2, 3)).slice(2)).toEqual(['D 03-22 03-26', 'C 03-27 03-29']);
    });

    test('marks only the affected blocks manual', () => {
        const sources = reorderRotationBlocks(BLOCKS, 1, 2).map((block) => block.source);

        expect(sources).toEqual(['template', 'manual', 'manual', 'template']);
    });

    test('numbers the blocks in their new order', () => {
        expect(reorderRotationBlocks(BLOCKS, 0, 2).map(({ id, order }) => id + order)).toEqual([
            'B0',
            'C1',
            'A2',
            'D3',
        ]);
    });

    test('changes nothing when the index stays the same', () => {
        expect(reorderRotationBlocks(BLOCKS, 1, 1)).toEqual(BLOCKS);
    });

    test('puts the block at toIndex', () => {
        fc.assert(
            fc.property(planArbitrary, ({ blocks, index, toIndex }) => {
                expect(reorderRotationBlocks(blocks, index, toIndex)[toIndex].id).toBe(blocks[index].id);
            }),
        );
    });

    test('keeps the length of every block', () => {
        fc.assert(
            fc.property(planArbitrary, ({ blocks, index, toIndex }) => {
                expect(getLengthsById(reorderRotationBlocks(blocks, index, toIndex))).toEqual(getLengthsById(blocks));
            }),
        );
    });

    test('never creates an overlap', () => {
        fc.assert(
            fc.property(planArbitrary, ({ blocks, index, toIndex }) => {
                expect(listOverlappingBlocks(reorderRotationBlocks(blocks, index, toIndex))).toEqual([]);
            }),
        );
    });
});

describe('findRotationOverlap', () => {
    test('returns null for a block that fits a gap', () => {
        expect(findRotationOverlap({ ...BLOCKS[2], endDate: '2027-03-26' }, BLOCKS)).toBeNull();
    });

    test('counts only the days that a gap does not absorb', () => {
        const overlap = findRotationOverlap({ ...BLOCKS[2], endDate: '2027-03-29' }, BLOCKS);

        expect(overlap).toEqual({ overlappingBlock: BLOCKS[3], moveDayCount: 3 });
    });

    test('offers no move for an overlap with an earlier block', () => {
        const overlap = findRotationOverlap({ ...BLOCKS[1], startDate: '2027-03-07', endDate: '2027-03-23' }, BLOCKS);

        expect(overlap).toEqual({ overlappingBlock: BLOCKS[0], moveDayCount: null });
    });
});

describe('upsertRotationBlock', () => {
    test('marks an edited template block manual', () => {
        const [block] = upsertRotationBlock(BLOCKS, { ...BLOCKS[0], department: 'Urology' });

        expect(block).toMatchObject({ department: 'Urology', source: 'manual' });
    });

    test('leaves an unchanged block as it was', () => {
        expect(upsertRotationBlock(BLOCKS, { ...BLOCKS[0] })).toEqual(BLOCKS);
    });

    test('inserts a new block by its start date', () => {
        const blocks = upsertRotationBlock(BLOCKS, {
            id: 'N',
            department: 'N',
            startDate: '2027-03-25',
            endDate: '2027-03-26',
        });

        expect(blocks.map(({ id, order }) => id + order)).toEqual(['A0', 'B1', 'C2', 'N3', 'D4']);
    });

    test('does not renumber the blocks after a deleted one', () => {
        const blocks = upsertRotationBlock(removeRotationBlock(BLOCKS, 'B'), { ...BLOCKS[0], department: 'Urology' });

        expect(blocks.slice(1)).toEqual(BLOCKS.slice(2));
    });

    test('refuses an overlap', () => {
        expect(() => upsertRotationBlock(BLOCKS, { ...BLOCKS[0], endDate: '2027-03-08' })).toThrow('rotationOverlap');
    });

    test('starts each later block 7 days later when the first is extended by a week', () => {
        const blocks = upsertRotationBlock(BLOCKS, { ...BLOCKS[0], endDate: '2027-03-14' }, 7);

        expect(formatBlocks(blocks)).toEqual(['A 03-01 03-14', 'B 03-15 03-28', 'C 03-29 03-31', 'D 04-03 04-07']);
    });

    test('removes any overlap of an extended block with the offered move', () => {
        fc.assert(
            fc.property(planArbitrary, fc.nat(200), ({ blocks, index }, dayCount) => {
                const block = { ...blocks[index], endDate: addDaysToDate(blocks[index].endDate, dayCount) };

                const result = upsertRotationBlock(blocks, block, findRotationOverlap(block, blocks)?.moveDayCount);

                expect(listOverlappingBlocks(result)).toEqual([]);
                expect(getLengthsById(result)).toEqual(getLengthsById([...blocks, block]));
            }),
        );
    });
});

test.each([
    ['four weeks from the start without blocks', [], { startDate: '2027-03-01', endDate: '2027-03-28' }],
    ['the first gap', BLOCKS, { startDate: '2027-03-25', endDate: '2027-03-26' }],
    ['four weeks after the last block', BLOCKS.slice(0, 2), { startDate: '2027-03-22', endDate: '2027-04-18' }],
])('suggests %s', (_, blocks, expectedRange) => {
    expect(suggestRotationRange(blocks, START_DATE)).toEqual(expectedRange);
});
