import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';

import { expandRange } from '../domain/dates';
import { extendRangeSelection } from '../domain/rangeSelection';
import { vacationDaySchema } from '../domain/recordSchemas';
import { getVacationRangeError, isShiftOnDates, previewVacation } from '../domain/vacation';
import { selectAllRecords, selectRecordsInRange } from '../store/selectors';
import { useServices } from './useServices';
import { useProfile, useUserState } from './useUserStore';

const formSchema = vacationDaySchema.pick({ note: true });

/**
 * The form state of the Vacation editor, for the saved `entry` or else for new days. `range` is `null` until a day is
 * picked, and `preview` is `null` while there is no range or it has a `rangeError`.
 */
export function useVacationForm(entry) {
    const { haptics } = useServices();
    const profile = useProfile();
    const form = useForm({
        resolver: zodResolver(formSchema),
        mode: 'onChange',
        defaultValues: { note: entry?.note ?? '' },
    });
    const [range, setRange] = useState(
        entry ? { startDate: entry.startDate, endDate: entry.endDate, isComplete: true } : null,
    );
    const [excludedDates, setExcludedDates] = useState([]);
    const entryDates = entry?.days.map((day) => day.date) ?? [];
    // Without these, the days just saved would be announced as already taken while the editor closes.
    const [submittedDates, setSubmittedDates] = useState([]);
    const otherDays = useUserState(({ vacationDays }) =>
        selectAllRecords(vacationDays).filter(
            ({ date }) => !entryDates.includes(date) && !submittedDates.includes(date),
        ),
    );

    const rangeError = range && getVacationRangeError(range, profile.internshipStart);
    const preview =
        range && !rangeError ? previewVacation({ range, excludedDates, vacationDays: otherDays, profile }) : null;
    // The user has already decided about the shifts on the entry's own dates.
    const addedDates = preview?.chargedDates.filter((date) => !entryDates.includes(date)) ?? [];
    const conflictingShifts = useUserState(({ shifts }) =>
        preview
            ? selectRecordsInRange(shifts, expandRange(range, 1)).filter((shift) => isShiftOnDates(shift, addedDates))
            : [],
    );

    const selectDate = useCallback(
        (date) => {
            haptics.playSelection();
            setRange((current) => extendRangeSelection(current, date));
            setExcludedDates([]);
        },
        [haptics],
    );

    /** `name` is 'startDate' or 'endDate'. */
    function setRangeDate(name, date) {
        setRange({ startDate: date, endDate: date, ...range, [name]: date, isComplete: true });
    }

    function toggleDate(date) {
        haptics.playSelection();
        setExcludedDates((dates) =>
            dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date],
        );
    }

    const hasRangeChanged = range?.startDate !== entry?.startDate || range?.endDate !== entry?.endDate;
    return {
        form,
        range,
        rangeError,
        preview,
        otherDays,
        conflictingShifts,
        isDirty: form.formState.isDirty || hasRangeChanged || excludedDates.length > 0,
        selectDate,
        setRangeDate,
        toggleDate,
        setSubmittedDates,
    };
}
