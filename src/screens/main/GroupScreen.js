import CloudOff from 'lucide-react-native/icons/cloud-off';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Users from 'lucide-react-native/icons/users';

import Box from '../../components/common/Box';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import SectionLabel from '../../components/common/SectionLabel';
import Spinner from '../../components/common/Spinner';
import StackScreen from '../../components/common/StackScreen';
import Text from '../../components/common/Text';
import GroupPrivacyNotice from '../../components/group/GroupPrivacyNotice';
import InviteCodeCard from '../../components/group/InviteCodeCard';
import LeaveGroupButton from '../../components/group/LeaveGroupButton';
import MemberList from '../../components/group/MemberList';
import { useUserState, useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';

function NoGroup({ navigation }) {
    const footer = (
        <>
            <Button label={t('group.join')} onPress={() => navigation.navigate('JoinGroup')} />
            <Button variant="secondary" label={t('group.create')} onPress={() => navigation.navigate('GroupName')} />
        </>
    );
    return (
        <StackScreen title={t('group.title')} footer={footer}>
            <EmptyState
                icon={Users}
                title={t('group.empty')}
                message={t('group.emptyMessage')}
                flexGrow={1}
                justifyContent="center"
            />
            <GroupPrivacyNotice />
        </StackScreen>
    );
}

function LoadingGroup() {
    const isOffline = useUserState((state) => state.isOffline);
    return (
        <StackScreen title={t('group.title')}>
            <Box flexGrow={1} justifyContent="center">
                {isOffline ? (
                    <EmptyState icon={CloudOff} title={t('group.notLoaded')} message={t('group.notLoadedMessage')} />
                ) : (
                    <Box alignItems="center" gap="m">
                        <Spinner size="large" />
                        <Text color="textSecondary">{t('group.loading')}</Text>
                    </Box>
                )}
            </Box>
        </StackScreen>
    );
}

export default function GroupScreen({ navigation }) {
    const { userId } = useUserStore();
    const group = useUserState((state) => state.group);
    const groupId = useUserState((state) => state.profile.groupId);

    if (!group) {
        return groupId ? <LoadingGroup /> : <NoGroup navigation={navigation} />;
    }

    const isOwner = group.ownerId === userId;
    const settingsButton = (
        <IconButton icon={Settings2} label={t('group.settings')} onPress={() => navigation.navigate('GroupSettings')} />
    );
    const header = (
        <Box gap="m" paddingBottom="s">
            {isOwner && <InviteCodeCard group={group} />}
            <SectionLabel
                title={t('group.memberCount', { count: group.members.length })}
                trailingTitle={group.members.length > 1 && t('group.showInCalendar')}
            />
        </Box>
    );
    const footer = (
        <Box gap="xs" paddingTop="m">
            <GroupPrivacyNotice />
            <Button variant="text" label={t('group.joinOther')} onPress={() => navigation.navigate('JoinGroup')} />
            <LeaveGroupButton group={group} />
        </Box>
    );

    return (
        <StackScreen title={group.name} actions={isOwner && settingsButton} isScrollable={false}>
            <MemberList group={group} header={header} footer={footer} />
        </StackScreen>
    );
}
