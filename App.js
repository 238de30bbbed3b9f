import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { startBackgroundSync } from './src/background/backgroundSync';
import Box from './src/components/common/Box';
import ScreenErrorBoundary from './src/components/common/ScreenErrorBoundary';
import AppThemeProvider from './src/context/AppThemeProvider';
import ClockProvider from './src/context/ClockProvider';
import PasswordPromptProvider from './src/context/PasswordPromptProvider';
import { ServicesContext, SessionContext } from './src/context/contexts';
import { useAppLanguage } from './src/hooks/useAppLanguage';
import RootNavigator from './src/navigation/RootNavigator';
import { createSession } from './src/store/session';
import { FONT_ASSETS } from './src/theme/fonts';

/** `services` holds one adapter per outside system. The splash screen stays up until the first screen can be drawn. */
export default function App({ services }) {
    const [session] = useState(() => createSession(services));
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isLanguageReady = useAppLanguage(session, services);

    useEffect(() => {
        session.start();
        return () => {
            session.stop();
        };
    }, [session]);

    useEffect(
        () => (isLanguageReady ? startBackgroundSync({ session, services }) : undefined),
        [isLanguageReady, session, services],
    );

    if (!isLanguageReady || !(areFontsLoaded || fontError)) {
        return null;
    }

    return (
        <ServicesContext value={services}>
            <SessionContext value={session}>
                <GestureHandlerRootView>
                    <SafeAreaProvider>
                        <KeyboardProvider>
                            <AppThemeProvider>
                                {/* An outer view is laid out empty, while SafeAreaProvider waits for the insets. */}
                                <Box testID="app-content" flex={1} onLayout={() => services.splashScreen.hide()}>
                                    <ClockProvider>
                                        <ScreenErrorBoundary>
                                            <PasswordPromptProvider>
                                                <RootNavigator />
                                            </PasswordPromptProvider>
                                        </ScreenErrorBoundary>
                                    </ClockProvider>
                                </Box>
                            </AppThemeProvider>
                        </KeyboardProvider>
                    </SafeAreaProvider>
                </GestureHandlerRootView>
            </SessionContext>
        </ServicesContext>
    );
}
