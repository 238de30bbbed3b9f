import { createStackNavigator } from '@react-navigation/stack';
import { useRef } from 'react';

import { EmailDraftContext } from '../context/contexts';
import PrivacyScreen from '../screens/main/PrivacyScreen';
import CreateAccountScreen from '../screens/setup/CreateAccountScreen';
import ForgotPasswordScreen from '../screens/setup/ForgotPasswordScreen';
import SignInScreen from '../screens/setup/SignInScreen';
import { renderScreenLayout, useStackOptions } from './screenOptions';

const Stack = createStackNavigator();

export default function SignInNavigator() {
    const { screenOptions } = useStackOptions();
    const emailDraftRef = useRef('');
    return (
        <EmailDraftContext value={emailDraftRef}>
            <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
                <Stack.Screen name="SignIn" component={SignInScreen} />
                <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
                <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
                <Stack.Screen name="Privacy" component={PrivacyScreen} />
            </Stack.Navigator>
        </EmailDraftContext>
    );
}
