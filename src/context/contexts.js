// The contexts are declared apart from their providers, which render components that consume them.
import { createContext } from 'react';

export const ServicesContext = createContext(null);
export const SessionContext = createContext(null);
export const UserStoreContext = createContext(null);
export const ClockContext = createContext(null);
export const DialogContext = createContext(null);
export const ToastContext = createContext(null);
export const EmailDraftContext = createContext(null);
export const PasswordPromptContext = createContext(null);
