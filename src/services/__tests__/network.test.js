import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

function emitNetInfo(state) {
    NetInfo.addEventListener.mock.lastCall[0](state);
}

test('turns off the reachability probe', () => {
    createNetwork();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('counts an unknown state as online', () => {
    const network = createNetwork();

    emitNetInfo({ isConnected: null });

    expect(network.isOnline()).toBe(true);
});

test('notifies only when the connection changes', () => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);

    [true, false, false, true].forEach((isConnected) => emitNetInfo({ isConnected }));

    expect(listener.mock.calls).toEqual([[false], [true]]);
});
