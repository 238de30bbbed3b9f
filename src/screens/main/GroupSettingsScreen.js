import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { FlatList } from 'react-native';

import Box from '../../components/common/Box';
import GroupedListItem from '../../components/common/GroupedListItem';
import Notice from '../../components/common/Notice';
import Row from '../../components/common/Row';
import RowGroup from '../../components/common/RowGroup';
import SectionLabel from '../../components/common/SectionLabel';
import Spinner from '../../components/common/Spinner';
import StackScreen from '../../components/common/StackScreen';
import InviteCodeCard from '../../components/group/InviteCodeCard';
import RemovableMemberRow from '../../components/group/RemovableMemberRow';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useToast } from '../../hooks/useToast';
import { useUserState, useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { regenerateInviteCode } from '../../store/actions/groupActions';

export default function GroupSettingsScreen({ navigation }) {
    const userStore = useUserStore();
    const dialog = useDialog();
    const toast = useToast();
    const contentStyle = useListContentStyle();
    const group = useUserState((state) => state.group);
    const isOwner = group?.ownerId === userStore.userId;
    const regeneration = useAction(async () => {
        await regenerateInviteCode(userStore);
        toast.show(t('group.regenerated'));
    });

    // The user can leave the group from another device while this screen is open.
    useEffect(() => {
        if (!isOwner) {
            navigation.popTo('Group');
        }
    }, [isOwner, navigation]);

    if (!isOwner) {
        return null;
    }

    async function handleRegeneratePress() {
        const isConfirmed = await dialog.confirm({
            title: t('group.regenerateTitle'),
            message: t('group.regenerateMessage', { code: group.inviteCode }),
            confirmLabel: t('group.regenerateConfirm'),
        });
        if (isConfirmed) {
            await regeneration.run();
        }
    }

    const members = group.members.filter(({ id }) => id !== userStore.userId);
    const header = (
        <Box gap="m" paddingBottom="s">
            <InviteCodeCard group={group} />
            <RowGroup>
                <Row
                    icon={Pencil}
                    title={t('group.name')}
                    value={group.name}
                    onPress={() => navigation.navigate('GroupName', { groupId: group.id, name: group.name })}
                />
                <Row
                    icon={RefreshCw}
                    title={t('group.regenerate')}
                    trailing={regeneration.isRunning && <Spinner />}
                    hasChevron={false}
                    onPress={handleRegeneratePress}
                />
            </RowGroup>
            <SectionLabel title={t('group.members')} />
        </Box>
    );

    return (
        <StackScreen title={t('group.settings')} isScrollable={false}>
            <FlatList
                data={members}
                renderItem={({ item, index }) => (
                    <GroupedListItem isFirst={index === 0} isLast={index === members.length - 1}>
                        <RemovableMemberRow member={item} />
                    </GroupedListItem>
                )}
                ListHeaderComponent={header}
                ListEmptyComponent={<Notice message={t('group.noOtherMembers')} />}
                contentContainerStyle={contentStyle}
            />
        </StackScreen>
    );
}
