import BellOff from 'lucide-react-native/icons/bell-off';

import { isActiveShift } from '../../domain/shifts';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useReminderOffer } from '../../hooks/useReminderOffer';
import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { selectRecordsFrom } from '../../store/selectors';
import Notice from '../common/Notice';

/** On a new phone, shifts with reminders arrive by sync, so no save leads to the permission offer. */
export default function ReminderSetupNotice() {
    const today = useToday();
    const { permission } = useNotificationPermission();
    const offer = useAction(useReminderOffer());
    const hasSeenOffer = useUserState((state) => state.preferences.hasSeenReminderOffer);
    const hasReminders = useUserState((state) =>
        selectRecordsFrom(state.shifts, today).some((shift) => isActiveShift(shift) && shift.reminderMin !== null),
    );

    if (permission !== 'undetermined' || hasSeenOffer || !hasReminders) {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon={BellOff}
            isAnnounced={false}
            message={t('reminders.setupNotice')}
            action={{ label: t('reminders.setUp'), onPress: offer.run }}
        />
    );
}
