import { useContext } from 'react';

import { ToastContext } from '../context/contexts';

/** Returns `{ show(message, { undo }), showInfo(message), showError(error) }`. */
export function useToast() {
    return useContext(ToastContext);
}
