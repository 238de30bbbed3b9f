import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from './useServices';

/** Opens the screen that a tapped reminder names. A tap that launched the app waits until this hook is mounted. */
export function useNotificationTaps() {
    const { notifications } = useServices();
    const navigation = useNavigation();

    useEffect(
        () =>
            notifications.subscribeToTaps((data) => {
                if (data?.screen === 'DayDetail') {
                    navigation.navigate('DayDetail', { date: data.date });
                } else if (data?.screen === 'Attendance') {
                    navigation.navigate('Tabs', { screen: 'Attendance' }, { pop: true });
                }
            }),
        [notifications, navigation],
    );
}
