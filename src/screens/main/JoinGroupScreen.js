import { useState } from 'react';

import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import CodeField from '../../components/common/CodeField';
import Notice from '../../components/common/Notice';
import StackScreen from '../../components/common/StackScreen';
import Text from '../../components/common/Text';
import GroupPrivacyNotice from '../../components/group/GroupPrivacyNotice';
import { CODE_LENGTH } from '../../domain/codes';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useUserState, useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatError } from '../../i18n/format';
import { joinGroup } from '../../store/actions/groupActions';

export default function JoinGroupScreen({ navigation }) {
    const userStore = useUserStore();
    const dialog = useDialog();
    const currentGroup = useUserState((state) => state.group);
    const [inviteCode, setInviteCode] = useState('');
    const [errorMessage, setErrorMessage] = useState(null);
    const join = useAction(
        async () => {
            await joinGroup(userStore, inviteCode);
            // The user may have closed this screen during the request.
            if (navigation.isFocused()) {
                navigation.popTo('Group');
            }
        },
        { onError: (error) => setErrorMessage(formatError(error)) },
    );

    function confirmLeaving() {
        return dialog.confirm({
            title: t('group.leaveTitle', { name: currentGroup.name }),
            message: t('group.switchMessage'),
            confirmLabel: t('group.switchConfirm'),
        });
    }

    async function handleJoinPress() {
        const isComplete = inviteCode.length === CODE_LENGTH;
        setErrorMessage(isComplete ? null : t('group.codeLength'));
        if (isComplete && (!currentGroup || (await confirmLeaving()))) {
            await join.run();
        }
    }

    return (
        <StackScreen
            isModal
            title={t('group.join')}
            footer={<Button label={t('group.joinConfirm')} isLoading={join.isRunning} onPress={handleJoinPress} />}
        >
            <Card gap="m">
                <CodeField label={t('group.inviteCode')} value={inviteCode} onChangeText={setInviteCode} autoFocus />
                <Text variant="caption">{t('group.joinHint')}</Text>
            </Card>
            {errorMessage && <Notice tone="danger" message={errorMessage} />}
            <GroupPrivacyNotice />
        </StackScreen>
    );
}
