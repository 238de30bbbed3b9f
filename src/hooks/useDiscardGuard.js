import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { t } from '../i18n';
import { useDialog } from './useDialog';

/**
 * Asks before the screen is left, by any means, while `hasUnsavedChanges`. After a save, leave through the returned
 * `leaveScreen(navigate)`, which does not ask. `navigate` defaults to going back.
 */
export function useDiscardGuard(hasUnsavedChanges) {
    const navigation = useNavigation();
    const dialog = useDialog();
    const isLeavingRef = useRef(false);

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        const canLeave =
            isLeavingRef.current ||
            (await dialog.confirm({
                title: t('common.discard.title'),
                message: t('common.discard.message'),
                confirmLabel: t('common.discard.confirm'),
                cancelLabel: t('common.discard.cancel'),
                isDestructive: true,
            }));
        if (canLeave) {
            navigation.dispatch(data.action);
        }
    });

    return function leaveScreen(navigate = () => navigation.goBack()) {
        // A slow request can finish after its screen was closed, and `navigate` would then close another one.
        if (navigation.isFocused()) {
            isLeavingRef.current = true;
            navigate();
        }
    };
}
