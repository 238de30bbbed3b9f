import Trash from 'lucide-react-native/icons/trash';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import Button from '../../components/common/Button';
import FormTextField from '../../components/common/FormTextField';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import SectionLabel from '../../components/common/SectionLabel';
import SegmentedControl from '../../components/common/SegmentedControl';
import StackScreen from '../../components/common/StackScreen';
import RemindersOffNotice from '../../components/reminders/RemindersOffNotice';
import OverlapNotice from '../../components/shifts/OverlapNotice';
import ShiftDetailRows from '../../components/shifts/ShiftDetailRows';
import ShiftTypePicker from '../../components/shifts/ShiftTypePicker';
import { getDayRange } from '../../domain/dates';
import { MAX_NOTE_LENGTH } from '../../domain/recordSchemas';
import { REMINDER_MINUTES, findOverlappingShift } from '../../domain/shifts';
import { isShiftOnDates } from '../../domain/vacation';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecordsAroundRange } from '../../hooks/useRecordsAroundRange';
import { useReminderOffer } from '../../hooks/useReminderOffer';
import { useShiftCommands } from '../../hooks/useShiftCommands';
import { useShiftForm } from '../../hooks/useShiftForm';
import { useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { saveShiftEdit, saveShifts } from '../../store/actions/shiftActions';

/** Route params: `{ shift }` edits a saved shift and `{ date }` adds one. */
export default function ShiftEditorScreen({ route }) {
    const { shift: savedShift, date } = route.params;
    const userStore = useUserStore();
    const offerReminders = useReminderOffer();
    const shiftForm = useShiftForm({ savedShift, date });
    const { form, shift, setFields, setType } = shiftForm;
    const leaveScreen = useDiscardGuard(form.formState.isDirty);
    const { confirmAndDelete } = useShiftCommands(savedShift);

    const { shifts, vacationDays } = useRecordsAroundRange(getDayRange(shift.date));
    const overlappingShift = findOverlappingShift(shift, shifts);
    const vacationDay = vacationDays.find((day) => isShiftOnDates(shift, [day.date]));

    const save = useAction(
        form.handleSubmit(async (values) => {
            await (savedShift
                ? saveShiftEdit(userStore, savedShift, values)
                : saveShifts(userStore, [{ ...shift, ...values }]));
            leaveScreen();
            if (values.reminderMin !== null) {
                await offerReminders();
            }
        }),
    );
    const deletion = useAction(async () => {
        if (await confirmAndDelete()) {
            leaveScreen();
        }
    });

    return (
        <StackScreen
            isModal
            title={t(savedShift ? 'shifts.editTitle' : 'shifts.newTitle')}
            actions={savedShift && <IconButton icon={Trash} label={t('common.delete')} onPress={deletion.run} />}
            footer={<Button label={t('shifts.save')} onPress={() => save.run()} />}
        >
            <ShiftTypePicker value={shift.type} onChange={setType} />
            <ShiftDetailRows shiftForm={shiftForm} />
            {overlappingShift && <OverlapNotice overlappingShift={overlappingShift} />}
            {vacationDay && !overlappingShift && (
                <Notice
                    tone="warning"
                    icon={TreePalm}
                    message={t('shifts.onVacation', { date: formatDate(vacationDay.date) })}
                />
            )}
            <SectionLabel title={t('shifts.reminder')} />
            <SegmentedControl
                label={t('shifts.reminder')}
                options={[null, ...REMINDER_MINUTES].map((value) => ({
                    value,
                    label: t(`common.reminderLeads.${value ?? 'off'}`),
                }))}
                value={shift.reminderMin}
                onChange={(reminderMin) => setFields({ reminderMin })}
                marginBottom="xs"
            />
            <RemindersOffNotice />
            <FormTextField
                control={form.control}
                name="note"
                label={t('shifts.note')}
                placeholder={t('shifts.notePlaceholder')}
                characterLimit={MAX_NOTE_LENGTH}
                multiline
            />
        </StackScreen>
    );
}
