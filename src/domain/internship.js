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

/** Returns the latest 1 March, on which most internships start. */
export function getDefaultInternshipStart(today) {
    const firstOfMarch = `${today.slice(0, 4)}-03-01`;
    return firstOfMarch <= today ? firstOfMarch : addMonthsToDate(firstOfMarch, -12);
}

/** Moves `internshipStart` by the fewest whole years that put `today` in `internshipYear`. */
export function moveStartToYear(internshipStart, internshipYear, today) {
    const stepMonthCount = internshipYear === 1 ? 12 : -12;
    let monthCount = 0;
    while (getInternshipYear(today, addMonthsToDate(internshipStart, monthCount)) !== internshipYear) {
        monthCount += stepMonthCount;
    }
    return addMonthsToDate(internshipStart, monthCount);
}
