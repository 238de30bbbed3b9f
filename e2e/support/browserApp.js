import { setLanguage } from '../../src/i18n';

/** Loads the dev entry with `options`, and makes `t` in the spec use the page's language. */
export async function loadApp(page, { locale = 'en-GB', ...options }) {
    const language = locale.slice(0, 2);
    setLanguage(language);
    await page.addInitScript(
        ({ options, direction }) => {
            window.wardiyaOptions = options;
            // Starting in the right direction saves the first launch's reload.
            window.localStorage['wardiya-preview-direction'] ??= direction;
        },
        { options, direction: language === 'ar' ? 'rtl' : 'ltr' },
    );
    await page.goto('/');
}
