// An axis is the row or the column of one table's dates: date parts, and `null` where a position has no date.

// A step back of this many days on an axis (31, 1) is the start of the next month.
const MIN_ROLLOVER_DAYS = 20;

const isDayNumber = (dateParts) => dateParts?.month === null;

function addRunOffsets(axis) {
    const runLengths = [0];
    let previousDay = 0;
    const runIndexes = axis.map((dateParts) => {
        if (isDayNumber(dateParts)) {
            if (previousDay - dateParts.day >= MIN_ROLLOVER_DAYS) {
                runLengths.push(0);
            }
            previousDay = dateParts.day;
            runLengths[runLengths.length - 1] += 1;
        }
        return runLengths.length - 1;
    });
    const mainRunIndex = runLengths.indexOf(Math.max(...runLengths));
    return axis.map((dateParts, index) =>
        isDayNumber(dateParts) ? { ...dateParts, monthOffset: runIndexes[index] - mainRunIndex } : dateParts,
    );
}

/** Groups each axis with the one before it when it starts on the next day, as weekly tables do. */
function groupConsecutiveAxes(axes) {
    const groups = [];
    axes.forEach((axis, index) => {
        const previousDate = axes[index - 1]?.findLast(isDayNumber);
        if (previousDate && axis.find(isDayNumber)?.day === previousDate.day + 1) {
            groups.at(-1).push(axis);
        } else {
            groups.push([axis]);
        }
    });
    return groups;
}

/**
 * Returns `axes` with a `monthOffset` on each day number. Where the days cross a month's end (26 … 31, 1 … 25), the
 * month with most days has offset 0.
 */
export function addMonthOffsets(axes) {
    return groupConsecutiveAxes(axes).flatMap((group) => {
        const joinedAxis = addRunOffsets(group.flat());
        return group.map((axis) => joinedAxis.splice(0, axis.length));
    });
}
