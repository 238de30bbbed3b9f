import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export function createAppearance() {
    return {
        /** Makes system dialogs, pickers and the window behind the app follow the app's theme. */
        applyTheme(themeSetting, backgroundColor) {
            Appearance.setColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting);
            setBackgroundColorAsync(backgroundColor);
        },
    };
}
