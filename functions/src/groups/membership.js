// A membership is stored twice, in the group and as the profile's `groupId`. These functions change both in one
// transaction, and leave the profile's `updatedAt` alone so that an edit pending on a device still wins.
// `profile` and `group` are document snapshots.
const { FieldPath, FieldValue } = require('firebase-admin/firestore');

const { getDocumentReference } = require('../common/database');
const { createRefusal } = require('../common/refusals');

function isMember(group, userId) {
    return Object.hasOwn(group.get('memberIds'), userId);
}

/** `group` is null when the user is in none, and `profile.exists` can be false. */
async function readMembership(transaction, userId) {
    const profile = await transaction.get(getDocumentReference('profiles', userId));
    const groupId = profile.get('groupId');
    const group = groupId ? await transaction.get(getDocumentReference('groups', groupId)) : null;
    return { profile, group: group?.exists && isMember(group, userId) ? group : null };
}

/** As `readMembership`, but refuses a deleted account and one whose profile has not synced. */
async function readCallerMembership(transaction, userId) {
    const deletionMarker = await transaction.get(getDocumentReference('deletedAccounts', userId));
    if (deletionMarker.exists) {
        throw createRefusal('accountDeleted');
    }
    const membership = await readMembership(transaction, userId);
    if (!membership.profile.exists) {
        throw createRefusal('profileMissing');
    }
    return membership;
}

async function readOwnedGroup(transaction, userId) {
    const { group } = await readCallerMembership(transaction, userId);
    if (group?.get('ownerId') !== userId) {
        throw createRefusal('notGroupOwner');
    }
    return group;
}

/** Returns the ids of the group's members, in the order in which they joined. */
function listMemberIds(group) {
    return Object.entries(group.get('memberProfiles'))
        .sort(([, a], [, b]) => a.joinedAt - b.joinedAt)
        .map(([memberId]) => memberId);
}

function addMembership(transaction, groupReference, profile) {
    const memberProfile = { displayName: profile.get('displayName'), joinedAt: Date.now() };
    transaction.set(
        groupReference,
        { memberIds: { [profile.id]: true }, memberProfiles: { [profile.id]: memberProfile } },
        { merge: true },
    );
    transaction.update(profile.ref, { groupId: groupReference.id });
}

/** A departing owner hands the group to the member who joined first. The last member's departure deletes it. */
function removeMembership(transaction, group, userId) {
    transaction.update(getDocumentReference('profiles', userId), { groupId: null });

    const remainingIds = listMemberIds(group).filter((memberId) => memberId !== userId);
    if (remainingIds.length === 0) {
        transaction.delete(group.ref);
        return;
    }
    transaction.update(group.ref, new FieldPath('memberIds', userId), FieldValue.delete());
    transaction.update(group.ref, new FieldPath('memberProfiles', userId), FieldValue.delete());
    if (group.get('ownerId') === userId) {
        transaction.update(group.ref, { ownerId: remainingIds[0] });
    }
}

module.exports = {
    addMembership,
    isMember,
    listMemberIds,
    readCallerMembership,
    readMembership,
    readOwnedGroup,
    removeMembership,
};
