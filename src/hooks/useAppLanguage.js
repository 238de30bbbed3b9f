import { useEffect, useState } from 'react';

import { isRightToLeft, resolveLanguage, setLanguage } from '../i18n';

/**
 * Applies the session's language setting, and returns whether the app can be drawn in it. A language whose direction
 * differs from the current layout's reloads the app.
 */
export function useAppLanguage(session, { localization, layoutDirection }) {
    const [isReady, setIsReady] = useState(false);

    useEffect(
        () =>
            session.store.subscribe((state, previousState) => {
                const hasLoaded = previousState.status === 'loading' && state.status !== 'loading';
                const hasChanged = state.status !== 'loading' && state.language !== previousState.language;
                if (!hasLoaded && !hasChanged) {
                    return;
                }
                setLanguage(resolveLanguage(state.language, localization.getLanguages()));
                const isDirectionCurrent = isRightToLeft() === layoutDirection.isRightToLeft();
                setIsReady(isDirectionCurrent);
                if (!isDirectionCurrent) {
                    layoutDirection.reloadWithDirection(isRightToLeft());
                }
            }),
        [session, localization, layoutDirection],
    );

    return isReady;
}
