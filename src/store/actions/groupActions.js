// Membership and invite codes are the server's to write. The store follows through the profile and group listeners.

export function createGroup({ services }, name) {
    return services.functions.call('createGroup', { name });
}

/** Leaves the current group, if any, in the same transaction. */
export function joinGroup({ services }, inviteCode) {
    return services.functions.call('joinGroup', { inviteCode });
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
