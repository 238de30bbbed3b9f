const STORAGE_KEY = 'wardiya-preview-direction';

/** Like a phone, the preview remembers its direction and changes it only across a reload. */
export function createBrowserLayoutDirection() {
    const direction = window.localStorage.getItem(STORAGE_KEY) ?? 'ltr';
    document.documentElement.dir = direction;
    return {
        isRightToLeft: () => direction === 'rtl',
        reloadWithDirection(isRightToLeft) {
            window.localStorage.setItem(STORAGE_KEY, isRightToLeft ? 'rtl' : 'ltr');
            window.location.reload();
        },
    };
}
