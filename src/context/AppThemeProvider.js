import { ThemeProvider } from '@shopify/restyle';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../hooks/useServices';
import { useThemeSetting } from '../hooks/useThemeSetting';
import { getLanguage } from '../i18n';
import { createAppTheme } from '../theme/theme';

export default function AppThemeProvider({ children }) {
    const { appearance } = useServices();
    const themeSetting = useThemeSetting();
    const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const colorScheme = themeSetting === 'system' ? systemColorScheme : themeSetting;
    const theme = useMemo(() => createAppTheme(colorScheme, getLanguage()), [colorScheme]);

    useEffect(() => {
        appearance.applyTheme(themeSetting, theme.colors.background);
    }, [appearance, themeSetting, theme]);

    return (
        <ThemeProvider theme={theme}>
            <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
            {children}
        </ThemeProvider>
    );
}
