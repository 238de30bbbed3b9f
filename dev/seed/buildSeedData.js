// The browser preview and Jest also load this module, so it imports nothing from Node.
import { addDaysToDate, toDateKey, toLocalDate } from '../../src/domain/dates';
import { buildProfile, buildVacationDay } from '../testing/factories';
import { TEST_LOGINS } from '../testLogins';
import { buildSeedClockIns, buildSeedRotationBlocks, buildSeedShifts } from './seedSchedule';
import { buildGroup, buildSharedShiftDocument } from './serverDocuments';

const GROUP_ID = 'seed-group';

// Offsets in days from today, which is in week 7 of OB-GYN, the fourth rotation.
const INTERNSHIP_START_OFFSET = -318;
const INTERN_HISTORY_OFFSET = -89;
const CURRENT_ROTATION_OFFSET = -45;
const MISSED_EVENING_OFFSET = -5;
const EDITED_MORNING_OFFSET = -1;

const VACATIONS = [
    { dayOffsets: [-225], note: '' },
    { dayOffsets: [-91, -90], note: 'Alexandria' },
    { dayOffsets: [10, 11, 12], note: 'Family wedding' },
];
const SHIFT_NOTES = [
    { dayOffset: -3, note: 'Two emergency C-sections with Dr Hany' },
    { dayOffset: 0, note: 'Labour ward, hand over to Karim' },
    { dayOffset: 4, note: 'Antenatal clinic, bring the logbook' },
];

function buildLogin(name) {
    return { id: `seed-${name}`, email: `${name}@example.com`, password: TEST_LOGINS.colleague.password };
}

const INTERN = { ...TEST_LOGINS.intern, displayName: 'Salma Hassan', cycleIndex: 0 };
const COLLEAGUES = [
    { ...TEST_LOGINS.colleague, displayName: 'Omar Fathy', cycleIndex: 5 },
    { ...buildLogin('nour'), displayName: 'Nour Adel', cycleIndex: 4 },
    { ...buildLogin('youssef'), displayName: 'Youssef Samir', cycleIndex: 1 },
    { ...buildLogin('mariam'), displayName: 'Mariam Nabil', cycleIndex: 8 },
    { ...buildLogin('karim'), displayName: 'Karim Mostafa', cycleIndex: 6 },
    { ...buildLogin('habiba'), displayName: 'Habiba Tarek', cycleIndex: 2 },
    { ...buildLogin('mina'), displayName: 'Mina Magdy', cycleIndex: 3 },
];

function buildMemberRecords({ id: userId, displayName, cycleIndex }, firstDayOffset, now) {
    const today = toDateKey(now);
    const internshipStart = addDaysToDate(today, INTERNSHIP_START_OFFSET);
    const createdAt = toLocalDate(internshipStart).getTime();
    const rotationBlocks = buildSeedRotationBlocks(userId, internshipStart);
    const shifts = buildSeedShifts({ userId, today, firstDayOffset, cycleIndex, rotationBlocks });
    return {
        profile: buildProfile({ userId, displayName, internshipStart, createdAt, groupId: GROUP_ID }),
        rotationBlocks,
        shifts,
        clockIns: buildSeedClockIns(shifts, now),
        vacationDays: [],
    };
}

/** Adds vacations, notes, one missed clock-in and one edited clock-in to a member's regular records. */
function buildInternRecords(now) {
    const getDate = (dayOffset) => addDaysToDate(toDateKey(now), dayOffset);
    const records = buildMemberRecords(INTERN, INTERN_HISTORY_OFFSET, now);

    const vacationDays = VACATIONS.flatMap(({ dayOffsets, note }) =>
        dayOffsets.map((dayOffset) => buildVacationDay({ userId: INTERN.id, date: getDate(dayOffset), note })),
    );
    const notesByDate = new Map(SHIFT_NOTES.map(({ dayOffset, note }) => [getDate(dayOffset), note]));
    const shifts = records.shifts
        .filter((shift) => !vacationDays.some(({ date }) => date === shift.date))
        .map((shift) => ({ ...shift, note: notesByDate.get(shift.date) ?? '' }));

    const isMissed = ({ date, slot }) => date === getDate(MISSED_EVENING_OFFSET) && slot === 'evening';
    const isEdited = ({ date, slot }) => date === getDate(EDITED_MORNING_OFFSET) && slot === 'morning';
    const clockIns = records.clockIns
        .filter((clockIn) => !isMissed(clockIn))
        .map((clockIn) => ({ ...clockIn, manual: isEdited(clockIn) }));

    return { ...records, shifts, clockIns, vacationDays };
}

/** Returns `{ users, documents }`. `documents` is keyed by collection name, and `users[0]` is the group's owner. */
export function buildSeedData(now) {
    const members = [INTERN, ...COLLEAGUES];
    const memberRecords = [
        buildInternRecords(now),
        ...COLLEAGUES.map((colleague) => buildMemberRecords(colleague, CURRENT_ROTATION_OFFSET, now)),
    ];
    const collectRecords = (key) => memberRecords.flatMap((records) => records[key]);
    const getJoinedAt = (index) =>
        toLocalDate(addDaysToDate(toDateKey(now), CURRENT_ROTATION_OFFSET + index)).getTime();

    return {
        users: [...members, TEST_LOGINS.newUser].map(({ id, email, password }) => ({ id, email, password })),
        documents: {
            profiles: collectRecords('profile'),
            shifts: collectRecords('shifts'),
            clockIns: collectRecords('clockIns'),
            vacationDays: collectRecords('vacationDays'),
            rotationBlocks: collectRecords('rotationBlocks'),
            sharedShifts: collectRecords('shifts').map(buildSharedShiftDocument),
            groups: [
                buildGroup({
                    id: GROUP_ID,
                    name: 'OB-GYN Unit 4',
                    members: members.map((member, index) => ({ ...member, joinedAt: getJoinedAt(index) })),
                }),
            ],
        },
    };
}
