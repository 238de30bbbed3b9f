import { addMonthsToMonthKey } from '../../domain/dates';
import { t } from '../../i18n';
import { formatMonth, joinList } from '../../i18n/format';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import PeriodStepper from '../common/PeriodStepper';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** Outside `currentMonthKey`, the month's name is a button that returns to it. */
export default function MonthPicker({ monthKey, currentMonthKey, onChange }) {
    const monthName = formatMonth(monthKey);
    return (
        <PeriodStepper
            onStep={(step) => onChange(addMonthsToMonthKey(monthKey, step))}
            borderRadius="full"
            borderWidth={1}
            borderColor="border"
            backgroundColor="surface"
        >
            {monthKey === currentMonthKey ? (
                <Text variant="bodyStrong" role="heading" flex={1} textAlign="center">
                    {monthName}
                </Text>
            ) : (
                <Touchable
                    label={joinList([monthName, t('stats.backToThisMonth')])}
                    onPress={() => onChange(currentMonthKey)}
                    flex={1}
                    minHeight={MIN_TARGET_SIZE}
                    alignItems="center"
                    justifyContent="center"
                >
                    <Text variant="bodyStrong" color="primary" textAlign="center">
                        {monthName}
                    </Text>
                </Touchable>
            )}
        </PeriodStepper>
    );
}
