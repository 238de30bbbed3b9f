import { I18nManager } from 'react-native';

const STORAGE_KEY = 'wardiya-preview-direction';

const direction = window.localStorage.getItem(STORAGE_KEY) ?? 'ltr';
// react-native-web leaves this constant out, and gesture-handler's Swipeable reads it when its module loads.
I18nManager.isRTL = direction === 'rtl';

/** Like a phone, the preview remembers its direction and changes it only across a reload. */
export function createBrowserLayoutDirection() {
    document.documentElement.dir = direction;
    return {
        isRightToLeft: () => direction === 'rtl',
        reloadWithDirection(isRightToLeft) {
            window.localStorage.setItem(STORAGE_KEY, isRightToLeft ? 'rtl' : 'ltr');
            window.location.reload();
        },
    };
}
