import { useContext } from 'react';
import { useStore } from 'zustand';

import { SessionContext } from '../context/contexts';

export function useSession() {
    return useContext(SessionContext);
}

export function useSessionState(selector) {
    return useStore(useSession().store, selector);
}
