import { act, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { toLocalDate } from '../../src/domain/dates';
import { createScenario } from '../standIns/createScenario';
import { TEST_DATE, TEST_USER_ID, buildProfile } from './factories';
import { advanceTime } from './interactions';

export const TEST_USER = { id: TEST_USER_ID, email: 'intern@example.com', password: 'test-password' };

/**
 * Renders the whole app, on fake timers, for a signed-in user whose device and backend hold the given records.
 * `profile` holds the fields that differ from the factory's, or is `null` for an account that has none. `userId: null`
 * starts signed out. Other options go to `createScenario`.
 */
export async function renderApp({
    now = toLocalDate(TEST_DATE, '12:00'),
    profile = {},
    shifts = [],
    clockIns = [],
    vacationDays = [],
    rotationBlocks = [],
    groups = [],
    otherProfiles = [],
    ...options
} = {}) {
    jest.useFakeTimers({ now });
    const profiles = [...(profile ? [buildProfile(profile)] : []), ...otherProfiles];
    const { backend, services, storageReady } = createScenario({
        users: [TEST_USER],
        userId: TEST_USER_ID,
        documents: { profiles, shifts, clockIns, vacationDays, rotationBlocks, groups },
        ...options,
    });
    await storageReady;

    async function mountApp() {
        render(<App services={services} />);
        await advanceTime();
    }

    await mountApp();
    return {
        backend,
        services,
        /** Returns the documents of `collection` that have reached the backend, without tombstones. */
        listSyncedRecords: (collection) => backend.getDocuments(collection).filter((record) => !record.deleted),
        async setOnline(isOnline) {
            await act(async () => services.network.setOnline(isOnline));
            await advanceTime();
        },
        /** Closes the app and opens it again on the same device. */
        async restart() {
            screen.unmount();
            await advanceTime();
            await mountApp();
        },
    };
}
