import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';

import EmailField from '../../components/auth/EmailField';
import SubmitFooter from '../../components/auth/SubmitFooter';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import StackScreen from '../../components/common/StackScreen';
import Text from '../../components/common/Text';
import { emailFormSchema } from '../../domain/credentials';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEmailForm } from '../../hooks/useEmailForm';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { isolateLeftToRight } from '../../i18n/format';

export default function ForgotPasswordScreen({ navigation }) {
    const { auth } = useServices();
    const form = useEmailForm(emailFormSchema);
    const [recipient, setRecipient] = useState(null);
    const request = useRequest(async ({ email }) => {
        await auth.sendPasswordReset(email);
        setRecipient(email);
    });
    const submitForm = form.handleSubmit(request.run);
    useAnnouncement(recipient && t('auth.forgotPassword.sentTitle'));

    if (recipient) {
        return (
            <StackScreen
                title={t('auth.forgotPassword.title')}
                footer={<Button label={t('auth.backToSignIn')} onPress={() => navigation.goBack()} />}
            >
                <EmptyState
                    icon={MailCheck}
                    title={t('auth.forgotPassword.sentTitle')}
                    message={t('auth.forgotPassword.sentMessage', { email: isolateLeftToRight(recipient) })}
                    flexGrow={1}
                    justifyContent="center"
                >
                    <Button
                        label={t('auth.forgotPassword.changeEmail')}
                        variant="text"
                        isCompact
                        onPress={() => setRecipient(null)}
                    />
                </EmptyState>
            </StackScreen>
        );
    }

    return (
        <StackScreen
            title={t('auth.forgotPassword.title')}
            footer={<SubmitFooter request={request} label={t('auth.forgotPassword.submit')} onPress={submitForm} />}
        >
            <Text color="textSecondary" paddingHorizontal="xs">
                {t('auth.forgotPassword.message')}
            </Text>
            <Card>
                <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submitForm} />
            </Card>
        </StackScreen>
    );
}
