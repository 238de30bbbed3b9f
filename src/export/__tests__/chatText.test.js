import { buildShift } from '../../../dev/testing/factories';
import { buildChatText } from '../chatText';

function buildLines(shifts) {
    return buildChatText({ shifts, displayName: 'Salma', monthKey: '2027-03' }).split('\n');
}

test('lists the shifts in date order under a heading, without notes', () => {
    const shifts = [
        buildShift({ date: '2027-03-12', type: 'night', department: '' }),
        buildShift({ date: '2027-03-10', note: 'Private' }),
    ];

    expect(buildLines(shifts)).toEqual([
        'Salma: shifts in March 2027',
        '',
        'Wed 10 Mar · Day · 08:00–20:00 · Surgery',
        'Fri 12 Mar · Night · 20:00–08:00',
    ]);
});

test('omits cancelled shifts', () => {
    expect(buildLines([buildShift({ status: 'cancelled' })])).toEqual(['Salma: shifts in March 2027', '']);
});
