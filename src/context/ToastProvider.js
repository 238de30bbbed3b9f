import { useEffect, useMemo, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Toast from '../components/common/Toast';
import { formatError } from '../i18n/format';
import { ToastContext } from './contexts';

const TOAST_DURATION_MS = 3500;
const LONG_TOAST_DURATION_MS = 8000;

export default function ToastProvider({ bottomOffset, children }) {
    const [activeToast, setActiveToast] = useState(null);
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardState((state) => state.height);
    // The keyboard covers the window instead of resizing it, so a toast rises by as much as a screen's footer does.
    const keyboardOffset = Math.max(keyboardHeight - insets.bottom, 0);

    const toast = useMemo(
        () => ({
            show: (message, { undo } = {}) => setActiveToast({ message, undo, kind: 'success' }),
            showInfo: (message) => setActiveToast({ message, kind: 'info' }),
            showError: (error) => setActiveToast({ message: formatError(error), kind: 'error' }),
        }),
        [],
    );

    useEffect(() => {
        if (!activeToast) {
            return undefined;
        }
        const durationMs =
            activeToast.undo || activeToast.kind === 'error' ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS;
        const timer = setTimeout(() => setActiveToast(null), durationMs);
        return () => clearTimeout(timer);
    }, [activeToast]);

    function handleUndoPress() {
        setActiveToast(null);
        activeToast.undo().catch(toast.showError);
    }

    return (
        <ToastContext value={toast}>
            {children}
            {activeToast && (
                <Toast
                    key={activeToast.message}
                    message={activeToast.message}
                    kind={activeToast.kind}
                    bottomOffset={bottomOffset + keyboardOffset}
                    onDismiss={() => setActiveToast(null)}
                    onUndoPress={activeToast.undo && handleUndoPress}
                />
            )}
        </ToastContext>
    );
}
