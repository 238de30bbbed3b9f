import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

// app.json must not set expo-localization's `supportsRTL`: that option resets these two flags at every launch.
export function createLayoutDirection() {
    return {
        isRightToLeft: () => I18nManager.isRTL,
        reloadWithDirection(isRightToLeft) {
            I18nManager.allowRTL(isRightToLeft);
            I18nManager.forceRTL(isRightToLeft);
            return reloadAppAsync('The layout direction changed');
        },
    };
}
