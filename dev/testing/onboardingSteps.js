import { press, typeText } from './interactions';
import { renderApp } from './renderApp';

/** Renders the app for an account without a profile. `options` go to `renderApp`. */
export function openNameStep(options) {
    return renderApp({ profile: null, ...options });
}

export async function openInternshipStep(options) {
    const app = await openNameStep(options);
    await typeText('Your name', 'Salma Hassan');
    await press('Continue');
    return app;
}

export async function openRotationsStep({ programme = /^Kasr Aini/, ...options } = {}) {
    const app = await openInternshipStep(options);
    await press(programme, 'radio');
    await press('Continue');
    return app;
}
