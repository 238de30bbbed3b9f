import PickerDialog from '../components/common/PickerDialog';
import { toDateKey, toLocalDate, toTimeKey } from '../domain/dates';
import { useDialog } from './useDialog';
import { useServices } from './useServices';

// A time is shown on a date without a summer-time change, on which every time exists.
const TIME_PICKER_DATE = '2001-01-15';

/** Returns `pickDate` and `pickTime`, which open the platform's picker and resolve `undefined` when it is dismissed. */
export function usePicker() {
    const { pickers } = useServices();
    const dialog = useDialog();

    function openPicker(options) {
        return pickers.InlinePicker ? dialog.open(PickerDialog, options) : pickers.openSystemDialog(options);
    }

    async function pickDate({ title, value, minimumDate, maximumDate }) {
        const result = await openPicker({
            mode: 'date',
            title,
            value: toLocalDate(value),
            minimumDate: minimumDate && toLocalDate(minimumDate, '00:00'),
            maximumDate: maximumDate && toLocalDate(maximumDate, '23:59'),
        });
        return result && toDateKey(result);
    }

    async function pickTime({ title, value }) {
        const result = await openPicker({ mode: 'time', title, value: toLocalDate(TIME_PICKER_DATE, value) });
        return result && toTimeKey(result);
    }

    return { pickDate, pickTime };
}
