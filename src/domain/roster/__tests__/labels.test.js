import { getLabelKey, parseLabels } from '../labels';

test.each([
    ['day', ['D', 'day', 'LONG DAY', 'Day shift', 'نهار', 'نهارى', 'داي']],
    ['night', ['n', 'Night', 'ليل', 'ليلي', 'السهر', 'سهره', 'نايت', 'نبطشية ليلية']],
    ['dayWork', ['DW', 'D.W.', 'Day work', 'Daywork', 'Morning', 'صباحي', 'عمل', 'عمل يومي']],
    [null, ['ER', 'On call', 'نبطشية', 'N/A', '✓', 'ER 8am-8pm']],
])('gives the usual labels the type %s', (type, labels) => {
    expect(labels.map((label) => parseLabels(label))).toMatchObject(labels.map((label) => [{ label, type }]));
});

test.each(['', '-', '—', 'Off', 'x', 'Day off', 'راحة', 'إجازة', 'اجازة'])('finds no shift in "%s"', (label) => {
    expect(parseLabels(label)).toEqual([]);
});

test.each([
    ['On call 8am-8pm', 'day', '08:00', '20:00'],
    ['On-call (20:00–08:00)', 'night', '20:00', '08:00'],
    ['نبطشية من ٨ ص إلى ٢ م', 'dayWork', '08:00', '14:00'],
    ['نبطشية (8 م 8 ص)', 'night', '20:00', '08:00'],
    ['Night 10-8', 'night', '22:00', '08:00'],
    ['Night 8pm-8', 'night', '20:00', '08:00'],
    ['Day 8-9', 'day', '08:00', '21:00'],
    ['Day 8-10pm', 'day', '08:00', '22:00'],
    ['Morning 8-10', 'dayWork', '08:00', '10:00'],
    ['Morning 8-2pm', 'dayWork', '08:00', '14:00'],
    ['Morning 8:30-2', 'dayWork', '08:30', '14:00'],
    ['نبطشية من ٨ م إلى ١٢ ليلاً', 'night', '20:00', '00:00'],
    ['نبطشية من ١٠ ليلاً إلى ٢ ليلاً', 'night', '22:00', '02:00'],
    ['Night 00:00-08:00', null, '00:00', '08:00'],
    ['On call 08:00-08:00', null, '08:00', '08:00'],
    ['On call 2pm-8pm', null, '14:00', '20:00'],
    ['Night 08:00-20:00', null, '08:00', '20:00'],
])('reads "%s" as %s from %s to %s', (label, type, start, end) => {
    expect(parseLabels(label)).toEqual([{ label, type, hours: { start, end } }]);
});

test('leaves "On call 8-8" undecided', () => {
    expect(parseLabels('On call 8-8')).toMatchObject([{ type: null, hours: null }]);
});

test.each(['Day 8pm-8', 'Night 8am-8', 'Night 8-8pm'])('leaves the contradiction "%s" undecided', (label) => {
    expect(parseLabels(label)).toMatchObject([{ type: null, hours: null }]);
});

test.each(['Night ❌', '✗ Day', 'On call 8am-8pm 🚫'])('leaves the crossed-out "%s" undecided', (label) => {
    expect(parseLabels(label)).toMatchObject([{ type: null }]);
});

test.each(['Night\n9pm-9am', 'Night, 9pm-9am', '21:00-09:00 / Night'])('reads "%s" as one shift', (label) => {
    expect(parseLabels(label)).toMatchObject([{ type: 'night', hours: { start: '21:00', end: '09:00' } }]);
});

test.each(['8am-2pm + 8pm-8am', 'DW + Night 8pm-8am'])('reads "%s" as two shifts', (label) => {
    expect(parseLabels(label)).toMatchObject([{ type: 'dayWork' }, { type: 'night' }]);
});

test('reads two shifts in one cell', () => {
    expect(parseLabels('DW + N')).toMatchObject([{ type: 'dayWork' }, { type: 'night' }]);
});

test('gives spellings of one label the same key', () => {
    expect(getLabelKey('الطوارئ ')).toBe(getLabelKey('طواري'));
});
