import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import TabScreen from '../../components/common/TabScreen';
import AttendanceRateCard from '../../components/stats/AttendanceRateCard';
import ExportButton from '../../components/stats/ExportButton';
import MonthPicker from '../../components/stats/MonthPicker';
import ShiftTotalsCard from '../../components/stats/ShiftTotalsCard';
import ShiftTypeChart from '../../components/stats/ShiftTypeChart';
import { getMonthKey, getMonthRange, toDateKey } from '../../domain/dates';
import { getMonthlyStats } from '../../domain/stats';
import { useAttendanceSummary } from '../../hooks/useAttendance';
import { useNow } from '../../hooks/useClock';
import { useRecordsInRange } from '../../hooks/useUserStore';
import { t } from '../../i18n';

export default function StatsScreen({ navigation }) {
    const now = useNow();
    const currentMonthKey = getMonthKey(toDateKey(now));
    // `null` follows the clock into the next month.
    const [selectedMonthKey, setSelectedMonthKey] = useState(null);
    const monthKey = selectedMonthKey ?? currentMonthKey;
    const monthRange = getMonthRange(monthKey);
    const stats = getMonthlyStats(useRecordsInRange('shifts', monthRange), monthKey, now);
    const attendanceSummary = useAttendanceSummary(monthRange);

    return (
        <TabScreen title={t('common.tabs.Stats')} actions={<ExportButton monthKey={monthKey} />}>
            <MonthPicker
                monthKey={monthKey}
                currentMonthKey={currentMonthKey}
                onChange={(newMonthKey) => setSelectedMonthKey(newMonthKey === currentMonthKey ? null : newMonthKey)}
            />
            {stats.totalCount > 0 ? (
                <>
                    <ShiftTotalsCard stats={stats} />
                    <ShiftTypeChart stats={stats} />
                    <AttendanceRateCard summary={attendanceSummary} />
                </>
            ) : (
                <Card>
                    <EmptyState icon={ChartColumn} title={t('stats.emptyTitle')} message={t('stats.emptyMessage')}>
                        <Button
                            icon={Plus}
                            paddingHorizontal="xl"
                            label={t('stats.addShifts')}
                            onPress={() => navigation.navigate('QuickFill', { monthKey })}
                        />
                    </EmptyState>
                </Card>
            )}
        </TabScreen>
    );
}
