import { buildRotationBlock } from '../../../dev/testing/factories';
import { buildRotationBlocks, getTemplateBlocks } from '../rotationTemplates';
import {
    findNextRotationBlock,
    findOverlappingBlock,
    findRotationBlock,
    getDepartmentOnDate,
    getRotationProgress,
    getRotationStatus,
    getRotationYear,
} from '../rotations';

const MARCH = buildRotationBlock({ department: 'Surgery', startDate: '2027-03-01', endDate: '2027-03-31' });
const MAY = buildRotationBlock({ department: 'Pediatrics', startDate: '2027-05-01', endDate: '2027-05-31' });

test.each(['2027-03-01', '2027-03-31'])('includes the boundary date %s in its block', (date) => {
    expect(findRotationBlock([MARCH, MAY], date)).toBe(MARCH);
});

test.each([
    ['before the start', '2027-02-28'],
    ['in a gap', '2027-04-15'],
    ['after the last block', '2027-06-01'],
])('finds no block %s', (_, date) => {
    expect(findRotationBlock([MARCH, MAY], date)).toBeUndefined();
});

test('treats the overlapping block that started last as current', () => {
    const laterBlock = buildRotationBlock({ startDate: '2027-03-15', endDate: '2027-03-20' });

    expect(findRotationBlock([laterBlock, MARCH], '2027-03-16')).toBe(laterBlock);
});

test('finds the next block across a gap', () => {
    expect(findNextRotationBlock([MAY, MARCH], '2027-03-01')).toBe(MAY);
});

test.each([
    ['2027-05-10', 'Pediatrics'],
    ['2027-04-10', ''],
])('returns the department on %s as "%s"', (date, expectedDepartment) => {
    expect(getDepartmentOnDate([MARCH, MAY], date)).toBe(expectedDepartment);
});

test.each([
    ['2027-03-07', { weekNumber: 1, weekCount: 5, remainingDayCount: 24 }],
    ['2027-03-08', { weekNumber: 2, remainingDayCount: 23 }],
    ['2027-03-31', { weekNumber: 5, remainingDayCount: 0, ratio: 1 }],
])('computes the progress on %s', (date, expectedProgress) => {
    expect(getRotationProgress(MARCH, date)).toMatchObject(expectedProgress);
});

test.each([
    ['2027-02-28', 'upcoming'],
    ['2027-03-01', 'inProgress'],
    ['2027-03-31', 'inProgress'],
    ['2027-04-01', 'completed'],
])('returns the status on %s as %s', (today, expectedStatus) => {
    expect(getRotationStatus(MARCH, today)).toBe(expectedStatus);
});

test('treats one shared date as an overlap', () => {
    const block = buildRotationBlock({ startDate: '2027-04-01', endDate: '2027-05-01' });

    expect(findOverlappingBlock(block, [MARCH, MAY])).toBe(MAY);
});

test('finds no overlap with adjacent blocks or with the block itself', () => {
    const block = buildRotationBlock({ startDate: '2027-04-01', endDate: '2027-04-30' });

    expect(findOverlappingBlock(block, [MARCH, block, MAY])).toBeUndefined();
});

test('puts four template blocks in year 1 and six in year 2', () => {
    const blocks = buildRotationBlocks(getTemplateBlocks('kasrAini'), '2027-03-01');

    expect(blocks.map((block) => getRotationYear(block, '2027-03-01'))).toEqual([1, 1, 1, 1, 2, 2, 2, 2, 2, 2]);
});
