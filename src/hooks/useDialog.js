import { useContext } from 'react';

import { DialogContext } from '../context/contexts';

/**
 * Returns `confirm(props)`, `choose(props)` and `open(Component, props)`. Each resolves with the value that the dialog
 * passes to `onClose`, which is `undefined` when it is dismissed.
 */
export function useDialog() {
    return useContext(DialogContext);
}
