const { HttpsError } = require('firebase-functions/https');

/** Maps each refusal code, which is a key of the app's src/i18n/en/errors.js, to its gRPC status. */
const STATUS_BY_CODE = {
    invalidArgument: 'invalid-argument',
    invalidEmail: 'invalid-argument',
    unauthenticated: 'unauthenticated',
    accountDeleted: 'permission-denied',
    tooManyRequests: 'resource-exhausted',
    wrongCode: 'permission-denied',
    // Not `unavailable`, which a client takes for a network failure.
    mailFailed: 'failed-precondition',
    profileMissing: 'failed-precondition',
    wrongInviteCode: 'not-found',
    groupFull: 'failed-precondition',
    alreadyInGroup: 'failed-precondition',
    notGroupOwner: 'permission-denied',
    notGroupMember: 'not-found',
};

function createRefusal(code, details) {
    return new HttpsError(STATUS_BY_CODE[code], `Request refused with code ${code}`, { code, ...details });
}

module.exports = { createRefusal };
