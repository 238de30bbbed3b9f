import { useState } from 'react';

import { normalizeEmail } from '../domain/credentials';
import { getLanguage } from '../i18n';
import { usePasswordPrompt } from './usePasswordPrompt';
import { useServices } from './useServices';

/** The server accepts one request a minute per address. */
const RESEND_DELAY_SECONDS = 60;

/** Sign-in by e-mailed code for `typedEmail`. `resendAt` is `null` until a code has been requested for that address. */
export function useCodeSignIn(typedEmail) {
    const { auth, functions } = useServices();
    const passwordPrompt = usePasswordPrompt();
    const [lastRequest, setLastRequest] = useState(null);
    const [code, setCode] = useState('');
    const email = normalizeEmail(typedEmail);

    function startCountdown(delaySeconds) {
        setLastRequest({ email, resendAt: Date.now() + delaySeconds * 1000 });
        setCode('');
    }

    async function requestCode() {
        try {
            await functions.call('requestCode', { email, language: getLanguage() });
            startCountdown(RESEND_DELAY_SECONDS);
        } catch (error) {
            // An earlier code can still be valid, for example when the app was closed while the user read the e-mail.
            if (error.code === 'tooManyRequests') {
                startCountdown(error.details.retryAfterSeconds ?? RESEND_DELAY_SECONDS);
            }
            throw error;
        }
    }

    async function verifyCode(enteredCode) {
        const { token, isPasswordRemoved } = await functions.call('verifyCode', { email, code: enteredCode });
        if (isPasswordRemoved) {
            passwordPrompt.showFor(email);
        }
        await auth.signInWithToken(token);
    }

    return {
        code,
        setCode,
        resendAt: lastRequest?.email === email ? lastRequest.resendAt : null,
        requestCode,
        verifyCode,
    };
}
