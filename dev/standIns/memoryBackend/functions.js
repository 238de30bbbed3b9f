import { sortByKey } from '../../../src/domain/collections';
import { AppError } from '../../../src/domain/errors';
import { RECORD_SCHEMAS } from '../../../src/domain/recordSchemas';
import { createUser } from './auth';

const MAX_MEMBER_COUNT = 120;
const INVITE_CODE_LETTERS = 'ABCDEFGHJK';
const PUBLIC_CALLABLES = ['requestCode', 'verifyCode'];
const USER_COLLECTIONS = [...Object.keys(RECORD_SCHEMAS), 'sharedShifts', 'deviceTokens'];

function assertCondition(condition, code) {
    if (!condition) {
        throw new AppError(code);
    }
}

function createCallables(server, userId) {
    const createCode = () => String(100_000 + ((server.createSerialNumber() * 382_913) % 900_000));
    const createInviteCode = () => createCode().replace(/\d/g, (digit) => INVITE_CODE_LETTERS[digit]);
    const findOwnGroup = () => server.list('groups').find((group) => group.memberIds[userId]);

    function getOwnedGroup() {
        assertCondition(findOwnGroup()?.ownerId === userId, 'notGroupOwner');
        return findOwnGroup();
    }

    function setGroupId(memberId, groupId) {
        const profile = server.read('profiles', memberId);
        if (profile) {
            server.write('profiles', memberId, { ...profile, groupId });
        }
    }

    function addMember(group) {
        const profile = server.read('profiles', userId);
        assertCondition(profile, 'profileMissing');
        const member = { displayName: profile.displayName, joinedAt: server.getNow() };
        server.write('groups', group.id, {
            ...group,
            memberIds: { ...group.memberIds, [userId]: true },
            memberProfiles: { ...group.memberProfiles, [userId]: member },
        });
        setGroupId(userId, group.id);
        return { groupId: group.id };
    }

    function removeFromGroup(group, memberId) {
        const { [memberId]: removedId, ...memberIds } = group.memberIds;
        const { [memberId]: removedProfile, ...memberProfiles } = group.memberProfiles;
        const [oldestId] = sortByKey(Object.keys(memberIds), (id) => memberProfiles[id].joinedAt);
        const ownerId = group.ownerId === memberId ? oldestId : group.ownerId;
        server.write('groups', group.id, oldestId ? { ...group, ownerId, memberIds, memberProfiles } : null);
        setGroupId(memberId, null);
    }

    function leaveGroup() {
        if (findOwnGroup()) {
            removeFromGroup(findOwnGroup(), userId);
        }
    }

    return {
        requestCode({ email }) {
            server.codes.set(email.trim().toLowerCase(), createCode());
        },
        verifyCode({ email: address, code }) {
            const email = address.trim().toLowerCase();
            assertCondition(server.codes.get(email) === code, 'wrongCode');
            server.codes.delete(email);
            const user = server.findUser(email) ?? createUser(server, { email, password: null });
            const isPasswordRemoved = !user.isVerified && user.password !== null;
            Object.assign(user, { isVerified: true, password: isPasswordRemoved ? null : user.password });
            return { token: user.id, isPasswordRemoved };
        },
        createGroup({ name }) {
            assertCondition(!findOwnGroup(), 'alreadyInGroup');
            const id = `created-group-${server.createSerialNumber()}`;
            return addMember({ id, name, ownerId: userId, inviteCode: createInviteCode() });
        },
        joinGroup({ inviteCode }) {
            const group = server.list('groups').find((item) => item.inviteCode === inviteCode.trim().toUpperCase());
            assertCondition(group, 'wrongInviteCode');
            if (group.memberIds[userId]) {
                return { groupId: group.id };
            }
            assertCondition(Object.keys(group.memberIds).length < MAX_MEMBER_COUNT, 'groupFull');
            leaveGroup();
            return addMember(group);
        },
        leaveGroup,
        removeMember({ memberId }) {
            const group = getOwnedGroup();
            assertCondition(group.memberIds[memberId], 'notGroupMember');
            removeFromGroup({ ...group, inviteCode: createInviteCode() }, memberId);
        },
        regenerateInviteCode() {
            const group = getOwnedGroup();
            server.write('groups', group.id, { ...group, inviteCode: createInviteCode() });
        },
        deleteAccount() {
            server.write('deletedAccounts', userId, { userId, deletedAt: server.getNow() });
            leaveGroup();
            for (const collection of USER_COLLECTIONS) {
                const documents = server.list(collection).filter((document) => document.userId === userId);
                documents.forEach(({ id }) => server.write(collection, id, null));
            }
            server.users.delete(userId);
        },
    };
}

export function createMemoryFunctions({ server, network, getUserId }) {
    async function call(name, data = {}) {
        await server.receiveRequest(network);
        server.calls.push({ name, data });
        assertCondition(getUserId() || PUBLIC_CALLABLES.includes(name), 'unauthenticated');
        const handler = server.scriptedCallables.get(name) ?? createCallables(server, getUserId())[name];
        return (await handler(data)) ?? {};
    }

    return { call };
}
