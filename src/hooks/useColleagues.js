import { useEffect } from 'react';

import { addDaysToDate } from '../domain/dates';
import { selectColleagueShifts, selectIsColleagueRangeLoaded } from '../store/selectors';
import { useUserState, useUserStore } from './useUserStore';

/**
 * Returns `{ group, members, shifts, isLoaded }` and keeps `range` live while mounted. `members` excludes the user and
 * hidden members. `shifts` also covers the day before the range, for nights that end in it.
 */
export function useColleagues({ startDate, endDate }) {
    const userStore = useUserStore();
    const group = useUserState((state) => state.group);
    const members = useUserState(({ group, preferences }) =>
        (group?.members ?? []).filter(
            ({ id }) => id !== userStore.userId && !preferences.hiddenMemberIds?.includes(id),
        ),
    );
    const shiftRange = { startDate: addDaysToDate(startDate, -1), endDate };
    const shifts = useUserState((state) => selectColleagueShifts(state, shiftRange));
    const isLoaded = useUserState((state) => selectIsColleagueRangeLoaded(state, { startDate, endDate }));

    useEffect(() => userStore.watchColleagues({ startDate, endDate }), [userStore, startDate, endDate]);

    return { group, members, shifts, isLoaded };
}
