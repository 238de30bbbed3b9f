import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useNotificationTaps } from '../hooks/useNotificationTaps';
import AttendanceScreen from '../screens/main/AttendanceScreen';
import CalendarScreen from '../screens/main/CalendarScreen';
import StatsScreen from '../screens/main/StatsScreen';
import VacationScreen from '../screens/main/VacationScreen';
import TabBar from './TabBar';
import { renderScreenLayout } from './screenOptions';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
    useNotificationTaps();
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={renderScreenLayout}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tab.Screen name="Calendar" component={CalendarScreen} />
            <Tab.Screen name="Attendance" component={AttendanceScreen} />
            <Tab.Screen name="Stats" component={StatsScreen} />
            <Tab.Screen name="Vacation" component={VacationScreen} />
        </Tab.Navigator>
    );
}
