import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { MAX_VACATION_RANGE_DAYS } from '../../domain/vacation';
import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatInlineDate, joinDetails, joinList } from '../../i18n/format';
import Box from '../common/Box';
import FieldError from '../common/FieldError';
import Icon from '../common/Icon';
import Text from '../common/Text';
import RemainingCount, { formatRemainingCount } from './RemainingCount';

function BalanceLine({ balance: { internshipYear, chargedCount, remainingCount } }) {
    const charge = joinDetails(
        t('common.internshipYear', { year: internshipYear }),
        t('common.dayCount', { count: chargedCount }),
    );
    const balanceLabel = t(remainingCount < 0 ? 'vacation.negativeBalance' : 'vacation.newBalance');
    return (
        <Box
            accessible
            role="summary"
            aria-label={joinList([charge, `${balanceLabel} ${formatRemainingCount(remainingCount)}`])}
            flexDirection="row"
            flexWrap="wrap"
            alignItems="center"
            justifyContent="space-between"
            columnGap="m"
            paddingHorizontal="xs"
        >
            <Text variant="bodyStrong">{charge}</Text>
            <Box flexDirection="row" alignItems="center" gap="xs">
                {remainingCount < 0 && <Icon icon={TriangleAlert} size={16} color="danger" />}
                <Text color="textSecondary">{balanceLabel}</Text>
                <RemainingCount variant="bodyStrong" count={remainingCount} />
            </Box>
        </Box>
    );
}

/** Sits above Save: why the range cannot be saved, or else the new balance of each year that it charges. */
export default function VacationSummary({ rangeError, preview }) {
    const internshipStart = useUserState((state) => state.profile.internshipStart);
    if (rangeError) {
        const values = {
            date: formatInlineDate(internshipStart, 'dayMonthYear'),
            maxDayCount: MAX_VACATION_RANGE_DAYS,
        };
        return <FieldError message={t(`vacation.rangeErrors.${rangeError}`, values)} />;
    }
    if (!preview) {
        return null;
    }
    if (preview.chargedDates.length === 0) {
        return (
            <FieldError
                message={t(preview.availableDates.length === 0 ? 'vacation.allTaken' : 'vacation.noneTicked')}
            />
        );
    }
    return preview.balances.map((balance) => <BalanceLine key={balance.internshipYear} balance={balance} />);
}
