import { addDaysToDate, addMonthsToDate } from './dates';

export const INTERNSHIP_YEARS = [1, 2];
export const PROGRAMMES = ['kasrAini', 'ainShams', 'other'];

/** Every date after the first twelve months is in year 2. */
export function getInternshipYear(date, internshipStart) {
    return date < addMonthsToDate(internshipStart, 12) ? 1 : 2;
}

export function getInternshipYearRange(internshipYear, internshipStart) {
    return {
        startDate: addMonthsToDate(internshipStart, 12 * (internshipYear - 1)),
        endDate: addDaysToDate(addMonthsToDate(internshipStart, 12 * internshipYear), -1),
    };
}
