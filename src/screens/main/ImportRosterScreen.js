import RosterReview from '../../components/roster/RosterReview';
import SourceStep from '../../components/roster/SourceStep';
import { getMonthKey } from '../../domain/dates';
import { findMainMonth } from '../../domain/roster/resolveDates';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useReminderOffer } from '../../hooks/useReminderOffer';
import { useRosterSource } from '../../hooks/useRosterSource';
import { useToast } from '../../hooks/useToast';
import { useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { saveShifts } from '../../store/actions/shiftActions';

/** Route params: `{ monthKey }`, the month to assume when the roster names none. */
export default function ImportRosterScreen({ navigation, route }) {
    const userStore = useUserStore();
    const toast = useToast();
    const offerReminders = useReminderOffer();
    const rosterSource = useRosterSource(route.params.monthKey);
    const leaveScreen = useDiscardGuard(rosterSource.text.trim() !== '');

    function showCalendar(date) {
        leaveScreen(() => navigation.popTo('Tabs', { screen: 'Calendar', params: { date } }));
    }

    const save = useAction(async (items) => {
        const shifts = items.map((item) => item.shift);
        const replacedShifts = [...new Set(items.flatMap((item) => item.replacedShifts))];
        const { undo } = await saveShifts(userStore, shifts, { replacedShifts });

        const dates = shifts.map((shift) => shift.date);
        const { monthKey } = findMainMonth(dates);
        showCalendar(dates.find((date) => getMonthKey(date) === monthKey));
        if (shifts.some((shift) => shift.reminderMin !== null)) {
            await offerReminders();
        }
        // The toast follows the offer, whose dialog would otherwise cover Undo until it expires.
        toast.show(t('roster.added', { count: shifts.length }), { undo });
    });

    if (!rosterSource.source) {
        return <SourceStep rosterSource={rosterSource} />;
    }
    return (
        <RosterReview
            source={rosterSource.source}
            onChangeSource={rosterSource.clearSource}
            saveAction={save}
            onShowCalendar={showCalendar}
        />
    );
}
