const { onCall } = require('firebase-functions/https');
const logger = require('firebase-functions/logger');
const z = require('zod');

const { createRefusal } = require('../common/refusals');
const { parseArguments } = require('../common/requests');
const { EMAIL_LANGUAGES, buildCodeEmail } = require('./codeEmail');
const { sendEmail, smtpPassword } = require('./mailer');
const { codeHmacKey, emailSchema, issueCode, revokeCode } = require('./signInCodes');

const argumentsSchema = z.object({ email: emailSchema, language: z.enum(EMAIL_LANGUAGES).default('en') });

/** Never consults Auth, so the response cannot reveal whether an address has an account. */
exports.requestCode = onCall({ secrets: [codeHmacKey, smtpPassword] }, async (request) => {
    const { email, language } = parseArguments(request, argumentsSchema);
    const code = await issueCode(email, request.rawRequest.ip);
    try {
        await sendEmail(email, buildCodeEmail(code, language));
    } catch (error) {
        // The error's message can quote the address, so only its codes are logged.
        logger.error('SMTP delivery failed', { errorCode: error.code, responseCode: error.responseCode });
        await revokeCode(email);
        throw createRefusal('mailFailed');
    }
    return {};
});
