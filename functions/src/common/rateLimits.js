const { Timestamp } = require('firebase-admin/firestore');

const { getDocumentReference } = require('./database');
const { createRefusal } = require('./refusals');

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;

/** Each limit is a fixed window that opens with the first counted request. */
const RATE_LIMITS = {
    codesPerMinute: { maxCount: 1, windowMs: MINUTE_MS },
    codesPerDay: { maxCount: 10, windowMs: 24 * HOUR_MS },
    // A whole hospital can share one IP address.
    codesPerIp: { maxCount: 300, windowMs: HOUR_MS },
    wrongInviteCodes: { maxCount: 10, windowMs: HOUR_MS },
};

function getRateLimitReference(limitName, subjectId) {
    return getDocumentReference('rateLimits', `${limitName}_${subjectId}`);
}

/**
 * Throws `tooManyRequests` when `subjectId` has reached the limit, else returns a function that counts this request.
 * They are separate steps because a transaction must finish its reads before it writes.
 */
async function checkRateLimit(transaction, limitName, subjectId) {
    const { maxCount, windowMs } = RATE_LIMITS[limitName];
    const reference = getRateLimitReference(limitName, subjectId);
    const storedWindow = (await transaction.get(reference)).data();
    const now = Date.now();

    // The TTL policy deletes an expired document up to a day late.
    const isStoredWindowOpen = storedWindow && storedWindow.expiresAt.toMillis() > now;
    const { count, expiresAt } = isStoredWindowOpen
        ? storedWindow
        : { count: 0, expiresAt: Timestamp.fromMillis(now + windowMs) };

    if (count >= maxCount) {
        throw createRefusal('tooManyRequests', { retryAfterSeconds: Math.ceil((expiresAt.toMillis() - now) / 1000) });
    }
    return function countRequest() {
        transaction.set(reference, { count: count + 1, expiresAt });
    };
}

function resetRateLimit(limitName, subjectId) {
    return getRateLimitReference(limitName, subjectId).delete();
}

module.exports = { checkRateLimit, resetRateLimit };
