import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';

import Box from '../../components/common/Box';
import Row from '../../components/common/Row';
import RowGroup from '../../components/common/RowGroup';
import SegmentedControl from '../../components/common/SegmentedControl';
import StackScreen from '../../components/common/StackScreen';
import Text from '../../components/common/Text';
import ReminderSettings from '../../components/reminders/ReminderSettings';
import PreferenceRows from '../../components/settings/PreferenceRows';
import ProfileCard from '../../components/settings/ProfileCard';
import SignOutRow from '../../components/settings/SignOutRow';
import SyncStatusRow from '../../components/settings/SyncStatusRow';
import { THEMES } from '../../domain/recordSchemas';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useSession';
import { useProfile, useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { isolateLeftToRight } from '../../i18n/format';
import { updateProfile } from '../../store/actions/profileActions';

export default function SettingsScreen({ navigation }) {
    const { appInfo } = useServices();
    const userStore = useUserStore();
    const profile = useProfile();
    const email = useSessionState((state) => state.user?.email);
    const themeChange = useAction((theme) => updateProfile(userStore, { theme }));

    return (
        <StackScreen title={t('common.settings')}>
            <ProfileCard onPress={() => navigation.navigate('Profile')} />
            <SegmentedControl
                label={t('settings.theme')}
                options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
                value={profile.theme}
                onChange={themeChange.run}
            />
            <PreferenceRows onShiftTimesPress={() => navigation.navigate('ShiftTimes')} />
            <ReminderSettings />
            <RowGroup>
                <SyncStatusRow />
                <Row
                    icon={ShieldCheck}
                    title={t('account.privacy.title')}
                    onPress={() => navigation.navigate('Privacy')}
                />
            </RowGroup>
            <RowGroup>
                <SignOutRow />
                <Row
                    icon={Trash}
                    title={t('account.deletion.title')}
                    color="danger"
                    hasChevron={false}
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            </RowGroup>
            <Box paddingVertical="s">
                <Text variant="caption" textAlign="center">
                    {t('account.signedInAs', { email: isolateLeftToRight(email) })}
                </Text>
                <Text variant="caption" textAlign="center">
                    {t('settings.version', { version: appInfo.version })}
                </Text>
            </Box>
        </StackScreen>
    );
}
