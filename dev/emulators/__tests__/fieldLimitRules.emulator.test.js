// The app's schemas and the rules must agree: a record that only the schema accepts would never sync.
import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { RECORD_SCHEMAS } from '../../../src/domain/recordSchemas';
import { DEFAULT_SHIFT_TIMES } from '../../../src/domain/shifts';
import { buildClockIn, buildProfile, buildRotationBlock, buildShift, buildVacationDay } from '../../testing/factories';
import { createRulesUser, setUpRulesEnvironment, writeOwnRecord } from '../rulesEnvironment';

const RECORD_BUILDERS = {
    profiles: buildProfile,
    shifts: (fields) => ({ ...buildShift(), id: randomUUID(), ...fields }),
    clockIns: buildClockIn,
    vacationDays: buildVacationDay,
    rotationBlocks: (fields) => buildRotationBlock({ id: randomUUID(), ...fields }),
};

setUpRulesEnvironment();

async function expectValidity(collectionName, fields, isValid) {
    const user = createRulesUser();
    const record = RECORD_BUILDERS[collectionName]({ userId: user.id, ...fields });

    expect(RECORD_SCHEMAS[collectionName].safeParse(record).success).toBe(isValid);
    await (isValid ? assertSucceeds : assertFails)(writeOwnRecord(user.database, collectionName, record));
}

describe.each([
    ['profiles', 'displayName', 40],
    ['shifts', 'department', 40],
    ['shifts', 'note', 200],
    ['vacationDays', 'note', 200],
    ['rotationBlocks', 'department', 40],
])('%s.%s', (collectionName, field, maxLength) => {
    test.each(['a', 'و', '😀'])(`accepts ${maxLength} of "%s"`, (character) =>
        expectValidity(collectionName, { [field]: character.repeat(maxLength) }, true),
    );

    test.each(['a', 'و', '😀'])(`rejects ${maxLength + 1} of "%s"`, (character) =>
        expectValidity(collectionName, { [field]: character.repeat(maxLength + 1) }, false),
    );
});

test.each([
    ['profiles', { defaultReminderMin: null }],
    ['profiles', { vacationAllowance: { year1: 0, year2: 60 } }],
    ['profiles', { programme: 'other', currentYear: 2, theme: 'dark', firstDayOfWeek: 'monday' }],
    ['shifts', { department: '', note: 'Line one\nLine two' }],
    ['shifts', { start: '00:00', end: '23:59', reminderMin: 720, status: 'cancelled' }],
    ['clockIns', { slot: 'evening', manual: true }],
    ['rotationBlocks', { source: 'manual', order: 9 }],
])('%s accepts %j', (collectionName, fields) => expectValidity(collectionName, fields, true));

test.each([
    ['profiles', { displayName: '' }],
    ['profiles', { displayName: '  ' }],
    ['profiles', { programme: 'unknown' }],
    ['profiles', { internshipStart: '1 March' }],
    ['profiles', { currentYear: 3 }],
    ['profiles', { vacationAllowance: { year1: 61, year2: 10 } }],
    ['profiles', { vacationAllowance: { year1: 10, year2: -1 } }],
    ['profiles', { vacationAllowance: { year1: 1.5, year2: 10 } }],
    ['profiles', { theme: 'sepia' }],
    ['profiles', { defaultReminderMin: 45 }],
    ['profiles', { createdAt: 'today' }],
    ['profiles', { firstDayOfWeek: 'friday' }],
    ['profiles', { defaultShiftTimes: { day: DEFAULT_SHIFT_TIMES.day } }],
    ['profiles', { defaultShiftTimes: { ...DEFAULT_SHIFT_TIMES, night: { start: '8pm', end: '08:00' } } }],
    ['profiles', { clockInRemindersEnabled: 1 }],
    ['shifts', { date: '2027-13-01' }],
    ['shifts', { type: 'evening' }],
    ['shifts', { start: '24:00' }],
    ['shifts', { end: '8:00' }],
    ['shifts', { endsNextDay: 'no' }],
    ['shifts', { note: null }],
    ['shifts', { reminderMin: 15 }],
    ['shifts', { status: 'missed' }],
    ['shifts', { deleted: 'no' }],
    ['shifts', { updatedAt: -1 }],
    ['clockIns', { slot: 'noon' }],
    ['clockIns', { loggedAt: '08:00' }],
    ['clockIns', { manual: null }],
    ['vacationDays', { date: '2027-03-32' }],
    ['vacationDays', { internshipYear: 0 }],
    ['rotationBlocks', { department: '' }],
    ['rotationBlocks', { startDate: '' }],
    ['rotationBlocks', { endDate: 20270530 }],
    ['rotationBlocks', { order: -1 }],
    ['rotationBlocks', { source: 'import' }],
])('%s rejects %j', (collectionName, fields) => expectValidity(collectionName, fields, false));
