const { randomInt } = require('node:crypto');

const { getCollection } = require('../common/database');

const INVITE_CODE_LENGTH = 6;
// 0, O, 1 and I are excluded because they are easy to confuse.
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** Resolves to the group's snapshot, or `undefined`. */
async function findGroupByInviteCode(transaction, inviteCode) {
    const groups = await transaction.get(getCollection('groups').where('inviteCode', '==', inviteCode).limit(1));
    return groups.docs[0];
}

function generateInviteCode() {
    const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
    return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

async function generateUniqueInviteCode(transaction) {
    let inviteCode;
    do {
        inviteCode = generateInviteCode();
    } while (await findGroupByInviteCode(transaction, inviteCode));
    return inviteCode;
}

module.exports = { INVITE_CODE_LENGTH, findGroupByInviteCode, generateUniqueInviteCode };
