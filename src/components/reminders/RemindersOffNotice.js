import BellOff from 'lucide-react-native/icons/bell-off';

import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import Notice from '../common/Notice';

/** Shows when the permission is denied, and when it is still missing after the offer, which is not repeated. */
export default function RemindersOffNotice() {
    const { permission, changePermission } = useNotificationPermission();
    const hasSeenOffer = useUserState((state) => state.preferences.hasSeenReminderOffer);
    const isDenied = permission === 'denied';
    const isDeclined = permission === 'undetermined' && hasSeenOffer;

    if (!isDenied && !isDeclined) {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon={BellOff}
            isAnnounced={false}
            message={t('reminders.offNotice')}
            action={{
                label: t(isDenied ? 'reminders.openSettings' : 'reminders.offer.accept'),
                onPress: changePermission,
            }}
        />
    );
}
