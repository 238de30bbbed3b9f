import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Timer from 'lucide-react-native/icons/timer';

import { REMINDER_MINUTES } from '../../domain/shifts';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useReminderOffer } from '../../hooks/useReminderOffer';
import { useServices } from '../../hooks/useServices';
import { useProfile, useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { joinList } from '../../i18n/format';
import { updateProfile } from '../../store/actions/profileActions';
import Badge from '../common/Badge';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';

const PERMISSION_BADGES = {
    granted: { tone: 'success', icon: Check },
    denied: { tone: 'danger', icon: BellOff },
    undetermined: { tone: 'neutral' },
};

function formatLead(reminderMin) {
    return t(`reminders.settings.leads.${reminderMin ?? 'off'}`);
}

/** The reminders card of Settings. */
export default function ReminderSettings() {
    const { notifications } = useServices();
    const userStore = useUserStore();
    const { defaultReminderMin, clockInRemindersEnabled } = useProfile();
    const { permission, changePermission } = useNotificationPermission();
    const offerReminders = useReminderOffer();
    const dialog = useDialog();
    const permissionLabel = permission && t(`reminders.settings.permissions.${permission}`);

    const exactAlarmAction = useAction(notifications.openExactAlarmSettings);
    const defaultReminderAction = useAction(async () => {
        const reminderMin = await dialog.choose({
            title: t('reminders.settings.defaultReminder'),
            message: t('reminders.settings.defaultReminderHint'),
            options: [null, ...REMINDER_MINUTES].map((value) => ({ value, title: formatLead(value) })),
            selectedValue: defaultReminderMin,
        });
        if (reminderMin !== undefined) {
            await updateProfile(userStore, { defaultReminderMin: reminderMin });
        }
    });
    const clockInAction = useAction(async (isEnabled) => {
        await updateProfile(userStore, { clockInRemindersEnabled: isEnabled });
        if (isEnabled) {
            await offerReminders();
        }
    });

    return (
        <RowGroup>
            <Row
                icon={Bell}
                title={t('reminders.settings.notifications')}
                label={joinList([t('reminders.settings.notifications'), permissionLabel])}
                badge={permission && <Badge label={permissionLabel} {...PERMISSION_BADGES[permission]} />}
                onPress={changePermission}
            />
            {notifications.hasExactAlarmSetting && (
                <Row
                    icon={Timer}
                    title={t('reminders.settings.exactAlarms')}
                    subtitle={t('reminders.settings.exactAlarmsHint')}
                    onPress={exactAlarmAction.run}
                />
            )}
            <Row
                icon={AlarmClock}
                title={t('reminders.settings.defaultReminder')}
                value={formatLead(defaultReminderMin)}
                onPress={defaultReminderAction.run}
            />
            <SwitchRow
                icon={FingerprintPattern}
                title={t('reminders.settings.clockIns')}
                subtitle={t('reminders.settings.clockInsHint')}
                isOn={clockInRemindersEnabled}
                onChange={clockInAction.run}
            />
        </RowGroup>
    );
}
