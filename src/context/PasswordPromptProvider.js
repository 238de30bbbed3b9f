import { useMemo, useState } from 'react';

import { useSessionState } from '../hooks/useSession';
import { PasswordPromptContext } from './contexts';

/** Remembers whose password a code sign-in removed. It sits above the navigators, because signing in replaces them. */
export default function PasswordPromptProvider({ children }) {
    const [email, setEmail] = useState(null);
    const isVisible = useSessionState(({ user }) => email !== null && user?.email === email);
    const prompt = useMemo(() => ({ isVisible, showFor: setEmail, dismiss: () => setEmail(null) }), [isVisible]);

    return <PasswordPromptContext value={prompt}>{children}</PasswordPromptContext>;
}
