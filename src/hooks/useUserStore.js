import { useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { UserStoreContext } from '../context/contexts';
import { selectRecordsInRange } from '../store/selectors';

/** Returns the signed-in user's store, which is the first argument of every action. */
export function useUserStore() {
    return useContext(UserStoreContext);
}

/** The selected value is compared shallowly, so `selector` may build an array or an object. */
export function useUserState(selector) {
    return useStore(useUserStore().store, useShallow(selector));
}

export function useProfile() {
    return useUserState((state) => state.profile);
}

/** `collection` is 'shifts', 'clockIns' or 'vacationDays'. The array keeps its identity until a record in it changes. */
export function useRecordsInRange(collection, range) {
    return useUserState((state) => selectRecordsInRange(state[collection], range));
}
