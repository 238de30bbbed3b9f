import { buildShift } from '../../../dev/testing/factories';
import { selectAllRecords, selectRecordsInRange } from '../selectors';

const buildMonth = (...dates) => dates.map((date) => buildShift({ date }));
const listDates = (records) => records.map(({ date }) => date);

const MONTH_INDEX = {
    '2028-02': buildMonth('2028-02-01', '2028-02-02'),
    '2027-12': buildMonth('2027-12-30', '2027-12-31'),
};

test('selectRecordsInRange includes both ends across a year boundary and an empty month', () => {
    const records = selectRecordsInRange(MONTH_INDEX, { startDate: '2027-12-31', endDate: '2028-02-01' });

    expect(listDates(records)).toEqual(['2027-12-31', '2028-02-01']);
});

test('selectAllRecords returns the months in date order', () => {
    expect(listDates(selectAllRecords(MONTH_INDEX))).toEqual(['2027-12-30', '2027-12-31', '2028-02-01', '2028-02-02']);
});
