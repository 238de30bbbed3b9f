import { createStore } from 'zustand/vanilla';

import { AppError } from '../../../domain/errors';
import { createGroup, joinGroup } from '../groupActions';

/** Returns a user store whose server has no profile until `pendingCount` is 0. */
function createUserStoreWithPendingProfile() {
    const store = createStore(() => ({ pendingCount: 11, isOffline: false }));
    async function call() {
        if (store.getState().pendingCount > 0) {
            throw new AppError('profileMissing');
        }
        return { groupId: 'group-1' };
    }
    return { store, services: { functions: { call } } };
}

beforeEach(() => jest.useFakeTimers());

test.each([
    ['createGroup', createGroup],
    ['joinGroup', joinGroup],
])('%s succeeds once a pending profile has synced', async (actionName, action) => {
    const userStore = createUserStoreWithPendingProfile();
    const result = action(userStore, 'ABC234');
    await jest.advanceTimersByTimeAsync(5000);

    userStore.store.setState({ pendingCount: 0 });

    await expect(result).resolves.toEqual({ groupId: 'group-1' });
});

test('joinGroup rejects with profileMissing when the profile has not synced after 20 seconds', async () => {
    const result = joinGroup(createUserStoreWithPendingProfile(), 'ABC234').catch((error) => error.code);

    await jest.advanceTimersByTimeAsync(20_000);

    await expect(result).resolves.toBe('profileMissing');
});
