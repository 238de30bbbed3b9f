import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildShift } from '../../../dev/testing/factories';
import { press } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import Toast from '../../components/common/Toast';

function setKeyboardHeight(height) {
    useKeyboardState.mockImplementation((selector) => selector({ height, isVisible: height > 0 }));
}

afterEach(() => setKeyboardHeight(0));

test('shows a toast above the keyboard', async () => {
    setKeyboardHeight(300);
    await renderApp({ shifts: [buildShift()] });
    await press(/^Wednesday 10 March/);

    await press('Cancel shift');

    expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300);
});

test('hides the splash screen when the content is laid out', async () => {
    const app = await renderApp();
    expect(app.services.splashScreen.calls).toEqual([]);

    fireEvent(screen.getByTestId('app-content'), 'layout');

    expect(app.services.splashScreen.calls).toEqual([['hide']]);
});

describe('on return to the foreground', () => {
    test("reloads right to left if the phone's language has become Arabic", async () => {
        const app = await renderApp();
        app.services.localization.getLanguages = () => ['ar'];

        await act(async () => app.services.appState.resume());

        expect(app.services.layoutDirection.calls).toEqual([['reloadWithDirection', true]]);
    });

    test("does not reload if the phone's language is unchanged", async () => {
        const app = await renderApp();

        await act(async () => app.services.appState.resume());

        expect(app.services.layoutDirection.calls).toEqual([]);
    });
});
