import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { t } from '../../i18n';
import { formatDateRange, joinList } from '../../i18n/format';
import Badge from '../common/Badge';
import Box from '../common/Box';
import Card from '../common/Card';
import Text from '../common/Text';
import AllowanceMeter from './AllowanceMeter';
import RemainingCount, { formatRemainingCount } from './RemainingCount';

function Figure({ label, count }) {
    return (
        <Text color="textSecondary">
            {label} <Text variant="bodyStrong">{count}</Text>
        </Text>
    );
}

export default function BalanceCard({ yearRange, balance: { allowance, usedCount, remainingCount } }) {
    const period = formatDateRange(yearRange, 'dayMonthYear');
    const unit = t('vacation.remainingUnit', { count: Math.abs(remainingCount) });
    const label = joinList([
        `${formatRemainingCount(remainingCount)} ${unit}`,
        `${t('vacation.used')} ${usedCount}`,
        `${t('vacation.allowance')} ${allowance}`,
        period,
    ]);

    return (
        <Card accessible role="summary" aria-label={label} gap="m">
            <Box gap="xs">
                <Text variant="label">{period}</Text>
                <Box flexDirection="row" flexWrap="wrap" alignItems="baseline" columnGap="s">
                    <RemainingCount variant="hero" count={remainingCount} />
                    <Text variant="title" color="textSecondary">
                        {unit}
                    </Text>
                </Box>
            </Box>
            <AllowanceMeter allowance={allowance} usedCount={usedCount} />
            <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" columnGap="m">
                <Figure label={t('vacation.used')} count={usedCount} />
                <Figure label={t('vacation.allowance')} count={allowance} />
            </Box>
            {remainingCount < 0 && (
                <Badge
                    tone="danger"
                    icon={TriangleAlert}
                    label={t('vacation.overBy', { count: -remainingCount })}
                    alignSelf="flex-start"
                />
            )}
        </Card>
    );
}
