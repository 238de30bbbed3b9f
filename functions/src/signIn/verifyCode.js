const { randomBytes } = require('node:crypto');
const { getAuth } = require('firebase-admin/auth');
const { onCall } = require('firebase-functions/https');
const z = require('zod');

const { ignoreMissingUser } = require('../common/authUsers');
const { createRefusal } = require('../common/refusals');
const { parseArguments } = require('../common/requests');
const { CODE_LENGTH, codeHmacKey, consumeCode, emailSchema } = require('./signInCodes');

const argumentsSchema = z.object({ email: emailSchema, code: z.string().trim().length(CODE_LENGTH, 'wrongCode') });

/**
 * Anyone can register a password for an address that is not theirs, so an unverified account loses its password and
 * sessions when the address's owner signs in. `emailVerified` is set last so that a failed attempt is repeated.
 */
async function claimUnverifiedAccount(userId) {
    // Unlinking the password provider can also remove the address, so a random password replaces the old one.
    await getAuth().updateUser(userId, { password: randomBytes(32).toString('base64') });
    await getAuth().revokeRefreshTokens(userId);
    await getAuth().updateUser(userId, { emailVerified: true });
}

exports.verifyCode = onCall({ secrets: [codeHmacKey] }, async (request) => {
    const { email, code } = parseArguments(request, argumentsSchema);
    if (!(await consumeCode(email, code))) {
        throw createRefusal('wrongCode');
    }

    const existingUser = await ignoreMissingUser(getAuth().getUserByEmail(email));
    const user = existingUser ?? (await getAuth().createUser({ email, emailVerified: true }));
    const isPasswordRemoved = !user.emailVerified;
    if (isPasswordRemoved) {
        await claimUnverifiedAccount(user.uid);
    }
    return { token: await getAuth().createCustomToken(user.uid), isPasswordRemoved };
});
