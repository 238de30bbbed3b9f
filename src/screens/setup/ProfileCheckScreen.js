import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';

import Box from '../../components/common/Box';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import Spinner from '../../components/common/Spinner';
import Text from '../../components/common/Text';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSession, useSessionState } from '../../hooks/useSession';
import { useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { isolateLeftToRight } from '../../i18n/format';

const FAILURE_ICONS = { offline: CloudOff, storage: HardDrive };

/** Shown after sign-in until this device knows whether the account has a profile. */
export default function ProfileCheckScreen() {
    const session = useSession();
    const isChecking = useSessionState((state) => state.status === 'checkingProfile');
    const email = useSessionState((state) => state.user?.email ?? '');
    // The session has no user store when the device's storage cannot be read.
    const failure = useUserStore() ? 'offline' : 'storage';
    const retry = useAction(session.retryProfileCheck);
    const signOut = useAction(session.signOut);
    const title = t(isChecking ? 'auth.profileCheck.checking' : `auth.profileCheck.${failure}.title`);
    useAnnouncement(title);

    if (isChecking) {
        return (
            <Screen>
                <Box flexGrow={1} alignItems="center" justifyContent="center" gap="l">
                    <BrandMark />
                    <Text variant="title" role="heading" textAlign="center">
                        {title}
                    </Text>
                    <Spinner />
                </Box>
            </Screen>
        );
    }

    const footer = (
        <>
            <Button label={t('common.retry')} isLoading={retry.isRunning} onPress={retry.run} />
            <Button
                label={t('account.signOut.action')}
                variant="text"
                isCompact
                isLoading={signOut.isRunning}
                onPress={signOut.run}
            />
        </>
    );

    return (
        <Screen footer={footer}>
            <EmptyState
                icon={FAILURE_ICONS[failure]}
                title={title}
                message={t(`auth.profileCheck.${failure}.message`)}
                flexGrow={1}
                justifyContent="center"
            >
                <Text variant="caption" textAlign="center">
                    {t('account.signedInAs', { email: isolateLeftToRight(email) })}
                </Text>
            </EmptyState>
        </Screen>
    );
}
