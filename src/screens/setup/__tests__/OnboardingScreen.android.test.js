import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { advanceTime } from '../../../../dev/testing/interactions';
import { openRotationsStep } from '../../../../dev/testing/onboardingSteps';

test('returns to the previous step on the hardware back button', async () => {
    await openRotationsStep();

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTime();

    expect(screen.getByRole('radio', { name: /^Kasr Aini/ })).toBeChecked();
});
