import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';

import { getClockInTime } from '../domain/attendance';
import { t } from '../i18n';
import { formatDate, formatError, joinDetails } from '../i18n/format';
import { deleteClockIn, logClockInNow, logManualClockIn } from '../store/actions/clockInActions';
import { useDialog } from './useDialog';
import { usePicker } from './usePicker';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { useUserStore } from './useUserStore';

/** Returns the async commands that log, edit and delete clock-ins. Each change shows a toast with Undo. */
export function useClockInCommands() {
    const userStore = useUserStore();
    const { haptics } = useServices();
    const dialog = useDialog();
    const picker = usePicker();
    const toast = useToast();

    function reportLogged({ records: [clockIn], undo }) {
        haptics.playSuccess();
        toast.show(t(`attendance.loggedToast.${clockIn.slot}`, { time: getClockInTime(clockIn) }), { undo });
    }

    async function logNow(slot, date) {
        reportLogged(await logClockInNow(userStore, slot, date));
    }

    async function logAtTime({ date, slot, time }) {
        reportLogged(await logManualClockIn(userStore, { date, slot, time }));
    }

    /** Opens the picker at `time`. Picking `savedTime` saves nothing, so an unchanged clock-in is not marked manual. */
    async function pickTimeAndLog({ date, slot, time, savedTime }) {
        const title = joinDetails(t(`attendance.slotNames.${slot}`), formatDate(date));
        const pickedTime = await picker.pickTime({ title, value: time });
        if (!pickedTime || pickedTime === savedTime) {
            return;
        }
        try {
            await logAtTime({ date, slot, time: pickedTime });
        } catch (error) {
            if (error.code !== 'futureClockIn') {
                throw error;
            }
            const shouldRetry = await dialog.confirm({
                title: t('attendance.futureTitle', { time: pickedTime }),
                message: formatError(error),
                confirmLabel: t('attendance.chooseAnotherTime'),
            });
            if (shouldRetry) {
                await pickTimeAndLog({ date, slot, time: pickedTime, savedTime });
            }
        }
    }

    function editTime(clockIn) {
        const time = getClockInTime(clockIn);
        return pickTimeAndLog({ date: clockIn.date, slot: clockIn.slot, time, savedTime: time });
    }

    async function deleteWithUndo(clockIn) {
        const { undo } = await deleteClockIn(userStore, clockIn);
        toast.show(t('attendance.deleted'), { undo });
    }

    async function chooseCommand(clockIn, { commandNames, ...dialogProps }) {
        const commands = {
            replace: {
                icon: RefreshCw,
                title: t('attendance.replaceWithNow'),
                run: () => logNow(clockIn.slot, clockIn.date),
            },
            edit: { icon: Clock, title: t('attendance.editTime'), run: () => editTime(clockIn) },
            delete: { icon: Trash, title: t('attendance.delete'), color: 'danger', run: () => deleteWithUndo(clockIn) },
        };
        const options = commandNames.map((value) => {
            const { run, ...rowProps } = commands[value];
            return { value, ...rowProps };
        });
        const commandName = await dialog.choose({ ...dialogProps, options });
        await commands[commandName]?.run();
    }

    function offerReplacement(clockIn) {
        return chooseCommand(clockIn, {
            title: t(`attendance.replaceTitle.${clockIn.slot}`),
            message: t('attendance.replaceMessage', { time: getClockInTime(clockIn) }),
            commandNames: ['replace', 'edit'],
        });
    }

    function openMenu(clockIn) {
        return chooseCommand(clockIn, {
            title: t(`attendance.slotNames.${clockIn.slot}`),
            message: joinDetails(formatDate(clockIn.date, 'long'), getClockInTime(clockIn)),
            commandNames: ['edit', 'delete'],
        });
    }

    return { logNow, logAtTime, pickTimeAndLog, deleteWithUndo, offerReplacement, openMenu };
}
