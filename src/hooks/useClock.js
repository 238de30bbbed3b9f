import { useContext } from 'react';
import { useStore } from 'zustand';

import { ClockContext } from '../context/contexts';
import { toDateKey } from '../domain/dates';

/** Returns the current `Date`, and renders again each minute. */
export function useNow() {
    return useStore(useContext(ClockContext), (state) => state.now);
}

/** Returns today's date, and renders again only when it changes. */
export function useToday() {
    return useStore(useContext(ClockContext), (state) => toDateKey(state.now));
}
