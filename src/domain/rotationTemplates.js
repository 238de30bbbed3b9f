import { DAYS_PER_WEEK, addDaysToDate } from './dates';
import ROTATION_TEMPLATES from './rotationTemplates.json';

/** Returns the bundled `[{ department, weeks }]` of `programme`, which is empty for 'other'. */
export function getTemplateBlocks(programme) {
    return ROTATION_TEMPLATES.find((template) => template.programme === programme)?.blocks ?? [];
}

export function hasTemplate(programme) {
    return getTemplateBlocks(programme).length > 0;
}

export function listTemplateDepartments() {
    return [...new Set(ROTATION_TEMPLATES.flatMap(({ blocks }) => blocks.map((block) => block.department)))];
}

/** Lays `templateBlocks` end to end from `internshipStart`. A block includes both its dates. */
export function buildRotationBlocks(templateBlocks, internshipStart) {
    let nextStartDate = internshipStart;
    return templateBlocks.map(({ department, weeks }, order) => {
        const startDate = nextStartDate;
        nextStartDate = addDaysToDate(startDate, weeks * DAYS_PER_WEEK);
        return { department, startDate, endDate: addDaysToDate(nextStartDate, -1), order, source: 'template' };
    });
}
