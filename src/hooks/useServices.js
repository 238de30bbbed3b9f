import { useContext } from 'react';

import { ServicesContext } from '../context/contexts';

/** Returns the adapters that the entry point passed to App. */
export function useServices() {
    return useContext(ServicesContext);
}
