import { createStackNavigator } from '@react-navigation/stack';

import CreateAccountScreen from '../screens/setup/CreateAccountScreen';
import ForgotPasswordScreen from '../screens/setup/ForgotPasswordScreen';
import SignInScreen from '../screens/setup/SignInScreen';
import { renderScreenLayout, useStackOptions } from './screenOptions';

const Stack = createStackNavigator();

export default function SignInNavigator() {
    const { screenOptions } = useStackOptions();
    return (
        <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </Stack.Navigator>
    );
}
