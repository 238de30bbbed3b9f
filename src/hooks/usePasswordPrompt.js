import { useContext } from 'react';

import { PasswordPromptContext } from '../context/contexts';

/** Returns `{ isVisible, showFor(email), dismiss() }`. The prompt is visible while that address is signed in. */
export function usePasswordPrompt() {
    return useContext(PasswordPromptContext);
}
