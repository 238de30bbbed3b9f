// Membership and invite codes are the server's to write. The store follows through the profile and group listeners.

const PROFILE_SYNC_TIMEOUT_MS = 20_000;

/** Resolves when no record is pending, the device is offline, or the timeout has passed. */
function waitForPendingRecords(store) {
    return new Promise((resolve) => {
        const timer = setTimeout(stopWaiting, PROFILE_SYNC_TIMEOUT_MS);
        const unsubscribe = store.subscribe(handleState);
        handleState(store.getState());

        function handleState({ pendingCount, isOffline }) {
            if (pendingCount === 0 || isOffline) {
                stopWaiting();
            }
        }

        function stopWaiting() {
            clearTimeout(timer);
            unsubscribe();
            resolve();
        }
    });
}

/** The server copies the member's name from their profile, which is still being pushed just after onboarding. */
async function callWithSyncedProfile({ store, services }, functionName, data) {
    try {
        return await services.functions.call(functionName, data);
    } catch (error) {
        if (error.code !== 'profileMissing') {
            throw error;
        }
        await waitForPendingRecords(store);
        return services.functions.call(functionName, data);
    }
}

export function createGroup(userStore, name) {
    return callWithSyncedProfile(userStore, 'createGroup', { name });
}

/** Leaves the current group, if any, in the same transaction. */
export function joinGroup(userStore, inviteCode) {
    return callWithSyncedProfile(userStore, 'joinGroup', { inviteCode });
}

export function leaveGroup({ services }) {
    return services.functions.call('leaveGroup');
}

export function removeMember({ services }, memberId) {
    return services.functions.call('removeMember', { memberId });
}

export function regenerateInviteCode({ services }) {
    return services.functions.call('regenerateInviteCode');
}

export function renameGroup({ services }, groupId, name) {
    return services.database.renameGroup(groupId, name);
}

export function setMemberVisibility(userStore, memberId, isVisible) {
    return userStore.setPreferences(({ hiddenMemberIds = [] }) => {
        const otherIds = hiddenMemberIds.filter((id) => id !== memberId);
        return { hiddenMemberIds: isVisible ? otherIds : [...otherIds, memberId] };
    });
}
