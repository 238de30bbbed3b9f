import { screen } from '@testing-library/react-native';

import { press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

// The library's mock renders no backdrop. Metro bundles the source, and its CommonJS build has no working worklets.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

test("offers a Close button without the library's English hint", async () => {
    // The library warns that the test renderer's scroll view has no native handle.
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await renderApp();

    await press(/^Wednesday 10 March/);

    expect(screen.getByRole('button', { name: 'Close' }).props.accessibilityHint).toBeUndefined();
});
