const { defineBoolean, defineSecret, defineString } = require('firebase-functions/params');
const nodemailer = require('nodemailer');

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10_000;

const smtpHost = defineString('SMTP_HOST', { description: 'Host name of the SMTP server' });
const smtpUser = defineString('SMTP_USER', { description: 'User name on the SMTP server' });
const smtpPassword = defineSecret('SMTP_PASSWORD');
const smtpRequireTls = defineBoolean('SMTP_REQUIRE_TLS', { default: true, description: 'Refuse to send without TLS' });
const mailFrom = defineString('MAIL_FROM', { description: 'Sender address of the sign-in code e-mail' });

function createTransport() {
    // A parameter's value must be in a dotenv file, which all emulators of one checkout share. A plain variable can
    // also be inherited from the environment, so that each emulator has its own port.
    const port = Number(process.env.SMTP_PORT ?? IMPLICIT_TLS_PORT);
    return nodemailer.createTransport({
        host: smtpHost.value(),
        port,
        secure: port === IMPLICIT_TLS_PORT,
        requireTLS: smtpRequireTls.value(),
        auth: { user: smtpUser.value(), pass: smtpPassword.value() },
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
}

async function sendEmail(address, { senderName, subject, text, html }) {
    await createTransport().sendMail({
        from: { name: senderName, address: mailFrom.value() },
        // nodemailer would parse a string as a list of recipients.
        to: { address },
        subject,
        text,
        html,
    });
}

module.exports = { sendEmail, smtpPassword };
