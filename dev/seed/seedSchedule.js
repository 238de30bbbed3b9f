// Builds one seeded user's records. A day offset counts from today, so the data looks the same on any date.
import { addDaysToDate, isDateInRange } from '../../src/domain/dates';
import { buildRotationBlocks, getTemplateBlocks } from '../../src/domain/rotationTemplates';
import { getShiftEndDate, getShiftInterval } from '../../src/domain/shifts';
import { buildClockIn, buildRotationBlock, buildShift } from '../testing/factories';

/** The unit's repeating roster; null is a day off. Each member starts it at a different index. */
const ROSTER_CYCLE = ['day', 'night', null, null, 'dayWork', 'day', 'night', null, 'dayWork'];
const LAST_DAY_OFFSET = 21;

const EARLY_ARRIVAL_MINUTES = [8, 12, 3, 15, 6];
const LATE_DEPARTURE_MINUTES = [6, 4, 17, 9];
const MINUTE_MS = 60_000;

export function buildSeedRotationBlocks(userId, internshipStart) {
    return buildRotationBlocks(getTemplateBlocks('kasrAini'), internshipStart).map((block) =>
        buildRotationBlock({ ...block, id: `${userId}-block-${block.order}`, userId }),
    );
}

/** `cycleIndex` is today's index in the roster cycle. */
export function buildSeedShifts({ userId, today, firstDayOffset, cycleIndex, rotationBlocks }) {
    const shifts = [];
    for (let dayOffset = firstDayOffset; dayOffset <= LAST_DAY_OFFSET; dayOffset++) {
        const type = ROSTER_CYCLE.at((cycleIndex + dayOffset) % ROSTER_CYCLE.length);
        if (type) {
            const date = addDaysToDate(today, dayOffset);
            const { department } = rotationBlocks.find((block) => isDateInRange(date, block));
            shifts.push(buildShift({ id: `${userId}-${date}`, userId, date, type, department, reminderMin: 60 }));
        }
    }
    return shifts;
}

/** Returns a clock-in shortly before the start and shortly after the end of each shift, up to `now`. */
export function buildSeedClockIns(shifts, now) {
    const clockIns = shifts.flatMap((shift, index) => {
        const { start, end } = getShiftInterval(shift);
        const isNight = shift.type === 'night';
        return [
            buildClockIn({
                userId: shift.userId,
                date: shift.date,
                slot: isNight ? 'evening' : 'morning',
                loggedAt: start.getTime() - EARLY_ARRIVAL_MINUTES[index % EARLY_ARRIVAL_MINUTES.length] * MINUTE_MS,
            }),
            buildClockIn({
                userId: shift.userId,
                date: getShiftEndDate(shift),
                slot: isNight ? 'morning' : 'evening',
                loggedAt: end.getTime() + LATE_DEPARTURE_MINUTES[index % LATE_DEPARTURE_MINUTES.length] * MINUTE_MS,
            }),
        ];
    });
    return clockIns.filter(({ loggedAt }) => loggedAt <= now.getTime());
}
