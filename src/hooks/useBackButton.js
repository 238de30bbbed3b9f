import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** While `isEnabled`, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(onPress, isEnabled = true) {
    const { backButton } = useServices();
    const handlePress = useEffectEvent(onPress);

    useEffect(() => (isEnabled ? backButton.intercept(() => handlePress()) : undefined), [backButton, isEnabled]);
}
