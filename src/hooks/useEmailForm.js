import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { useForm } from 'react-hook-form';

import { EmailDraftContext } from '../context/contexts';

/** A form whose `email` follows the user from one sign-in screen to another, in both directions. */
export function useEmailForm(schema) {
    const emailDraftRef = useContext(EmailDraftContext);
    const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: '', password: '' } });
    const { setValue, subscribe } = form;

    useFocusEffect(
        useCallback(() => {
            setValue('email', emailDraftRef.current);
            return subscribe({
                formState: { values: true },
                callback: ({ values }) => {
                    emailDraftRef.current = values.email;
                },
            });
        }, [emailDraftRef, setValue, subscribe]),
    );

    return form;
}
