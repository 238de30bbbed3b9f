import { parseRoster } from '../../parseRoster';

// 1 March 2027 is a Monday.
export function parseLines(...lines) {
    return parseRoster(
        lines.map((line) => line.split('|')),
        { monthKey: '2027-03' },
    );
}

export function listShifts({ entries }) {
    return entries.map(({ name, date, type }) => `${name} ${date.slice(5)} ${type}`);
}
