import { useState } from 'react';

import { useAction } from './useAction';

/** A `useAction` that keeps its last failure in `error`, for the screen to show until the next run or `clearError`. */
export function useRequest(handler) {
    const [error, setError] = useState(null);
    const action = useAction(
        (...args) => {
            setError(null);
            return handler(...args);
        },
        { onError: setError },
    );
    return { ...action, error, clearError: () => setError(null) };
}
