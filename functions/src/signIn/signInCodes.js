const { createHmac, randomInt, timingSafeEqual } = require('node:crypto');
const { Timestamp } = require('firebase-admin/firestore');
const { defineSecret } = require('firebase-functions/params');
const z = require('zod');

const { getDocumentReference, runTransaction } = require('../common/database');
const { checkRateLimit, resetRateLimit } = require('../common/rateLimits');

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURE_COUNT = 5;
const MAX_EMAIL_LENGTH = 254;

const codeHmacKey = defineSecret('CODE_HMAC_KEY');
const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email('invalidEmail'));

/** The hash is keyed because an unkeyed hash of a six-digit code or of an address can be reversed by enumeration. */
function computeHmac(...values) {
    return createHmac('sha256', codeHmacKey.value()).update(JSON.stringify(values)).digest('hex');
}

function getCodeReference(email) {
    return getDocumentReference('signInCodes', computeHmac(email));
}

/** Replaces the address's code and resolves to the new one, or throws `tooManyRequests`. */
async function issueCode(email, ipAddress) {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    await runTransaction(async (transaction) => {
        const requestCounters = [
            await checkRateLimit(transaction, 'codesPerDay', computeHmac(email)),
            await checkRateLimit(transaction, 'codesPerMinute', computeHmac(email)),
            await checkRateLimit(transaction, 'codesPerIp', computeHmac(ipAddress)),
        ];
        requestCounters.forEach((countRequest) => countRequest());
        transaction.set(getCodeReference(email), {
            codeHmac: computeHmac(email, code),
            failureCount: 0,
            expiresAt: Timestamp.fromMillis(Date.now() + CODE_LIFETIME_MINUTES * 60 * 1000),
        });
    });
    return code;
}

/** Resolves to whether `code` is the address's valid code. A match deletes the code; a mismatch counts as a failure. */
function consumeCode(email, code) {
    const reference = getCodeReference(email);
    return runTransaction(async (transaction) => {
        const storedCode = (await transaction.get(reference)).data();
        if (
            !storedCode ||
            storedCode.expiresAt.toMillis() <= Date.now() ||
            storedCode.failureCount >= MAX_FAILURE_COUNT
        ) {
            return false;
        }
        const isMatch = timingSafeEqual(Buffer.from(storedCode.codeHmac), Buffer.from(computeHmac(email, code)));
        if (isMatch) {
            transaction.delete(reference);
        } else {
            transaction.update(reference, { failureCount: storedCode.failureCount + 1 });
        }
        return isMatch;
    });
}

/** Deletes the address's code and allows a new request at once. The daily limit still applies. */
async function revokeCode(email) {
    await Promise.all([getCodeReference(email).delete(), resetRateLimit('codesPerMinute', computeHmac(email))]);
}

async function deleteSignInData(email) {
    await Promise.all([revokeCode(email), resetRateLimit('codesPerDay', computeHmac(email))]);
}

module.exports = {
    CODE_LENGTH,
    CODE_LIFETIME_MINUTES,
    codeHmacKey,
    consumeCode,
    deleteSignInData,
    emailSchema,
    issueCode,
    revokeCode,
};
