import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { expandRange, getDayRange } from '../domain/dates';
import { shiftSchema } from '../domain/recordSchemas';
import { getDepartmentOnDate } from '../domain/rotations';
import { SHIFT_TYPES, buildShiftDraft, findOverlappingShift } from '../domain/shifts';
import { selectRecordsInRange } from '../store/selectors';
import { useServices } from './useServices';
import { useUserStore } from './useUserStore';

const formSchema = shiftSchema.pick({
    date: true,
    type: true,
    start: true,
    end: true,
    department: true,
    note: true,
    reminderMin: true,
});

/** A new shift starts as the first type that fits the date, so that the editor does not open on an overlap. */
function buildInitialShift({ profile, rotationBlocks, shifts }, date) {
    const nearbyShifts = selectRecordsInRange(shifts, expandRange(getDayRange(date), 1));
    const department = getDepartmentOnDate(rotationBlocks, date);
    const drafts = SHIFT_TYPES.map((type) => buildShiftDraft({ date, type, profile, department }));
    return drafts.find((draft) => !findOverlappingShift(draft, nearbyShifts)) ?? drafts[0];
}

/** The form state of the Shift editor, for `savedShift` or else for a new shift on `date`. */
export function useShiftForm({ savedShift, date }) {
    const { store } = useUserStore();
    const { createUuid } = useServices();
    // A new shift needs its id now, or it would overlap its own saved copy while the editor closes.
    const [initialShift] = useState(
        () => savedShift ?? { ...buildInitialShift(store.getState(), date), id: createUuid() },
    );
    const form = useForm({ resolver: zodResolver(formSchema), mode: 'onChange', defaultValues: initialShift });
    const shift = useWatch({ control: form.control });

    function setFields(fields) {
        for (const [name, value] of Object.entries(fields)) {
            form.setValue(name, value, { shouldDirty: true });
        }
    }

    function setType(type) {
        if (type !== shift.type) {
            setFields({ type, ...store.getState().profile.defaultShiftTimes[type] });
        }
    }

    /** The department follows the date's rotation, unless the user has set another. */
    function setDate(newDate) {
        const { rotationBlocks } = store.getState();
        const followsRotation = shift.department === getDepartmentOnDate(rotationBlocks, shift.date);
        setFields({
            date: newDate,
            department: followsRotation ? getDepartmentOnDate(rotationBlocks, newDate) : shift.department,
        });
    }

    return { form, shift, setFields, setType, setDate };
}
