import { formatDate } from '../../src/i18n/format';
import { startsWith } from './controls';

/** Presses the cells of `dayNumbers` on the month grid, which must be showing `monthKey`. */
export async function pressDays(page, monthKey, dayNumbers) {
    for (const dayNumber of dayNumbers) {
        const date = `${monthKey}-${String(dayNumber).padStart(2, '0')}`;
        await page
            .getByRole('button', { name: startsWith(formatDate(date, 'long')) })
            .last()
            .click();
    }
}
