import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { buildGroup } from '../seed/serverDocuments';
import { buildProfile } from '../testing/factories';
import { closeAdminApp, createUser, getAdminFirestore, writeDocuments } from './admin';
import { closeClients, createSignedInClient } from './clients';

export async function closeConnections() {
    await closeClients();
    await closeAdminApp();
}

/** Creates a signed-in user with a profile: `{ id, email, password, displayName, auth, call }`. */
export async function createIntern(profileFields) {
    const user = await createUser();
    const profile = buildProfile({ userId: user.id, ...profileFields });
    await writeDocuments({ profiles: [profile] });
    return { ...user, displayName: profile.displayName, ...(await createSignedInClient(user)) };
}

/**
 * Writes a group that `members` joined in the given order, with a unique invite code. The first member owns it.
 * Each profile keeps its member's `displayName`: a change would make `updateMemberName` write the group later.
 */
export async function writeGroup(members) {
    const groupMembers = members.map(({ id, displayName = 'Intern' }, index) => ({
        id,
        displayName,
        joinedAt: index + 1,
    }));
    const group = buildGroup({
        id: randomUUID(),
        inviteCode: randomBytes(3).toString('hex').toUpperCase(),
        members: groupMembers,
    });
    await writeDocuments({
        groups: [group],
        profiles: groupMembers.map(({ id, displayName }) =>
            buildProfile({ userId: id, displayName, groupId: group.id }),
        ),
    });
    return group;
}

/** Returns references to the server's documents about `email`, whose ids hold its HMAC. */
export function getSignInReferences(email) {
    const { CODE_HMAC_KEY } = parseEnv(readFileSync(path.join(__dirname, 'functions.secrets'), 'utf8'));
    const emailHmac = createHmac('sha256', CODE_HMAC_KEY)
        .update(JSON.stringify([email]))
        .digest('hex');
    const firestore = getAdminFirestore();
    return {
        code: firestore.doc(`signInCodes/${emailHmac}`),
        minuteLimit: firestore.doc(`rateLimits/codesPerMinute_${emailHmac}`),
        dayLimit: firestore.doc(`rateLimits/codesPerDay_${emailHmac}`),
    };
}

export function expireDocument(reference) {
    return reference.update({ expiresAt: new Date(Date.now() - 1000) });
}

export function expectRefusal(callPromise, code) {
    return expect(callPromise).rejects.toMatchObject({ details: { code } });
}
