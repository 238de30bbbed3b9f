import { t } from '../../i18n';
import { formatHours, joinDetails, joinList } from '../../i18n/format';
import Box from '../common/Box';
import Card from '../common/Card';
import Text from '../common/Text';

function Figure({ value, title, details, variant = 'display', ...props }) {
    return (
        <Box accessible role="group" aria-label={joinList([title, String(value), details])} minWidth={56} {...props}>
            <Text variant={variant} color="onInverse">
                {value}
            </Text>
            <Text variant="caption" color="onInverseSecondary">
                {joinDetails(title, details)}
            </Text>
        </Box>
    );
}

export default function ShiftTotalsCard({ stats }) {
    return (
        <Card isInverse flexDirection="row" flexWrap="wrap" alignItems="flex-end" columnGap="l" rowGap="s">
            <Figure
                variant="hero"
                value={stats.totalCount}
                title={t('stats.totalShifts')}
                details={formatHours(stats.totalHours)}
                flexGrow={1}
            />
            <Figure value={stats.completedCount} title={t('stats.completed')} />
            <Figure value={stats.upcomingCount} title={t('stats.upcoming')} />
        </Card>
    );
}
