const { randomInt } = require('node:crypto');

const { getCollection } = require('../common/database');

const INVITE_CODE_LENGTH = 6;
// 0, O, 1 and I are excluded because they are easy to confuse.
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

function queryByInviteCode(inviteCode) {
    return getCollection('groups').where('inviteCode', '==', inviteCode).limit(1);
}

/**
 * Resolves to the group's snapshot, or `undefined`. Only the matching document is read in `transaction`: a query in it
 * would lock more than that, and two joins of different groups could deadlock.
 */
async function findGroupByInviteCode(transaction, inviteCode) {
    const [match] = (await queryByInviteCode(inviteCode).get()).docs;
    const group = match && (await transaction.get(match.ref));
    return group?.get('inviteCode') === inviteCode ? group : undefined;
}

function generateInviteCode() {
    const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
    return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

async function generateUniqueInviteCode(transaction) {
    let inviteCode;
    do {
        inviteCode = generateInviteCode();
    } while (!(await transaction.get(queryByInviteCode(inviteCode))).empty);
    return inviteCode;
}

module.exports = { INVITE_CODE_LENGTH, findGroupByInviteCode, generateUniqueInviteCode };
