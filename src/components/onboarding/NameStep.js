import { Keyboard } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useSession, useSessionState } from '../../hooks/useSession';
import { t } from '../../i18n';
import { isolateLeftToRight } from '../../i18n/format';
import Box from '../common/Box';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import NameField from '../profile/NameField';
import FeatureList from './FeatureList';
import StepHeading from './StepHeading';
import StepScreen from './StepScreen';

export default function NameStep({ form, onComplete }) {
    const session = useSession();
    const email = useSessionState((state) => state.user?.email);
    const signOut = useAction(() => session.signOut());
    const submit = useAction(async () => {
        if (await form.trigger('displayName', { shouldFocus: true })) {
            Keyboard.dismiss();
            onComplete();
        }
    });

    return (
        <StepScreen stepNumber={1} footer={<Button label={t('common.continue')} onPress={submit.run} />}>
            <StepHeading title={t('onboarding.nameStep.title')} message={t('onboarding.nameStep.message')} />
            <Card marginTop="xs">
                <NameField control={form.control} isInset returnKeyType="next" onSubmitEditing={submit.run} />
            </Card>
            <FeatureList />
            <Box flexGrow={1} alignItems="center" justifyContent="flex-end">
                <Text variant="caption" textAlign="center">
                    {t('account.signedInAs', { email: isolateLeftToRight(email) })}
                </Text>
                <Button
                    label={t('account.signOut.action')}
                    variant="text"
                    isCompact
                    isLoading={signOut.isRunning}
                    onPress={signOut.run}
                />
            </Box>
        </StepScreen>
    );
}
