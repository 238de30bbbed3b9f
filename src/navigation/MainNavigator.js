import { createStackNavigator } from '@react-navigation/stack';

import DayDetailScreen from '../screens/main/DayDetailScreen';
import DeleteAccountScreen from '../screens/main/DeleteAccountScreen';
import GroupNameScreen from '../screens/main/GroupNameScreen';
import GroupScreen from '../screens/main/GroupScreen';
import GroupSettingsScreen from '../screens/main/GroupSettingsScreen';
import ImportRosterScreen from '../screens/main/ImportRosterScreen';
import JoinGroupScreen from '../screens/main/JoinGroupScreen';
import PrivacyScreen from '../screens/main/PrivacyScreen';
import ProfileScreen from '../screens/main/ProfileScreen';
import QuickFillScreen from '../screens/main/QuickFillScreen';
import RotationEditorScreen from '../screens/main/RotationEditorScreen';
import RotationsScreen from '../screens/main/RotationsScreen';
import SettingsScreen from '../screens/main/SettingsScreen';
import ShiftEditorScreen from '../screens/main/ShiftEditorScreen';
import ShiftTimesScreen from '../screens/main/ShiftTimesScreen';
import VacationEditorScreen from '../screens/main/VacationEditorScreen';
import TabNavigator from './TabNavigator';
import { SHEET_OPTIONS, renderScreenLayout, useStackOptions } from './screenOptions';

const Stack = createStackNavigator();

export default function MainNavigator() {
    const { screenOptions, editorOptions } = useStackOptions();
    return (
        <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="DayDetail" component={DayDetailScreen} options={SHEET_OPTIONS} />
            <Stack.Screen name="Rotations" component={RotationsScreen} />
            <Stack.Screen name="Group" component={GroupScreen} />
            <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Group screenOptions={editorOptions}>
                <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
                <Stack.Screen name="QuickFill" component={QuickFillScreen} />
                <Stack.Screen name="ImportRoster" component={ImportRosterScreen} />
                <Stack.Screen name="RotationEditor" component={RotationEditorScreen} />
                <Stack.Screen name="VacationEditor" component={VacationEditorScreen} />
                <Stack.Screen name="GroupName" component={GroupNameScreen} />
                <Stack.Screen name="JoinGroup" component={JoinGroupScreen} />
                <Stack.Screen name="Profile" component={ProfileScreen} />
                <Stack.Screen name="ShiftTimes" component={ShiftTimesScreen} />
            </Stack.Group>
        </Stack.Navigator>
    );
}
