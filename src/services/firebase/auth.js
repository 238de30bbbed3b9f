import {
    createUserWithEmailAndPassword,
    onAuthStateChanged,
    sendEmailVerification,
    sendPasswordResetEmail,
    signInWithCustomToken,
    signInWithEmailAndPassword,
    signOut,
    updatePassword,
} from 'firebase/auth';

import { AppError } from '../../domain/errors';
import { sendRequest, toAppError } from './requests';

const ERROR_CODES = {
    // Production answers invalid-credential where the emulator answers one of the next two.
    'auth/invalid-credential': 'wrongPassword',
    'auth/wrong-password': 'wrongPassword',
    'auth/user-not-found': 'wrongPassword',
    'auth/missing-password': 'wrongPassword',
    'auth/email-already-in-use': 'emailInUse',
    'auth/invalid-email': 'invalidEmail',
    'auth/missing-email': 'invalidEmail',
    'auth/weak-password': 'weakPassword',
    'auth/password-does-not-meet-requirements': 'weakPassword',
    'auth/too-many-requests': 'tooManyRequests',
    'auth/network-request-failed': 'offline',
    'auth/timeout': 'offline',
    'auth/requires-recent-login': 'unauthenticated',
    'auth/user-token-expired': 'unauthenticated',
    'auth/invalid-user-token': 'unauthenticated',
};

export function createAuth(auth, network) {
    async function send(request) {
        await sendRequest(network, request, (error) => toAppError(error, ERROR_CODES));
    }

    async function createUser(email, password) {
        const { user } = await createUserWithEmailAndPassword(auth, email, password);
        // The account works without verification, so a failed e-mail does not fail the sign-up.
        await sendEmailVerification(user).catch(() => {});
    }

    async function sendResetEmail(email) {
        try {
            await sendPasswordResetEmail(auth, email);
        } catch (error) {
            // The result must not reveal which addresses have an account.
            if (error.code !== 'auth/user-not-found') {
                throw error;
            }
        }
    }

    function updateUserPassword(password) {
        if (!auth.currentUser) {
            throw new AppError('unauthenticated');
        }
        return updatePassword(auth.currentUser, password);
    }

    return {
        signInWithPassword: (email, password) => send(() => signInWithEmailAndPassword(auth, email, password)),
        createAccount: (email, password) => send(() => createUser(email, password)),
        sendPasswordReset: (email) => send(() => sendResetEmail(email)),
        signInWithToken: (token) => send(() => signInWithCustomToken(auth, token)),
        setPassword: (password) => send(() => updateUserPassword(password)),
        signOut: () => signOut(auth),
        subscribe: (listener) =>
            onAuthStateChanged(auth, (user) => listener(user && { id: user.uid, email: user.email })),
    };
}
