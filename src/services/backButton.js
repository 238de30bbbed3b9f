import { BackHandler } from 'react-native';

export function createBackButton() {
    return {
        /** Calls `listener` instead of the default action until the returned function is called. */
        intercept(listener) {
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                listener();
                return true;
            });
            return () => subscription.remove();
        },
    };
}
