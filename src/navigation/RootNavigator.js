import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useTheme } from '@shopify/restyle';
import { useState } from 'react';

import DialogProvider from '../context/DialogProvider';
import ToastProvider from '../context/ToastProvider';
import { UserStoreContext } from '../context/contexts';
import { usePasswordPrompt } from '../hooks/usePasswordPrompt';
import { useSessionState } from '../hooks/useSession';
import { isRightToLeft } from '../i18n';
import OnboardingScreen from '../screens/setup/OnboardingScreen';
import ProfileCheckScreen from '../screens/setup/ProfileCheckScreen';
import SetPasswordScreen from '../screens/setup/SetPasswordScreen';
import MainNavigator from './MainNavigator';
import SignInNavigator from './SignInNavigator';
import { useToastOffset } from './useToastOffset';

const SCREENS_BY_STATUS = {
    signedOut: SignInNavigator,
    checkingProfile: ProfileCheckScreen,
    profileUnavailable: ProfileCheckScreen,
    onboarding: OnboardingScreen,
    ready: MainNavigator,
};

export default function RootNavigator() {
    const { colors, colorScheme } = useTheme();
    const status = useSessionState((state) => state.status);
    const userStore = useSessionState((state) => state.userStore);
    const passwordPrompt = usePasswordPrompt();
    const StatusScreen = passwordPrompt.isVisible ? SetPasswordScreen : SCREENS_BY_STATUS[status];
    const navigationRef = useNavigationContainerRef();
    const [routeName, setRouteName] = useState();
    const toastOffset = useToastOffset(routeName);
    const updateRouteName = () => setRouteName(navigationRef.getCurrentRoute()?.name);
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

    // The key drops one account's routes, dialogs and toasts before another account's screens are drawn.
    return (
        <UserStoreContext key={userStore?.userId} value={userStore}>
            <DialogProvider>
                <ToastProvider bottomOffset={toastOffset}>
                    <NavigationContainer
                        ref={navigationRef}
                        onReady={updateRouteName}
                        onStateChange={updateRouteName}
                        theme={navigationTheme}
                        direction={isRightToLeft() ? 'rtl' : 'ltr'}
                    >
                        <StatusScreen />
                    </NavigationContainer>
                </ToastProvider>
            </DialogProvider>
        </UserStoreContext>
    );
}
