import { FIRST_RESPONSE_TIMEOUT_MS, createListenerRegistry } from '../listeners';

function startListener() {
    const subscribe = jest.fn(() => () => {});
    const stopListener = createListenerRegistry({ onRecovery: () => {} }).listen({
        subscribe,
        handleSnapshot: () => {},
    });
    return { subscribe, stopListener, emitSnapshot: (snapshot) => subscribe.mock.lastCall[0](snapshot) };
}

beforeEach(() => jest.useFakeTimers());

test('subscribes again when only the cache answers before the timeout', () => {
    const { subscribe, emitSnapshot } = startListener();
    emitSnapshot({ isFromCache: true });

    jest.advanceTimersByTime(FIRST_RESPONSE_TIMEOUT_MS);

    expect(subscribe).toHaveBeenCalledTimes(2);
});

test('doubles the timeout after each unanswered subscription', () => {
    const { subscribe } = startListener();

    jest.advanceTimersByTime(3 * FIRST_RESPONSE_TIMEOUT_MS);

    expect(subscribe).toHaveBeenCalledTimes(3);
});

test('keeps a subscription that the server has answered', () => {
    const { subscribe, emitSnapshot } = startListener();
    emitSnapshot({ isFromCache: false });

    jest.advanceTimersByTime(FIRST_RESPONSE_TIMEOUT_MS);

    expect(subscribe).toHaveBeenCalledTimes(1);
});

test('does not subscribe again once stopped', () => {
    const { subscribe, stopListener } = startListener();
    stopListener();

    jest.advanceTimersByTime(FIRST_RESPONSE_TIMEOUT_MS);

    expect(subscribe).toHaveBeenCalledTimes(1);
});
