import { t } from '../../i18n';
import { joinList } from '../../i18n/format';
import Box from '../common/Box';
import Card from '../common/Card';
import Divider from '../common/Divider';
import PeriodStepper from '../common/PeriodStepper';
import ProgressBar from '../common/ProgressBar';
import Text from '../common/Text';

/** `unit` is 'week' or 'month', and `summary` is the result of `useAttendanceSummary`. */
export default function TotalsCard({ unit, periodLabel, isCurrent, summary, onStep, ...props }) {
    const { loggedCount, expectedCount, missedSlots } = summary;
    const title = t(`attendance.${isCurrent ? 'currentPeriods' : 'periods'}.${unit}`);
    const hasMissedSlots = missedSlots.length > 0;
    const status = hasMissedSlots
        ? t('attendance.missedCount', { count: missedSlots.length })
        : t('attendance.noneMissed');
    const totals = t('attendance.totals', { loggedCount, expectedCount });

    return (
        <Card padding="none" {...props}>
            <Box
                accessible
                role="group"
                aria-label={joinList([isCurrent ? title : periodLabel, totals, status])}
                flexGrow={1}
                padding="l"
                paddingBottom="m"
            >
                <Text variant="label">{title}</Text>
                <Text variant="display" marginTop="xs">
                    {loggedCount}{' '}
                    <Text variant="title" color="textSecondary" maxFontSizeMultiplier={1.4}>
                        {t('attendance.ofExpected', { expectedCount })}
                    </Text>
                </Text>
                <ProgressBar ratio={loggedCount / Math.max(expectedCount, 1)} marginTop="xs" marginBottom="s" />
                <Text variant="caption" color={hasMissedSlots ? 'danger' : 'textSecondary'}>
                    {status}
                </Text>
            </Box>
            <Divider />
            <PeriodStepper unit={unit} onStep={onStep} isNextDisabled={isCurrent}>
                <Text variant="caption" fontSize={12} flex={1} textAlign="center" maxFontSizeMultiplier={1.3}>
                    {periodLabel}
                </Text>
            </PeriodStepper>
        </Card>
    );
}
