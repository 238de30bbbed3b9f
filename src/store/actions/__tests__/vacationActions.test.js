import { buildShift, buildVacationDay } from '../../../../dev/testing/factories';
import { createTestBackend, installFakeClock, startDevice } from '../../../../dev/testing/testDevice';
import { saveVacation } from '../vacationActions';

installFakeClock();

test('stores the internship year of each date', async () => {
    const device = await startDevice(createTestBackend());

    await saveVacation(device.getUserStore(), { dates: ['2028-02-29', '2028-03-01'], note: '' });

    expect(device.listRecords('vacationDays').map((day) => day.internshipYear)).toEqual([1, 2]);
});

test('keeps the note of a date that belongs to another entry', async () => {
    const device = await startDevice(createTestBackend({ vacationDays: [buildVacationDay({ note: 'Exam' })] }));

    await saveVacation(device.getUserStore(), { dates: ['2027-03-10', '2027-03-11'], note: 'Aswan' });

    expect(device.listRecords('vacationDays').map((day) => day.note)).toEqual(['Exam', 'Aswan']);
});

test('cancels the stored version of a shift that was edited after it was listed', async () => {
    const shift = buildShift();
    const device = await startDevice(createTestBackend({ shifts: [shift] }));
    await device.saveRecord('shifts', { ...shift, note: 'Ward 4' });

    await saveVacation(device.getUserStore(), { dates: [shift.date], note: '', cancelledShifts: [shift] });

    expect(device.listRecords('shifts')).toMatchObject([{ note: 'Ward 4', status: 'cancelled' }]);
});
