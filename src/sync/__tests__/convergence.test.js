import fc from 'fast-check';

import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import {
    buildClockIn,
    buildProfile,
    buildRotationBlock,
    buildShift,
    buildVacationDay,
    TEST_USER_ID,
} from '../../../dev/testing/factories';
import { seedStorage } from '../../../dev/testing/seedStorage';
import { createTestBackend } from '../../../dev/testing/testDevice';
import { sortByKey } from '../../domain/collections';
import { RECORD_SCHEMAS } from '../../domain/recordSchemas';
import { loadUserData } from '../../storage/userStorage';
import { ignoreStorageError } from '../../storage/values';
import { selectAllRecords } from '../../store/selectors';
import { MAX_RETRY_DELAY_MS } from '../backoff';
import { createSimulatedDevice } from './simulatedDevice';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 200);
const CLOCK_OFFSETS_MS = [-600_000, 0, 600_000];
const COLLECTIONS = Object.keys(RECORD_SCHEMAS);

// Few records, so that edits conflict often. `serial` makes the content of each edit unique.
const CHANGE_BUILDERS = [
    (serial) => ({ collection: 'shifts', record: buildShift({ id: 'shift-a', department: `Ward ${serial}` }) }),
    (serial) => ({
        collection: 'shifts',
        record: buildShift({
            id: 'shift-b',
            date: serial % 2 ? '2027-03-31' : '2027-04-01',
            status: serial % 3 ? 'scheduled' : 'cancelled',
            note: `Note ${serial}`,
        }),
    }),
    (serial) => ({ collection: 'clockIns', record: buildClockIn({ loggedAt: serial }) }),
    (serial) => ({ collection: 'vacationDays', record: buildVacationDay({ note: `Note ${serial}` }) }),
    (serial) => ({ collection: 'rotationBlocks', record: buildRotationBlock({ id: 'block-a', order: serial }) }),
    (serial) => ({ collection: 'profiles', record: buildProfile({ displayName: `Intern ${serial}` }) }),
];

const COMMAND_WEIGHTS = { edit: 5, delete: 2, runSteps: 14, failStep: 2, toggleNetwork: 2, restart: 1, wait: 3 };

const commandArbitrary = fc.record({
    type: fc.oneof(
        ...Object.entries(COMMAND_WEIGHTS).map(([type, weight]) => ({ arbitrary: fc.constant(type), weight })),
    ),
    deviceIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
    value: fc.nat(59),
});

const flushMicrotasks = () => new Promise(setImmediate);
const sortById = (records) => sortByKey(records, ({ id }) => id);

function takeStep({ steps }, index) {
    return steps.splice(index % steps.length, 1)[0];
}

async function runCommand({ type, value }, device, serial) {
    if (type === 'edit' || type === 'delete') {
        const { collection, record } = CHANGE_BUILDERS[value % CHANGE_BUILDERS.length](serial);
        const deleted = type === 'delete' && collection !== 'profiles';
        device.userStore.saveRecords([{ collection, record: { ...record, deleted } }]).catch(ignoreStorageError);
    } else if (type === 'runSteps') {
        for (let stepCount = 0; stepCount <= value % 7; stepCount++) {
            takeStep(device, value)?.run();
            await flushMicrotasks();
        }
    } else if (type === 'failStep') {
        takeStep(device, value)?.fail();
    } else if (type === 'toggleNetwork') {
        device.network.setOnline(!device.network.isOnline());
    } else if (type === 'restart') {
        await device.restart();
    } else {
        jest.advanceTimersByTime(value * 300);
    }
    await flushMicrotasks();
}

/** Brings every device online, then runs all steps and retries until none is left. */
async function runUntilIdle(devices) {
    devices.forEach(({ network }) => network.setOnline(true));
    const hasSteps = () => devices.some(({ steps }) => steps.length > 0);
    for (let roundCount = 0; roundCount < 20; roundCount++) {
        do {
            devices.flatMap(({ steps }) => steps.splice(0)).forEach((step) => step.run());
            await flushMicrotasks();
        } while (hasSteps());
        if (jest.getTimerCount() === 0) {
            return;
        }
        jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
        await flushMicrotasks();
    }
    throw new Error('Sync still has retries scheduled after 20 rounds');
}

/** Returns, for each record, the saved versions that have its highest `updatedAt`. */
function findLatestVersions(devices) {
    const savedRecords = devices
        .flatMap(({ storage }) => storage.takeWrites())
        .map(({ value }) => JSON.parse(value))
        .filter((value) => value.isPending)
        .map(({ record }) => record);
    const versionsById = new Map();
    for (const record of sortByKey([buildProfile(), ...savedRecords], ({ updatedAt }) => updatedAt)) {
        const tiedVersions = versionsById.get(record.id)?.filter(({ updatedAt }) => updatedAt === record.updatedAt);
        versionsById.set(record.id, [...(tiedVersions ?? []), record]);
    }
    return versionsById;
}

function listStoreRecords({ profile, rotationBlocks, shifts, clockIns, vacationDays }) {
    return [profile, ...rotationBlocks, ...[shifts, clockIns, vacationDays].flatMap(selectAllRecords)];
}

async function expectConvergence(backend, devices) {
    const documents = COLLECTIONS.flatMap((collection) => backend.getDocuments(collection));
    const serverRecords = sortById(documents.map(({ syncedAt, ...record }) => record));
    const latestVersions = findLatestVersions(devices);

    expect(serverRecords.map(({ id }) => id)).toEqual([...latestVersions.keys()].sort());
    serverRecords.forEach((record) => expect(latestVersions.get(record.id)).toContainEqual(record));

    for (const { storage, userStore } of devices) {
        const { entries } = await loadUserData(storage, TEST_USER_ID);
        const state = userStore.store.getState();
        expect(sortById(entries.map(({ record }) => record))).toEqual(serverRecords);
        expect(sortById(listStoreRecords(state))).toEqual(serverRecords.filter(({ deleted }) => !deleted));
        expect(entries.filter(({ isPending }) => isPending)).toEqual([]);
        expect(state).toMatchObject({ pendingCount: 0, isOffline: false });
    }

    const expectedSharedShifts = backend
        .getDocuments('shifts')
        .filter((shift) => !shift.deleted && shift.status !== 'cancelled')
        .map(({ note, reminderMin, status, deleted, updatedAt, syncedAt, ...sharedFields }) => sharedFields);
    expect(sortById(backend.getDocuments('sharedShifts'))).toEqual(sortById(expectedSharedShifts));
}

async function runScenario(commands) {
    jest.useFakeTimers({ now: new Date(2027, 2, 10, 12), doNotFake: ['setImmediate', 'nextTick'] });
    const backend = createTestBackend();
    const initialStorage = createMemoryStorage();
    await seedStorage(initialStorage, { user: { id: TEST_USER_ID }, records: { profiles: [buildProfile()] } });
    const initialItems = initialStorage.getItems();
    const devices = await Promise.all(
        CLOCK_OFFSETS_MS.map((clockOffsetMs) => createSimulatedDevice({ backend, clockOffsetMs, initialItems })),
    );

    for (const [serial, command] of commands.entries()) {
        await runCommand(command, devices[command.deviceIndex], serial);
    }
    await runUntilIdle(devices);

    await expectConvergence(backend, devices);
}

afterEach(() => jest.useRealTimers());

test(
    'three devices and the server end equal, with each record at its highest updatedAt',
    async () => {
        const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 200, size: 'max' });

        await fc.assert(fc.asyncProperty(commandsArbitrary, runScenario), { numRuns: RUN_COUNT });
    },
    RUN_COUNT * 1000,
);
