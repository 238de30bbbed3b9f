import { useCallback, useMemo, useState } from 'react';

import { getDayRange } from '../domain/dates';
import { getDraftRange, planQuickFill } from '../domain/quickFill';
import { useToday } from './useClock';
import { useRecordsAroundRange } from './useRecordsAroundRange';
import { useProfile, useUserState } from './useUserStore';

const INITIAL_HISTORY = [[]];

/**
 * The unsaved days of Quick fill. `plan` is the result of `planQuickFill`. Each `updateDrafts((drafts) => newDrafts)`
 * is one step for `undoStep`.
 */
export function useQuickFillDrafts() {
    const profile = useProfile();
    const rotationBlocks = useUserState((state) => state.rotationBlocks);
    const today = useToday();
    const [history, setHistory] = useState(INITIAL_HISTORY);
    const drafts = history.at(-1);
    const { shifts: savedShifts, vacationDays } = useRecordsAroundRange(getDraftRange(drafts) ?? getDayRange(today));

    const plan = useMemo(
        () => planQuickFill({ drafts, savedShifts, vacationDays, profile, rotationBlocks }),
        [drafts, savedShifts, vacationDays, profile, rotationBlocks],
    );
    const updateDrafts = useCallback(
        (getNewDrafts) => setHistory((steps) => [...steps, getNewDrafts(steps.at(-1))]),
        [],
    );

    return {
        drafts,
        plan,
        updateDrafts,
        canUndo: history.length > 1,
        undoStep: () => setHistory((steps) => (steps.length > 1 ? steps.slice(0, -1) : steps)),
        resetDrafts: () => setHistory(INITIAL_HISTORY),
    };
}
