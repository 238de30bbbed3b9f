import { AppState } from 'react-native';

import { createAppState } from '../appState';

test.each([
    ['onForeground', 'active'],
    ['onBackground', 'background'],
])('%s calls its listener only for the state %s', (method, expectedState) => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    const listener = jest.fn();
    createAppState()[method](listener);

    const notifiedStates = ['active', 'inactive', 'background'].filter((state) => {
        listener.mockClear();
        addEventListener.mock.lastCall[1](state);
        return listener.mock.calls.length > 0;
    });

    expect(notifiedStates).toEqual([expectedState]);
});
