import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A device without a vibrator rejects the call, which is not a failure of the user's action.
function ignoreError() {}

export function createHaptics() {
    return {
        playSelection: () => selectionAsync().catch(ignoreError),
        playSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
    };
}
