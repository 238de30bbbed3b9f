import { useCallback, useSyncExternalStore } from 'react';

import { useSessionState } from './useSession';

/** Returns the profile's theme, or 'system' while there is no profile. */
export function useThemeSetting() {
    const store = useSessionState((state) => state.userStore?.store);
    const subscribe = useCallback((listener) => store?.subscribe(listener) ?? (() => {}), [store]);
    return useSyncExternalStore(subscribe, () => store?.getState().profile?.theme ?? 'system');
}
