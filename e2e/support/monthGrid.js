import { getDayCells } from './controls';

/** Presses the cells of `dayNumbers` on the month grid, which must be showing `monthKey`. */
export async function pressDays(page, monthKey, dayNumbers) {
    for (const dayNumber of dayNumbers) {
        const date = `${monthKey}-${String(dayNumber).padStart(2, '0')}`;
        await getDayCells(page, date).last().click();
    }
}
