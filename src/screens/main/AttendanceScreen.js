import { useTheme } from '@shopify/restyle';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { FlatList } from 'react-native';

import AttendanceTotals from '../../components/attendance/AttendanceTotals';
import ClockInRow from '../../components/attendance/ClockInRow';
import TodayCard from '../../components/attendance/TodayCard';
import Box from '../../components/common/Box';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import SectionLabel from '../../components/common/SectionLabel';
import TabScreen from '../../components/common/TabScreen';
import { useClockInLog } from '../../hooks/useAttendance';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { t } from '../../i18n';

// Each row holds a gesture handler and animated values, so the list keeps few of them mounted.
const INITIAL_ROW_COUNT = 8;
const WINDOW_SIZE = 5;

function ListHeader() {
    return (
        <Box gap="m" marginBottom="m">
            <TodayCard />
            <AttendanceTotals />
            <SectionLabel title={t('attendance.pastLogs')} />
        </Box>
    );
}

function EmptyLog() {
    return (
        <Card padding="none">
            <EmptyState
                icon={FingerprintPattern}
                title={t('attendance.emptyTitle')}
                message={t('attendance.emptyMessage')}
            />
        </Card>
    );
}

export default function AttendanceScreen() {
    const { spacing } = useTheme();
    const tabBarInset = useTabBarInset();
    const { clockIns, loadOlderMonth } = useClockInLog();

    return (
        <TabScreen title={t('common.tabs.Attendance')} isScrollable={false}>
            <FlatList
                testID="clock-in-log"
                data={clockIns}
                renderItem={({ item, index }) => (
                    <ClockInRow clockIn={item} isFirst={index === 0} isLast={index === clockIns.length - 1} />
                )}
                ListHeaderComponent={ListHeader}
                ListEmptyComponent={EmptyLog}
                initialNumToRender={INITIAL_ROW_COUNT}
                windowSize={WINDOW_SIZE}
                onEndReached={loadOlderMonth}
                contentContainerStyle={{ paddingHorizontal: spacing.l, paddingBottom: tabBarInset }}
            />
        </TabScreen>
    );
}
