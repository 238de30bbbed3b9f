import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import BrandHeader from '../../components/auth/BrandHeader';
import CodeEntry from '../../components/auth/CodeEntry';
import CreateAccountLink from '../../components/auth/CreateAccountLink';
import EmailField from '../../components/auth/EmailField';
import PasswordField from '../../components/auth/PasswordField';
import SubmitFooter from '../../components/auth/SubmitFooter';
import Box from '../../components/common/Box';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import { CODE_LENGTH } from '../../domain/codes';
import { emailFormSchema, signInFormSchema } from '../../domain/credentials';
import { useCodeSignIn } from '../../hooks/useCodeSignIn';
import { useEmailForm } from '../../hooks/useEmailForm';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

const SCHEMAS_BY_METHOD = { password: signInFormSchema, code: emailFormSchema };

export default function SignInScreen({ navigation }) {
    const { auth } = useServices();
    const [method, setMethod] = useState('password');
    const form = useEmailForm(SCHEMAS_BY_METHOD[method]);
    const codeSignIn = useCodeSignIn(useWatch({ control: form.control, name: 'email' }));
    // The three requests share one spinner and one error, and never run together.
    const request = useRequest((sendRequest) => sendRequest());

    const submitPassword = form.handleSubmit(({ email, password }) =>
        request.run(() => auth.signInWithPassword(email, password)),
    );
    const submitEmail = form.handleSubmit(() => request.run(codeSignIn.requestCode));
    const submitCode = (code) => request.run(() => codeSignIn.verifyCode(code));

    function clearErrors() {
        form.clearErrors();
        request.clearError();
    }

    function openScreen(routeName) {
        clearErrors();
        navigation.navigate(routeName);
    }

    function handleMethodChange(newMethod) {
        clearErrors();
        setMethod(newMethod);
    }

    function handleCodeChange(code) {
        codeSignIn.setCode(code);
        request.clearError();
        if (code.length === CODE_LENGTH) {
            submitCode(code);
        }
    }

    const step = method === 'password' ? 'password' : codeSignIn.resendAt === null ? 'email' : 'code';
    const buttonProps = {
        password: { label: t('auth.signIn'), onPress: submitPassword },
        email: { label: t('auth.code.send'), onPress: submitEmail },
        code: {
            label: t('auth.signIn'),
            onPress: () => submitCode(codeSignIn.code),
            disabled: codeSignIn.code.length < CODE_LENGTH,
        },
    }[step];

    const footer = (
        <>
            <SubmitFooter request={request} {...buttonProps} />
            <CreateAccountLink onPress={() => openScreen('CreateAccount')} />
        </>
    );

    return (
        <Screen footer={footer}>
            <BrandHeader />
            <SegmentedControl
                label={t('auth.method')}
                options={Object.keys(SCHEMAS_BY_METHOD).map((value) => ({ value, label: t(`auth.methods.${value}`) }))}
                value={method}
                onChange={handleMethodChange}
            />
            <Card gap="l" paddingBottom={step === 'email' ? 'l' : 'xs'}>
                <EmailField
                    control={form.control}
                    hint={step === 'email' ? t('auth.code.hint') : undefined}
                    enterKeyHint={step === 'password' ? 'next' : 'send'}
                    submitBehavior="submit"
                    onSubmitEditing={step === 'password' ? () => form.setFocus('password') : submitEmail}
                />
                {step === 'password' && (
                    <Box>
                        <PasswordField control={form.control} onSubmitEditing={submitPassword} />
                        <Button
                            label={t('auth.forgotPassword.title')}
                            variant="text"
                            isCompact
                            alignSelf="flex-end"
                            paddingHorizontal="none"
                            onPress={() => openScreen('ForgotPassword')}
                        />
                    </Box>
                )}
                {step === 'code' && (
                    <CodeEntry
                        value={codeSignIn.code}
                        onChangeText={handleCodeChange}
                        resendAt={codeSignIn.resendAt}
                        onResendPress={submitEmail}
                    />
                )}
            </Card>
        </Screen>
    );
}
