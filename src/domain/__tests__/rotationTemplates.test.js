import fc from 'fast-check';

import { departments } from '../../i18n/en/departments';
import { addDaysToDate, listDatesInRange } from '../dates';
import { buildRotationBlocks, getTemplateBlocks, listTemplateDepartments } from '../rotationTemplates';

const startArbitrary = fc.integer({ min: 0, max: 1500 }).map((dayCount) => addDaysToDate('2026-01-01', dayCount));
const templateArbitrary = fc.array(
    fc.record({ department: fc.constant('Surgery'), weeks: fc.integer({ min: 1, max: 13 }) }),
    { maxLength: 6 },
);

test.each(['kasrAini', 'ainShams'])('bundles the typical plan for %s', (programme) => {
    expect(getTemplateBlocks(programme).map(({ department, weeks }) => `${department} ${weeks}`)).toEqual([
        'Internal Medicine 13',
        'Surgery 13',
        'Pediatrics 13',
        'OB-GYN 13',
        'Emergency 9',
        'Anesthesia and ICU 9',
        'Family Medicine 8',
        'Psychiatry 9',
        'Medical specialties 8',
        'Surgical specialties 9',
    ]);
});

test('has no template for another programme', () => {
    expect(getTemplateBlocks('other')).toEqual([]);
});

test('has a translation key for every template department', () => {
    expect(Object.keys(departments)).toEqual(expect.arrayContaining(listTemplateDepartments()));
});

test('ends the first block on 30 May and starts the second on 31 May', () => {
    const blocks = buildRotationBlocks(getTemplateBlocks('kasrAini'), '2027-03-01');

    expect(blocks.slice(0, 2)).toEqual([
        {
            department: 'Internal Medicine',
            startDate: '2027-03-01',
            endDate: '2027-05-30',
            order: 0,
            source: 'template',
        },
        { department: 'Surgery', startDate: '2027-05-31', endDate: '2027-08-29', order: 1, source: 'template' },
    ]);
});

test('covers each date of the template exactly once from any start date', () => {
    fc.assert(
        fc.property(templateArbitrary, startArbitrary, (templateBlocks, startDate) => {
            const dayCount = templateBlocks.reduce((sum, { weeks }) => sum + weeks * 7, 0);

            const dates = buildRotationBlocks(templateBlocks, startDate).flatMap(listDatesInRange);

            expect(dates).toEqual(listDatesInRange({ startDate, endDate: addDaysToDate(startDate, dayCount - 1) }));
        }),
    );
});
