import { buildGroup } from '../seed/serverDocuments';
import { TEST_USER_ID, buildProfile } from './factories';

/** Returns a group document and its members' profiles. `names` maps user ids to names, in joining order, owner first. */
export function buildGroupDocuments({ names, id = 'group-1', ...fields }) {
    const members = Object.entries(names).map(([userId, displayName], index) => ({
        id: userId,
        displayName,
        joinedAt: index,
    }));
    return {
        group: { ...buildGroup({ id, name: 'Surgery Unit 2', members }), ...fields },
        profiles: members.map(({ id: userId, displayName }) => buildProfile({ userId, displayName, groupId: id })),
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
