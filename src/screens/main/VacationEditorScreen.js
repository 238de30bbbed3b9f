import Trash from 'lucide-react-native/icons/trash';

import Button from '../../components/common/Button';
import FormTextField from '../../components/common/FormTextField';
import IconButton from '../../components/common/IconButton';
import StackScreen from '../../components/common/StackScreen';
import CancelShiftsDialog from '../../components/vacation/CancelShiftsDialog';
import ChargedDates from '../../components/vacation/ChargedDates';
import VacationRangePicker from '../../components/vacation/VacationRangePicker';
import VacationSummary from '../../components/vacation/VacationSummary';
import VacationWarnings from '../../components/vacation/VacationWarnings';
import { getInternshipYear } from '../../domain/internship';
import { MAX_NOTE_LENGTH } from '../../domain/recordSchemas';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useDialog } from '../../hooks/useDialog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToast } from '../../hooks/useToast';
import { useProfile, useUserStore } from '../../hooks/useUserStore';
import { useVacationForm } from '../../hooks/useVacationForm';
import { t } from '../../i18n';
import { formatDateRange, joinDetails } from '../../i18n/format';
import { deleteVacation, saveVacation } from '../../store/actions/vacationActions';

/** Route params: `{ entry }` edits an entry of `groupVacationEntries`, and `{ date }` adds days from that month. */
export default function VacationEditorScreen({ navigation, route }) {
    const { entry, date } = route.params;
    const userStore = useUserStore();
    const dialog = useDialog();
    const toast = useToast();
    const currentYear = getInternshipYear(useToday(), useProfile().internshipStart);
    const vacationForm = useVacationForm(entry);
    const { form, rangeError, preview, conflictingShifts, isDirty, toggleDate, setSubmittedDates } = vacationForm;
    const leaveScreen = useDiscardGuard(isDirty);
    const dates = preview?.chargedDates ?? [];

    const save = useAction(
        form.handleSubmit(async ({ note }) => {
            const cancelledShifts =
                conflictingShifts.length > 0
                    ? await dialog.open(CancelShiftsDialog, { shifts: conflictingShifts })
                    : [];
            if (!cancelledShifts) {
                return;
            }
            setSubmittedDates(dates);
            const { undo } = await saveVacation(userStore, { dates, note, replacedDays: entry?.days, cancelledShifts });
            const message = joinDetails(
                entry ? t('vacation.updated') : t('vacation.added', { count: dates.length }),
                cancelledShifts.length > 0 && t('vacation.shiftsCancelled', { count: cancelledShifts.length }),
            );
            toast.show(message, { undo });
            const { internshipYear } = preview.balances[0];
            const params = { internshipYear: internshipYear === currentYear ? undefined : internshipYear };
            leaveScreen(() => navigation.popTo('Tabs', { screen: 'Vacation', params }));
        }),
    );
    const deletion = useAction(async () => {
        const isConfirmed = await dialog.confirm({
            title: t('vacation.removeTitle'),
            message: joinDetails(
                formatDateRange(entry, 'dayMonthLong'),
                t('common.dayCount', { count: entry.days.length }),
            ),
            confirmLabel: t('vacation.removeConfirm'),
            isDestructive: true,
        });
        if (isConfirmed) {
            const { undo } = await deleteVacation(userStore, entry.days);
            toast.show(t('vacation.removed'), { undo });
            leaveScreen();
        }
    });

    const footer = (
        <>
            <VacationSummary rangeError={rangeError} preview={preview} />
            <Button
                label={dates.length > 0 ? t('vacation.save', { count: dates.length }) : t('common.save')}
                disabled={dates.length === 0}
                onPress={() => save.run()}
            />
        </>
    );

    return (
        <StackScreen
            isModal
            title={t(entry ? 'vacation.editTitle' : 'vacation.add')}
            actions={entry && <IconButton icon={Trash} label={t('vacation.remove')} onPress={deletion.run} />}
            footer={footer}
        >
            <VacationRangePicker initialDate={entry?.startDate ?? date} vacationForm={vacationForm} />
            {preview && <VacationWarnings preview={preview} conflictingShifts={conflictingShifts} />}
            {preview && <ChargedDates preview={preview} onToggle={toggleDate} />}
            <FormTextField
                control={form.control}
                name="note"
                label={t('vacation.note')}
                placeholder={t('shifts.notePlaceholder')}
                characterLimit={MAX_NOTE_LENGTH}
                multiline
            />
        </StackScreen>
    );
}
