const { getPorts } = require('../ports');
const { LOOPBACK_HOST } = require('./constants');

/** Resolves to the messages that the SMTP sink received for `email`, oldest first. */
async function readMessages(email) {
    const { mailbox } = getPorts(process.env.WARDIYA_PORT_OFFSET);
    const response = await fetch(`http://${LOOPBACK_HOST}:${mailbox}/?${new URLSearchParams({ to: email })}`);
    return response.json();
}

/** `requestCode` responds only after delivery, so the message is there as soon as the call has resolved. */
async function readLatestCode(email) {
    const messages = await readMessages(email);
    if (messages.length === 0) {
        throw new Error(`The SMTP sink has no message for ${email}`);
    }
    return messages.at(-1).code;
}

module.exports = { readLatestCode, readMessages };
