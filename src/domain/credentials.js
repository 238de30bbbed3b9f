import * as z from 'zod';

import { toWesternDigits } from './digits';

const MIN_PASSWORD_LENGTH = 8;

export function normalizeEmail(email) {
    return toWesternDigits(email).trim().toLowerCase();
}

const emailSchema = z.string().transform(normalizeEmail).pipe(z.email('errors.invalidEmail'));
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, 'errors.weakPassword');

export const emailFormSchema = z.object({ email: emailSchema });
export const newAccountFormSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const newPasswordFormSchema = z.object({ password: newPasswordSchema });

/** Firebase's reset page accepts passwords shorter than MIN_PASSWORD_LENGTH, so signing in has no minimum. */
export const signInFormSchema = z.object({ email: emailSchema, password: z.string().min(1, 'auth.passwordRequired') });
