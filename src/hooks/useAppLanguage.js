import { useEffect, useState } from 'react';

import { isRightToLeft, resolveLanguage, setLanguage } from '../i18n';

/**
 * Applies the session's language setting, and returns whether the app can be drawn in it. A language whose direction
 * differs from the current layout's reloads the app.
 */
export function useAppLanguage(session, { appState, localization, layoutDirection }) {
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
        function applyLanguage() {
            const { status, language } = session.store.getState();
            if (status === 'loading') {
                return;
            }
            setLanguage(resolveLanguage(language, localization.getLanguages()));
            const isDirectionCurrent = isRightToLeft() === layoutDirection.isRightToLeft();
            setIsReady(isDirectionCurrent);
            if (!isDirectionCurrent) {
                layoutDirection.reloadWithDirection(isRightToLeft());
            }
        }

        const unsubscribeFunctions = [
            session.store.subscribe((state, previousState) => {
                if (previousState.status === 'loading' || state.language !== previousState.language) {
                    applyLanguage();
                }
            }),
            // Android keeps the app running when the phone's language changes.
            appState.onForeground(applyLanguage),
        ];
        return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    }, [session, appState, localization, layoutDirection]);

    return isReady;
}
