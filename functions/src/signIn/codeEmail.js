const { CODE_LIFETIME_MINUTES } = require('./signInCodes');

const TEXTS = {
    en: {
        direction: 'ltr',
        appName: 'Wardiya',
        subject: 'Your Wardiya sign-in code',
        introduction: 'Enter this code in Wardiya to sign in:',
        validity: `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
        footer: 'If you did not ask for a code, you can ignore this e-mail.',
    },
    ar: {
        direction: 'rtl',
        appName: 'وردية',
        subject: 'كود تسجيل الدخول إلى وردية',
        introduction: 'اكتب هذا الكود في تطبيق وردية لتسجيل الدخول:',
        validity: `الكود صالح لمرة واحدة ولمدة ${CODE_LIFETIME_MINUTES} دقائق. لا تشاركه مع أحد.`,
        footer: 'إذا لم تطلب كودًا، يمكنك تجاهل هذه الرسالة.',
    },
};

const EMAIL_LANGUAGES = Object.keys(TEXTS);

/** The message contains nothing that the caller typed, so nothing needs escaping. */
function buildCodeEmail(code, language) {
    const { direction, appName, subject, introduction, validity, footer } = TEXTS[language];
    return {
        senderName: appName,
        subject,
        text: [introduction, code, validity, footer].join('\n\n'),
        html: `<div lang="${language}" dir="${direction}" style="font:16px/1.5 Arial,sans-serif;max-width:480px">
<h1 style="font:24px Georgia,serif">${appName}</h1>
<p>${introduction}</p>
<p style="font-size:36px;font-weight:bold;letter-spacing:6px"><span dir="ltr">${code}</span></p>
<p>${validity}</p>
<p style="font-size:14px">${footer}</p>
</div>`,
    };
}

module.exports = { EMAIL_LANGUAGES, buildCodeEmail };
