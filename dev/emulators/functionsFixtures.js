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

/** Creates a signed-in user with a profile: `{ id, email, password, auth, call }`. */
export async function createIntern(profileFields) {
    const user = await createUser();
    await writeDocuments({ profiles: [buildProfile({ userId: user.id, ...profileFields })] });
    return { ...user, ...(await createSignedInClient(user)) };
}

/** Writes a group that `members` joined in the given order, with a unique invite code. The first member owns it. */
export async function writeGroup(members) {
    const group = buildGroup({
        id: randomUUID(),
        inviteCode: randomBytes(3).toString('hex').toUpperCase(),
        members: members.map(({ id }, index) => ({ id, joinedAt: index + 1 })),
    });
    await writeDocuments({
        groups: [group],
        profiles: members.map(({ id }) => buildProfile({ userId: id, groupId: group.id })),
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
