import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';

import { readLanguage, readSignedInUser, writeLanguage, writeSignedInUser } from '../storage/deviceStorage';
import { migrateStorage } from '../storage/migrations';
import { removeAllUserData, removeSyncedData } from '../storage/userStorage';
import { ignoreStorageError } from '../storage/values';
import { openUserStore } from './userStore';

export const SIGN_OUT_TASK_TIMEOUT_MS = 3000;

function getSignedInStatus({ profile, isProfileMissing, isOffline }) {
    if (profile) {
        return 'ready';
    }
    if (isProfileMissing) {
        return 'onboarding';
    }
    return isOffline ? 'profileUnavailable' : 'checkingProfile';
}

/** Keeps one user store open for the user who is signed in to `services.auth`. */
export function createSession(services) {
    const { storage, auth, functions } = services;
    const store = createStore(() => ({ status: 'loading', user: null, userStore: null, language: 'system' }));
    // Transitions are serial, so one account's store is closed before the next one's opens.
    const enqueue = pLimit(1);
    const signOutTasks = new Set();
    let authUser = null;
    let accountDeletion = null;
    let unsubscribeFromAuth = null;
    let unsubscribeFromUserStore = null;

    function handleUserState(state, previousState) {
        const status = getSignedInStatus(state);
        if (status !== store.getState().status) {
            store.setState({ status });
        }
        if (state.isAccountDeleted && !previousState.isAccountDeleted) {
            // Nobody awaits this call. If it fails, the marker triggers it again at the next sign-in.
            deleteAccount().catch(() => {});
        }
    }

    async function openAccount(user) {
        let userStore;
        try {
            await migrateStorage(storage);
            userStore = await openUserStore(user.id, services);
        } catch (error) {
            console.warn('The stored data could not be opened', error);
            store.setState({ status: 'profileUnavailable', user, userStore: null });
            return;
        }
        store.setState({ status: getSignedInStatus(userStore.store.getState()), user, userStore });
        unsubscribeFromUserStore = userStore.store.subscribe(handleUserState);
        userStore.startSync();
    }

    async function closeUserStore() {
        unsubscribeFromUserStore?.();
        await store.getState().userStore?.close();
    }

    async function closeAccount(removeData) {
        const { user } = store.getState();
        if (user) {
            const taskResults = Promise.allSettled([...signOutTasks].map(async (task) => task()));
            await pTimeout(taskResults, { milliseconds: SIGN_OUT_TASK_TIMEOUT_MS, message: false });
            await closeUserStore();
            // A storage failure must not keep the user signed in. Whatever remains is under their id alone.
            await Promise.allSettled([writeSignedInUser(storage, null), removeData(storage, user.id)]);
        }
        store.setState({ status: 'signedOut', user: null, userStore: null });
    }

    /** Auth's first callback can wait for a network request, so the last user's store opens without it. */
    async function restoreLastUser() {
        const [language, user] = await Promise.all([
            readLanguage(storage).catch(() => 'system'),
            readSignedInUser(storage).catch(() => null),
        ]);
        store.setState({ status: 'loading', user: null, userStore: null, language });
        if (user) {
            await openAccount(user);
        }
    }

    async function reconcileWithAuth() {
        const user = authUser;
        const openUser = store.getState().user;
        if (user && user.id === openUser?.id) {
            return;
        }
        if (openUser || !user) {
            await closeAccount(removeSyncedData);
        }
        if (user) {
            await writeSignedInUser(storage, user).catch(ignoreStorageError);
            await openAccount(user);
        }
    }

    function start() {
        const restoration = enqueue(restoreLastUser);
        unsubscribeFromAuth = auth.subscribe((user) => {
            authUser = user;
            enqueue(reconcileWithAuth);
        });
        return restoration;
    }

    function stop() {
        unsubscribeFromAuth?.();
        return enqueue(closeUserStore);
    }

    function retryProfileCheck() {
        return enqueue(async () => {
            const { user, userStore } = store.getState();
            if (userStore) {
                userStore.retrySync();
            } else if (user) {
                await openAccount(user);
            }
        });
    }

    async function setLanguage(language) {
        await writeLanguage(storage, language);
        store.setState({ language });
    }

    async function endSession(removeData) {
        await closeAccount(removeData);
        await auth.signOut();
        // A callback that Auth made before the sign-out may still be queued, and must not open the account again.
        authUser = null;
    }

    function signOut() {
        return enqueue(() => endSession(removeSyncedData));
    }

    /** Auth may have ended the session, or begun another user's, while the server was deleting `userId`. */
    async function removeDeletedAccount(userId) {
        if (store.getState().user?.id === userId) {
            await endSession(removeAllUserData);
        } else {
            await removeAllUserData(storage, userId);
        }
    }

    async function runAccountDeletion() {
        const { user, userStore } = store.getState();
        try {
            await functions.call('deleteAccount');
        } catch (error) {
            if (!userStore?.store.getState().isAccountDeleted) {
                throw error;
            }
            // The marker exists, so the account is unusable whether or not this call completes the deletion.
            await functions.call('deleteAccount').catch(async (retryError) => {
                await enqueue(() => removeDeletedAccount(user.id));
                throw retryError;
            });
        }
        await enqueue(() => removeDeletedAccount(user.id));
    }

    /** The device that asks for the deletion also sees its marker; both share one run. */
    function deleteAccount() {
        accountDeletion ??= runAccountDeletion().finally(() => {
            accountDeletion = null;
        });
        return accountDeletion;
    }

    function addSignOutTask(task) {
        signOutTasks.add(task);
        return () => {
            signOutTasks.delete(task);
        };
    }

    return { store, start, stop, retryProfileCheck, setLanguage, signOut, deleteAccount, addSignOutTask };
}
