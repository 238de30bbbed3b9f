import { useRef, useState } from 'react';

import { AppError } from '../domain/errors';
import { useToast } from './useToast';

/**
 * Wraps an async handler. `run` ignores calls while one is in progress, so a double tap saves once. A rejection goes
 * to `onError`, or else to an error toast.
 */
export function useAction(handler, { onError } = {}) {
    const toast = useToast();
    const isRunningRef = useRef(false);
    const [isRunning, setIsRunning] = useState(false);

    async function run(...args) {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setIsRunning(true);
        try {
            await handler(...args);
        } catch (error) {
            if (!(error instanceof AppError)) {
                console.error(error);
            }
            (onError ?? toast.showError)(error);
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    }

    return { run, isRunning };
}
