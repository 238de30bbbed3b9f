import ShieldCheck from 'lucide-react-native/icons/shield-check';

import EmailField from '../../components/auth/EmailField';
import PasswordField from '../../components/auth/PasswordField';
import SubmitFooter from '../../components/auth/SubmitFooter';
import Card from '../../components/common/Card';
import Row from '../../components/common/Row';
import RowGroup from '../../components/common/RowGroup';
import StackScreen from '../../components/common/StackScreen';
import Text from '../../components/common/Text';
import { newAccountFormSchema } from '../../domain/credentials';
import { useEmailForm } from '../../hooks/useEmailForm';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

export default function CreateAccountScreen({ navigation }) {
    const { auth } = useServices();
    const form = useEmailForm(newAccountFormSchema);
    const request = useRequest(({ email, password }) => auth.createAccount(email, password));
    const submitForm = form.handleSubmit(request.run);
    const signInAction = { label: t('auth.backToSignIn'), onPress: () => navigation.goBack() };

    return (
        <StackScreen
            title={t('auth.createAccount.title')}
            footer={
                <SubmitFooter
                    request={request}
                    errorAction={request.error?.code === 'emailInUse' ? signInAction : undefined}
                    label={t('auth.createAccount.submit')}
                    onPress={submitForm}
                />
            }
        >
            <Text color="textSecondary" paddingHorizontal="xs">
                {t('auth.createAccount.message')}
            </Text>
            <Card gap="l">
                <EmailField
                    control={form.control}
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('password')}
                />
                <PasswordField control={form.control} isNew onSubmitEditing={submitForm} />
            </Card>
            <RowGroup>
                <Row
                    icon={ShieldCheck}
                    title={t('account.privacy.title')}
                    onPress={() => navigation.navigate('Privacy')}
                />
            </RowGroup>
        </StackScreen>
    );
}
