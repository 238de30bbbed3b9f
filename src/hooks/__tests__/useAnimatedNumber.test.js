import { renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { advanceTime } from '../../../dev/testing/interactions';
import { useAnimatedNumber } from '../useAnimatedNumber';

jest.mock('react-native-reanimated', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    useReducedMotion: jest.fn(),
}));

function renderAnimatedNumber({ isMotionReduced }) {
    jest.useFakeTimers();
    useReducedMotion.mockReturnValue(isMotionReduced);
    return renderHook(useAnimatedNumber, { initialProps: 80 });
}

test('animates from 0 to the target', async () => {
    const { result } = renderAnimatedNumber({ isMotionReduced: false });
    expect(result.current.get()).toBe(0);

    await advanceTime();

    expect(result.current.get()).toBe(80);
});

test('equals each target at once when motion is reduced', () => {
    const { result, rerender } = renderAnimatedNumber({ isMotionReduced: true });
    expect(result.current.get()).toBe(80);

    rerender(30);

    expect(result.current.get()).toBe(30);
});
