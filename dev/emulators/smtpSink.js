const { once } = require('node:events');
const http = require('node:http');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

const { LOOPBACK_HOST } = require('./constants');

// The sink refuses this domain, so that a failed delivery can be tried.
const REJECTED_DOMAIN = 'undeliverable.example';

async function parseMessage(stream, envelope) {
    const { from, subject, text, html } = await simpleParser(stream);
    return {
        to: envelope.rcptTo.map(({ address }) => address),
        from: from?.text,
        subject,
        text,
        html,
        code: text?.match(/\b\d{6}\b/)?.[0] ?? null,
    };
}

function createSmtpServer(onMessage) {
    return new SMTPServer({
        disabledCommands: ['STARTTLS'],
        allowInsecureAuth: true,
        disableReverseLookup: true,
        closeTimeout: 1000,
        onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
        onRcptTo: ({ address }, _session, callback) =>
            callback(address.endsWith(`@${REJECTED_DOMAIN}`) ? new Error('No such mailbox') : null),
        onData(stream, { envelope }, callback) {
            parseMessage(stream, envelope)
                .then(onMessage)
                .then(() => callback(), callback);
        },
    });
}

/** `GET /?to=<address>` returns that recipient's messages as JSON, oldest first; without `to`, all messages. */
function createMailboxServer(messages) {
    return http.createServer((request, response) => {
        const recipient = new URL(request.url, `http://${LOOPBACK_HOST}`).searchParams.get('to');
        response.setHeader('Content-Type', 'application/json; charset=utf-8');
        response.end(JSON.stringify(messages.filter(({ to }) => recipient === null || to.includes(recipient))));
    });
}

/** Resolves to a function that stops the sink. Both servers stay on loopback, because the messages hold codes. */
async function startSmtpSink(ports) {
    const messages = [];
    const smtpServer = createSmtpServer((message) => {
        messages.push(message);
        console.log(`Sign-in code for ${message.to.join(', ')}: ${message.code}`);
    });
    smtpServer.on('error', (error) => console.warn(`SMTP sink error: ${error.message}`));
    const mailboxServer = createMailboxServer(messages);

    await Promise.all([
        once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening'),
        once(mailboxServer.listen(ports.mailbox, LOOPBACK_HOST), 'listening'),
    ]);

    return async function stopSmtpSink() {
        mailboxServer.close();
        await new Promise((resolve) => smtpServer.close(resolve));
    };
}

module.exports = { REJECTED_DOMAIN, startSmtpSink };
