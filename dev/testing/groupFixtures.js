import { TEST_USER_ID, buildProfile } from './factories';

/** Returns a group document and its members' profiles. `names` maps user ids to names, in joining order. */
export function buildGroupDocuments({ names, id = 'group-1', ownerId = Object.keys(names)[0], ...fields }) {
    const entries = Object.entries(names);
    const group = {
        id,
        name: 'Surgery Unit 2',
        ownerId,
        inviteCode: 'K7M2QX',
        memberIds: Object.fromEntries(entries.map(([userId]) => [userId, true])),
        memberProfiles: Object.fromEntries(
            entries.map(([userId, displayName], index) => [userId, { displayName, joinedAt: index + 1 }]),
        ),
        ...fields,
    };
    return {
        group,
        profiles: entries.map(([userId, displayName]) => buildProfile({ userId, displayName, groupId: id })),
    };
}

/** Returns the `renderApp` options of a user who shares a group with `colleagues`, a map of user ids to names. */
export function buildGroupOptions({ colleagues = { omar: 'Omar', nour: 'Nour' }, ...fields } = {}) {
    const { group, profiles } = buildGroupDocuments({
        names: { [TEST_USER_ID]: 'Salma Hassan', ...colleagues },
        ...fields,
    });
    return { profile: { groupId: group.id }, groups: [group], otherProfiles: profiles.slice(1) };
}
