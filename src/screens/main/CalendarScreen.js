import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Users from 'lucide-react-native/icons/users';
import { useCallback } from 'react';

import CalendarControls from '../../components/calendar/CalendarControls';
import DutyBar from '../../components/calendar/DutyBar';
import MonthView from '../../components/calendar/MonthView';
import RotationBanner from '../../components/calendar/RotationBanner';
import WeekView from '../../components/calendar/WeekView';
import Box from '../../components/common/Box';
import IconButton from '../../components/common/IconButton';
import TabScreen from '../../components/common/TabScreen';
import ReminderSetupNotice from '../../components/reminders/ReminderSetupNotice';
import {
    DAYS_PER_WEEK,
    addDaysToDate,
    addMonthsToDate,
    getMonthKey,
    getMonthRange,
    getWeekRange,
    isDateInRange,
} from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { useToast } from '../../hooks/useToast';
import { useUserState, useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatDateRange, formatMonth } from '../../i18n/format';

function formatTitle(view, range, today) {
    if (view === 'week') {
        return formatDateRange(range);
    }
    const isCurrentYear = range.startDate.slice(0, 4) === today.slice(0, 4);
    return formatMonth(getMonthKey(range.startDate), isCurrentYear ? 'month' : 'monthYearShort');
}

/** Route params: `{ date }` selects the visible month or week. Without it the calendar follows today. */
export default function CalendarScreen({ navigation, route }) {
    const userStore = useUserStore();
    const toast = useToast();
    const today = useToday();
    const tabBarInset = useTabBarInset();
    const view = useUserState((state) => state.preferences.calendarView ?? 'month');
    const firstDayOfWeek = useUserState((state) => state.profile.firstDayOfWeek);

    const visibleDate = route.params?.date ?? today;
    const monthKey = getMonthKey(visibleDate);
    const getRange = (date) =>
        view === 'week' ? getWeekRange(date, firstDayOfWeek) : getMonthRange(getMonthKey(date));
    const range = getRange(visibleDate);

    const handleDayPress = useCallback((date) => navigation.navigate('DayDetail', { date }), [navigation]);

    function handleStep(step) {
        const date =
            view === 'week' ? addDaysToDate(visibleDate, step * DAYS_PER_WEEK) : addMonthsToDate(visibleDate, step);
        navigation.setParams({ date: isDateInRange(today, getRange(date)) ? undefined : date });
    }

    function handleAddPress() {
        navigation.navigate('ShiftEditor', { date: isDateInRange(today, range) ? today : range.startDate });
    }

    const actions = (
        <>
            <IconButton
                icon={Paintbrush}
                label={t('calendar.quickFill')}
                onPress={() => navigation.navigate('QuickFill', { monthKey })}
            />
            <IconButton icon={Users} label={t('calendar.group')} onPress={() => navigation.navigate('Group')} />
        </>
    );
    const header = (
        <Box gap="s" paddingBottom="s">
            <ReminderSetupNotice />
            <RotationBanner />
            <CalendarControls
                view={view}
                onViewChange={(calendarView) => userStore.setPreferences({ calendarView }).catch(toast.showError)}
                onStep={handleStep}
                onTodayPress={() => navigation.setParams({ date: undefined })}
            />
        </Box>
    );
    const viewProps = { header, onDayPress: handleDayPress, onStep: handleStep };

    return (
        <TabScreen title={formatTitle(view, range, today)} actions={actions} isScrollable={false}>
            <Box flex={1} style={{ paddingBottom: tabBarInset }}>
                {view === 'week' ? (
                    <WeekView {...range} {...viewProps} />
                ) : (
                    <MonthView monthKey={monthKey} {...viewProps} />
                )}
                <DutyBar onDayPress={handleDayPress} onAddPress={handleAddPress} />
            </Box>
        </TabScreen>
    );
}
