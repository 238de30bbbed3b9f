import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';

import PasswordField from '../../components/auth/PasswordField';
import SubmitFooter from '../../components/auth/SubmitFooter';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import { newPasswordFormSchema } from '../../domain/credentials';
import { usePasswordPrompt } from '../../hooks/usePasswordPrompt';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';

/** Follows a code sign-in that removed the password of a never-verified account. */
export default function SetPasswordScreen() {
    const { auth } = useServices();
    const toast = useToast();
    const passwordPrompt = usePasswordPrompt();
    const form = useForm({ resolver: zodResolver(newPasswordFormSchema), defaultValues: { password: '' } });
    const request = useRequest(async ({ password }) => {
        await auth.setPassword(password);
        passwordPrompt.dismiss();
        toast.show(t('auth.setPassword.saved'));
    });
    const submitForm = form.handleSubmit(request.run);

    const footer = (
        <>
            <SubmitFooter request={request} label={t('auth.setPassword.submit')} onPress={submitForm} />
            <Button label={t('auth.setPassword.skip')} variant="text" isCompact onPress={passwordPrompt.dismiss} />
        </>
    );

    return (
        <Screen footer={footer}>
            <EmptyState
                icon={KeyRound}
                title={t('auth.setPassword.title')}
                message={t('auth.setPassword.message')}
                paddingBottom="s"
            />
            <Card>
                <PasswordField control={form.control} isNew onSubmitEditing={submitForm} />
            </Card>
        </Screen>
    );
}
